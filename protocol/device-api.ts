import { z } from 'zod';

import { MAX_BACKLOG_COUNT, MAX_HANDLES_PER_DEVICE } from './constants';
import { suiteSchema } from './envelope';

export const credentialSchema = z.string().regex(/^[\w-]{43}$/);

/** The device's own opaque name for a handle. The relay derives the handle from it. */
const handleIdSchema = z.string().regex(/^[\w-]{1,64}$/);

const alertIdSchema = z.string().regex(/^[1-9]\d{0,17}$/);

export const alertIdsSchema = z.array(alertIdSchema).max(MAX_BACKLOG_COUNT);

const purchaseProofSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('app-store'), signedTransaction: z.string() }),
  z.object({ store: z.literal('google-play'), purchaseData: z.string(), signature: z.string() }),
]);

export const quotaSchema = z.object({
  /** The UTC month, as YYYY-MM. */
  month: z.string().regex(/^\d{4}-\d{2}$/),
  count: z.int().nonnegative(),
  /** Null if the device is unmetered. The quota is exhausted when `count` reaches it. */
  limit: z.int().positive().nullable(),
  /** `rejected` is a proof that is forged, revoked, for another app, or unverifiable here. */
  proStatus: z.enum(['none', 'active', 'device-limit', 'expired', 'rejected']),
});

export const deliverySchema = z.object({
  /** For the acknowledgement. An alert is delivered again until it is acknowledged. */
  id: alertIdSchema,
  handleId: handleIdSchema,
  suite: suiteSchema,
  ciphertext: z.string(),
  /** When the relay accepted the alert, in epoch milliseconds. */
  acceptedAt: z.number(),
});

export const registrationRequestSchema = z.object({
  /** Every handle that the device wants. The relay revokes the others and deletes their alerts. */
  handleIds: z.array(handleIdSchema).max(MAX_HANDLES_PER_DEVICE),
  /** A proof claims Pro, null gives Pro up, and an absent field changes nothing. */
  proof: purchaseProofSchema.nullish(),
});

export const registrationReplySchema = z.object({
  handles: z.array(z.object({ handleId: handleIdSchema, handle: z.string() })),
  quota: quotaSchema,
});

export const backlogReplySchema = z.object({ alerts: z.array(deliverySchema), quota: quotaSchema });

export const ackRequestSchema = z.object({ ids: alertIdsSchema });

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type Quota = z.infer<typeof quotaSchema>;
export type ProStatus = Quota['proStatus'];
export type Delivery = z.infer<typeof deliverySchema>;
export type RegistrationRequest = z.infer<typeof registrationRequestSchema>;
export type RegistrationReply = z.infer<typeof registrationReplySchema>;
export type BacklogReply = z.infer<typeof backlogReplySchema>;

export function isQuotaExhausted({ count, limit }: Pick<Quota, 'count' | 'limit'>): boolean {
  return limit !== null && count >= limit;
}
