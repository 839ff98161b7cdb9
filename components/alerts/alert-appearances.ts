import type { IconAppearance } from '@/components/ui/icon-tile';
import { JOB_STATUS_APPEARANCES } from '@/components/ui/status-appearances';
import type { Alert, AlertType, ServerNotice } from '@/types/alert';

export const ALERT_APPEARANCES: Record<
  Exclude<AlertType, 'server_notice'> | ServerNotice,
  IconAppearance
> = {
  run_failed: JOB_STATUS_APPEARANCES.failed,
  workflow_failed: { icon: 'git-network', tone: 'danger' },
  gate_pending: { icon: 'hand-left', tone: 'warning' },
  sla_late: JOB_STATUS_APPEARANCES.late,
  sla_stale: JOB_STATUS_APPEARANCES.stale,
  sla_long: JOB_STATUS_APPEARANCES.long,
  quorum_lost: { icon: 'people', tone: 'danger' },
  server_silent: { icon: 'cloud-offline', tone: 'danger' },
  undecryptable: { icon: 'lock-closed', tone: 'warning' },
  test: { icon: 'notifications', tone: 'info' },
};

export function getAlertAppearance(alert: Alert): IconAppearance {
  const { icon, tone } =
    ALERT_APPEARANCES[alert.type === 'server_notice' ? alert.notice : alert.type];
  return { icon, tone: alert.resolvedAt === null ? tone : 'muted' };
}
