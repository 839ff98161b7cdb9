import { z } from 'zod';

import { RELAY_PATHS } from '@/protocol/constants';

import { readServerAddress } from '../server-address';

/** People paste the address from the daemon's config or from a pairing link. */
const PASTED_PATHS = [RELAY_PATHS.alerts, RELAY_PATHS.pair];

export const relayFormSchema = z.object({
  address: z
    .string()
    .trim()
    .min(1, 'Enter the relay’s address.')
    .transform((text, context) => {
      const result = readServerAddress(text);
      if (!result.ok) {
        context.addIssue({ code: 'custom', message: result.message });
        return z.NEVER;
      }
      const pastedPath = PASTED_PATHS.find((path) => result.url.toLowerCase().endsWith(path));
      return pastedPath ? result.url.slice(0, -pastedPath.length) : result.url;
    }),
});
