import type { FastifyRequest } from 'fastify';

import { HttpError } from './errors';
import { credentialSchema } from '../../../protocol/device-api';
import type { RelayContext } from '../context';
import { authenticateDevice } from '../database/devices';
import { digestSecret } from '../secrets';

export function createUnknownDeviceError(): HttpError {
  return new HttpError(401, 'unknown-device', 'The bearer token is not a registered credential.', {
    'www-authenticate': 'Bearer',
  });
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function requireCredential(request: FastifyRequest): string {
  const result = credentialSchema.safeParse(getBearerToken(request));
  if (!result.success) throw createUnknownDeviceError();
  return result.data;
}

export function findDeviceId(
  { pool, getTime }: RelayContext,
  request: FastifyRequest,
): Promise<number | null> {
  return authenticateDevice(pool, digestSecret(requireCredential(request)), getTime());
}

export async function requireDeviceId(
  context: RelayContext,
  request: FastifyRequest,
): Promise<number> {
  const deviceId = await findDeviceId(context, request);
  if (deviceId === null) throw createUnknownDeviceError();
  return deviceId;
}
