import type { ManualStart, Trigger } from '@/types/trigger';

import { PHONE_SOURCE } from './job-trigger';
import { describeExpression } from '../cron/describe';

export interface WorkflowRunOrigin {
  workflowName: string;
  runKey: string;
  /** The daemon's `kind` of the run. */
  kind: string | null;
  cron: string | null;
}

function describeKind({ kind, cron }: WorkflowRunOrigin): Omit<Trigger, 'isReported'> {
  switch (kind) {
    case 'scheduled':
      return { kind: 'schedule', source: cron ? describeExpression(cron) : 'It was due.' };
    case 'manual':
      return { kind: 'manual_or_api', source: 'Someone asked for it, but not from this phone.' };
    case 'catchup':
      return { kind: 'catch_up', source: 'The scheduler made up for a time that it had missed.' };
    case 'backfill':
      return { kind: 'backfill', source: 'Someone asked for runs over a range of past dates.' };
    case 'recovery':
      return { kind: 'recovery', source: 'It runs the failed part of an earlier run again.' };
    default:
      return {
        kind: 'unknown',
        source: kind ? `The server calls it “${kind}”.` : 'The server does not say.',
      };
  }
}

export function explainWorkflowRun(
  origin: WorkflowRunOrigin,
  manualStarts: readonly ManualStart[],
): Trigger {
  const trigger = { ...describeKind(origin), isReported: Boolean(origin.kind) };
  const isFromPhone = manualStarts.some(
    (start) =>
      'runKey' in start &&
      start.workflowName === origin.workflowName &&
      start.runKey === origin.runKey,
  );
  if (!isFromPhone) return trigger;
  if (trigger.kind === 'recovery')
    return { ...trigger, source: `${trigger.source} ${PHONE_SOURCE}` };
  return { ...trigger, kind: 'manual', source: PHONE_SOURCE };
}
