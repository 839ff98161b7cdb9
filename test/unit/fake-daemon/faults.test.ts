import { fetchJobs } from '@/services/daemon/jobs';
import { setUpFakeDaemons } from '@/test/support/daemon-clients';
import { waitUntil } from '@/test/support/wait-until';

const startDaemon = setUpFakeDaemons();

test.each([
  ['reset', { kind: 'connection_lost' }],
  ['truncate', { kind: 'connection_lost' }],
  ['html', { kind: 'not_a_daemon' }],
  [503, { kind: 'http_error', status: 503 }],
] as const)('the fault %s fails requests until it is cleared', async (fault, problem) => {
  const { daemon, client } = await startDaemon();

  daemon.setFault(fault, '/jobs');
  await expect(fetchJobs(client)).rejects.toMatchObject({ problem });
  daemon.setFault(null);
  expect(await fetchJobs(client)).toHaveLength(3);
});

test('a hang receives an action without running or answering it', async () => {
  const { daemon, client } = await startDaemon();
  daemon.setFault('hang', /start$/);

  const request = client.sendJson('POST', '/jobs/reindex/start');
  await waitUntil(() => daemon.listRequests('POST').length > 0);
  daemon.dropConnections();

  await expect(request).rejects.toMatchObject({ problem: { kind: 'connection_lost' } });
  expect(daemon.listRequests('POST')).toMatchObject([{ status: null }]);
  expect(daemon.getJobState('reindex').isRunning).toBe(false);
});

test('a stopped daemon restarts on its port with its state', async () => {
  const { daemon, client } = await startDaemon({ jobs: [{ name: 'report' }] });
  daemon.failRun('report');

  await daemon.stop();
  await expect(fetchJobs(client)).rejects.toMatchObject({
    problem: { kind: 'connection_refused' },
  });
  await daemon.start();
  expect(await fetchJobs(client)).toMatchObject([{ status: 'failed' }]);
});

test('push endpoints answer 404 until push is enabled', async () => {
  const { client } = await startDaemon();

  await expect(client.sendJson('POST', '/push/devices')).rejects.toMatchObject({
    problem: { status: 404 },
  });
});

test('a revoked token is rejected', async () => {
  const { daemon, client } = await startDaemon();

  daemon.revokeToken(daemon.token);

  await expect(fetchJobs(client)).rejects.toMatchObject({ problem: { kind: 'token_rejected' } });
});

test('the Date header carries the clock offset', async () => {
  const { client } = await startDaemon({ clockOffsetMs: -3_600_000 });

  await fetchJobs(client);

  expect(client.getClockOffsetMs() / 3_600_000).toBeCloseTo(-1, 1);
});

test('an override edits a reply that the client has cached, until it is undone', async () => {
  const { daemon, client } = await startDaemon();
  await fetchJobs(client);

  const undoOverride = daemon.overrideReply('GET', '/jobs', (reply) => ({ ...reply, body: [] }));
  expect(await fetchJobs(client)).toEqual([]);
  undoOverride();
  expect(await fetchJobs(client)).toHaveLength(3);
});
