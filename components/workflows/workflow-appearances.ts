import { RUN_STATE_APPEARANCES } from '@/components/ui/status-appearances';
import type { StatusAppearance } from '@/components/ui/status-badge';
import type { TaskState } from '@/types/workflow';

/** Covers workflow runs too, whose states are a subset of the task states. */
export const WORKFLOW_STATE_APPEARANCES: Record<TaskState, StatusAppearance> = {
  ...RUN_STATE_APPEARANCES,
  pending: { label: 'Not started', icon: 'ellipse-outline', tone: 'muted' },
  waiting_approval: { label: 'Needs approval', icon: 'hand-left', tone: 'warning' },
  retrying: { label: 'Will retry', icon: 'refresh-circle', tone: 'warning' },
  blocked: { label: 'Not run', icon: 'remove-circle', tone: 'muted' },
  expanded: { label: 'Runs per item', icon: 'layers', tone: 'muted' },
};
