import { attemptAsync, delay } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { getConnection } from '@/store/connections-store';
import { getServers, useServersStore } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { getPollDelayMs } from '@/utils/polling/poll-interval';

import { pollServer } from './poll-server';

async function runPollLoop(services: AppServices, server: Server, signal: AbortSignal) {
  while (!signal.aborted) {
    await pollServer(services, server.id);
    const delayMs = getPollDelayMs(server.pollSeconds, getConnection(server.id).failureCount);
    // The delay rejects only on abort, which the loop condition handles.
    await attemptAsync(() => delay(delayMs, { signal }));
  }
}

/** Polls each server at its interval while the app is in the foreground. */
export function startPollScheduler(services: AppServices): void {
  // An edited server is a new object, so its loop restarts with the new settings.
  const loops = new Map<Server, AbortController>();

  function setPolledServers(servers: Server[]): void {
    for (const [server, controller] of loops) {
      if (servers.includes(server)) continue;
      controller.abort();
      loops.delete(server);
    }
    for (const server of servers.filter((candidate) => !loops.has(candidate))) {
      const controller = new AbortController();
      loops.set(server, controller);
      void runPollLoop(services, server, controller.signal);
    }
  }

  function updateLoops(): void {
    setPolledServers(services.lifecycle.isForeground() ? getServers() : []);
  }

  useServersStore.subscribe(updateLoops);
  services.lifecycle.addForegroundListener(updateLoops);
  services.network.addChangeListener(() => {
    // Restarting the loops cancels their backoff.
    setPolledServers([]);
    updateLoops();
  });
  updateLoops();
}
