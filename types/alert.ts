import type { SlaCheck } from './job';
import type { Run } from './run';

export type ServerNotice = 'quorum_lost' | 'test' | 'undecryptable' | 'server_silent';

/** What an alert refers to. The intake derives the alert's identity from it. */
type AlertSubject =
  | { type: 'run_failed'; jobName: string; nodeName: string | null; run: Run }
  | { type: `sla_${SlaCheck}`; jobName: string }
  | { type: 'workflow_failed'; workflowName: string; runKey: string }
  | { type: 'gate_pending'; workflowName: string; runKey: string; taskKey: string }
  | { type: 'server_notice'; notice: ServerNotice };

export type AlertType = AlertSubject['type'];

export type AlertSource = 'push' | 'poll';

/** An event reported by a poll or a push, before deduplication. */
export type AlertEvent = AlertSubject & {
  /** Safe for a notification: it contains no command and no log line. So is `body`. */
  title: string;
  body: string;
  /** Epoch milliseconds on the daemon's clock. */
  occurredAt: number;
  /** Adds the inbox row without a notification. By default, true if it predates the pairing. */
  isSilent?: boolean;
};

export type Alert = AlertEvent & {
  id: string;
  serverId: string;
  /** Epoch milliseconds on the phone's clock. */
  receivedAt: number;
  /** Every source that reported the event, in order of arrival. */
  sources: AlertSource[];
  isRead: boolean;
  /** True if the alert arrived more than 10 minutes after the event. */
  isDelayed: boolean;
  /** True from intake until the notification policy has processed the alert. */
  isNotificationPending: boolean;
  /**
   * When the condition ended, on the daemon's clock: the next success, the gate's decision or
   * the recovery. Null while it persists.
   */
  resolvedAt: number | null;
};

export type RunFailedAlert = Extract<Alert, { type: 'run_failed' }>;
