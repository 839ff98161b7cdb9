import type { Alert } from '@/types/alert';

import { getKeptErrorLine } from '../kept-logs/error-line';

export function readErrorLine(alert: Alert): string | null {
  if (alert.type !== 'run_failed') return null;
  return getKeptErrorLine(alert.serverId, alert.jobName, alert.run);
}
