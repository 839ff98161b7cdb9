import type { NotificationAction, NotificationCategory } from '@/types/notification';

import { HOUR_MS } from './time';

export const NOTIFICATION_SNOOZE_MS = HOUR_MS;

interface ActionButton {
  action: NotificationAction;
  label: string;
  requiresUnlock: boolean;
}

const REJECT_BUTTON: ActionButton = { action: 'reject', label: 'Reject', requiresUnlock: true };

export const CATEGORY_BUTTONS: Record<NotificationCategory, ActionButton[]> = {
  incident: [
    { action: 'acknowledge', label: 'Acknowledge', requiresUnlock: false },
    { action: 'snooze', label: 'Snooze 1 hour', requiresUnlock: false },
  ],
  gate: [{ action: 'approve', label: 'Approve', requiresUnlock: false }, REJECT_BUTTON],
  gate_with_unlock: [{ action: 'approve', label: 'Approve', requiresUnlock: true }, REJECT_BUTTON],
};
