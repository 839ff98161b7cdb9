import { router } from 'expo-router';

import { markAlertsRead } from '@/sync/notifications/incident-actions';
import type { Alert } from '@/types/alert';
import { getAlertDestination } from '@/utils/incidents/alert-destination';

export function openAlert(alert: Alert): void {
  router.push(getAlertDestination(alert));
  markAlertsRead([alert]);
}
