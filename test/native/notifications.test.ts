import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { HOUR_MS } from '@/constants/time';
import { nativeNotifications } from '@/services/device/native-notifications';
import { GATE_NOTIFICATION } from '@/test/support/native-notification';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/native-notification').createExpoNotificationsMock(),
);

const expo = jest.mocked(ExpoNotifications);
const isAndroid = Platform.OS === 'android';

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
  ['gate_pending', true, 'timeSensitive'],
  ['run_failed', true, 'timeSensitive'],
  ['run_failed', false, 'passive'],
  ['sla_breach', true, 'active'],
  ['app_notice', false, 'active'],
])(
  '%s with hasSound=%s has the interruption level %s',
  async (kind, hasSound, interruptionLevel) => {
    const { content } = await showAndGetRequest({ kind, hasSound });
    expect(content).toMatchObject({ sound: hasSound, interruptionLevel });
  },
);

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
