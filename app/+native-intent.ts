import { startPairingFromLink } from '@/store/pairing-store';
import { isPairingLink } from '@/utils/pairing-text';

/** Takes a pairing link's secret out before the router stores the link in its state. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!isPairingLink(path)) return path;
  startPairingFromLink(path);
  return '/pair/confirm';
}
