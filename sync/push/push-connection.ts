import { attemptAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import type { AlertListeners } from '@/services/push/push-channel';
import { usePushConnectionStore } from '@/store/push-connection-store';
import {
  recordRelayFailure,
  recordRelaySuccess,
  resetRelayStatus,
} from '@/store/relay-status-store';
import { coalesceCalls } from '@/utils/async/serial-queue';

import { receiveAlerts } from './receive-alerts';
import { createChannel, getActiveRelayUrl, requestRelay } from './relay-access';
import { syncRelayHandles } from './relay-registration';

/** A proxy can block WebSockets. After this many failures, each attempt also fetches the backlog. */
const FALLBACK_FAILURE_COUNT = 2;

export async function receiveBacklog(services: AppServices, relayUrl: string): Promise<void> {
  const batch = await requestRelay(services, relayUrl, (channel) => channel.fetchBacklog());
  await receiveAlerts(services, batch);
}

function createListeners(services: AppServices, relayUrl: string): AlertListeners {
  return {
    async prepareConnection(failureCount) {
      // This also restores the handles at a relay that has lost its database.
      await syncRelayHandles(services, relayUrl);
      if (failureCount >= FALLBACK_FAILURE_COUNT) await receiveBacklog(services, relayUrl);
    },
    onBatch(batch) {
      usePushConnectionStore.setState({ socketState: 'open' });
      recordRelaySuccess();
      void receiveAlerts(services, batch);
    },
    onFailure(problem) {
      usePushConnectionStore.setState({ socketState: 'failed' });
      recordRelayFailure(problem);
    },
  };
}

/** Holds the relay's socket while push is on and the app is in the foreground or kept alive. */
export function createPushConnection(services: AppServices) {
  const { keepAlive, lifecycle } = services;
  let subscription: { relayUrl: string; unsubscribe: () => void } | null = null;

  function closeSocket(): void {
    subscription?.unsubscribe();
    subscription = null;
    usePushConnectionStore.setState({ socketState: 'closed' });
  }

  async function updateKeepAlive(isNeeded: boolean): Promise<void> {
    const { isKeptAlive } = usePushConnectionStore.getState();
    if (!isNeeded) {
      usePushConnectionStore.setState({ isKeptAlive: false });
      if (isKeptAlive) await keepAlive.stop();
    } else if (!isKeptAlive || lifecycle.isForeground()) {
      // The OS can end the service without telling the app, and a repeated start is harmless.
      usePushConnectionStore.setState({ isKeptAlive: await keepAlive.start() });
    }
  }

  async function updateConnection(): Promise<void> {
    const activeRelayUrl = getActiveRelayUrl(services);
    if (activeRelayUrl === null) resetRelayStatus();
    await updateKeepAlive(activeRelayUrl !== null);

    const canRun = lifecycle.isForeground() || usePushConnectionStore.getState().isKeptAlive;
    const relayUrl = canRun ? activeRelayUrl : null;
    if (relayUrl === (subscription?.relayUrl ?? null)) return;
    closeSocket();
    if (relayUrl === null) return;
    const channel = await createChannel(services, relayUrl);
    subscription = { relayUrl, unsubscribe: channel.onAlert(createListeners(services, relayUrl)) };
  }

  return {
    // An update fails only while the secure store is unavailable, and the next one tries again.
    update: coalesceCalls(() => attemptAsync(updateConnection)),
    closeSocket,
    stop() {
      closeSocket();
      void updateKeepAlive(false);
    },
  };
}
