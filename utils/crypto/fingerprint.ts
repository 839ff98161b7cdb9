import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';

/** The daemon's format: the first 12 hex digits of the key's SHA-256, as in `434f-6b46-29b5`. */
export function getKeyFingerprint(publicKey: Uint8Array): string {
  const digest = hex.encode(sha256(publicKey));
  return [0, 4, 8].map((offset) => digest.slice(offset, offset + 4)).join('-');
}
