import { createContext, use } from 'react';

import type { StatusTone } from '@/constants/theme';

/** True around the data of a server that is out of contact. */
export const CachedDataContext = createContext(false);

export function useIsDataCached(): boolean {
  return use(CachedDataContext);
}

/** `success` and `info` mean healthy and live, so cached data loses them. Problems keep theirs. */
export function getDisplayTone(tone: StatusTone, isCached: boolean): StatusTone {
  return isCached && (tone === 'success' || tone === 'info') ? 'muted' : tone;
}

export function useDisplayTone(tone: StatusTone): StatusTone {
  return getDisplayTone(tone, useIsDataCached());
}
