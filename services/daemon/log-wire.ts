import { z } from 'zod';

import type { LogLine } from '@/types/log';
import { createLogLine } from '@/utils/logs/log-line';

export interface LogStreamOptions<Batch> {
  signal: AbortSignal;
  onOpen?: () => void;
  /** Called for any received data, including a ping. */
  onData?: () => void;
  onLines: (batch: Batch) => void;
}

export const wireLineSchema = z.object({ stream: z.string(), line: z.string() });

/** A result check's streams are named `verify.stdout` and `verify.stderr`. */
export function mapLogLine({ stream, line }: z.infer<typeof wireLineSchema>): LogLine {
  return createLogLine(stream.endsWith('stderr') ? 'stderr' : 'stdout', line);
}
