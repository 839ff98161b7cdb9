import type { Alert } from './alert';

/**
 * `due`: it pages as soon as no snooze, mute or quiet period holds it.
 * `deferred`: it is shown, and the rate limit has delayed its sound until `reminderAt`.
 */
export type IncidentPhase = 'due' | 'deferred' | 'paged' | 'acknowledged';

/** Timestamps are epoch milliseconds on the phone's clock. */
export interface IncidentState {
  phase: IncidentPhase;
  /** The latest alert when the phase began. The state ends when that alert resolves. */
  anchorAlertId: string;
  snoozedUntil: number | null;
  /** The delivery time of the page that was scheduled with the OS. */
  reminderAt: number | null;
}

/** The unresolved alerts of one job, workflow, gate or server condition. */
export interface Incident {
  serverId: string;
  /** Unique among the open incidents of a server. */
  key: string;
  /** Oldest first. */
  alerts: Alert[];
  firstAlert: Alert;
  latestAlert: Alert;
  /** Null while every alert is silent, as the ones found at pairing are. */
  state: IncidentState | null;
}

/** Jobs that failed together with the same error, oldest first. Any other incident stands alone. */
export type IncidentGroup = [Incident, ...Incident[]];

/** Returns the last error line of the alert's kept log, or null if there is none. */
export type ErrorLineReader = (alert: Alert) => string | null;
