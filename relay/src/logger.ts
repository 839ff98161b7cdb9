import { type Logger, pino } from 'pino';

/** Keeps an allow-list of fields: the `detail` of a PostgreSQL error can quote a whole row. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { code, message, stack } = error as NodeJS.ErrnoException;
  return { code, message, stack };
}

export function createLogger(): Logger {
  return pino({ serializers: { err: serializeError } });
}
