import { delay } from 'es-toolkit';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/constants/time';
import type { AppNotification } from '@/types/notification';

import { listenForAndroidResponses } from './android-notification-responses';
import { listenForIosResponses } from './ios-notification-responses';
import { CHANNELS, registerCategories, registerChannels } from './notification-channels';
import { parsePayload, serializePayload } from './notification-payload';
import type { NotificationPermission, NotificationService } from './notifications';

/** iOS cuts the delivery time to whole seconds, and throws if the result is not in the future. */
const MIN_SCHEDULE_DELAY_MS = 2 * SECOND_MS;

/** Android drops updates above five a second, which would leave a summary with an old count. */
const MIN_UPDATE_INTERVAL_MS = 250;

let isConfigured = false;
let latestPost = { id: '', postedAt: 0 };

async function ensureConfigured(): Promise<void> {
  if (isConfigured) return;
  await Promise.all([registerChannels(), registerCategories()]);
  isConfigured = true;
}

/** On Android, `granted` covers only the runtime permission. `status` also covers the app's switch. */
function toPermission(response: ExpoNotifications.PermissionResponse): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

/** Without a handler, the OS drops a notification that arrives while the app is in the foreground. */
async function getForegroundBehavior({ request }: ExpoNotifications.Notification) {
  return {
    shouldShowBanner: request.content.data?.isInterrupting === true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  };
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

  async showNotification(notification) {
    const isRapidUpdate =
      notification.id === latestPost.id &&
      Date.now() - latestPost.postedAt < MIN_UPDATE_INTERVAL_MS;
    if (isRapidUpdate) await delay(MIN_UPDATE_INTERVAL_MS);
    await postNotification(notification, { channelId: notification.kind });
    latestPost = { id: notification.id, postedAt: Date.now() };
  },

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

  registerResponseHandler(handler) {
    ExpoNotifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
    if (Platform.OS === 'ios') listenForIosResponses(handler);
    else listenForAndroidResponses(handler);
  },
};
