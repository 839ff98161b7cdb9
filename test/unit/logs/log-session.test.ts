import { range } from 'es-toolkit';

import { RequestError } from '@/services/transport/request-error';
import { LogSession } from '@/sync/logs/log-session';

let session, snapshots, connections;

const getStatus = () => snapshots.at(-1).status;

function openSilentStream(connection) {
  connections.push(connection);
  connection.onOpen();
  return new Promise((_resolve, reject) => {
    connection.signal.addEventListener('abort', () =>
      reject(new RequestError({ kind: 'connection_lost' })),
    );
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  snapshots = [];
  connections = [];
  session = new LogSession({}, (snapshot) => snapshots.push(snapshot));
  void session.start(() => session.runWithRetry(openSilentStream));
});

afterEach(() => {
  session.close();
  jest.useRealTimers();
});

test('is stalled after 35 s without a byte', async () => {
  await jest.advanceTimersByTimeAsync(34_999);
  expect(getStatus()).toBe('live');
  await jest.advanceTimersByTimeAsync(1);
  expect(getStatus()).toBe('stalled');
});

test('a ping postpones the stall', async () => {
  await jest.advanceTimersByTimeAsync(30_000);
  connections[0].onData();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getStatus()).toBe('live');
});

test('stays stalled after reconnecting until data arrives', async () => {
  await jest.advanceTimersByTimeAsync(36_000);
  expect(getStatus()).toBe('stalled');
  connections[1].onData();
  expect(getStatus()).toBe('live');
});

test('publishes 2,000 lines in one second as four snapshots', async () => {
  snapshots = [];
  for (const index of range(1000)) {
    const line = { stream: 'stdout', text: String(index) };
    session.buffer.appendLines([line, line]);
    jest.advanceTimersByTime(1);
  }
  jest.advanceTimersByTime(500);
  expect(snapshots.map(({ log }) => log.lines.length)).toEqual([2, 400, 1400, 2000]);
});

test('a suspended session stays disconnected until it resumes', async () => {
  session.suspend();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
  session.resume();
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatus()).toBe('live');
});

test('close aborts the connection and starts no other', async () => {
  session.close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
