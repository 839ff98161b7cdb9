import { SECOND_MS } from '@/constants/time';
import type { Incident, IncidentState } from '@/types/incident';
import type { Suppression } from '@/types/paging';

import { getReleaseTime, isMuted } from './suppression';

/** A delivered reminder is left alone for this long, because removing it would cut off its sound. */
const REMINDER_GRACE_MS = 15 * SECOND_MS;

export interface PagingDecision {
  incident: Incident;
  /** The state once the notifications are posted. It is `incident.state` itself if unchanged. */
  nextState: IncidentState | null;
  /** `page` is `show` with a request for a sound. `schedule` is for `nextState.reminderAt`. */
  presentation: 'hide' | 'show' | 'page' | 'schedule';
  /** When the decision changes if nothing but the time does. */
  expiresAt: number;
}

interface DecisionContext {
  now: number;
  /** True if the OS accepted the reminder for this time, and no longer has it pending. */
  wasReminderDelivered: (reminderAt: number) => boolean;
}

/** Schedules the incident's page for `releaseAt`, or hides it if that is Infinity. */
export function postponePage(
  incident: Incident,
  phase: 'due' | 'deferred',
  releaseAt: number,
): PagingDecision {
  const { state } = incident;
  const reminderAt = releaseAt === Infinity ? null : releaseAt;
  const isUnchanged = !state || (state.phase === phase && state.reminderAt === reminderAt);
  return {
    incident,
    nextState: isUnchanged ? state : { ...state, phase, reminderAt },
    presentation: reminderAt === null ? 'hide' : 'schedule',
    expiresAt: releaseAt,
  };
}

/** Decides how one open incident is presented, under the mute and quiet hours that apply to it. */
export function decidePaging(
  incident: Incident,
  suppression: Suppression,
  { now, wasReminderDelivered }: DecisionContext,
): PagingDecision {
  const { state, latestAlert } = incident;
  const unchanged = { incident, nextState: state, expiresAt: Infinity };
  if (!state || state.phase === 'acknowledged') return { ...unchanged, presentation: 'hide' };
  // Quiet hours hold new pages only. A mute also withdraws a page, and repeats it when it ends.
  if (state.phase === 'paged' && !isMuted(suppression, now)) {
    return { ...unchanged, presentation: 'show' };
  }

  const pagedState: IncidentState = { ...state, phase: 'paged', anchorAlertId: latestAlert.id };
  if (state.phase !== 'paged' && state.reminderAt !== null && state.reminderAt <= now) {
    const expiresAt = state.reminderAt + REMINDER_GRACE_MS;
    if (now < expiresAt) return { ...unchanged, presentation: 'schedule', expiresAt };
    if (wasReminderDelivered(state.reminderAt) && !isMuted(suppression, now)) {
      return { ...unchanged, nextState: pagedState, presentation: 'show' };
    }
  }

  const releaseAt = getReleaseTime(suppression, Math.max(now, state.snoozedUntil ?? 0));
  if (releaseAt <= now) return { ...unchanged, nextState: pagedState, presentation: 'page' };

  return postponePage(incident, 'due', releaseAt);
}
