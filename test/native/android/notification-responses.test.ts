import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/constants/time';
import { nativeNotifications } from '@/services/device/native-notifications';
import { serializePayload } from '@/services/device/notification-payload';
import { GATE_NOTIFICATION } from '@/test/support/native-notification';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/native-notification').createExpoNotificationsMock(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.useFakeTimers();

const expo = jest.mocked(ExpoNotifications);
const DATA = { payload: serializePayload(GATE_NOTIFICATION) };
const handler = jest.fn();

function buildResponse(actionIdentifier: string, content: object = { data: DATA }) {
  return {
    actionIdentifier,
    notification: { date: 1, request: { identifier: GATE_NOTIFICATION.id, content } },
  };
}

function startListening(lastResponse = null) {
  expo.getLastNotificationResponse.mockReturnValue(lastResponse);
  nativeNotifications.registerResponseHandler(handler);
}

function runTask(action: string) {
  const data = buildResponse(action, { dataString: JSON.stringify(DATA) });
  return jest.mocked(defineTask).mock.lastCall[1]({ data });
}

const listResponses = () => handler.mock.calls.map(([response]) => response);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'background';
});

test('a tap that reaches the task, the listener and the replay is handled once, as live', async () => {
  const tappedAt = Date.now();
  startListening(buildResponse('approve'));
  await runTask('approve');
  expo.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse('approve'));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(listResponses()).toMatchObject([
    { action: 'approve', target: GATE_NOTIFICATION.target, tappedAt },
  ]);
});

test('a replayed tap has no tap time', async () => {
  startListening(buildResponse('approve'));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(listResponses()).toMatchObject([{ action: 'approve', tappedAt: null }]);
});

test('a tap that launched the app opens its target at once', async () => {
  startListening(buildResponse(ExpoNotifications.DEFAULT_ACTION_IDENTIFIER));
  await jest.advanceTimersByTimeAsync(0);
  expect(listResponses()).toMatchObject([{ action: 'open' }]);
});

test('Reject waits for the unlock, then opens the gate and decides', async () => {
  startListening();
  const task = runTask('reject');
  await jest.advanceTimersByTimeAsync(1000);
  expect(listResponses()).toEqual([]);

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await task;
  expect(listResponses()).toMatchObject([
    { action: 'open' },
    { action: 'reject', tappedAt: Date.now() - 1000 },
  ]);
});

test('Reject on a phone that stays locked has no tap time', async () => {
  startListening();
  await Promise.all([runTask('reject'), jest.advanceTimersByTimeAsync(MINUTE_MS)]);
  expect(listResponses()).toMatchObject([{ action: 'reject', tappedAt: null }]);
});
