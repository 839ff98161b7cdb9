import { z } from 'zod';

import { alertIdsSchema, deliverySchema, quotaSchema } from './device-api';

/** JSON text frames from the relay. The quota arrives on connect and whenever it changes. */
export const relayMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('alerts'), alerts: z.array(deliverySchema), quota: quotaSchema }),
  z.object({ type: z.literal('quota'), quota: quotaSchema }),
  z.object({ type: z.literal('pong') }),
]);

/** JSON text frames from the app. */
export const deviceMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ack'), ids: alertIdsSchema }),
  z.object({ type: z.literal('ping') }),
]);

export type RelayMessage = z.infer<typeof relayMessageSchema>;
export type DeviceMessage = z.infer<typeof deviceMessageSchema>;
