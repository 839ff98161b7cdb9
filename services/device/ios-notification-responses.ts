import { attemptAsync } from 'es-toolkit';

import { type NotificationTap, notificationTaps } from '@/modules/notification-taps';

import { parseAction, parsePayload } from './notification-payload';
import type { ResponseHandler } from './notifications';

async function handleTap(handler: ResponseHandler, tap: NotificationTap): Promise<void> {
  const { id, notificationId, actionId, payload, tappedAt } = tap;
  const target = parsePayload(payload)?.target;
  const action = parseAction(actionId);
  if (target) await attemptAsync(() => handler({ id, notificationId, action, target, tappedAt }));
  await notificationTaps?.finishTap(id);
}

/**
 * Reads taps from the app's own native queue. The listener of expo-notifications misses a tap that
 * launched the app, and its "last response" has neither a tap time nor background time.
 */
export function listenForIosResponses(handler: ResponseHandler): void {
  async function handleQueuedTaps(): Promise<void> {
    const taps = (await notificationTaps?.takeTaps()) ?? [];
    await Promise.all(taps.map((tap) => handleTap(handler, tap)));
  }

  notificationTaps?.addListener('onTapQueued', () => void handleQueuedTaps());
  void handleQueuedTaps();
}
