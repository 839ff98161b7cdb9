import { z } from 'zod';

import { MAX_CIPHERTEXT_LENGTH } from './constants';

const keyedHashSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const suiteSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,15}$/);

/** What a daemon posts for one alert and one device: version 1 of cronstable's relay protocol. */
export const envelopeSchema = z.object({
  v: z.literal(1),
  /** The handle, which the app gave to the daemon as its `pushToken`. */
  device: z.string().min(1).max(512),
  ciphertext: z
    .string()
    .max(MAX_CIPHERTEXT_LENGTH)
    .regex(/^[A-Za-z0-9+/]+={0,2}$/),
  suite: suiteSchema.default('x25519'),
  collapseId: keyedHashSchema,
  flapId: keyedHashSchema.optional(),
  priority: z.enum(['time-sensitive', 'passive']),
  event: z.boolean(),
});

export type Envelope = z.infer<typeof envelopeSchema>;
