import type { Connection } from '@/types/connection';

export const DEMO_DENIAL = 'The demo is read-only.';

export type ActionScope = 'control' | 'approve';

interface ActionConditions {
  isDemo: boolean;
  isOverServerLimit: boolean;
  access: Connection['access'];
}

/** Returns why the user may not act on a server, or null if they may. It ignores connectivity. */
export function getPermissionDenial(
  scope: ActionScope,
  conditions: ActionConditions,
): string | null {
  const { isDemo, isOverServerLimit, access } = conditions;
  if (isDemo) return DEMO_DENIAL;
  if (isOverServerLimit) return 'Read-only without Pro. Restore Pro, or keep just one server.';
  if (scope === 'control' && access?.canControl === false) {
    return 'This access token cannot make changes: it lacks the “control” scope.';
  }
  if (scope === 'approve' && access?.canApprove === false) {
    return 'This access token cannot decide gates: it lacks the “approve” scope.';
  }
  return null;
}
