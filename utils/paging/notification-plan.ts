import { uniq } from 'es-toolkit';

import type { Alert } from '@/types/alert';
import type { Incident } from '@/types/incident';
import type { AppNotification } from '@/types/notification';
import type { PagingHolds, QuietHours } from '@/types/paging';

import { getReleaseTime } from './holds';
import {
  createLiveNotifications,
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
import { decidePaging, type PagingDecision } from './paging-decision';
import { skipQuietHours } from './quiet-hours';
import { assignSounds, type PlayedSound } from './sound-limit';
import { createStandaloneNotifications } from './standalone-notifications';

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
  getHolds: (alert: Alert) => PagingHolds;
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

function decideIncidents({ incidents, getHolds, ledger, tray, now }: PlanInput): PagingDecision[] {
  function wasReminderDelivered(reminderAt: number): boolean {
    const id = getReminderId(reminderAt);
    return id in ledger.signatures && !tray.scheduledIds.includes(id);
  }
  return incidents.map((incident) =>
    decidePaging(incident, getHolds(incident.latestAlert), { now, wasReminderDelivered }),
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

/** Returns the changes that bring the OS's notifications in line with alerts, settings and time. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { pendingAlerts, getHolds, ledger, tray, now } = input;
  const decisions = decideIncidents(input);
  const live = [...createLiveNotifications(decisions, input), ...createOutageNotifications(input)];
  const reminders = createReminders(decisions, input);
  const planned = [...live, ...reminders.map(({ notification }) => notification)];
  const signatures = Object.fromEntries(
    planned.map((item) => [item.id, getContentSignature(item)]),
  );
  const hasChanged = (id: string) => signatures[id] !== ledger.signatures[id];

  const isHeld = (alert: Alert) => getReleaseTime(getHolds(alert), now) > now;
  const { notifications: posts, sounds } = assignSounds(
    [
      ...live.filter(({ id, pageId }) => pageId !== null || hasChanged(id)),
      ...createStandaloneNotifications(pendingAlerts, { ...input, isHeld }),
    ],
    ledger.sounds,
    new Set(tray.shown.map(({ pageId }) => pageId)),
    now,
  );

  return {
    posts,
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
