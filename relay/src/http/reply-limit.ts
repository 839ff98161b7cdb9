import { finished } from 'node:stream';

import type { FastifyReply } from 'fastify';

import { HttpError } from './errors';

const MAX_OPEN_REPLIES_PER_DEVICE = 2;
const STALLED_REPLY_TIMEOUT_MS = 30_000;

/**
 * A backlog reply of several megabytes stays in memory until the client reads it. Returns a check
 * that throws 429 while the device has too many unfinished replies.
 */
export function createReplyLimitCheck() {
  const openRepliesByDevice = new Map<number, Set<FastifyReply>>();

  return (deviceId: number, reply: FastifyReply): void => {
    const openReplies = openRepliesByDevice.get(deviceId) ?? new Set();
    if (openReplies.size >= MAX_OPEN_REPLIES_PER_DEVICE) {
      throw new HttpError(429, 'rate-limited', 'Earlier backlog replies are still unread.', {
        'retry-after': STALLED_REPLY_TIMEOUT_MS / 1000,
      });
    }
    openRepliesByDevice.set(deviceId, openReplies.add(reply));
    reply.raw.setTimeout(STALLED_REPLY_TIMEOUT_MS);
    finished(reply.raw, () => {
      openReplies.delete(reply);
      if (openReplies.size === 0) openRepliesByDevice.delete(deviceId);
    });
  };
}
