import { addServer, removeServer, updateServer } from '@/store/servers-store';
import { startPollScheduler } from '@/sync/polling/poll-scheduler';
import { pollServer } from '@/sync/polling/poll-server';

import { buildServer } from '../../support/builders';
import { createTestServices } from '../../support/test-services';

jest.mock('@/sync/polling/poll-server', () => ({ pollServer: jest.fn() }));
jest.useFakeTimers();

const server = buildServer({ pollSeconds: 30 });
let services;

async function countPollsWithin(durationMs) {
  jest.mocked(pollServer).mockClear();
  await jest.advanceTimersByTimeAsync(durationMs);
  return jest.mocked(pollServer).mock.calls.length;
}

beforeEach(async () => {
  services = await createTestServices();
  await addServer(server);
  startPollScheduler(services);
});

afterEach(() => services.lifecycle.setForeground(false));

test('a server is polled at its interval', async () => {
  expect(await countPollsWithin(95_000)).toBe(3);
});

test('a new interval applies at once', async () => {
  await updateServer(server.id, { pollSeconds: 2 });

  expect(await countPollsWithin(9000)).toBe(4);
});

test('polling stops in the background', async () => {
  services.lifecycle.setForeground(false);

  expect(await countPollsWithin(95_000)).toBe(0);
});

test('returning to the foreground polls at once', () => {
  services.lifecycle.setForeground(false);
  jest.mocked(pollServer).mockClear();

  services.lifecycle.setForeground(true);

  expect(pollServer).toHaveBeenCalledTimes(1);
});

test('a removed server is no longer polled', async () => {
  await removeServer(server.id);

  expect(await countPollsWithin(95_000)).toBe(0);
});
