import type { Run } from '@/types/run';

/** Only the signals whose numbers are the same on Linux, macOS and the BSDs. */
const SIGNAL_NAMES: Record<number, string> = {
  1: 'SIGHUP',
  2: 'SIGINT',
  3: 'SIGQUIT',
  4: 'SIGILL',
  6: 'SIGABRT',
  8: 'SIGFPE',
  9: 'SIGKILL',
  11: 'SIGSEGV',
  13: 'SIGPIPE',
  14: 'SIGALRM',
  15: 'SIGTERM',
  24: 'SIGXCPU',
};

/** Reasons that explain a failure better than its exit code does. */
const REASON_DESCRIPTIONS: [RegExp, string][] = [
  [/^verification failed/, 'Failed its result check'],
  [/producesStderr|wrote to stderr/, 'Wrote to stderr'],
  [/producesStdout|wrote to stdout/, 'Wrote to stdout'],
  [/failsWhen.always/, 'Set to always fail'],
  [/memory limit/i, 'Exceeded its memory limit'],
];

type RunOutcome = Pick<Run, 'state' | 'exitCode' | 'reason'>;

function describeFailure({ exitCode, reason }: RunOutcome): string {
  const knownReason = REASON_DESCRIPTIONS.find(([pattern]) => pattern.test(reason ?? ''));
  if (knownReason) return knownReason[1];
  if (exitCode === null || exitCode === 0) return 'Failed';
  if (exitCode < 0) return `Killed by ${SIGNAL_NAMES[-exitCode] ?? `signal ${-exitCode}`}`;
  if (exitCode === 126) return 'Command could not be run (exit code 126)';
  if (exitCode === 127) return 'Command not found (exit code 127)';
  return `Exited with code ${exitCode}`;
}

/** The result never quotes `run.reason`, which can contain a command or its output. */
export function describeRunOutcome(run: RunOutcome): string {
  switch (run.state) {
    case 'queued':
      return 'Queued';
    case 'running':
      return 'Running';
    case 'succeeded':
      return 'Succeeded';
    case 'failed':
      return describeFailure(run);
    case 'timed_out':
      return 'Timed out';
    case 'interrupted':
      return 'Cut off when the scheduler stopped';
    case 'cancelled':
      return 'Cancelled';
    case 'skipped':
      return run.reason === 'paused' ? 'Skipped while paused' : 'Skipped';
    case 'unknown':
      return 'Unknown result';
  }
}
