import { capitalize } from 'es-toolkit';

import type { GateReference, GateVerdict } from '@/types/workflow';

export function getGateId({ workflowName, runKey, taskKey }: GateReference): string {
  return [workflowName, runKey, taskKey].map(encodeURIComponent).join('/');
}

/** For example `Approved by ops-laptop`. */
export function describeVerdict({ state, decidedBy }: GateVerdict): string {
  if (state === 'expired') return 'Expired without a decision';
  return decidedBy ? `${capitalize(state)} by ${decidedBy}` : capitalize(state);
}
