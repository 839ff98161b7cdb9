export type ManualStartTarget = { jobName: string } | { workflowName: string; runKey: string };

export type ManualStart = ManualStartTarget & {
  /** Epoch milliseconds on the daemon's clock. */
  requestedAt: number;
};
