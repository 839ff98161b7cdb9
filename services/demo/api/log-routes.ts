import { countWrittenLines, createSseReply, followLog, sliceLog } from './log-stream';
import { requireJob, requireRun } from './lookup';
import {
  type DaemonRequest,
  defineGetRoute,
  HttpError,
  matchPattern,
  readLimit,
  type Reply,
} from './router';

const RUN_LOG_PATTERN = '/runs/:id/log';
const DEFAULT_PAGE_SIZE = 1000;
const MAX_PAGE_SIZE = 5000;

function getJobLog(request: DaemonRequest, name: string): Reply {
  const [latestRun] = requireJob(request.daemon, name).listRuns(request.now, 1);
  return createSseReply(request, latestRun);
}

function getOlderLines(request: DaemonRequest, runId: string): Reply {
  const run = requireRun(request.daemon, runId, request.now);
  const lineCount = countWrittenLines(run, request.now);
  const endIndex = readLimit(request, lineCount, lineCount, 'before');
  const startIndex = Math.max(0, endIndex - readLimit(request, DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE));
  return { body: { lines: sliceLog(run, startIndex, endIndex) } };
}

/** Throws `HttpError` for an unknown run. The returned function serves the open socket. */
export function acceptLogSocket(request: DaemonRequest) {
  const [runId] = matchPattern(RUN_LOG_PATTERN, request.path) ?? [];
  if (runId === undefined) throw new HttpError(404, '404: Not Found');
  const run = requireRun(request.daemon, runId, request.now);
  const afterIndex = Number.parseInt(request.query.get('after') ?? '', 10);
  const startIndex = Number.isNaN(afterIndex) ? undefined : Math.max(0, afterIndex + 1);

  return (sendText: (text: string) => void) =>
    followLog(request, run, (message) => sendText(JSON.stringify(message)), startIndex);
}

export const LOG_ROUTES = [
  defineGetRoute('/jobs/:name/logs', getJobLog),
  defineGetRoute(RUN_LOG_PATTERN, getOlderLines),
];
