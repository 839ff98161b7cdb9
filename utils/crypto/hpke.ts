// The recipient's side of RFC 9180 in base mode, with HKDF-SHA256 and AES-256-GCM.
import { gcm } from '@noble/ciphers/aes.js';
import { numberToBytesBE } from '@noble/curves/utils.js';
import { expand, extract } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { SealingKey } from './sealing-key';

const HKDF_SHA256_ID = 0x0001;
const AES_256_GCM_ID = 0x0002;
const BASE_MODE = Uint8Array.of(0x00);
const AEAD_KEY_BYTES = 32;
const AEAD_NONCE_BYTES = 12;

export const EMPTY_BYTES = new Uint8Array(0);

/** A key encapsulation mechanism, bound to the recipient's key pair. */
export interface Kem {
  id: number;
  publicKey: Uint8Array;
  encapsulationBytes: number;
  decapsulate(encapsulation: Uint8Array): Uint8Array;
}

/** `LabeledExtract` and `LabeledExpand` of section 4. The arguments form its `suite_id`. */
export function createLabeledKdf(domain: 'KEM' | 'HPKE', ...algorithmIds: number[]) {
  const prefix = concatBytes(
    utf8ToBytes(`HPKE-v1${domain}`),
    ...algorithmIds.map((id) => numberToBytesBE(id, 2)),
  );
  return {
    extract(salt: Uint8Array, label: string, keyMaterial: Uint8Array): Uint8Array {
      return extract(sha256, concatBytes(prefix, utf8ToBytes(label), keyMaterial), salt);
    },
    expand(key: Uint8Array, label: string, info: Uint8Array, byteCount: number): Uint8Array {
      const labeledInfo = concatBytes(
        numberToBytesBE(byteCount, 2),
        prefix,
        utf8ToBytes(label),
        info,
      );
      return expand(sha256, key, labeledInfo, byteCount);
    },
  };
}

/** Opens single-shot messages without associated data: the encapsulation, then the ciphertext. */
export function createHpkeKey(kem: Kem, info: string): SealingKey {
  const kdf = createLabeledKdf('HPKE', kem.id, HKDF_SHA256_ID, AES_256_GCM_ID);
  const scheduleContext = concatBytes(
    BASE_MODE,
    kdf.extract(EMPTY_BYTES, 'psk_id_hash', EMPTY_BYTES),
    kdf.extract(EMPTY_BYTES, 'info_hash', utf8ToBytes(info)),
  );
  return {
    publicKey: kem.publicKey,
    openMessage(sealed) {
      const sharedSecret = kem.decapsulate(sealed.subarray(0, kem.encapsulationBytes));
      const secret = kdf.extract(sharedSecret, 'secret', EMPTY_BYTES);
      const key = kdf.expand(secret, 'key', scheduleContext, AEAD_KEY_BYTES);
      const nonce = kdf.expand(secret, 'base_nonce', scheduleContext, AEAD_NONCE_BYTES);
      return gcm(key, nonce).decrypt(sealed.subarray(kem.encapsulationBytes));
    },
  };
}
