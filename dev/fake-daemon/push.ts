import { createHash, randomBytes } from 'node:crypto';

import type { Envelope } from '@/protocol/envelope';
import { HttpError, type Reply } from '@/services/demo/api/router';
import { createSerialQueue } from '@/utils/async/serial-queue';
import { type Suite, SUITES } from '@/utils/crypto/suites';
import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';

import type { FakeDaemon } from './index';
import { createEventPlaintext, createPlaintext, type PlaintextFields } from './push-plaintext';
import { sealText } from './push-sealing';
import type { FakeRequest } from './state';

interface PushOptions {
  /** The daemon's `push.relay.url`. */
  alertsUrl: string;
  sealableSuites?: Suite[];
  /** Replaces the HTTP request to `alertsUrl`. It must throw if the relay refuses. */
  postEnvelope?: (envelope: Envelope) => unknown;
}

const registrationSchema = z.object({
  name: z.string().min(1).max(64),
  platform: z.string().min(1).max(32),
  publicKey: z.base64(),
  pushToken: z.string().min(1).max(512),
  suite: z.enum(SUITES).default('x25519'),
});

type Device = z.infer<typeof registrationSchema> & { id: string };

function formatDevice(device: Device) {
  const digest = createHash('sha256').update(device.publicKey, 'base64').digest('hex');
  return {
    ...device,
    fingerprint: digest.slice(0, 12).match(/.{4}/g)?.join('-'),
    pushToken: `…${device.pushToken.slice(-6)}`,
  };
}

async function postOverHttp(alertsUrl: string, envelope: Envelope): Promise<void> {
  const response = await fetch(alertsUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(envelope),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`relay HTTP ${response.status}: ${text}`);
}

/** Gives a fake daemon a `push` section with every hook on. Without it, `/push/*` answers 404. */
export function enablePush(daemon: FakeDaemon, options: PushOptions) {
  const { alertsUrl, postEnvelope = (envelope) => postOverHttp(alertsUrl, envelope) } = options;
  const { state } = daemon;
  const devices = new Map<string, Device>();
  const enqueueAlert = createSerialQueue();
  let areHooksEnabled = true;

  async function sendToDevice(device: Device, fields: PlaintextFields): Promise<void> {
    const text = JSON.stringify(createPlaintext(state, fields));
    await postEnvelope({
      v: 1,
      device: device.pushToken,
      suite: device.suite,
      ciphertext: await sealText(device.suite, Buffer.from(device.publicKey, 'base64'), text),
      collapseId: randomBytes(16).toString('hex'),
      priority: 'time-sensitive',
      event: fields.kind === 'event',
    });
  }

  /** Like the real daemon, it never retries a refused alert. */
  function sendAlert(fields: PlaintextFields): Promise<unknown> {
    return enqueueAlert(() =>
      Promise.allSettled([...devices.values()].map((device) => sendToDevice(device, fields))),
    );
  }

  function findDevice(deviceId: string): Device {
    const device = devices.get(deviceId);
    if (!device) throw new HttpError(404, `no paired device with id '${deviceId}'`);
    return device;
  }

  function listDevices(): Reply {
    return { body: { devices: [...devices.values()].map(formatDevice) } };
  }

  function registerDevice({ body }: FakeRequest): Reply {
    const fields = registrationSchema.parse(body);
    if (!state.sealableSuites?.includes(fields.suite)) {
      throw new HttpError(400, `suite '${fields.suite}' is not sealable`);
    }
    const existingDevice = [...devices.values()].find(
      ({ publicKey }) => publicKey === fields.publicKey,
    );
    const device = { ...fields, id: existingDevice?.id ?? randomBytes(8).toString('hex') };
    devices.set(device.id, device);
    const reply = { device: formatDevice(device), created: !existingDevice };
    return { status: existingDevice ? 200 : 201, body: reply };
  }

  function revokeDevice(_request: FakeRequest, deviceId: string): Reply {
    devices.delete(findDevice(deviceId).id);
    return { body: { revoked: deviceId } };
  }

  async function testDevice(_request: FakeRequest, deviceId: string): Promise<Reply> {
    const device = findDevice(deviceId);
    const [error] = await attemptAsync(() => sendToDevice(device, { kind: 'test', name: 'test' }));
    return { status: error ? 502 : 200, body: { device: deviceId, error: error && String(error) } };
  }

  state.pairLinkBase = new URL('/pair', alertsUrl).href;
  state.sealableSuites = options.sealableSuites ?? ['x25519', 'hpke-x25519'];
  daemon.addRoutes([
    { method: 'GET', pattern: '/push/devices', handle: listDevices },
    { method: 'POST', pattern: '/push/devices', scope: 'control', handle: registerDevice },
    { method: 'DELETE', pattern: '/push/devices/:id', scope: 'control', handle: revokeDevice },
    { method: 'POST', pattern: '/push/devices/:id/test', scope: 'control', handle: testDevice },
  ]);
  daemon.onEvent((event) => {
    const fields = areHooksEnabled ? createEventPlaintext(event) : null;
    if (fields) void sendAlert(fields);
  });

  return {
    /** The device registry, by ID. */
    devices,
    sendAlert,
    /** Resolves once every earlier alert has been posted. */
    flushAlerts: () => enqueueAlert(async () => {}),
    setHooksEnabled(isEnabled: boolean): void {
      areHooksEnabled = isEnabled;
    },
  };
}
