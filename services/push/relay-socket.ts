import { attempt, attemptAsync, delay, random } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';
import { HEARTBEAT_INTERVAL_MS } from '@/protocol/constants';
import { type DeviceMessage, relayMessageSchema } from '@/protocol/socket-messages';
import { getConnectionProblem } from '@/services/transport/request-error';
import type { Transport, TransportTarget } from '@/services/transport/transport';
import type { ConnectionProblem } from '@/types/connection';
import { getBackoffDelayMs } from '@/utils/async/backoff';

import type { AlertListeners } from './push-channel';

/** For the relay's first message, and for its reply to a ping. */
const REPLY_TIMEOUT_MS = 15 * SECOND_MS;
export const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

interface Subscription {
  transport: Transport;
  target: TransportTarget;
  listeners: AlertListeners;
  signal: AbortSignal;
}

/** The jitter spreads out the devices that a relay's restart disconnected together. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = getBackoffDelayMs(failureCount, MAX_RECONNECT_DELAY_MS);
  return random(maxDelayMs / 2, maxDelayMs);
}

/** Opens one socket, and resolves with the reason that it ended. */
function runConnection({ transport, target, listeners, signal }: Subscription) {
  return new Promise<ConnectionProblem>((resolve) => {
    let replyTimer: ReturnType<typeof setTimeout> | undefined;

    const socket = transport.openSocket(target, {
      onOpen() {},
      onMessage: handleMessage,
      onClose: (error) => closeConnection(error ? getConnectionProblem(error) : undefined),
    });
    const heartbeatTimer = setInterval(() => {
      startReplyTimer();
      sendMessage({ type: 'ping' });
    }, HEARTBEAT_INTERVAL_MS);
    const handleAbort = () => closeConnection();
    signal.addEventListener('abort', handleAbort);
    startReplyTimer();

    function sendMessage(message: DeviceMessage): void {
      socket.sendText(JSON.stringify(message));
    }

    function startReplyTimer(): void {
      replyTimer = setTimeout(() => closeConnection({ kind: 'timeout' }), REPLY_TIMEOUT_MS);
    }

    function handleMessage(text: string): void {
      const [, message] = attempt(() => relayMessageSchema.parse(JSON.parse(text)));
      if (!message) return closeConnection({ kind: 'invalid_response' });
      clearTimeout(replyTimer);
      if (message.type === 'pong') return;
      listeners.onBatch({
        alerts: message.type === 'alerts' ? message.alerts : [],
        quota: message.quota,
        acknowledge: async (ids) => sendMessage({ type: 'ack', ids }),
      });
    }

    function closeConnection(problem: ConnectionProblem = { kind: 'connection_lost' }): void {
      clearInterval(heartbeatTimer);
      clearTimeout(replyTimer);
      signal.removeEventListener('abort', handleAbort);
      socket.close();
      resolve(problem);
    }
  });
}

async function runReconnectLoop(subscription: Subscription): Promise<void> {
  const { listeners, signal } = subscription;
  let failureCount = 0;

  while (!signal.aborted) {
    const [error] = await attemptAsync(() => listeners.prepareConnection(failureCount));
    if (signal.aborted) return;
    const connectedAt = Date.now();
    const problem = error ? getConnectionProblem(error) : await runConnection(subscription);
    if (signal.aborted) return;

    // Only a connection that lasted resets the backoff, so one that drops at once cannot spin.
    failureCount = Date.now() - connectedAt > HEARTBEAT_INTERVAL_MS ? 1 : failureCount + 1;
    listeners.onFailure(problem);
    await attemptAsync(() => delay(getReconnectDelayMs(failureCount), { signal }));
  }
}

/** Keeps a socket to the relay open until the returned function is called. */
export function subscribeToRelay(subscription: Omit<Subscription, 'signal'>): () => void {
  const controller = new AbortController();
  void runReconnectLoop({ ...subscription, signal: controller.signal });
  return () => controller.abort();
}
