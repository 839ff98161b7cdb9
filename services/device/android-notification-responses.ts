import { attempt, attemptAsync, delay } from 'es-toolkit';
import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
  type NotificationContent,
  type NotificationResponse as ExpoResponse,
  type NotificationTaskPayload,
  registerTaskAsync,
} from 'expo-notifications';
import { AppState } from 'react-native';

import { CATEGORY_BUTTONS } from '@/constants/notifications';
import { SECOND_MS } from '@/constants/time';

import { defineHeadlessTask } from './headless-task';
import { parseAction, parsePayload } from './notification-payload';
import type { ResponseHandler } from './notifications';

const TASK_NAME = 'nightjar-notification-action';
/** After a cold start, the task delivers the same tap as a live one within this time. */
const REPLAY_DELAY_MS = 3 * SECOND_MS;
const UNLOCK_TIMEOUT_MS = 25 * SECOND_MS;

/** The task receives the native bundle, in which the data is still a JSON string. */
function readPayloadText(content: NotificationContent & { dataString?: string }): unknown {
  const [, data] = attempt(() => content.data ?? JSON.parse(content.dataString ?? ''));
  return data?.payload;
}

/** Before Android 12, a button fires on the lock screen. The app it opens resumes only after unlock. */
function waitForUnlock(): Promise<boolean> {
  if (AppState.currentState === 'active') return Promise.resolve(true);
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(false), UNLOCK_TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') finishWaiting(true);
    });

    function finishWaiting(isUnlocked: boolean): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(isUnlocked);
    }
  });
}

function getResponseId({ notification, actionIdentifier }: ExpoResponse): string {
  return `${notification.request.identifier}/${notification.date}/${actionIdentifier}`;
}

async function forwardResponse(
  handler: ResponseHandler,
  response: ExpoResponse,
  tappedAt: number | null,
): Promise<void> {
  const { identifier, content } = response.notification.request;
  const payload = parsePayload(readPayloadText(content));
  if (!payload) return;

  const action = parseAction(response.actionIdentifier);
  const buttons = payload.category ? CATEGORY_BUTTONS[payload.category] : [];
  const opensApp = buttons.some((button) => button.action === action && button.requiresUnlock);
  const tap = { id: getResponseId(response), notificationId: identifier, target: payload.target };
  if (!opensApp) return handler({ ...tap, action, tappedAt });

  if (!(await waitForUnlock())) return handler({ ...tap, action, tappedAt: null });
  await handler({ ...tap, id: `${tap.id}/open`, action: 'open', tappedAt });
  await handler({ ...tap, action, tappedAt });
}

/**
 * One tap can arrive three ways: by the listener while JavaScript runs, by the task while the app
 * is not in the foreground, and as the "last response" of every later JavaScript instance in the
 * process. Only the first two are live.
 */
export function listenForAndroidResponses(handler: ResponseHandler): void {
  const deliveries = new Map<string, Promise<unknown>>();

  /** Deliveries of one tap share a promise, so the task lasts until the work is done. */
  function deliverResponse(response: ExpoResponse, tappedAt: number | null): Promise<unknown> {
    const id = getResponseId(response);
    const delivery =
      deliveries.get(id) ?? attemptAsync(() => forwardResponse(handler, response, tappedAt));
    deliveries.set(id, delivery);
    return delivery;
  }

  async function deliverLastResponse(): Promise<void> {
    const response = getLastNotificationResponse();
    if (!response) return;
    if (parseAction(response.actionIdentifier) !== 'open') await delay(REPLAY_DELAY_MS);
    await deliverResponse(response, null);
  }

  defineHeadlessTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await deliverResponse(data, Date.now());
  });
  void registerTaskAsync(TASK_NAME);
  addNotificationResponseReceivedListener((response) => void deliverResponse(response, Date.now()));
  void deliverLastResponse();
}
