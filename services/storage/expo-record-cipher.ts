import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { RecordCipherFactory } from './record-cipher';

/** Uses the platform's AES, because Hermes has no JIT and the cache can hold megabytes. */
export const createExpoRecordCipher: RecordCipherFactory = async (keyBytes) => {
  const key = await AESEncryptionKey.import(keyBytes);
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();

  return {
    async sealText(plaintext, associatedData) {
      const sealedData = await aesEncryptAsync(encoder.encode(plaintext), key, {
        additionalData: encoder.encode(associatedData),
      });
      return sealedData.combined('base64');
    },
    async openText(sealed, associatedData) {
      // On Android, fromCombined accepts only bytes, although its type allows base64.
      const sealedData = AESSealedData.fromCombined(toByteArray(sealed));
      const plaintext = await aesDecryptAsync(sealedData, key, {
        additionalData: encoder.encode(associatedData),
      });
      return decoder.decode(plaintext);
    },
  };
};
