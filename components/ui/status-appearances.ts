import type { Health } from '@/types/connection';
import type { JobStatus } from '@/types/job';
import type { RunState } from '@/types/run';

import type { StatusAppearance } from './status-badge';

export const HEALTH_APPEARANCES: Record<Health, StatusAppearance> = {
  ok: { label: 'OK', icon: 'checkmark-circle', tone: 'success' },
  partial: { label: 'Partial view', icon: 'eye-off', tone: 'warning' },
  degraded: { label: 'Degraded', icon: 'warning', tone: 'warning' },
  down: { label: 'Down', icon: 'close-circle', tone: 'danger' },
  unreachable: { label: 'Unreachable', icon: 'cloud-offline', tone: 'danger' },
  blocked: { label: 'Blocked', icon: 'lock-closed', tone: 'danger' },
  unknown: { label: 'Checking', icon: 'sync', tone: 'muted' },
};

export const JOB_STATUS_APPEARANCES: Record<JobStatus, StatusAppearance> = {
  failed: { label: 'Failed', icon: 'close-circle', tone: 'danger' },
  stale: { label: 'Stale', icon: 'hourglass', tone: 'warning' },
  late: { label: 'Late', icon: 'time', tone: 'warning' },
  long: { label: 'Running long', icon: 'stopwatch', tone: 'warning' },
  unknown: { label: 'Unknown', icon: 'help-circle', tone: 'warning' },
  running: { label: 'Running', cachedLabel: 'Was running', icon: 'play-circle', tone: 'info' },
  paused: { label: 'Paused', icon: 'pause-circle', tone: 'muted' },
  idle: { label: 'Idle', icon: 'checkmark-circle', tone: 'success' },
  disabled: { label: 'Disabled', icon: 'ban', tone: 'muted' },
};

export const RUN_STATE_APPEARANCES: Record<RunState, StatusAppearance> = {
  queued: { label: 'Queued', icon: 'ellipse-outline', tone: 'muted' },
  running: JOB_STATUS_APPEARANCES.running,
  succeeded: { label: 'Succeeded', icon: 'checkmark-circle', tone: 'success' },
  failed: JOB_STATUS_APPEARANCES.failed,
  timed_out: { label: 'Timed out', icon: 'stopwatch', tone: 'danger' },
  interrupted: { label: 'Cut off', icon: 'flash-off', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'stop-circle', tone: 'muted' },
  skipped: { label: 'Skipped', icon: 'play-skip-forward-circle', tone: 'muted' },
  unknown: JOB_STATUS_APPEARANCES.unknown,
};
