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
/** Removing or replacing a notification can cut off its sound, and a storm does both at once. */
const SOUND_DURATION_MS = 3 * SECOND_MS;

let isConfigured = false;
/** When each recent notification may next be changed, on the clock of `performance.now`. */
const cooldownEndTimes = new Map<string, number>();

async function waitForCooldown(id: string): Promise<void> {
  const remainingMs = (cooldownEndTimes.get(id) ?? 0) - performance.now();
  cooldownEndTimes.delete(id);
  if (remainingMs > 0) await delay(remainingMs);
}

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
    shouldShowBanner: request.content.data?.hasBanner === true,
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
  const hasBanner = hasSound || kind === 'app_notice';
  // A silent update keeps its level, because a Focus would hide a passive one from the lock screen.
  const isPassive = !hasBanner && category === null;
  await ensureConfigured();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    trigger,
    content: {
      title,
      body,
      sound: hasSound,
      interruptionLevel: isPassive ? 'passive' : CHANNELS[kind].interruptionLevel,
      data: { payload: serializePayload(notification), hasBanner },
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
    await waitForCooldown(notification.id);
    await postNotification(notification, { channelId: notification.kind });
    const cooldownMs = notification.hasSound ? SOUND_DURATION_MS : MIN_UPDATE_INTERVAL_MS;
    cooldownEndTimes.set(notification.id, performance.now() + cooldownMs);
  },

  scheduleNotification: (notification, deliverAt) =>
    postNotification(notification, {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(deliverAt, Date.now() + MIN_SCHEDULE_DELAY_MS),
      channelId: notification.kind,
    }),

  async removeNotification(id) {
    await waitForCooldown(id);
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
