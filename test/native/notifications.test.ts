import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { HOUR_MS } from '@/constants/time';
import { nativeNotifications } from '@/services/device/native-notifications';
import { GATE_NOTIFICATION } from '@/test/support/native-notification';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/native-notification').createExpoNotificationsMock(),
);
jest.useFakeTimers();

const expo = jest.mocked(ExpoNotifications);
const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.advanceTimersByTime(HOUR_MS));

async function showAndGetRequest(overrides = {}) {
  await nativeNotifications.showNotification({ ...GATE_NOTIFICATION, ...overrides });
  return expo.scheduleNotificationAsync.mock.lastCall[0];
}

test('each kind has its own Android channel', async () => {
  const request = await showAndGetRequest();
  const channelIds = expo.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  const kinds = [
    'run_failed',
    'workflow_failed',
    'gate_pending',
    'server_notice',
    'sla_breach',
    'app_notice',
  ];
  expect(channelIds).toEqual(isAndroid ? kinds : []);
  expect(request.trigger).toEqual({ channelId: 'gate_pending' });
});

test.each([
  [{ kind: 'gate_pending', category: 'gate', hasSound: true }, 'timeSensitive'],
  [{ kind: 'run_failed', category: 'incident', hasSound: false }, 'timeSensitive'],
  [{ kind: 'run_failed', category: null, hasSound: false }, 'passive'],
  [{ kind: 'sla_breach', category: 'incident', hasSound: true }, 'active'],
  [{ kind: 'app_notice', category: null, hasSound: false }, 'active'],
])('%j has the interruption level %s', async (overrides, interruptionLevel) => {
  const { content } = await showAndGetRequest(overrides);
  expect(content).toMatchObject({ sound: overrides.hasSound, interruptionLevel });
});

test('a notification is not removed while its sound plays', async () => {
  await showAndGetRequest();
  void nativeNotifications.removeNotification(GATE_NOTIFICATION.id);
  await jest.advanceTimersByTimeAsync(2000);
  expect(expo.dismissNotificationAsync).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2000);
  expect(expo.dismissNotificationAsync).toHaveBeenCalledWith(GATE_NOTIFICATION.id);
});

test.each([
  ['gate', 'approve', false],
  ['gate', 'reject', true],
  ['gate_with_unlock', 'approve', true],
  ['incident', 'acknowledge', false],
])('in category %s, %s has requiresUnlock=%s', async (category, action, requiresUnlock) => {
  await showAndGetRequest();
  const [, actions] = expo.setNotificationCategoryAsync.mock.calls.find(([id]) => id === category);
  expect(actions.find(({ identifier }) => identifier === action).options).toMatchObject({
    isAuthenticationRequired: requiresUnlock,
    opensAppToForeground: requiresUnlock && isAndroid,
  });
});

test('a scheduled notification keeps its channel', async () => {
  const date = Date.now() + HOUR_MS;
  await nativeNotifications.scheduleNotification(GATE_NOTIFICATION, date);
  const { trigger } = expo.scheduleNotificationAsync.mock.lastCall[0];
  expect(trigger).toEqual({ type: 'date', date, channelId: 'gate_pending' });
});

test('the tray is read back without the notifications of other libraries', async () => {
  const foreignRequest = { identifier: 'keep-alive', content: { data: {} } };
  const request = await showAndGetRequest();
  expo.getPresentedNotificationsAsync.mockResolvedValue([{ request }, { request: foreignRequest }]);
  const { id, target, pageId } = GATE_NOTIFICATION;
  expect(await nativeNotifications.listShownNotifications()).toMatchObject([
    { id, target, pageId },
  ]);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the permission response %j is %s', async (response, expectedPermission) => {
  expo.getPermissionsAsync.mockResolvedValue(response);
  expect(await nativeNotifications.getPermission()).toBe(expectedPermission);
});
