import { sortBy } from 'es-toolkit';

import type { KeptLog, LogWindow } from '@/types/log';
import type { Run } from '@/types/run';
import { selectKeptLines, selectRetainedLogs } from '@/utils/logs/retention';
import { getRunTimestamp, isSameRun, type RunReference } from '@/utils/runs/run-identity';

import { createServerCollectionStore } from './persistence/create-server-collection-store';

export type KeptLogs = ReadonlyMap<string, KeptLog>;

const store = createServerCollectionStore<KeptLog>('kept-logs');
const subjectIndexes = new WeakMap<KeptLogs, Map<string, KeptLog[]>>();

export const { useStore: useKeptLogsStore, useValue: useKeptLogs, getValue: getKeptLogs } = store;

function getJobSubject(jobName: string): string {
  return `job:${jobName}`;
}

export function getTaskSubject(qualifiedTaskName: string, runId: string): string {
  return `task:${runId}:${qualifiedTaskName}`;
}

function getLogKey({ subject, occurredAt }: KeptLog): string {
  return `${subject}@${occurredAt}`;
}

function indexBySubject(logs: KeptLogs): Map<string, KeptLog[]> {
  const sortedLogs = sortBy([...logs.values()], ['occurredAt']);
  const index = new Map(sortedLogs.map((log) => [log.subject, [] as KeptLog[]]));
  for (const log of sortedLogs) index.get(log.subject)?.push(log);
  return index;
}

/** Oldest first. */
export function selectSubjectLogs(logs: KeptLogs, subject: string): KeptLog[] {
  const index = subjectIndexes.get(logs) ?? indexBySubject(logs);
  subjectIndexes.set(logs, index);
  return index.get(subject) ?? [];
}

/** Oldest first. */
export function selectJobLogs(logs: KeptLogs, jobName: string): KeptLog[] {
  return selectSubjectLogs(logs, getJobSubject(jobName));
}

export function findRunLog(
  logs: KeptLogs,
  jobName: string,
  run: RunReference | null,
): KeptLog | undefined {
  return selectJobLogs(logs, jobName).findLast((log) => isSameRun(log.run, run));
}

/** The log of the last success before `run`, or else of the first one after it. */
export function findSuccessLog(
  logs: KeptLogs,
  jobName: string,
  run: RunReference,
): KeptLog | undefined {
  const successLogs = selectJobLogs(logs, jobName).filter((log) => log.run?.state === 'succeeded');
  return successLogs.findLast((log) => log.occurredAt < getRunTimestamp(run)) ?? successLogs[0];
}

/** A restarted daemon serves an empty log, and a push has only part of one stream. */
function isMoreComplete(log: KeptLog, storedLog: KeptLog): boolean {
  if (log.lines.length === 0) return false;
  return storedLog.lines.length === 0 || (log.source === 'daemon' && storedLog.source === 'push');
}

/** Stores the tail of `log`, and evicts other logs above the server's limit. */
export function keepLog(serverId: string, log: KeptLog): void {
  const logs = new Map(getKeptLogs(serverId));
  const storedLog = logs.get(getLogKey(log));
  if (storedLog && !isMoreComplete(log, storedLog)) return;

  logs.set(getLogKey(log), { ...log, ...selectKeptLines(log) });
  const retainedLogs = selectRetainedLogs([...logs.values()]);
  store.setValue(serverId, new Map(retainedLogs.map((item) => [getLogKey(item), item])));
}

export function keepRunLog(
  serverId: string,
  jobName: string,
  run: Run,
  log: LogWindow,
  source: KeptLog['source'] = 'daemon',
): void {
  const storedLog = findRunLog(getKeptLogs(serverId), jobName, run);
  const occurredAt = storedLog?.occurredAt ?? getRunTimestamp(run);
  keepLog(serverId, { ...log, subject: getJobSubject(jobName), run, occurredAt, source });
}
