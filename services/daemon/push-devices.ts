import { z } from 'zod';

import { hasHttpStatus } from '@/services/transport/request-error';

import type { DaemonClient } from './client';
import { buildPath } from './paths';

const DEVICES_PATH = '/push/devices';

const pushDeviceSchema = z
  .object({
    id: z.string(),
    publicKey: z.string(),
    fingerprint: z.string(),
    suite: z.string().default('x25519'),
    pushToken: z.string(),
  })
  .transform(({ pushToken, ...device }) => ({
    ...device,
    /** The daemon reveals only the last characters of the handle. */
    handleSuffix: pushToken.replace('…', ''),
  }));

const deviceListSchema = z.object({ devices: z.array(pushDeviceSchema.nullable().catch(null)) });
const registrationResponseSchema = z.object({ device: pushDeviceSchema });

export type PushDevice = z.infer<typeof pushDeviceSchema>;

interface PushDeviceRequest {
  name: string;
  platform: string;
  /** Base64. */
  publicKey: string;
  suite: string;
  handle: string;
}

/** Rejects with status 404 if the daemon has no `push` section. */
export function fetchPushDevices(client: DaemonClient): Promise<PushDevice[]> {
  return client.getJson(DEVICES_PATH, (body) =>
    deviceListSchema.parse(body).devices.filter((device) => device !== null),
  );
}

/** The public key identifies a device, so a repeated call updates the same entry. */
export async function registerPushDevice(
  client: DaemonClient,
  { handle, ...device }: PushDeviceRequest,
): Promise<PushDevice> {
  const body = await client.sendJson('POST', DEVICES_PATH, { ...device, pushToken: handle });
  return registrationResponseSchema.parse(body).device;
}

/** Also resolves if the entry is already gone. */
export async function deletePushDevice(client: DaemonClient, deviceId: string): Promise<void> {
  try {
    await client.sendJson('DELETE', DEVICES_PATH + buildPath(deviceId));
  } catch (error) {
    if (!hasHttpStatus(error, 404)) throw error;
  }
}

/** Resolves once the relay has accepted the alert. Rejects with status 502 if it has not. */
export async function requestTestAlert(client: DaemonClient, deviceId: string): Promise<void> {
  await client.sendJson('POST', DEVICES_PATH + buildPath(deviceId, 'test'));
}
