import { canAddServer } from '@/store/entitlement-store';
import type { PairingDraft } from '@/store/pairing-store';
import { getServers } from '@/store/servers-store';

import { findAddressByOrigin } from './address-forms';

/**
 * True if the draft is for a new server that the plan has no room for. A draft with a saved origin
 * can be a re-pairing whose sub-path is yet to be typed, so only Save can tell.
 */
export function isDraftOverServerLimit({ repairedServerId, url }: PairingDraft): boolean {
  if (repairedServerId !== null || canAddServer()) return false;
  return !getServers().some((server) => findAddressByOrigin(server, url));
}
