import type { AppNotification, NotificationResponse } from '@/types/notification';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The OS keeps the app running until the returned promise settles. */
export type ResponseHandler = (response: NotificationResponse) => Promise<void>;

/** Local notifications. The app uses no push vendor, so it posts every notification itself. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the OS still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: AppNotification): Promise<void>;
  /** The OS shows it at `deliverAt` (epoch milliseconds), even if the app is not running. */
  scheduleNotification(notification: AppNotification, deliverAt: number): Promise<void>;
  /** Dismisses it if it is shown, and cancels it if it is scheduled. */
  removeNotification(id: string): Promise<void>;
  listShownNotifications(): Promise<Pick<AppNotification, 'id' | 'target' | 'pageId'>[]>;
  listScheduledIds(): Promise<string[]>;
  /** Must be called at module scope, because a tap can launch the app without a screen. */
  registerResponseHandler(handler: ResponseHandler): void;
}
