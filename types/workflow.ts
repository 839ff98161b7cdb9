// Every timestamp in this file is in epoch milliseconds on the daemon's clock.

export type WorkflowRunState = 'running' | 'waiting_approval' | 'succeeded' | 'failed' | 'unknown';

/** `interrupted`: the daemon crashed during the task. */
export type TaskFailure = 'failed' | 'timed_out' | 'interrupted';

/** `blocked`: a dependency failed. `expanded`: a mapped task, whose instances hold the states. */
export type TaskState =
  | WorkflowRunState
  | TaskFailure
  | 'pending'
  | 'queued'
  | 'retrying'
  | 'blocked'
  | 'skipped'
  | 'expanded';

export type GateDecision = 'approve' | 'reject';

export interface WorkflowRunReference {
  workflowName: string;
  runKey: string;
}

export interface GateReference extends WorkflowRunReference {
  taskKey: string;
}

export interface PendingGate extends GateReference {
  waitingSince: number;
  prompt: string | null;
  expiresAt: number | null;
}

export interface GateVerdict {
  state: 'approved' | 'rejected' | 'expired';
  decidedBy: string | null;
  decidedAt: number | null;
}

export interface TaskDefinition {
  id: string;
  kind: 'command' | 'sensor' | 'gate' | 'unknown';
  dependencyIds: string[];
  maxAttempts: number;
}

export type ParameterValue = string | number | boolean;

export interface WorkflowParameter {
  name: string;
  type: 'string' | 'integer' | 'number' | 'boolean';
  description: string | null;
  /** Null for a required parameter. */
  defaultValue: ParameterValue | null;
  allowedValues: ParameterValue[] | null;
  minimum: number | null;
  maximum: number | null;
  maxLength: number | null;
  /** In Python syntax, so only the daemon evaluates it. */
  pattern: string | null;
}

export interface Workflow {
  /** Unique within a server. */
  name: string;
  /** False stops the schedule. A manual run is still possible. */
  isEnabled: boolean;
  cron: string | null;
  tasks: TaskDefinition[];
  parameters: WorkflowParameter[];
  /** True if the daemon's record was malformed. */
  isUnreadable: boolean;
}

export interface WorkflowTask {
  /** The ID, followed by `#<mapIndex>` for an instance of a mapped task. */
  key: string;
  id: string;
  state: TaskState;
  /** The start of the first attempt. */
  startedAt: number | null;
  endedAt: number | null;
  /** Attempts started so far, including a running one. */
  attemptCount: number;
  /** Finished pokes of a sensor. */
  pokeCount: number;
  /** The next retry or poke. */
  nextAttemptAt: number | null;
  /** How the last attempt of a failed or retrying task failed. */
  failure: TaskFailure | null;
  exitCode: number | null;
  /** The daemon's raw failure or skip reason. */
  reason: string | null;
  nodeName: string | null;
  mapIndex: number | null;
  mapItem: string | null;
  /** True if a recovery copied the result from its source run. */
  isReused: boolean;
  verdict: GateVerdict | null;
}

export interface WorkflowRunSummary extends WorkflowRunReference {
  state: WorkflowRunState;
  /** What created the run, as reported: `scheduled`, `manual`, `backfill` and so on. */
  kind: string;
  startedAt: number;
  /** The last change, which is the end time of a finished run. */
  updatedAt: number;
  taskCount: number;
  finishedTaskCount: number;
  pendingGates: PendingGate[];
}

export interface WorkflowRun {
  summary: WorkflowRunSummary;
  runId: string | null;
  /** In no particular order. */
  tasks: WorkflowTask[];
  parameterValues: Record<string, ParameterValue>;
  isRecoverable: boolean;
  /** The run that this one recovers. */
  sourceRunKey: string | null;
}

export interface RecoveryPlan {
  planToken: string;
  rerunTaskKeys: string[];
  reusedTaskKeys: string[];
  hasConfigurationChanged: boolean;
}

/** What polling knows of one workflow. */
export interface WorkflowSnapshot {
  workflow: Workflow;
  /** Newest first. */
  runs: WorkflowRunSummary[];
  /** Failures at or before this time predate the pairing. Null until the runs are first read. */
  baselineAt: number | null;
  /** The listing revision whose alerts are on disk. Null makes the next poll read every run. */
  scannedRevision: string | null;
  hasUnreadRuns: boolean;
}

/** The workflow state that health, widgets and the Fleet screen need. */
export interface WorkflowOverview {
  /** Every `workflow.task` name, as the daemon labels a task's failure push. */
  qualifiedTaskNames: string[];
  /** Workflows with a failed run and no later success. */
  failedWorkflowNames: string[];
  pendingGates: PendingGate[];
  /** True if a workflow or run was malformed, in an unrecognized state or not fetched. */
  isIncomplete: boolean;
}
