export type WorkflowRunState = 'running' | 'waiting_approval' | 'succeeded' | 'failed' | 'unknown';

export interface GateReference {
  workflowName: string;
  runKey: string;
  taskKey: string;
}

export interface PendingGate extends GateReference {
  /** Epoch milliseconds on the daemon's clock. */
  waitingSince: number;
  prompt: string | null;
  expiresAt: number | null;
}

/** The workflow state that health, widgets and the Fleet screen need. */
export interface WorkflowOverview {
  /** Every `workflow.task` name, as the daemon labels a task's failure push. */
  qualifiedTaskNames: string[];
  /** Workflows whose latest finished run failed. */
  failedWorkflowNames: string[];
  pendingGates: PendingGate[];
  /** True if a workflow or run was malformed, in an unrecognized state or not fetched. */
  isIncomplete: boolean;
}
