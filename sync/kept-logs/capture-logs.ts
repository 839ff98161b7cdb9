import { attemptAsync, limitAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { getConnectionProblem } from '@/services/transport/request-error';
import { useAlertsStore } from '@/store/alerts-store';
import { getConnection, useConnectionsStore } from '@/store/connections-store';
import { useJobsStore } from '@/store/jobs-store';
import { findRunLog, getKeptLogs, keepRunLog } from '@/store/kept-logs-store';
import { getServer, getServers } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { coalesceCalls } from '@/utils/async/serial-queue';
import { createLogBuffer } from '@/utils/logs/log-buffer';

import { type CaptureTarget, listCaptureTargets } from './capture-targets';
import { getDaemonClient } from '../daemon-clients';
import { isRetryableProblem } from '../logs/log-session';
import { isLogAddressable, type LogEnding, readFinishedLog } from '../logs/read-log';

const MAX_CONCURRENT_CAPTURES = 4;
const CAPTURE_TIMEOUT_MS = 10_000;

/** Fetches and keeps a finished run's log, unless it is already kept. */
export async function captureRunLog(
  services: AppServices,
  { serverId, jobName, run }: CaptureTarget,
): Promise<LogEnding> {
  const server = getServer(serverId);
  const keptLog = findRunLog(getKeptLogs(serverId), jobName, run);
  if (!server || keptLog?.source === 'daemon' || !isLogAddressable(jobName, run)) return 'complete';

  const client = getDaemonClient(services, server);
  const buffer = createLogBuffer();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), CAPTURE_TIMEOUT_MS);
  try {
    const ending = await readFinishedLog(
      { client, buffer, signal: controller.signal },
      jobName,
      run,
    );
    if (ending === 'complete') keepRunLog(serverId, jobName, run, buffer.getWindow());
    return ending;
  } finally {
    clearTimeout(timer);
  }
}

/** A push and a poll report different end times, so each of them leads to one attempt. */
function getTargetKey({ serverId, jobName, run }: CaptureTarget): string {
  return `${serverId}:${run.startedAt}:${run.endedAt}:${jobName}`;
}

function createCaptureQueue(services: AppServices, serverId: string) {
  let settledKeys = new Set<string>();
  let needsRetry = true;

  /** Resolves to false if the target needs another attempt. */
  const captureTarget = limitAsync(async (target: CaptureTarget) => {
    if (getConnection(target.serverId).failureCount > 0) return false;
    const [error] = await attemptAsync(() => captureRunLog(services, target));
    return !error || !isRetryableProblem(getConnectionProblem(error));
  }, MAX_CONCURRENT_CAPTURES);

  const captureLogs = coalesceCalls(async () => {
    const targets = listCaptureTargets(serverId);
    const results = await Promise.all(
      targets.map((target) => settledKeys.has(getTargetKey(target)) || captureTarget(target)),
    );
    settledKeys = new Set(targets.filter((_, index) => results[index]).map(getTargetKey));
    needsRetry = results.includes(false);
  });

  return { captureLogs, needsRetry: () => needsRetry };
}

/** Each server has its own queue, so that a slow server delays no other. */
const captureQueues = new WeakMap<Server, ReturnType<typeof createCaptureQueue>>();

function getCaptureQueue(services: AppServices, server: Server) {
  const queue = captureQueues.get(server) ?? createCaptureQueue(services, server.id);
  captureQueues.set(server, queue);
  return queue;
}

export async function captureFailureLogs(services: AppServices): Promise<void> {
  await Promise.all(getServers().map((server) => getCaptureQueue(services, server).captureLogs()));
}

/** Captures a log as soon as its alert arrives, and retries failed captures after each poll. */
export function startLogCapture(services: AppServices): void {
  type ValuesByServer = Partial<Record<string, unknown>>;

  function captureChangedServers(values: ValuesByServer, previousValues: ValuesByServer): void {
    for (const server of getServers().filter(({ id }) => values[id] !== previousValues[id])) {
      void getCaptureQueue(services, server).captureLogs();
    }
  }

  useAlertsStore.subscribe(captureChangedServers);
  useJobsStore.subscribe(captureChangedServers);
  useConnectionsStore.subscribe((connections, previousConnections) => {
    for (const server of getServers()) {
      const queue = getCaptureQueue(services, server);
      const hasAnswered =
        connections[server.id]?.lastSeenAt !== previousConnections[server.id]?.lastSeenAt;
      if (hasAnswered && queue.needsRetry()) void queue.captureLogs();
    }
  });
}
