import { expect, type Page } from '@playwright/test';

import type { NotificationPermission } from '@/services/device/notifications';
import type { AppNotification, NotificationAction } from '@/types/notification';

type ButtonLabel = 'Open' | 'Dismiss' | 'Approve' | 'Reject' | 'Acknowledge' | 'Snooze 1 hour';

/** The notifications in the tray, newest first. */
export function getNotifications(page: Page): Promise<AppNotification[]> {
  return page.evaluate(() => globalThis.nightjar.notifications.getShown());
}

export async function getNotificationTitles(page: Page) {
  return (await getNotifications(page)).map(({ title }) => title);
}

/** The number of notification sounds since the page loaded. */
export function getSoundCount(page: Page): Promise<number> {
  return page.evaluate(() => globalThis.nightjar.notifications.getSoundCount());
}

export function setNotificationPermission(page: Page, permission: NotificationPermission) {
  return page.evaluate(
    (value) => globalThis.nightjar.notifications.setPermission(value),
    permission,
  );
}

/** Waits for a notification whose title contains or matches `title`, and returns it. */
export async function waitForNotification(page: Page, title: string | RegExp, timeout?: number) {
  const matcher =
    typeof title === 'string' ? expect.stringContaining(title) : expect.stringMatching(title);
  let notifications: AppNotification[] = [];
  await expect
    .poll(
      async () => {
        notifications = await getNotifications(page);
        return notifications.map((notification) => notification.title);
      },
      { timeout },
    )
    .toContainEqual(matcher);
  return notifications.filter((notification) => matcher.asymmetricMatch(notification.title))[0];
}

/** Opens the tray, presses a button of the notification that contains `text`, and closes the tray. */
export async function pressNotificationButton(
  page: Page,
  text: string | RegExp,
  label: ButtonLabel,
) {
  await page.getByTestId('notification-tray-handle').click();
  const notification = page.getByTestId('notification').filter({ hasText: text });
  await notification.getByRole('button', { name: label }).click();
  if (label !== 'Open') await page.getByRole('button', { name: 'Close notifications' }).click();
}

/** Sends a tap for a notification that may have left the tray, and waits until it is handled. */
export function sendNotificationAction(
  page: Page,
  notification: AppNotification,
  action: NotificationAction,
) {
  return page.evaluate(
    (tap) => globalThis.nightjar.notifications.pressAction(tap.notification, tap.action),
    { notification, action },
  );
}
