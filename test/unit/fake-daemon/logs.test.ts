import { range } from 'es-toolkit';

import { fetchRuns } from '@/services/daemon/runs';
import { setUpFakeDaemons } from '@/test/support/daemon-clients';
import { readRecordedStream } from '@/test/support/recordings';
import { waitUntil } from '@/test/support/wait-until';

const startDaemon = setUpFakeDaemons();

function openStream(client, path) {
  const chunks = [];
  const { signal } = new AbortController();
  const ended = client.streamText(path, { signal, onText: (text) => chunks.push(text) });
  return { ended, getText: () => chunks.join('') };
}

async function readSocketIndexes(client, path) {
  const indexes = [];
  const onMessage = (text) => JSON.parse(text).lines?.forEach((line) => indexes.push(line.index));
  await new Promise((onClose) => client.openSocket(path, { onOpen() {}, onMessage, onClose }));
  return indexes;
}

async function startWithLongLog() {
  const { daemon, client } = await startDaemon({ jobs: [{ name: 'report' }] });
  daemon.finishRun('report', { lines: range(1500).map(String) });
  const [{ logSocketPath }] = await fetchRuns(client, 'report');
  return { client, logSocketPath };
}

test('a finished log is sent as the daemon sends it', async () => {
  const { daemon, client } = await startDaemon();
  const errorLine = { stream: 'stderr' as const, line: 'ERROR: connection refused (db:5432)' };
  daemon.failRun('send-invoices', { lines: [errorLine, 'connecting'] });

  const stream = openStream(client, '/jobs/send-invoices/logs');
  await stream.ended;

  expect(stream.getText()).toBe(readRecordedStream('logs-send-invoices'));
});

test('a task log streams until the task finishes', async () => {
  const workflows = [{ name: 'etl', tasks: [{ id: 'load', durationMs: Infinity }] }];
  const { daemon, client } = await startDaemon({ workflows });
  const task = { workflowName: 'etl', runKey: daemon.triggerWorkflow('etl'), taskKey: 'load' };
  const stream = openStream(client, `/dags/etl/runs/${task.runKey}/tasks/load/logs`);
  daemon.appendTaskLog(task, ['"eu" step 1']);
  await waitUntil(() => stream.getText());

  daemon.appendTaskLog(task, ['"eu" step 2', '"eu" step 3', '"eu" step 4']);
  daemon.finishTask(task);
  await stream.ended;

  expect(stream.getText()).toBe(readRecordedStream('task-logs-live'));
});

test('a socket replays the last 1,000 lines', async () => {
  const { client, logSocketPath } = await startWithLongLog();

  expect(await readSocketIndexes(client, logSocketPath)).toEqual(range(500, 1500));
});

test('a socket resumes after an index', async () => {
  const { client, logSocketPath } = await startWithLongLog();

  expect(await readSocketIndexes(client, `${logSocketPath}?after=1497`)).toEqual([1498, 1499]);
});

test('older lines are served over HTTP', async () => {
  const { client, logSocketPath } = await startWithLongLog();

  const page = await client.getJson(`${logSocketPath}?before=500&limit=2`, (body) => body);

  expect(page).toMatchObject({ lines: [{ index: 498, line: '498' }, { index: 499 }] });
});

test('dropping connections cuts an open stream', async () => {
  const { daemon, client } = await startDaemon();
  daemon.startRun('reindex', { lines: ['working'] });
  const stream = openStream(client, '/jobs/reindex/logs');
  await waitUntil(() => stream.getText());

  daemon.dropConnections();

  await expect(stream.ended).rejects.toMatchObject({ problem: { kind: 'connection_lost' } });
});
