import type { Run } from './run';

export interface LogLine {
  /** `unknown`: a push does not name the stream. `notice`: a message from the app, not output. */
  stream: 'stdout' | 'stderr' | 'unknown' | 'notice';
  /** Normalized by `createLogLine`. Color sequences are the only control codes left. */
  text: string;
}

/** Consecutive lines of a log. */
export interface LogWindow {
  /** The index of `lines[0]` in the log, counted from the first line that is known to exist. */
  firstIndex: number;
  lines: LogLine[];
}

/** The tail of a log, stored on the phone. */
export interface KeptLog extends LogWindow {
  /** Identifies the job, or the task of one workflow run. */
  subject: string;
  /** Null for a workflow task. */
  run: Run | null;
  /** The start of the run or attempt, in epoch milliseconds on the daemon's clock. */
  occurredAt: number;
  source: 'push' | 'daemon';
}
