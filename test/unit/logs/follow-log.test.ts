import { range } from 'es-toolkit';

import { fetchOlderLines } from '@/services/daemon/log-socket';
import { getKeptLogs } from '@/store/kept-logs-store';
import { followRunLog } from '@/sync/logs/follow-run-log';
import { followTaskLog } from '@/sync/logs/follow-task-log';
import { INITIAL_LOG_SNAPSHOT, LogSession } from '@/sync/logs/log-session';

import { startPairedDaemon } from '../../support/job-daemon';
import { waitUntil } from '../../support/wait-until';

const JOB = 'backup-db';

let daemon, server, client, pollJob, session, snapshot;

const getTexts = () => snapshot.log.lines.map((line) => line.text);
const waitForLine = (text) => waitUntil(() => getTexts().includes(text));
const followRun = (run = null, jobName = JOB) =>
  session.start(() => followRunLog(session, server.id, jobName, run));

beforeEach(async () => {
  ({ daemon, server, client, pollJob } = await startPairedDaemon({ hasExtras: false }));
  snapshot = INITIAL_LOG_SNAPSHOT;
  session = new LogSession(client, (value) => (snapshot = value));
});

afterEach(async () => {
  session.close();
  await daemon.close();
});

describe.each([
  ['server-sent events', false],
  ['a WebSocket', true],
])('over %s', (_name, hasExtras) => {
  beforeEach(() => daemon.updateJob(JOB, { hasExtras }));

  test('follows a run to its result', async () => {
    daemon.startRun(JOB, { lines: ['one'] });
    const completion = followRun();
    await waitForLine('one');
    daemon.finishRun(JOB, { exitCode: 3, lines: ['two'] });
    await completion;

    expect(getTexts()).toEqual(['one', 'two']);
    expect(snapshot).toMatchObject({ status: 'complete', run: { state: 'failed', exitCode: 3 } });
  });

  test('a reconnect doubles no line and drops no repeated one', async () => {
    daemon.startRun(JOB, { lines: ['tick', 'tick'] });
    void followRun();
    await waitForLine('tick');
    daemon.dropConnections();
    daemon.appendLog(JOB, ['tick', 'last']);
    await waitForLine('last');

    expect(getTexts()).toEqual(['tick', 'tick', 'tick', 'last']);
  });

  test('completes the log of a run that ended while disconnected', async () => {
    daemon.startRun(JOB, { lines: ['one'] });
    const completion = followRun();
    await waitForLine('one');
    daemon.dropConnections();
    daemon.failRun(JOB, { lines: ['two'] });
    await completion;

    expect(getTexts()).toEqual(['one', 'two']);
  });

  test('does not continue with a run that started while disconnected', async () => {
    daemon.startRun(JOB, { lines: ['starting'] });
    const completion = followRun();
    await waitForLine('starting');
    daemon.dropConnections();
    daemon.finishRun(JOB, { exitCode: 7 });
    daemon.startRun(JOB, { lines: ['starting', 'other run'] });
    await completion;

    expect(getTexts()).toEqual(['starting']);
    expect(snapshot.run.exitCode).toBe(7);
  });
});

test('reports a replaced log without opening its stream', async () => {
  daemon.failRun(JOB, { lines: ['first run'] });
  const { lastRun } = await pollJob(JOB);
  daemon.finishRun(JOB, { lines: ['second run'] });
  await followRun(lastRun);

  expect(snapshot.status).toBe('replaced');
  expect(daemon.listRequests('GET', /logs$/)).toEqual([]);
});

test('discards the stream of a run that started between the check and the request', async () => {
  daemon.failRun(JOB, { lines: ['first run'] });
  const { lastRun } = await pollJob(JOB);
  const removeOverride = daemon.overrideReply('GET', `/jobs/${JOB}`, (reply) => {
    removeOverride();
    daemon.startRun(JOB, { lines: ['second run'] });
    return reply;
  });
  await followRun(lastRun);

  expect(snapshot).toMatchObject({ status: 'replaced', log: { lines: [] } });
  expect(getKeptLogs(server.id).size).toBe(0);
});

test('follows the newest of two instances to its own result', async () => {
  daemon.startRun(JOB, { lines: ['older'] });
  daemon.startRun(JOB, { lines: ['newer'] });
  const completion = followRun();
  await waitForLine('newer');
  daemon.finishRun(JOB, { exitCode: 2 });
  daemon.finishRun(JOB, { exitCode: 1 });
  await completion;

  expect(snapshot.run.exitCode).toBe(2);
});

test.each(['a/b', '100%', 'a%20b', 'what?x=1#y', '日本語 job'])(
  'reads the log of %j',
  async (name) => {
    daemon.addJob({ name });
    daemon.finishRun(name, { lines: [name] });
    await followRun(null, name);

    expect(getTexts()).toEqual([name]);
  },
);

test('stops for a job that was removed', async () => {
  daemon.removeJob(JOB);
  await followRun();

  expect(snapshot).toMatchObject({ status: 'failed', problem: { status: 404 } });
});

test('pages to the lines before the replay of a socket', async () => {
  daemon.updateJob(JOB, { hasExtras: true });
  daemon.finishRun(JOB, { lines: range(1200).map(String) });
  await followRun();
  const olderLines = await fetchOlderLines(
    client,
    snapshot.run.logSocketPath,
    snapshot.log.firstIndex,
  );

  expect([...olderLines.map((line) => line.text), ...getTexts()]).toEqual(range(1200).map(String));
});

test('keeps the log of a task that was followed to its end', async () => {
  daemon.addWorkflow({ name: 'etl', tasks: [{ id: 'load', durationMs: Infinity }] });
  const task = { workflowName: 'etl', runKey: daemon.triggerWorkflow('etl'), taskKey: 'load' };
  daemon.appendTaskLog(task, ['loading']);
  void session.start(() => followTaskLog(session, server.id, task, () => true));
  await waitForLine('loading');
  daemon.finishTask(task);
  await waitUntil(() => getKeptLogs(server.id).size > 0);

  expect([...getKeptLogs(server.id).values()][0].lines).toEqual(snapshot.log.lines);
});
