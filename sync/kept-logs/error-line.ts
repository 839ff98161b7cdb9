import { findRunLog, getKeptLogs } from '@/store/kept-logs-store';
import { locateRun } from '@/store/run-location';
import type { KeptLog } from '@/types/log';
import type { Run } from '@/types/run';
import { getLastErrorText } from '@/utils/logs/error-lines';

const errorLines = new WeakMap<KeptLog, string | null>();

/** The run's last error line without timestamps, or null if none of its output is kept. */
export function getKeptErrorLine(serverId: string, jobName: string, run: Run): string | null {
  const location = locateRun(serverId, run);
  const log = location && findRunLog(getKeptLogs(location.serverId), jobName, location.run);
  if (!log) return null;
  if (!errorLines.has(log)) errorLines.set(log, getLastErrorText(log.lines));
  return errorLines.get(log) ?? null;
}
