import { getProcessId } from './job-wire';
import { RUN_LEDGER_LIMIT } from './lookup';
import { type DaemonRequest, defineGetRoute, HttpError, readLimit, type Reply } from './router';
import { serializeRun } from './run-wire';
import { convertToSeconds, formatTimestamp } from './wire';
import { hasRecordedStart, type JobModel, listFinishedRuns } from '../model/job';
import { createHexId } from '../model/noise';

const DEFAULT_RECORD_LIMIT = 100;

/** Returns a stream's records, oldest first. It may return more than `limit`. */
type StreamReader = (request: DaemonRequest, job: JobModel, limit: number) => object[];

const readRuns: StreamReader = ({ daemon, now }, job, limit) =>
  listFinishedRuns(job, now, limit).map((run) => serializeRun(daemon, job, run));

const readInflight: StreamReader = ({ daemon, now }, job, limit) => {
  const owner = { host: daemon.nodeName, proc: createHexId(daemon.nodeName).slice(0, 12) };
  const jobDigest = createHexId(job.command);
  const runs = job.listRuns(now, limit).filter(hasRecordedStart);
  return runs.flatMap((run) => {
    const startedAt = formatTimestamp(run.startedAt);
    const opened = { ...owner, kind: 'open', jobDigest, pid: getProcessId(run), startedAt };
    if (run.endedAt > now) return [opened];
    const at = formatTimestamp(run.endedAt);
    return [opened, { ...owner, kind: 'closed', at, reason: 'finished' }];
  });
};

const readRetries: StreamReader = ({ daemon, now }, job) => {
  const runs = job.listRuns(now, RUN_LEDGER_LIMIT);
  const jobDigest = createHexId(job.command);
  let attempt = 0;
  return runs.flatMap((run, index) => {
    attempt = run.trigger === 'retry' ? attempt + 1 : 1;
    const nextRun = runs[index + 1];
    const retryAt = nextRun?.trigger === 'retry' ? nextRun.startedAt : run.retryAt;
    if (retryAt === undefined || run.endedAt > now) return [];

    const record = { attempt, host: daemon.nodeName };
    const notBefore = formatTimestamp(retryAt);
    const at = formatTimestamp(run.endedAt);
    const pending = { ...record, kind: 'pending', at, jobDigest, notBefore };
    if (retryAt > now) return [pending];
    return [pending, { ...record, kind: 'settled', at: notBefore, reason: 'launched' }];
  });
};

const readCatchups: StreamReader = ({ now }, job) => {
  const runs = job.listRuns(now, RUN_LEDGER_LIMIT);
  return runs.flatMap((run, index) => {
    if (run.trigger !== 'catchup') return [];
    const watermark = formatTimestamp((runs[index - 1] ?? run).startedAt);
    const opened = { kind: 'open', at: formatTimestamp(run.startedAt), watermark };
    if (run.endedAt > now) return [opened];
    return [opened, { kind: 'close', at: formatTimestamp(run.endedAt), watermark }];
  });
};

const readReboots: StreamReader = ({ daemon, now }, job) =>
  job
    .listRuns(now, RUN_LEDGER_LIMIT)
    .filter((run) => run.trigger === 'reboot')
    .map(({ startedAt }) => ({
      at: formatTimestamp(startedAt),
      bootId: createHexId(String(startedAt)),
      bootTime: convertToSeconds(startedAt),
      host: daemon.nodeName,
      jobDigest: createHexId(job.command),
    }));

const STREAM_READERS = new Map([
  ['runs', readRuns],
  ['inflight', readInflight],
  ['retries', readRetries],
  ['catchup', readCatchups],
  ['reboot', readReboots],
]);

function getRecords(request: DaemonRequest): Reply {
  if (!request.daemon.hasStateStore) throw new HttpError(404, 'state store is not configured');
  const stream = request.query.get('stream') ?? '';
  const [kind = '', ...nameSegments] = stream.split('/');
  if (kind === 'logs') throw new HttpError(403, 'log streams cannot be read');

  const job = request.daemon.jobs.get(nameSegments.join('/'));
  const limit = readLimit(request, DEFAULT_RECORD_LIMIT, RUN_LEDGER_LIMIT);
  const records = (job && STREAM_READERS.get(kind)?.(request, job, limit)) ?? [];
  return { body: { stream, records: records.reverse().slice(0, limit) } };
}

export const STATE_ROUTES = [defineGetRoute('/state/records', getRecords)];
