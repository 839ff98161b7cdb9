import { getJobs, setJobs } from '@/store/jobs-store';
import { loadStores } from '@/store/persistence/load-stores';
import { flushRecords } from '@/store/persistence/records';
import { addServer, getServers } from '@/store/servers-store';
import { useStorageStatusStore } from '@/store/storage-status-store';

import { buildJob, buildServer } from '../support/builders';
import { createTestServices, reloadStores } from '../support/test-services';

const server = buildServer();
const MULTI_CHUNK_LENGTH = 700_000;
let services;

function setCommand(command) {
  setJobs(server.id, new Map([['backup', buildJob({ command })]]));
}

function getCommand() {
  return getJobs(server.id).get('backup')?.command;
}

/** Lets `successCount` writes through, then rejects every later one. */
function failWritesAfter(successCount) {
  let remainingCount = successCount;
  return jest.spyOn(services.keyValueStore, 'setItem').mockImplementation(async (key, value) => {
    if (remainingCount-- <= 0) throw new Error('database or disk is full');
    services.keyValueStore.entries.set(key, value);
  });
}

beforeEach(async () => {
  services = await createTestServices();
  await addServer(server);
  setCommand('a'.repeat(MULTI_CHUNK_LENGTH));
  await flushRecords();
});

test('full storage is reported', async () => {
  failWritesAfter(0);
  setCommand('new');

  expect(await flushRecords()).toBe(false);
  expect(useStorageStatusStore.getState().hasWriteError).toBe(true);
});

test('a failed write is repeated once storage has space', async () => {
  const setItem = failWritesAfter(0);
  setCommand('new');
  await flushRecords();

  setItem.mockRestore();
  await reloadStores(services);

  expect(getCommand()).toBe('new');
});

test.each([0, 1, 2, 3])(
  'a write interrupted after %d entries keeps the previous value',
  async (count) => {
    failWritesAfter(count);
    setCommand('b'.repeat(MULTI_CHUNK_LENGTH));

    await reloadStores(services);

    expect(getCommand()).toBe('a'.repeat(MULTI_CHUNK_LENGTH));
  },
);

describe.each([
  ['truncated', (value) => value.slice(0, value.length / 2)],
  ['emptied', () => ''],
  ['modified', (value) => value.replaceAll('A', 'B')],
])('when every entry is %s', (_name, corruptValue) => {
  beforeEach(async () => {
    const { entries } = services.keyValueStore;
    for (const [key, value] of entries) entries.set(key, corruptValue(value));
    await reloadStores(services);
  });

  test('the paired server remains', () => {
    expect(getServers()).toEqual([server]);
  });

  test('the cache is rebuilt by the next write', async () => {
    expect(getCommand()).toBeUndefined();

    setCommand('new');
    await reloadStores(services);

    expect(getCommand()).toBe('new');
  });
});

test.each([
  ['secureStore', 'getSecret'],
  ['keyValueStore', 'getItem'],
])('a temporary failure of %s.%s deletes nothing', async (serviceName, methodName) => {
  const read = jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('locked'));
  await expect(loadStores(services)).rejects.toThrow('locked');

  read.mockRestore();
  await reloadStores(services);

  expect(getCommand()).toHaveLength(MULTI_CHUNK_LENGTH);
});

test('a server that cannot be written is not added', async () => {
  jest.spyOn(services.secureStore, 'setSecret').mockRejectedValue(new Error('disk is full'));

  await expect(addServer(buildServer())).rejects.toThrow('disk is full');

  expect(getServers()).toEqual([server]);
});
