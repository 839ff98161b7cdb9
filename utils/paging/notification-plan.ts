import { uniq } from 'es-toolkit';

import type { Alert } from '@/types/alert';
import type { Incident } from '@/types/incident';
import type { AppNotification } from '@/types/notification';
import type { Suppression, QuietHours } from '@/types/paging';

import {
  createLiveRequests,
  createReminders,
  type IncidentContext,
  type Reminder,
} from './incident-notifications';
import {
  type AppOutage,
  createOutageNotification,
  getContentSignature,
  getReminderId,
  isPlannedId,
} from './notification-content';
import { decidePaging, type PagingDecision, postponePage } from './paging-decision';
import { skipQuietHours } from './quiet-hours';
import { assignSounds, type PlayedSound, type Post, type PostRequest } from './sound-limit';
import { createStandaloneNotifications } from './standalone-notifications';
import { getReleaseTime } from './suppression';

/** What the app has handed to the OS. A notification that the user dismissed stays in it. */
export interface NotificationLedger {
  /** Content signatures by notification ID. */
  signatures: Partial<Record<string, string>>;
  sounds: PlayedSound[];
}

export interface TrayContents {
  shown: Pick<AppNotification, 'id' | 'target' | 'pageId'>[];
  scheduledIds: string[];
}

export interface PlanInput extends IncidentContext {
  incidents: Incident[];
  pendingAlerts: Alert[];
  appOutages: AppOutage[];
  phoneQuietHours: QuietHours;
  getSuppression: (alert: Alert) => Suppression;
  hasIncident: (alert: Alert) => boolean;
  ledger: NotificationLedger;
  tray: TrayContents;
  now: number;
}

export interface NotificationPlan {
  posts: AppNotification[];
  reminders: Reminder[];
  removedIds: string[];
  /** The decisions that change their incident's state. */
  stateChanges: PagingDecision[];
  nextLedger: NotificationLedger;
  /** When the plan changes if nothing but the time does. */
  expiresAt: number;
}

function decideIncidents({
  incidents,
  getSuppression,
  ledger,
  tray,
  now,
}: PlanInput): PagingDecision[] {
  function wasReminderDelivered(reminderAt: number): boolean {
    const id = getReminderId(reminderAt);
    return id in ledger.signatures && !tray.scheduledIds.includes(id);
  }
  return incidents.map((incident) =>
    decidePaging(incident, getSuppression(incident.latestAlert), { now, wasReminderDelivered }),
  );
}

function createOutageNotifications(input: PlanInput): AppNotification[] {
  const { appOutages, phoneQuietHours, ledger, now } = input;
  const isQuiet = skipQuietHours(phoneQuietHours, now) > now;
  return appOutages.map(createOutageNotification).map((notification) => {
    const isSilent = isQuiet || notification.id in ledger.signatures;
    return { ...notification, pageId: isSilent ? null : notification.id };
  });
}

function listRemovedIds(input: PlanInput, signatures: NotificationLedger['signatures']): string[] {
  const { ledger, tray, getServerName } = input;
  const shownIds = tray.shown.map(({ id }) => id);
  const knownIds = [...Object.keys(ledger.signatures), ...shownIds, ...tray.scheduledIds];
  const obsoleteIds = knownIds.filter((id) => isPlannedId(id) && !(id in signatures));
  const orphanedIds = tray.shown
    .filter(({ target }) => target.type === 'alert' && getServerName(target.serverId) === null)
    .map(({ id }) => id);
  return uniq([...obsoleteIds, ...orphanedIds]);
}

function createNoticeRequest(notification: AppNotification): PostRequest {
  return { notification, soundClass: 'notice', pages: [] };
}

/** Every notification that belongs in the tray now, with the sounds that the rate limit allows. */
function createPosts(decisions: PagingDecision[], input: PlanInput) {
  const { pendingAlerts, getSuppression, ledger, tray, now } = input;
  const isSuppressed = (alert: Alert) => getReleaseTime(getSuppression(alert), now) > now;
  const notices = [
    ...createOutageNotifications(input),
    ...createStandaloneNotifications(pendingAlerts, { ...input, isSuppressed }),
  ];
  const requests = [...createLiveRequests(decisions, input), ...notices.map(createNoticeRequest)];
  return assignSounds(requests, {
    earlierSounds: ledger.sounds,
    announcedPageIds: new Set(tray.shown.map(({ pageId }) => pageId)),
    isPageUnhandled: (pageId) =>
      decisions.some(
        ({ presentation, incident }) =>
          presentation === 'show' && incident.alerts.some(({ id }) => id === pageId),
      ),
    now,
  });
}

/** A page that got no sound is scheduled with the OS, so it sounds even if the app is suspended. */
function deferDeniedPages(decisions: PagingDecision[], posts: Post[]): PagingDecision[] {
  const soundTimes = new Map(
    posts.flatMap(({ pages, deferredUntil }) =>
      pages.map((page) => [page, deferredUntil] as const),
    ),
  );
  return decisions.map((decision) => {
    const soundAt = soundTimes.get(decision.incident);
    return soundAt ? postponePage(decision.incident, 'deferred', soundAt) : decision;
  });
}

/** Returns the changes that bring the OS's notifications in line with alerts, settings and time. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { ledger, tray, now } = input;
  const initialDecisions = decideIncidents(input);
  const { posts, sounds } = createPosts(initialDecisions, input);
  const decisions = deferDeniedPages(initialDecisions, posts);
  const reminders = createReminders(decisions, input);
  const planned = [...posts, ...reminders]
    .map(({ notification }) => notification)
    .filter(({ id }) => isPlannedId(id));
  const signatures = Object.fromEntries(
    planned.map((item) => [item.id, getContentSignature(item)]),
  );
  const hasChanged = (id: string) => signatures[id] !== ledger.signatures[id];

  return {
    posts: posts
      .map(({ notification }) => notification)
      .filter(({ id, pageId }) => !isPlannedId(id) || pageId !== null || hasChanged(id)),
    reminders: reminders
      .filter(({ deliverAt }) => deliverAt > now)
      .filter(({ notification: { id } }) => hasChanged(id) || !tray.scheduledIds.includes(id)),
    removedIds: listRemovedIds(input, signatures),
    stateChanges: decisions.filter(({ incident, nextState }) => nextState !== incident.state),
    nextLedger: { signatures, sounds },
    expiresAt: decisions.reduce(
      (earliest, { expiresAt }) => Math.min(earliest, expiresAt),
      Infinity,
    ),
  };
}
