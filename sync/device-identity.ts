import { ed25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad, hex } from '@scure/base';
import { memoize, once } from 'es-toolkit';
import { z } from 'zod';

import { CREDENTIAL_BYTE_LENGTH } from '@/protocol/constants';
import type { AppServices } from '@/services/app-services';
import type { SecureStore } from '@/services/device/secure-store';
import type { SealingKey } from '@/utils/crypto/sealing-key';
import { createSealingKey, type Suite } from '@/utils/crypto/suites';

const IDENTITY_KEY_NAME = 'device-identity.v1';
const SEED_BYTES = 32;

const seedSchema = z.hex().transform((text) => hex.decode(text));
const storedIdentitySchema = z.object({
  deviceId: z.string(),
  createdAt: z.number(),
  x25519Seed: seedSchema,
  xwingSeed: seedSchema,
  signingSeed: seedSchema,
  relaySeed: seedSchema,
});

type IdentityServices = Pick<AppServices, 'secureStore' | 'random'>;

/** Each key is expanded from its seed on first use, because that is slow without a JIT. */
export interface DeviceIdentity {
  deviceId: string;
  readonly x25519PublicKey: Uint8Array;
  /** The Ed25519 key that verifies `signMessage`. */
  readonly signingPublicKey: Uint8Array;
  getSealingKey(suite: Suite): SealingKey;
  signMessage(message: Uint8Array): Uint8Array;
  /** Differs for each relay, so that one relay cannot act as this device at another. */
  getRelayCredential(relayUrl: string): string;
}

const identities = new WeakMap<SecureStore, Promise<DeviceIdentity>>();

async function createStoredIdentity({ secureStore, random }: IdentityServices): Promise<string> {
  const createSeed = () => hex.encode(random.getBytes(SEED_BYTES));
  const text = JSON.stringify({
    deviceId: random.createUuid(),
    createdAt: Date.now(),
    x25519Seed: createSeed(),
    xwingSeed: createSeed(),
    signingSeed: createSeed(),
    relaySeed: createSeed(),
  } satisfies z.input<typeof storedIdentitySchema>);
  await secureStore.setSecret(IDENTITY_KEY_NAME, text);
  return text;
}

function deriveRelayCredential(relaySeed: Uint8Array, relayUrl: string): string {
  const info = utf8ToBytes(relayUrl);
  return base64urlnopad.encode(hkdf(sha256, relaySeed, undefined, info, CREDENTIAL_BYTE_LENGTH));
}

async function loadIdentity(services: IdentityServices): Promise<DeviceIdentity> {
  const text =
    (await services.secureStore.getSecret(IDENTITY_KEY_NAME)) ??
    (await createStoredIdentity(services));
  const { deviceId, signingSeed, relaySeed, ...seeds } = storedIdentitySchema.parse(
    JSON.parse(text),
  );
  const getSealingKey = memoize((suite: Suite) => createSealingKey(suite, seeds));
  const getSigningPublicKey = once(() => ed25519.getPublicKey(signingSeed));

  return {
    deviceId,
    get x25519PublicKey() {
      return getSealingKey('x25519').publicKey;
    },
    get signingPublicKey() {
      return getSigningPublicKey();
    },
    getSealingKey,
    signMessage: (message) => ed25519.sign(message, signingSeed),
    getRelayCredential: (relayUrl) => deriveRelayCredential(relaySeed, relayUrl),
  };
}

/** Creates the identity on the first call. Rejects while the secure store is unavailable. */
export function getDeviceIdentity(services: IdentityServices): Promise<DeviceIdentity> {
  const { secureStore } = services;
  let identity = identities.get(secureStore);
  if (!identity) {
    identity = loadIdentity(services);
    identities.set(secureStore, identity);
    identity.catch(() => identities.delete(secureStore));
  }
  return identity;
}

/** Returns the Ed25519 signature of `message`. */
export async function signWithDeviceKey(
  services: IdentityServices,
  message: Uint8Array,
): Promise<Uint8Array> {
  return (await getDeviceIdentity(services)).signMessage(message);
}
