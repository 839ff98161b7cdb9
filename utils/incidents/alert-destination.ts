import type { Href } from 'expo-router';

import type { Alert } from '@/types/alert';

import { getAlertRoute, getWorkflowRunRoute } from '../routes';

/** The screen on which the user can act on an alert. */
export function getAlertDestination(alert: Alert): Href {
  return alert.type === 'gate_pending' || alert.type === 'workflow_failed'
    ? getWorkflowRunRoute(alert.serverId, alert.workflowName, alert.runKey)
    : getAlertRoute(alert.serverId, alert.id);
}
