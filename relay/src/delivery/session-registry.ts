import type { WebSocket } from 'ws';

import { DeviceSession } from './device-session';
import { CLOSE_CODES } from './device-socket';
import { createBatchQueue } from '../batch-queue';
import type { RelayContext } from '../context';
import { type Acknowledgement, deleteAlerts } from '../database/backlog';
import type { DeviceCommit } from '../rules/device-commit';

const REFRESH_CHECK_INTERVAL_MS = 500;

/** Below the 60 s after which reverse proxies commonly close an idle socket. */
const LIVENESS_CHECK_INTERVAL_MS = 50_000;

function createAckQueue({ batchPool, settings, logger, metrics }: RelayContext) {
  return createBatchQueue<Acknowledgement>({
    async processBatch(acknowledgements) {
      metrics.acknowledgedAlerts.inc(await deleteAlerts(batchPool, acknowledgements));
    },
    onBatchError: (error) => logger.warn({ err: error }, 'Deleting acknowledged alerts failed'),
    maxBatchSize: 1000,
    maxQueueLength: 50_000,
    timeoutMs: settings.commitTimeoutMs,
    lingerMs: 50,
  });
}

/** The sockets on this instance: at most one per device. */
export function createSessionRegistry(context: RelayContext) {
  const sessions = new Map<number, DeviceSession>();
  const ackQueue = createAckQueue(context);
  const sessionContext = { ...context, deleteAcknowledged: ackQueue.enqueueItem };
  let isClosing = false;

  const timers = [
    setInterval(() => {
      const now = context.getTime();
      sessions.forEach((session) => session.refreshIfDue(now));
    }, REFRESH_CHECK_INTERVAL_MS),
    setInterval(() => {
      sessions.forEach((session) => session.socket.checkLiveness());
    }, LIVENESS_CHECK_INTERVAL_MS),
  ];

  function addSession(deviceId: number, webSocket: WebSocket): void {
    const session = new DeviceSession(sessionContext, deviceId, webSocket);
    if (isClosing) return session.socket.close(CLOSE_CODES.goingAway, 'shutting-down');

    sessions.get(deviceId)?.socket.close(CLOSE_CODES.superseded, 'superseded');
    sessions.set(deviceId, session);
    context.metrics.openSockets.set(sessions.size);
    webSocket.on('close', () => {
      if (sessions.get(deviceId) === session) sessions.delete(deviceId);
      context.metrics.openSockets.set(sessions.size);
    });
    session.refreshBacklog();
  }

  function closeSockets(): void {
    isClosing = true;
    timers.forEach(clearInterval);
    sessions.forEach((session) => session.socket.close(CLOSE_CODES.goingAway, 'shutting-down'));
  }

  return {
    addSession,
    publishCommit: (commit: DeviceCommit) => sessions.get(commit.device.id)?.forwardCommit(commit),
    refreshDevice: (deviceId: number) => sessions.get(deviceId)?.refreshBacklog(),
    refreshAll: () => sessions.forEach((session) => session.refreshBacklog()),
    listDeviceIds: () => [...sessions.keys()],
    closeSockets,
    waitForAcks: ackQueue.waitUntilEmpty,
  };
}

export type SessionRegistry = ReturnType<typeof createSessionRegistry>;
