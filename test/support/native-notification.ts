import type { AppNotification } from '@/types/notification';

export const GATE_NOTIFICATION: AppNotification = {
  id: 'planned/gate',
  kind: 'gate_pending',
  title: 'deploy needs approval',
  subtitle: 'Production',
  body: 'Waiting at release',
  category: 'gate',
  target: { type: 'alert', serverId: 'server-1', alertId: 'alert-1' },
  hasSound: true,
  pageId: 'alert-1',
};

/** The real module, with the functions that reach the OS replaced. */
export function createExpoNotificationsMock() {
  return {
    ...jest.requireActual('expo-notifications'),
    __esModule: true,
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    registerTaskAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}
