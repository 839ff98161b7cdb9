import { type ReactNode, useState } from 'react';

import { Paywall } from '@/components/pro/paywall';
import { useEntitlementStore } from '@/store/entitlement-store';
import type { PairingDraft } from '@/store/pairing-store';
import { isDraftOverServerLimit } from '@/sync/pairing/server-limit';

/** Shows the Paywall in place of `children` until the draft's server can be added. Key it by draft. */
export function ServerLimitGate({ draft, children }: { draft: PairingDraft; children: ReactNode }) {
  const hasPro = useEntitlementStore((state) => state.pro);
  // An open form stays open, so that a lapse loses no typed text. Save checks the limit again.
  const [isBlocked, setIsBlocked] = useState(() => isDraftOverServerLimit(draft));
  if (isBlocked && hasPro) setIsBlocked(false);
  return isBlocked ? <Paywall isPairing onUnlock={() => setIsBlocked(false)} /> : children;
}
