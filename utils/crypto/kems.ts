import { x25519 } from '@noble/curves/ed25519.js';
import { sha3_256, shake256 } from '@noble/hashes/sha3.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { createLabeledKdf, EMPTY_BYTES, type Kem } from './hpke';

const X25519_KEM_ID = 0x0020;
const XWING_KEM_ID = 0x647a;
const XWING_LABEL = utf8ToBytes('\\.//^\\');
const X25519_KEY_BYTES = 32;
const ML_KEM_SEED_BYTES = 64;
const ML_KEM_CIPHERTEXT_BYTES = 1088;
const SHARED_SECRET_BYTES = 32;

/** DHKEM(X25519, HKDF-SHA256) of RFC 9180, section 4.1. */
export function createX25519Kem(secretKey: Uint8Array): Kem {
  const publicKey = x25519.getPublicKey(secretKey);
  const kdf = createLabeledKdf('KEM', X25519_KEM_ID);
  return {
    id: X25519_KEM_ID,
    publicKey,
    encapsulationBytes: X25519_KEY_BYTES,
    decapsulate(ephemeralKey) {
      const key = kdf.extract(
        EMPTY_BYTES,
        'eae_prk',
        x25519.getSharedSecret(secretKey, ephemeralKey),
      );
      const context = concatBytes(ephemeralKey, publicKey);
      return kdf.expand(key, 'shared_secret', context, SHARED_SECRET_BYTES);
    },
  };
}

/**
 * X-Wing of draft-connolly-cfrg-xwing-kem. noble's `ml_kem768_x25519` regenerates both key pairs
 * for every message, which doubles the cost without a JIT. This expands `seed` once.
 */
export function createXWingKem(seed: Uint8Array): Kem {
  const expandedSeed = shake256(seed, { dkLen: ML_KEM_SEED_BYTES + X25519_KEY_BYTES });
  const mlKemKeys = ml_kem768.keygen(expandedSeed.subarray(0, ML_KEM_SEED_BYTES));
  const curveSecretKey = expandedSeed.subarray(ML_KEM_SEED_BYTES);
  const curvePublicKey = x25519.getPublicKey(curveSecretKey);
  return {
    id: XWING_KEM_ID,
    publicKey: concatBytes(mlKemKeys.publicKey, curvePublicKey),
    encapsulationBytes: ML_KEM_CIPHERTEXT_BYTES + X25519_KEY_BYTES,
    decapsulate(encapsulation) {
      const mlKemCiphertext = encapsulation.subarray(0, ML_KEM_CIPHERTEXT_BYTES);
      const ephemeralKey = encapsulation.subarray(ML_KEM_CIPHERTEXT_BYTES);
      return sha3_256(
        concatBytes(
          ml_kem768.decapsulate(mlKemCiphertext, mlKemKeys.secretKey),
          x25519.getSharedSecret(curveSecretKey, ephemeralKey),
          ephemeralKey,
          curvePublicKey,
          XWING_LABEL,
        ),
      );
    },
  };
}
