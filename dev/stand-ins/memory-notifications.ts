import type {
  NotificationPermission,
  NotificationService,
  ResponseHandler,
} from '@/services/device/notifications';
import type {
  AppNotification,
  NotificationAction,
  NotificationResponse,
} from '@/types/notification';
import { createStore } from 'zustand';

interface ScheduledNotification {
  notification: AppNotification;
  deliverAt: number;
}

export type MemoryNotifications = ReturnType<typeof createMemoryNotifications>;

export function createMemoryNotifications() {
  /** The shown notifications, newest first. */
  const trayStore = createStore<AppNotification[]>(() => []);
  const scheduled = new Map<string, ScheduledNotification>();
  const history: AppNotification[] = [];
  let permission: NotificationPermission = 'granted';
  let responseHandler: ResponseHandler | undefined;

  function dismissNotification(id: string): void {
    trayStore.setState((shown) => shown.filter((notification) => notification.id !== id), true);
  }

  function postNotification(notification: AppNotification): void {
    if (permission !== 'granted') return;
    history.push(notification);
    dismissNotification(notification.id);
    trayStore.setState((shown) => [notification, ...shown], true);
  }

  /** Every read calls it. There is no timer, so a pending notification never keeps Node alive. */
  function deliverDueNotifications(): void {
    for (const [id, { notification, deliverAt }] of scheduled) {
      if (deliverAt > Date.now()) continue;
      scheduled.delete(id);
      postNotification(notification);
    }
  }

  function getShown(): AppNotification[] {
    deliverDueNotifications();
    return trayStore.getState();
  }

  function getScheduled(): ScheduledNotification[] {
    deliverDueNotifications();
    return [...scheduled.values()];
  }

  /** Every post, including silent updates, oldest first. */
  function getHistory(): AppNotification[] {
    deliverDueNotifications();
    return [...history];
  }

  const service: NotificationService = {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    showNotification: async (notification) => postNotification(notification),
    async scheduleNotification(notification, deliverAt) {
      scheduled.set(notification.id, { notification, deliverAt });
    },
    async removeNotification(id) {
      deliverDueNotifications();
      scheduled.delete(id);
      dismissNotification(id);
    },
    listShownNotifications: async () => getShown(),
    listScheduledIds: async () => getScheduled().map(({ notification }) => notification.id),
    registerResponseHandler(handler) {
      responseHandler = handler;
    },
  };

  return {
    ...service,
    trayStore,
    getShown,
    getScheduled,
    getHistory,
    getSoundCount: () => getHistory().filter(({ hasSound }) => hasSound).length,
    deliverDueNotifications,
    dismissNotification,
    setPermission(nextPermission: NotificationPermission): void {
      permission = nextPermission;
    },
    /** Resolves when the app has handled the tap. `notification` need not be shown any more. */
    async pressAction(
      { id, target }: AppNotification,
      action: NotificationAction,
      overrides: Partial<NotificationResponse> = {},
    ): Promise<void> {
      dismissNotification(id);
      const response = { id: `${Math.random()}`, notificationId: id, tappedAt: Date.now() };
      await responseHandler?.({ ...response, action, target, ...overrides });
    },
  };
}
