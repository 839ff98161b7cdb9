import type { FailureScript } from '../simulation/scripts';

const ERROR = '\u001b[1;31mERROR\u001b[0m';

export const DATABASE_REFUSED: FailureScript = {
  exitCode: 1,
  durationShare: 0.15,
  lines: [
    'Traceback (most recent call last):',
    '  File "/srv/billing/cli.py", line 88, in main',
    '    commit_batch(batch)',
    '  File "/srv/billing/ledger.py", line 41, in commit_batch',
    '    with psycopg.connect(settings.LEDGER_DSN) as connection:',
    'psycopg.OperationalError: connection to server at "ledger-db", port 5432 failed: Connection refused',
  ],
};

export const UPSTREAM_UNAVAILABLE: FailureScript = {
  exitCode: 22,
  durationShare: 0.6,
  lines: [
    `${ERROR} request failed: HTTP 503 Service Unavailable`,
    `${ERROR} giving up after 3 attempts`,
  ],
};

export const RATE_LIMITED: FailureScript = {
  exitCode: 75,
  durationShare: 0.4,
  lines: [`${ERROR} request failed: HTTP 429 Too Many Requests`],
};

export const OUT_OF_MEMORY: FailureScript = { exitCode: -9, durationShare: 0.7, lines: [] };

export const TIMED_OUT: FailureScript = { exitCode: -100, durationShare: 2, lines: [] };

export const DISK_FULL: FailureScript = {
  exitCode: 1,
  durationShare: 0.8,
  lines: [`${ERROR} could not write to output file: No space left on device`],
};
