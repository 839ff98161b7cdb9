import * as ExpoNotifications from 'expo-notifications';

import { SECOND_MS } from '@/constants/time';
import type { AppNotification } from '@/types/notification';

import { CHANNELS, registerCategories, registerChannels } from './notification-channels';
import { parsePayload, serializePayload } from './notification-payload';
import type { NotificationPermission, NotificationService } from './notifications';

/** iOS cuts the delivery time to whole seconds, and throws if the result is not in the future. */
const MIN_SCHEDULE_DELAY_MS = 2 * SECOND_MS;

let isConfigured = false;

async function ensureConfigured(): Promise<void> {
  if (isConfigured) return;
  await Promise.all([registerChannels(), registerCategories()]);
  isConfigured = true;
}

function toPermission(status: ExpoNotifications.PermissionResponse): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function postNotification(
  notification: AppNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  const { id, kind, title, subtitle, body, category, hasSound } = notification;
  const isInterrupting = hasSound || kind === 'app_notice';
  await ensureConfigured();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    trigger,
    content: {
      title,
      body,
      sound: hasSound,
      interruptionLevel: isInterrupting ? CHANNELS[kind].interruptionLevel : 'passive',
      data: { payload: serializePayload(notification), isInterrupting },
      ...(subtitle !== null && { subtitle }),
      ...(category !== null && { categoryIdentifier: category }),
    },
  });
}

export const nativeNotifications: NotificationService = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows the prompt only after a channel exists.
    await ensureConfigured();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  showNotification: (notification) =>
    postNotification(notification, { channelId: notification.kind }),

  scheduleNotification: (notification, deliverAt) =>
    postNotification(notification, {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(deliverAt, Date.now() + MIN_SCHEDULE_DELAY_MS),
      channelId: notification.kind,
    }),

  async removeNotification(id) {
    await ExpoNotifications.cancelScheduledNotificationAsync(id);
    await ExpoNotifications.dismissNotificationAsync(id);
  },

  async listShownNotifications() {
    const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
    return notifications.flatMap(({ request }) => {
      const payload = parsePayload(request.content.data?.payload);
      return payload ? [{ id: request.identifier, ...payload }] : [];
    });
  },

  async listScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  // TODO(oncall): implement.
  registerResponseHandler() {},
};
