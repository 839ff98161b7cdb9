import { hex } from '@scure/base';
import { attemptAsync } from 'es-toolkit';

import type { RandomSource } from '@/services/device/random';
import type { SecureStore } from '@/services/device/secure-store';

import { createChunkedEntries } from './chunked-entries';
import type { KeyValueStore } from './key-value-store';
import type { RecordCipherFactory } from './record-cipher';

const ENCRYPTION_KEY_NAME = 'storage-key.v1';
const ENCRYPTION_KEY_BYTES = 32;

export interface StorageServices {
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  random: RandomSource;
  createRecordCipher: RecordCipherFactory;
}

/** Encrypted JSON records. The caller must serialize writes to the same key. */
export interface RecordStorage {
  readAllRecords(): Promise<{ records: Map<string, unknown>; corruptKeys: string[] }>;
  writeRecord(key: string, value: unknown): Promise<void>;
  deleteRecord(key: string): Promise<void>;
}

async function loadEncryptionKey({ secureStore, random }: StorageServices): Promise<Uint8Array> {
  const storedKey = await secureStore.getSecret(ENCRYPTION_KEY_NAME);
  if (storedKey !== null) return hex.decode(storedKey);

  const key = random.getBytes(ENCRYPTION_KEY_BYTES);
  await secureStore.setSecret(ENCRYPTION_KEY_NAME, hex.encode(key));
  return key;
}

/** Returns JSON in which every character outside ASCII is an escape sequence. */
function serializeAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Rejects while the secure store is unavailable, as it is before the first unlock. */
export async function openRecordStorage(services: StorageServices): Promise<RecordStorage> {
  const cipher = await services.createRecordCipher(await loadEncryptionKey(services));
  const entries = createChunkedEntries(services.keyValueStore);

  return {
    async readAllRecords() {
      const records = new Map<string, unknown>();
      const corruptKeys: string[] = [];
      const keys = await entries.listKeys();
      await Promise.all(
        keys.map(async (key) => {
          // A failed read rejects the whole load, so that it is never mistaken for corruption.
          const sealed = await entries.readEntry(key);
          const [, json] = await attemptAsync(() => cipher.openText(sealed ?? '', key));
          if (json === null) corruptKeys.push(key);
          else records.set(key, JSON.parse(json));
        }),
      );
      return { records, corruptKeys };
    },

    async writeRecord(key, value) {
      await entries.writeEntry(key, await cipher.sealText(serializeAsAscii(value), key));
    },

    deleteRecord: entries.deleteEntry,
  };
}
