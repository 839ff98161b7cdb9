/** Timestamps are epoch milliseconds on the daemon's clock. */
interface ResourceSample {
  at: number;
  /** 100 is one full core. */
  cpuPercent: number;
  memoryBytes: number;
}

export interface RunResources {
  startedAt: number | null;
  /** Null while the run is in progress. */
  endedAt: number | null;
  cpuTimeMs: number | null;
  peakMemoryBytes: number | null;
  /** Oldest first. Empty if the daemon keeps only the totals. */
  samples: ResourceSample[];
}

export interface ResourceHistory {
  isMonitored: boolean;
  /** Finished runs, oldest first, followed by the running instances. */
  runs: RunResources[];
}

interface LoadSample {
  at: number;
  cpuPercent: number;
  memoryPercent: number;
}

export interface LoadHistory {
  isEnabled: boolean;
  intervalMs: number | null;
  samples: LoadSample[];
}
