import { attempt, range } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStore } from './key-value-store';

const FORMAT_VERSION = 1;
const HEAD_PREFIX = 'record:';
const CHUNK_PREFIX = 'chunk:';

/** Android cannot read an entry larger than about 2 MB. */
const MAX_CHUNK_LENGTH = 256 * 1024;

const headSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** Alternates between 0 and 1, so a write never replaces the chunks that the head refers to. */
  generation: z.number(),
  extraChunkCount: z.number(),
  firstChunk: z.string(),
});

type ChunkLayout = Pick<z.infer<typeof headSchema>, 'generation' | 'extraChunkCount'>;

/** Stores strings of any length. An interrupted write leaves the previous value readable. */
export interface ChunkedEntries {
  listKeys(): Promise<string[]>;
  /** Resolves to null if the entry's head is missing or corrupt. Rejects if the read fails. */
  readEntry(key: string): Promise<string | null>;
  writeEntry(key: string, text: string): Promise<void>;
  deleteEntry(key: string): Promise<void>;
}

function getChunkKey(key: string, generation: number, chunkIndex: number): string {
  return `${CHUNK_PREFIX}${key}:${generation}:${chunkIndex}`;
}

function getChunkKeys(key: string, layout: ChunkLayout): string[] {
  return range(1, layout.extraChunkCount + 1).map((chunkIndex) =>
    getChunkKey(key, layout.generation, chunkIndex),
  );
}

function getChunk(text: string, chunkIndex: number): string {
  return text.slice(chunkIndex * MAX_CHUNK_LENGTH, (chunkIndex + 1) * MAX_CHUNK_LENGTH);
}

export function createChunkedEntries(store: KeyValueStore): ChunkedEntries {
  const layouts = new Map<string, ChunkLayout>();

  return {
    async listKeys() {
      const storeKeys = await store.getAllKeys();
      return storeKeys
        .filter((storeKey) => storeKey.startsWith(HEAD_PREFIX))
        .map((storeKey) => storeKey.slice(HEAD_PREFIX.length));
    },

    async readEntry(key) {
      const headText = await store.getItem(HEAD_PREFIX + key);
      const [, head] = attempt(() => headSchema.parse(JSON.parse(headText ?? '')));
      if (!head) return null;
      const { firstChunk, ...layout } = head;
      layouts.set(key, layout);
      const chunkKeys = getChunkKeys(key, layout);
      const extraChunks = await Promise.all(chunkKeys.map((chunkKey) => store.getItem(chunkKey)));
      return firstChunk + extraChunks.join('');
    },

    async writeEntry(key, text) {
      const previousLayout = layouts.get(key);
      const layout = {
        generation: previousLayout?.generation === 0 ? 1 : 0,
        extraChunkCount: Math.floor(text.length / MAX_CHUNK_LENGTH),
      };
      for (const [index, chunkKey] of getChunkKeys(key, layout).entries()) {
        await store.setItem(chunkKey, getChunk(text, index + 1));
      }
      // Writing the head last commits the new value.
      const head = { version: FORMAT_VERSION, ...layout, firstChunk: getChunk(text, 0) };
      await store.setItem(HEAD_PREFIX + key, JSON.stringify(head));
      layouts.set(key, layout);
      if (previousLayout && previousLayout.extraChunkCount > 0) {
        await store.multiRemove(getChunkKeys(key, previousLayout));
      }
    },

    async deleteEntry(key) {
      // Listing also finds the chunks that an interrupted write left without a head.
      const storeKeys = await store.getAllKeys();
      const chunkKeys = storeKeys.filter((storeKey) =>
        storeKey.startsWith(`${CHUNK_PREFIX}${key}:`),
      );
      await store.multiRemove([...chunkKeys, HEAD_PREFIX + key]);
      layouts.delete(key);
    },
  };
}
