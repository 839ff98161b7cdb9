import { range } from 'es-toolkit';
import { z } from 'zod';

import type { SecureStore } from '@/services/device/secure-store';
import type { Server } from '@/types/server';

const SLOT_COUNT_KEY = 'server-slot-count.v1';

const addressSchema = z.object({
  baseUrl: z.string(),
  transport: z.enum(['lan', 'mesh', 'https']),
  certFingerprint: z.string().nullable(),
  headersRef: z.string().nullable(),
});

const serverSchema = addressSchema.extend({
  id: z.string(),
  name: z.string(),
  secondaryAddress: addressSchema.nullable(),
  tokenRef: z.string(),
  pushEnabled: z.boolean(),
  pollSeconds: z.number(),
  isDemo: z.literal(false),
});

/**
 * Stores each paired server in its own secure store slot, beside its token, so that a full or
 * corrupt cache database loses none. The caller must serialize writes.
 */
export interface ServerStorage {
  loadedServers: Server[];
  writeServer(server: Server): Promise<void>;
  deleteServer(serverId: string): Promise<void>;
}

function getSlotKey(slotIndex: number): string {
  return `server.v1.${slotIndex}`;
}

function parseSlot(text: string | null): Server | null {
  if (text === null) return null;
  try {
    return serverSchema.parse(JSON.parse(text));
  } catch {
    // One corrupt slot must not prevent the other servers from loading.
    return null;
  }
}

export async function openServerStorage(secureStore: SecureStore): Promise<ServerStorage> {
  const slotCount = Number(await secureStore.getSecret(SLOT_COUNT_KEY));
  const slotTexts = await Promise.all(
    range(slotCount).map((slotIndex) => secureStore.getSecret(getSlotKey(slotIndex))),
  );
  const slots = slotTexts.map(parseSlot);
  const slotServerIds = slots.map((server) => server?.id ?? null);

  async function allocateSlot(): Promise<number> {
    if (!slotServerIds.includes(null)) {
      await secureStore.setSecret(SLOT_COUNT_KEY, String(slotServerIds.length + 1));
      slotServerIds.push(null);
    }
    return slotServerIds.indexOf(null);
  }

  return {
    loadedServers: slots.filter((server) => server !== null),

    async writeServer(server) {
      const existingIndex = slotServerIds.indexOf(server.id);
      const slotIndex = existingIndex === -1 ? await allocateSlot() : existingIndex;
      await secureStore.setSecret(getSlotKey(slotIndex), JSON.stringify(server));
      slotServerIds[slotIndex] = server.id;
    },

    async deleteServer(serverId) {
      const slotIndex = slotServerIds.indexOf(serverId);
      if (slotIndex === -1) return;
      await secureStore.deleteSecret(getSlotKey(slotIndex));
      slotServerIds[slotIndex] = null;
    },
  };
}
