import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { AppNotification, NotificationAction } from '@/types/notification';

const payloadSchema = z.object({
  pageId: z.string().nullable(),
  category: z.enum(['incident', 'gate', 'gate_with_unlock']).nullable(),
  target: z.discriminatedUnion('type', [
    z.object({ type: z.literal('alert'), serverId: z.string(), alertId: z.string() }),
    z.object({ type: z.literal('summary'), reminderAt: z.number().nullable() }),
    z.object({ type: z.literal('readiness') }),
  ]),
});

const actionSchema = z.enum(['open', 'acknowledge', 'snooze', 'approve', 'reject']).catch('open');

type NotificationPayload = z.infer<typeof payloadSchema>;

/** iOS stores a notification's data as a property list, which has no null, so it is one string. */
export function serializePayload({ pageId, category, target }: AppNotification): string {
  return JSON.stringify({ pageId, category, target });
}

/** Returns null for a notification that another library posted. */
export function parsePayload(text: unknown): NotificationPayload | null {
  const [, payload] = attempt(() => payloadSchema.parse(JSON.parse(String(text))));
  return payload;
}

/** A tap on the notification itself has an identifier of the OS's choosing. */
export function parseAction(actionId: string): NotificationAction {
  return actionSchema.parse(actionId);
}
