import { notificationTaps } from '@/modules/notification-taps';
import { nativeNotifications } from '@/services/device/native-notifications';
import { serializePayload } from '@/services/device/notification-payload';
import { GATE_NOTIFICATION } from '@/test/support/native-notification';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/native-notification').createExpoNotificationsMock(),
);
jest.mock('@/modules/notification-taps', () => ({
  notificationTaps: {
    addListener: jest.fn(),
    takeTaps: jest.fn(async () => []),
    finishTap: jest.fn(),
  },
}));
jest.useFakeTimers();

const tapQueue = jest.mocked(notificationTaps);
const { id: notificationId, target } = GATE_NOTIFICATION;
const TAP = {
  id: 'tap-1',
  notificationId,
  actionId: 'approve',
  payload: serializePayload(GATE_NOTIFICATION),
  tappedAt: 1234,
};

async function startListening(handler = jest.fn()) {
  nativeNotifications.registerResponseHandler(handler);
  await jest.advanceTimersByTimeAsync(0);
  return handler;
}

beforeEach(() => jest.clearAllMocks());

test('a tap that launched the app arrives with its own time', async () => {
  tapQueue.takeTaps.mockResolvedValueOnce([TAP]);
  const handler = await startListening();
  expect(handler.mock.calls).toEqual([
    [{ id: 'tap-1', notificationId, action: 'approve', target, tappedAt: 1234 }],
  ]);
});

test('a tap on the notification itself, while the app runs, opens it', async () => {
  const handler = await startListening();
  tapQueue.takeTaps.mockResolvedValueOnce([
    { ...TAP, actionId: 'com.apple.UNNotificationDefaultActionIdentifier' },
  ]);
  tapQueue.addListener.mock.lastCall[1]();
  await jest.advanceTimersByTimeAsync(0);
  expect(handler.mock.calls).toMatchObject([[{ action: 'open' }]]);
});

test('background time is held until the handler settles, even if it rejects', async () => {
  let rejectHandler;
  tapQueue.takeTaps.mockResolvedValueOnce([TAP]);
  await startListening(jest.fn(() => new Promise((_, reject) => (rejectHandler = reject))));
  expect(tapQueue.finishTap).not.toHaveBeenCalled();

  rejectHandler(new Error('Handler failed'));
  await jest.advanceTimersByTimeAsync(0);
  expect(tapQueue.finishTap).toHaveBeenCalledWith('tap-1');
});
