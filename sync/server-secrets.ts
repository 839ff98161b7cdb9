import { z } from 'zod';

import type { AppServices } from '@/services/app-services';
import type { DaemonEndpoint } from '@/services/daemon/client-identity';
import { getServer } from '@/store/servers-store';
import type { Server, ServerAddress } from '@/types/server';

const headersSchema = z.record(z.string(), z.string());

/** Every write gets a new key, so a key always names the same secret. */
export interface SecretWriter {
  /** Resolves to the token's secure store key. */
  writeToken(token: string): Promise<string>;
  writeAddress(endpoint: DaemonEndpoint): Promise<ServerAddress>;
}

export async function readToken({ secureStore }: AppServices, server: Server): Promise<string> {
  return server.isDemo ? '' : ((await secureStore.getSecret(server.tokenRef)) ?? '');
}

export async function readEndpoint(
  { secureStore }: AppServices,
  { baseUrl, transport, certFingerprint, headersRef }: ServerAddress,
): Promise<DaemonEndpoint> {
  const text = headersRef === null ? null : await secureStore.getSecret(headersRef);
  const headers = text === null ? {} : headersSchema.parse(JSON.parse(text));
  return { baseUrl, transport, certFingerprint, headers };
}

function listSecretKeys(server: Server | undefined): string[] {
  const keys = [server?.tokenRef, server?.headersRef, server?.secondaryAddress?.headersRef];
  return keys.filter((key) => typeof key === 'string');
}

/**
 * Runs `changeServer`, which adds, updates or removes the server, and then deletes the secrets
 * that the stored server does not refer to: the old ones on success, the new ones on failure.
 */
export async function changeServerSecrets(
  { secureStore, random }: AppServices,
  serverId: string,
  changeServer: (writer: SecretWriter) => Promise<void>,
): Promise<void> {
  const keys = listSecretKeys(getServer(serverId));

  async function writeSecret(prefix: string, value: string): Promise<string> {
    const key = `${prefix}.v1.${random.createUuid()}`;
    keys.push(key);
    await secureStore.setSecret(key, value);
    return key;
  }

  try {
    await changeServer({
      writeToken: (token) => writeSecret('token', token),
      async writeAddress({ headers, ...address }) {
        if (Object.keys(headers).length === 0) return { ...address, headersRef: null };
        return { ...address, headersRef: await writeSecret('headers', JSON.stringify(headers)) };
      },
    });
  } finally {
    const usedKeys = listSecretKeys(getServer(serverId));
    const unusedKeys = keys.filter((key) => !usedKeys.includes(key));
    await Promise.allSettled(unusedKeys.map((key) => secureStore.deleteSecret(key)));
  }
}
