/** Selects the Android channel and the iOS interruption level. */
export type NotificationKind =
  'run_failed' | 'workflow_failed' | 'gate_pending' | 'sla_breach' | 'server_notice' | 'app_notice';

/** Selects the action buttons. `gate_with_unlock` also requires unlock for Approve. */
export type NotificationCategory = 'incident' | 'gate' | 'gate_with_unlock';

/** `open` is a tap on the notification itself. */
export type NotificationAction = 'open' | 'acknowledge' | 'snooze' | 'approve' | 'reject';

/** What a notification opens, and what its actions apply to. */
export type NotificationTarget =
  | { type: 'alert'; serverId: string; alertId: string }
  /** `reminderAt` is the delivery time of a scheduled summary, and null for the live one. */
  | { type: 'summary'; reminderAt: number | null }
  | { type: 'readiness' };

/** It can appear on the lock screen, so it contains no command and no log line. */
export interface AppNotification {
  /** A notification replaces an earlier one with the same ID. */
  id: string;
  kind: NotificationKind;
  title: string;
  /** The server's name. */
  subtitle: string | null;
  body: string;
  category: NotificationCategory | null;
  target: NotificationTarget;
  hasSound: boolean;
  /** Identifies the page that it announces, so that a retry after a crash makes no second sound. */
  pageId: string | null;
}

export interface NotificationResponse {
  /** The same for every delivery of one tap. */
  id: string;
  notificationId: string;
  action: NotificationAction;
  target: NotificationTarget;
  /** Epoch milliseconds. Null if the OS replayed a tap of unknown age. */
  tappedAt: number | null;
}
