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

/** On Android, the import throws in Expo Go, which jest-expo imitates, and needs modules it lacks. */
function allowAndroidImport() {
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  const modulesCore = jest.requireMock('expo-modules-core');
  modulesCore.requireNativeModule = (name) => modulesCore.requireOptionalNativeModule(name) ?? {};
}

/** The real module, with the functions that reach the OS replaced. */
export function createExpoNotificationsMock() {
  allowAndroidImport();
  return {
    ...jest.requireActual('expo-notifications'),
    __esModule: true,
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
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
