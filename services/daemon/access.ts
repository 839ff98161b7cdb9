import { z } from 'zod';

import type { DaemonAccess } from '@/types/server';

import type { DaemonClient } from './client';
import { orNull } from './wire';

const accessSchema = z
  .object({
    scopes: z.array(z.string()),
    sealableSuites: orNull(z.array(z.string())),
    pairLinkBase: orNull(z.string()),
  })
  .transform(({ scopes, sealableSuites, pairLinkBase }): DaemonAccess => ({
    canControl: scopes.includes('control'),
    canApprove: scopes.includes('approve'),
    sealableSuites: sealableSuites ?? ['x25519'],
    pairLinkBase,
  }));

export function fetchAccess(client: DaemonClient): Promise<DaemonAccess> {
  return client.getJson('/whoami', (body) => accessSchema.parse(body));
}
