import { range } from 'es-toolkit';

import { useEntitlementStore } from '@/store/entitlement-store';
import { getJobs, setJobs } from '@/store/jobs-store';
import { flushRecords } from '@/store/persistence/records';
import { getCachedQuery, saveQuery } from '@/store/query-cache-store';
import { addServer, getServers, removeServer, updateServer } from '@/store/servers-store';

import { buildJob, buildServer } from '../../support/builders';
import { createTestServices, reloadStores } from '../../support/test-services';

const server = buildServer();
let services;

function buildJobs(count) {
  return new Map(range(count).map((index) => [`job-${index}`, buildJob({ name: `job-${index}` })]));
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('with a paired server', () => {
  beforeEach(() => addServer(server));

  test('an edited server is restored after a restart', async () => {
    await updateServer(server.id, { name: 'Renamed' });
    await reloadStores(services);

    expect(getServers()).toEqual([{ ...server, name: 'Renamed' }]);
  });

  test('20,000 jobs are restored after a restart', async () => {
    const jobs = buildJobs(20_000);
    setJobs(server.id, jobs);
    await reloadStores(services);

    expect(getJobs(server.id).size).toBe(20_000);
    expect(getJobs(server.id).get('job-19999')).toEqual(jobs.get('job-19999'));
  });

  test('a replaced, an added and a removed job are restored after a restart', async () => {
    setJobs(server.id, buildJobs(100));
    await reloadStores(services);
    const jobs = new Map(getJobs(server.id));
    jobs.set('job-1', buildJob({ name: 'job-1', command: 'replaced' }));
    jobs.set('added', buildJob({ name: 'added' }));
    jobs.delete('job-2');
    setJobs(server.id, jobs);
    await reloadStores(services);

    expect(getJobs(server.id)).toEqual(jobs);
  });

  test('text outside ASCII is restored after a restart', async () => {
    const command = 'échø 夜 \\ü 🦉 \u0080 \ud83e';
    setJobs(server.id, new Map([['owl', buildJob({ command })]]));
    await reloadStores(services);

    expect(getJobs(server.id).get('owl').command).toBe(command);
  });

  test('no entry approaches the 2 MB limit of Android', async () => {
    setJobs(server.id, new Map([['large', buildJob({ command: 'x'.repeat(3_000_000) })]]));
    await flushRecords();

    const lengths = [...services.keyValueStore.entries.values()].map((value) => value.length);
    expect(Math.max(...lengths)).toBeLessThan(300_000);
  });

  test('a command is unreadable in plain storage', async () => {
    setJobs(server.id, new Map([['backup', buildJob({ command: 'backup --password hunter2' })]]));
    await flushRecords();

    const [entry] = services.keyValueStore.entries.values();
    const storedBytes = Buffer.from(JSON.parse(entry).firstChunk, 'base64');
    expect(storedBytes.includes('hunter2')).toBe(false);
  });

  test('a change to one job rewrites one entry', async () => {
    setJobs(server.id, buildJobs(500));
    await flushRecords();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    setJobs(server.id, new Map(getJobs(server.id)).set('job-7', buildJob({ status: 'failed' })));
    await flushRecords();

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('a job named __proto__ is restored like any other', async () => {
    setJobs(server.id, new Map([['__proto__', buildJob({ name: '__proto__' })]]));
    await reloadStores(services);

    expect([...getJobs(server.id).keys()]).toEqual(['__proto__']);
  });

  test('removing a server deletes its records', async () => {
    setJobs(server.id, buildJobs(50));
    await flushRecords();

    await removeServer(server.id);
    await flushRecords();

    expect(services.keyValueStore.entries.size).toBe(0);
  });

  test('the query cache evicts its oldest entry above the size limit', () => {
    for (const key of ['first', 'second', 'third']) saveQuery(server.id, key, 'x'.repeat(400_000));

    expect(getCachedQuery(server.id, 'first')).toBeUndefined();
    expect(getCachedQuery(server.id, 'second')).toBeDefined();
  });
});

describe('in the demo', () => {
  const demoServer = buildServer({ isDemo: true });

  beforeEach(() => addServer(demoServer));

  test('nothing is written', async () => {
    setJobs(demoServer.id, buildJobs(5));
    useEntitlementStore.setState({ pro: true });
    await flushRecords();

    expect(services.keyValueStore.entries.size).toBe(0);
    expect([...services.secureStore.entries.keys()]).toEqual(['storage-key.v1']);
  });

  test('leaving reverts changed settings', async () => {
    useEntitlementStore.setState({ pro: true });

    await removeServer(demoServer.id);

    expect(useEntitlementStore.getState().pro).toBe(false);
  });
});
