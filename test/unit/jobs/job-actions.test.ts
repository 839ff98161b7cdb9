import { fetchJobActivity } from '@/services/daemon/job-activity';
import { requestPause, requestStart } from '@/services/daemon/job-controls';
import { getConnection, updateConnection } from '@/store/connections-store';
import { getJobs } from '@/store/jobs-store';
import { manualStartsStore } from '@/store/manual-starts-store';
import { cancelJob, pauseJob, resumeJob } from '@/sync/job-actions/control-job';
import { startJob } from '@/sync/job-actions/start-job';

import { startPairedDaemon } from '../../support/job-daemon';
import { createRecordedClient, listRecordings, readRecording } from '../../support/recordings';

const JOB = 'backup-db';

describe('recordings', () => {
  test.each(listRecordings(/^\/jobs\/[^/]+$/))('fetchJobActivity reads %s', async (name) => {
    const { response } = readRecording(name);
    const client = createRecordedClient({ request: { path: '/jobs/any' }, response });
    const { instanceIds } = await fetchJobActivity(client, 'any');
    expect(instanceIds).toHaveLength(response.body.pids.length);
  });

  test.each(listRecordings(/\/pause$/))('requestPause reads %s', async (name) => {
    const { request, response } = readRecording(name);
    const until = await requestPause(createRecordedClient(name), request.path.split('/')[2], {});
    expect(Math.floor(until)).toBe(Date.parse(response.body.paused.until));
  });

  test.each(listRecordings(/\/start$/))('requestStart reads %s', async (name) => {
    const jobName = readRecording(name).request.path.split('/')[2];
    expect(await requestStart(createRecordedClient(name), jobName)).toBe('accepted');
  });
});

describe('against the fake daemon', () => {
  let daemon, services, server, pollJob;

  const runAction = async (action, ...options) =>
    action(services, server, await pollJob(JOB), ...options);
  const overrideStart = (handle) =>
    daemon.addRoutes([{ method: 'POST', pattern: '/jobs/:name/start', scope: 'control', handle }]);

  beforeEach(async () => {
    ({ daemon, services, server, pollJob } = await startPairedDaemon({ hasExtras: false }));
  });

  afterEach(async () => {
    await pollJob(JOB);
    await daemon.close();
  });

  test('a start is reported and recorded as manual', async () => {
    expect(await runAction(startJob)).toEqual({ outcome: 'started', message: 'Started backup-db' });
    expect(manualStartsStore.getValue(server.id)).toMatchObject([{ jobName: JOB }]);
  });

  test('a run that ends at once counts as started', async () => {
    daemon.updateJob(JOB, { startResult: { exitCode: 1 } });
    expect((await runAction(startJob)).outcome).toBe('started');
  });

  test.each([
    [200, { started: JOB }],
    [409, { error: 'concurrencyPolicy is Forbid' }],
  ])('a %i for a busy job is not a start', async (status, body) => {
    daemon.startRun(JOB);
    overrideStart(() => ({ status, body }));
    expect(await runAction(startJob)).toEqual({
      outcome: 'not_started',
      message: 'Not started: it is already running.',
    });
  });

  test('the end of the earlier instance is not a start', async () => {
    daemon.startRun(JOB);
    overrideStart(() => {
      daemon.finishRun(JOB);
      return { body: { started: JOB } };
    });
    expect((await runAction(startJob)).outcome).toBe('not_started');
  });

  test('a second instance counts as started', async () => {
    daemon.startRun(JOB);
    expect((await runAction(startJob)).outcome).toBe('started');
  });

  test('a pooled start is queued', async () => {
    overrideStart(() => ({ status: 202, body: { queued: JOB, queueId: '1', pool: 'database' } }));
    expect((await runAction(startJob)).outcome).toBe('queued');
  });

  test('a start whose reply is lost is unconfirmed and not repeated', async () => {
    daemon.setFault('truncate', /start$/);
    expect((await runAction(startJob)).message).toMatch(/did not confirm/);
    expect(daemon.listRequests('POST')).toHaveLength(1);
  });

  test.each(['a/b', '100%', 'a%20b', 'what?x=1#y', '日本語 job'])(
    'starts the job %j',
    async (name) => {
      daemon.addJob({ name });
      await startJob(services, server, await pollJob(name));
      expect(daemon.getJobState(name).isRunning).toBe(true);
    },
  );

  test.each(['.', '..', '{env}'])('sends nothing for the job %j, and says why', async (name) => {
    daemon.addJob({ name });
    const job = await pollJob(name);
    for (const action of [startJob, cancelJob, pauseJob, resumeJob]) {
      expect((await action(services, server, job)).message).toMatch(/Rename it/);
    }
    expect(daemon.listRequests('POST')).toEqual([]);
  });

  test('sends nothing without the control scope', async () => {
    updateConnection(server.id, {
      access: { ...getConnection(server.id).access, canControl: false },
    });
    expect((await runAction(startJob)).message).toMatch(/“control” scope/);
    expect(daemon.listRequests('POST')).toEqual([]);
  });

  test('a pause is stored before it is reported', async () => {
    const { message } = await runAction(pauseJob, { durationSeconds: 900, note: 'migration' });
    const { since, until, note } = getJobs(server.id).get(JOB).pause;
    expect(message).toMatch(/^Paused until .*\d\d:\d\d$/);
    expect([Math.round(until - since), note]).toEqual([900_000, 'migration']);
  });

  test('cancelling a job that has ended changes nothing', async () => {
    expect((await runAction(cancelJob)).outcome).toBe('unchanged');
  });
});
