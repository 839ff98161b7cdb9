import { attemptAsync, isEqual, memoize } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { updateAlerts } from '@/store/alerts-store';
import { useNotificationLedgerStore } from '@/store/notification-ledger-store';
import { flushRecords } from '@/store/persistence/records';
import { coalesceCalls } from '@/utils/async/serial-queue';
import {
  type NotificationPlan,
  type PlanInput,
  planNotifications,
} from '@/utils/paging/notification-plan';

import { storeDecidedStates, storeDerivedStates } from './incident-states';
import { trackOutages } from './outages';
import { getInputVersion, getPagingServerIds, readPlanInput } from './plan-input';

interface AppliedPlan {
  inputVersion: unknown[];
  expiresAt: number;
}

function isUpToDate(plan: AppliedPlan | null): boolean {
  if (plan === null || Date.now() >= plan.expiresAt) return false;
  return getInputVersion().every((value, index) => value === plan.inputVersion[index]);
}

async function updateTray({ notifications }: AppServices, plan: NotificationPlan): Promise<void> {
  for (const notification of plan.posts) await notifications.showNotification(notification);
  for (const { notification, deliverAt } of plan.reminders) {
    await notifications.scheduleNotification(notification, deliverAt);
  }
  for (const id of plan.removedIds) await notifications.removeNotification(id);
}

function storePlanResult(input: PlanInput, plan: NotificationPlan): void {
  for (const serverId of getPagingServerIds()) storeDecidedStates(serverId, plan.stateChanges);
  if (!isEqual(plan.nextLedger, input.ledger)) useNotificationLedgerStore.setState(plan.nextLedger);
  const processedIds = input.pendingAlerts.map((alert) => alert.id);
  updateAlerts(processedIds, { isNotificationPending: false });
}

/**
 * The order makes each step safe to repeat after a crash. A page is on disk as due before it is
 * posted, and a page that is found in the tray makes no second sound.
 */
async function applyPlan(services: AppServices): Promise<AppliedPlan> {
  const [shown, scheduledIds] = await Promise.all([
    services.notifications.listShownNotifications(),
    services.notifications.listScheduledIds(),
  ]);
  getPagingServerIds().forEach(storeDerivedStates);
  const inputVersion = getInputVersion();
  const input = readPlanInput({ shown, scheduledIds });
  const plan = planNotifications(input);

  // The result is ignored: a full disk must not stop a page.
  await flushRecords();
  await updateTray(services, plan);
  storePlanResult(input, plan);
  await flushRecords();
  return { inputVersion, expiresAt: plan.expiresAt };
}

const getSyncFunction = memoize((services: AppServices) => {
  let appliedPlan: AppliedPlan | null = null;

  return coalesceCalls(async () => {
    await trackOutages(services);
    if (isUpToDate(appliedPlan)) return;
    // Without permission the alerts stay pending, so open incidents page once it is granted.
    if ((await services.notifications.getPermission()) !== 'granted') return;
    appliedPlan = await applyPlan(services);
  });
});

/**
 * Brings the OS's notifications in line with the stores. Runs never overlap. It does not reject:
 * after a failure the pages stay due, and the next call tries again.
 */
export async function syncNotifications(services: AppServices): Promise<void> {
  await attemptAsync(getSyncFunction(services));
}
