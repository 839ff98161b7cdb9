import { base64 } from '@scure/base';
import { z } from 'zod';

import { RequestError } from '@/services/transport/request-error';
import { HEADER_VALUE_PATTERN, MAX_SECRET_LENGTH } from '@/utils/pairing-text';

import type { DaemonClient } from './client';

const DEVICE_NAME = 'Nightjar';

const responseSchema = z.object({
  token: z.string().min(1).max(MAX_SECRET_LENGTH).regex(HEADER_VALUE_PATTERN),
});

interface DevicePublicKeys {
  deviceId: string;
  x25519PublicKey: Uint8Array;
  signingPublicKey: Uint8Array;
}

/** Spends a one-time code, and resolves to the access token. */
export async function exchangePairingCode(
  client: DaemonClient,
  code: string,
  device: DevicePublicKeys,
): Promise<string> {
  const body = await client.sendJson('POST', '/pair', {
    code,
    deviceId: device.deviceId,
    name: DEVICE_NAME,
    publicKey: base64.encode(device.x25519PublicKey),
    signingKey: base64.encode(device.signingPublicKey),
  });
  const result = responseSchema.safeParse(body);
  if (!result.success) throw new RequestError({ kind: 'invalid_response' });
  return result.data.token;
}
