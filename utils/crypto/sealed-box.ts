import { hsalsa, xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import { u32 } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { blake2b } from '@noble/hashes/blake2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { SealingKey } from './sealing-key';

const KEY_BYTES = 32;
const NONCE_BYTES = 24;
const SALSA_CONSTANT = utf8ToBytes('expand 32-byte k');

/** libsodium's `crypto_box_beforenm`: HSalsa20 of the shared secret, with a zero nonce. */
function deriveBoxKey(sharedSecret: Uint8Array): Uint8Array {
  const boxKey = new Uint8Array(KEY_BYTES);
  hsalsa(u32(SALSA_CONSTANT), u32(sharedSecret), new Uint32Array(4), u32(boxKey));
  return boxKey;
}

/** The `x25519` suite: libsodium's `crypto_box_seal`. */
export function createSealedBoxKey(secretKey: Uint8Array): SealingKey {
  const publicKey = x25519.getPublicKey(secretKey);
  return {
    publicKey,
    openMessage(sealed) {
      const ephemeralKey = sealed.subarray(0, KEY_BYTES);
      const nonce = blake2b(concatBytes(ephemeralKey, publicKey), { dkLen: NONCE_BYTES });
      const boxKey = deriveBoxKey(x25519.getSharedSecret(secretKey, ephemeralKey));
      return xsalsa20poly1305(boxKey, nonce).decrypt(sealed.subarray(KEY_BYTES));
    },
  };
}
