import { randomBytes, randomInt } from 'node:crypto';

import { HttpError, type Reply, type Scope } from '@/services/demo/api/router';
import { z } from 'zod';

import type { FakeCredential, FakeRequest, FakeRoute, FakeState } from './state';

export const ALL_SCOPES: Scope[] = ['approve', 'control', 'view'];

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const KEY_BYTE_COUNT = 32;

const keySchema = z
  .base64()
  .refine((key) => Buffer.from(key, 'base64').length === KEY_BYTE_COUNT, 'Expected 32 bytes');

const pairingSchema = z.object({
  code: z.string(),
  deviceId: z.string().min(1),
  name: z.string().min(1),
  publicKey: keySchema,
  signingKey: keySchema,
});

function normalizeCode(code: string): string {
  return code.toUpperCase().replace(/[\s-]/g, '');
}

function issueToken(state: FakeState, credential: FakeCredential): string {
  const token = `nightjar-test-token-${randomBytes(12).toString('hex')}`;
  state.credentialsByToken.set(token, credential);
  return token;
}

export function authorizeRequest(
  state: FakeState,
  headers: Record<string, string>,
  scope: FakeRoute['scope'] = 'view',
): FakeCredential {
  if (scope === 'public') return { label: 'anonymous', scopes: [] };
  const token = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];
  const credential = state.credentialsByToken.get(token ?? '');
  if (!credential) throw new HttpError(401, '401: Unauthorized');
  if (scope !== 'view' && !credential.scopes.includes(scope)) {
    throw new HttpError(403, `token '${credential.label}' lacks the '${scope}' scope`);
  }
  return credential;
}

function exchangeCode({ daemon, body }: FakeRequest): Reply {
  const { code, ...device } = pairingSchema.parse(body);
  const codeState = daemon.pairingCodes.get(normalizeCode(code));
  if (codeState === undefined) throw new HttpError(400, 'unknown pairing code');
  if (codeState === 'used') throw new HttpError(410, 'pairing code was already used');

  daemon.pairingCodes.set(normalizeCode(code), 'used');
  const token = issueToken(daemon, { label: device.name, scopes: ALL_SCOPES, device });
  daemon.events.emitEvent({ type: 'device_paired', deviceId: device.deviceId });
  return { body: { token, name: daemon.name } };
}

export const PAIRING_ROUTE: FakeRoute = {
  method: 'POST',
  pattern: '/pair',
  scope: 'public',
  handle: exchangeCode,
};

export function createAccessControls(state: FakeState) {
  return {
    createPairingCode(): string {
      const characters = Array.from({ length: 6 }, () =>
        CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
      ).join('');
      state.pairingCodes.set(characters, 'unused');
      return `${characters.slice(0, 4)}-${characters.slice(4)}`;
    },

    createToken: (scopes: Scope[], label = 'phone') => issueToken(state, { label, scopes }),

    revokeToken(token: string): void {
      state.credentialsByToken.delete(token);
    },

    revokeAllTokens(): void {
      state.credentialsByToken.clear();
    },
  };
}
