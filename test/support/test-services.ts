import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import { createMemoryStandIns, MEMORY_RELAY_URL } from '@/dev/stand-ins/memory-stand-ins';
import type { AppServices } from '@/services/app-services';
import { RequestError } from '@/services/transport/request-error';
import { loadStores } from '@/store/persistence/load-stores';
import { flushRecords } from '@/store/persistence/records';

function createMemoryKeyValueStore() {
  const entries = new Map<string, string>();
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

function createMemorySecureStore() {
  const entries = new Map<string, string>();
  return {
    entries,
    getSecret: async (key) => entries.get(key) ?? null,
    async setSecret(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore rejects key=${key}`);
      if (Buffer.byteLength(value) > 2048) throw new Error(`Value of key=${key} exceeds 2 KB`);
      entries.set(key, value);
    },
    deleteSecret: async (key) => void entries.delete(key),
  };
}

async function createNodeRecordCipher(key) {
  return {
    async sealText(plaintext, associatedData) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(associatedData));
      const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64');
    },
    async openText(sealed, associatedData) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12))
        .setAAD(Buffer.from(associatedData))
        .setAuthTag(bytes.subarray(-16));
      const parts = [decipher.update(bytes.subarray(12, -16)), decipher.final()];
      // One character per byte, as `atob` returns on a phone.
      return Buffer.concat(parts).toString('latin1');
    },
  };
}

function createObservableFlag() {
  let value = true;
  const listeners = new Set<(value: boolean) => void>();
  return {
    getValue: () => value,
    setValue(nextValue: boolean) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

const refusingTransport = {
  sendRequest: () => Promise.reject(new RequestError({ kind: 'connection_refused' })),
  openSocket() {
    throw new Error('openSocket needs overrides.transport');
  },
};

/** Creates in-memory services with empty storage, and resets every store to it. */
export async function createTestServices(overrides: Partial<AppServices> = {}) {
  const standIns = createMemoryStandIns();
  const foreground = createObservableFlag();
  const connected = createObservableFlag();
  const services = {
    ...standIns,
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
    random: { getBytes: (count) => new Uint8Array(randomBytes(count)), createUuid: randomUUID },
    createRecordCipher: createNodeRecordCipher,
    transport: refusingTransport,
    network: {
      isConnected: async () => connected.getValue(),
      addChangeListener: connected.addListener,
      setConnected: connected.setValue,
    },
    lifecycle: {
      isForeground: foreground.getValue,
      addForegroundListener: foreground.addListener,
      setForeground: foreground.setValue,
    },
    createPushChannel: standIns.relay.createPushChannel,
    configuredRelayUrl: MEMORY_RELAY_URL,
    ...overrides,
  };
  await reloadStores(services);
  return services;
}

/** Discards the stores' memory and reads them from storage again, as a restart does. */
export async function reloadStores(services) {
  await flushRecords();
  await loadStores(services);
}
