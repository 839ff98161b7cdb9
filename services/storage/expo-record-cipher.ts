import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { RecordCipherFactory } from './record-cipher';

/** 12 bytes need no padding, so the rest of a sealed value is valid base64 too. */
const NONCE_BASE64_LENGTH = 16;

/**
 * The cache can hold megabytes and Hermes has no JIT, so no step loops over bytes in JavaScript.
 * That rules out `TextDecoder`, which is a polyfill there, unlike `TextEncoder` and `atob`.
 */
export const createExpoRecordCipher: RecordCipherFactory = async (keyBytes) => {
  const key = await AESEncryptionKey.import(keyBytes);
  const encoder = new TextEncoder();

  return {
    async sealText(plaintext, associatedData) {
      const sealedData = await aesEncryptAsync(encoder.encode(plaintext), key, {
        additionalData: encoder.encode(associatedData),
      });
      return sealedData.combined('base64');
    },
    async openText(sealed, associatedData) {
      // On Android, fromParts accepts base64 and fromCombined does not.
      const sealedData = AESSealedData.fromParts(
        sealed.slice(0, NONCE_BASE64_LENGTH),
        sealed.slice(NONCE_BASE64_LENGTH),
      );
      const plaintext = await aesDecryptAsync(sealedData, key, {
        additionalData: encoder.encode(associatedData),
        output: 'base64',
      });
      // On Android 8 and earlier, the result ends with as many zero bytes as the tag has.
      const { combinedSize, ivSize, tagSize } = sealedData;
      return atob(plaintext).slice(0, combinedSize - ivSize - tagSize);
    },
  };
};
