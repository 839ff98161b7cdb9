import { HEARTBEAT_INTERVAL_MS } from '@/protocol/constants';
import { createRelayChannel } from '@/services/push/relay-channel';
import type { SocketListeners } from '@/services/transport/transport';

const QUOTA = { month: '2027-01', count: 0, limit: 500, proStatus: 'none' };

async function openSubscription() {
  const sockets: (SocketListeners & { sendText: jest.Mock; close: jest.Mock })[] = [];
  const transport = {
    sendRequest: jest.fn(),
    openSocket(_target, socketListeners) {
      sockets.push({ ...socketListeners, sendText: jest.fn(), close: jest.fn() });
      return sockets[sockets.length - 1];
    },
  };
  const listeners = { prepareConnection: jest.fn(), onBatch: jest.fn(), onFailure: jest.fn() };
  const channel = createRelayChannel({
    transport,
    relayUrl: 'https://relay.invalid',
    credential: 'c',
  });
  const unsubscribe = channel.onAlert(listeners);
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].onMessage(JSON.stringify({ type: 'quota', quota: QUOTA }));
  return { sockets, listeners, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a socket that answers its pings stays open', async () => {
  const { sockets } = await openSubscription();
  for (let pingCount = 1; pingCount <= 3; pingCount++) {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
    expect(sockets[0].sendText).toHaveBeenNthCalledWith(pingCount, '{"type":"ping"}');
    sockets[0].onMessage('{"type":"pong"}');
  }
  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('a socket that misses a pong is replaced', async () => {
  const { sockets, listeners } = await openSubscription();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + 17_000);

  expect(listeners.onFailure.mock.calls).toEqual([[{ kind: 'timeout' }]]);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a malformed message ends the connection', async () => {
  const { sockets, listeners } = await openSubscription();
  sockets[0].onMessage('<html>');
  await jest.advanceTimersByTimeAsync(0);
  expect(listeners.onFailure).toHaveBeenCalledWith({ kind: 'invalid_response' });
});

test('reconnection backs off to between 15 and 30 seconds', async () => {
  const { sockets, listeners } = await openSubscription();
  listeners.prepareConnection.mockRejectedValue(new Error('refused'));
  sockets[0].onClose(null);
  await jest.advanceTimersByTimeAsync(60_000);
  listeners.prepareConnection.mockClear();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(listeners.prepareConnection.mock.calls.length).toBeGreaterThanOrEqual(20);
  expect(listeners.prepareConnection.mock.calls.length).toBeLessThanOrEqual(40);
});

test('unsubscribing closes the socket and leaves no timer', async () => {
  const { sockets, listeners, unsubscribe } = await openSubscription();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(listeners.onFailure).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
