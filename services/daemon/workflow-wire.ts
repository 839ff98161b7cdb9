import { z } from 'zod';

import type { WorkflowRunReference, WorkflowRunState } from '@/types/workflow';

import { buildPath } from './paths';

/** Workflow endpoints report epoch seconds, unlike the job endpoints. */
export const epochSecondsSchema = z.number().transform((seconds) => seconds * 1000);

export const parameterValueSchema = z.union([z.string(), z.number(), z.boolean()]);

export const FINISHED_WIRE_TASK_STATES = ['success', 'failed', 'upstream_failed', 'skipped'];

export function mapWorkflowRunState(wireState: string): WorkflowRunState {
  if (wireState === 'success') return 'succeeded';
  return wireState === 'running' || wireState === 'failed' ? wireState : 'unknown';
}

export function buildRunPath(run: WorkflowRunReference, ...segments: string[]): string {
  return buildPath('dags', run.workflowName, 'runs', run.runKey, ...segments);
}
