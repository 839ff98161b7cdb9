export interface LogLine {
  at: number;
  stream: 'stdout' | 'stderr';
  line: string;
}

export interface LogSource {
  /** Infinity while the end is undetermined. */
  readonly endedAt: number;
  /** Every line, including future ones, in time order. */
  getLog(): LogLine[];
}
