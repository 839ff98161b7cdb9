import { base64 } from '@scure/base';
import { attemptAsync, memoize } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { fetchAccess } from '@/services/daemon/access';
import type { DaemonClient } from '@/services/daemon/client';
import {
  deletePushDevice,
  fetchPushDevices,
  type PushDevice,
  registerPushDevice,
} from '@/services/daemon/push-devices';
import { getConnectionProblem, hasHttpStatus } from '@/services/transport/request-error';
import { updateConnection } from '@/store/connections-store';
import {
  getPushRegistration,
  getRegistryPeers,
  INITIAL_PUSH_REGISTRATION,
  updatePushRegistration,
} from '@/store/push-registrations-store';
import { getServer } from '@/store/servers-store';
import type { PushRegistration } from '@/types/push';
import type { Server } from '@/types/server';
import { createSerialQueue } from '@/utils/async/serial-queue';
import { getKeyFingerprint } from '@/utils/crypto/fingerprint';
import { selectSuite } from '@/utils/crypto/suites';

import { getDaemonClient } from '../daemon-clients';
import { getDeviceIdentity } from '../device-identity';
import type { PushHandles } from './relay-registration';
import { showAppNotice } from '../notifications/app-notices';

const DEVICE_NAMES = { ios: 'Nightjar on iOS', android: 'Nightjar on Android' };

interface RegistrationContext {
  services: AppServices;
  server: Server;
  client: DaemonClient;
}

type DeviceKey = Pick<PushDevice, 'suite' | 'publicKey' | 'fingerprint'>;
type RegistrationChanges = Partial<PushRegistration>;

const getServerQueue = memoize((_serverId: string) => createSerialQueue());

async function selectDeviceKey({
  services,
  server,
  client,
}: RegistrationContext): Promise<DeviceKey> {
  const access = await fetchAccess(client);
  updateConnection(server.id, { access });
  const suite = selectSuite(access.sealableSuites);
  const { publicKey } = (await getDeviceIdentity(services)).getSealingKey(suite);
  return { suite, publicKey: base64.encode(publicKey), fingerprint: getKeyFingerprint(publicKey) };
}

function hasKey(device: PushDevice, key: DeviceKey): boolean {
  return device.publicKey === key.publicKey && device.fingerprint === key.fingerprint;
}

/** Deletes the server's stored entry from the registry, unless another server still uses it. */
async function deleteStoredDevice({ server, client }: RegistrationContext): Promise<void> {
  const { device } = getPushRegistration(server.id);
  if (device && getRegistryPeers(server.id).length === 0) await deletePushDevice(client, device.id);
}

async function acceptDevice(
  context: RegistrationContext,
  { id, suite, fingerprint }: PushDevice,
): Promise<RegistrationChanges> {
  const { state, device: storedDevice } = getPushRegistration(context.server.id);
  // Another suite has another key. Its old entry would send every alert a second time.
  if (storedDevice?.id !== id) await deleteStoredDevice(context);
  return {
    state: 'registered',
    device: { id, suite, fingerprint },
    ...(state !== 'registered' && {
      pushExpectedSince: Date.now() + context.client.getClockOffsetMs(),
      lastTest: null,
    }),
  };
}

async function ensureDevice(
  context: RegistrationContext,
  handle: string,
  validHandles: string[],
): Promise<RegistrationChanges> {
  const { services, server, client } = context;
  const [key, devices] = await Promise.all([selectDeviceKey(context), fetchPushDevices(client)]);
  const workingDevice = devices.find(
    (device) =>
      hasKey(device, key) &&
      device.suite === key.suite &&
      validHandles.some((validHandle) => validHandle.endsWith(device.handleSuffix)),
  );
  if (workingDevice) return acceptDevice(context, workingDevice);

  // An administrator may have revoked a lost phone, so only its user's request undoes that.
  const { state, device: storedDevice } = getPushRegistration(server.id);
  const isRevoked = storedDevice !== null && !devices.some(({ id }) => id === storedDevice.id);
  if (isRevoked && state !== 'pending') return { state: 'revoked' };

  const { platform } = services.keepAlive;
  const device = await registerPushDevice(client, {
    name: DEVICE_NAMES[platform],
    platform,
    publicKey: key.publicKey,
    suite: key.suite,
    handle,
  });
  if (hasKey(device, key)) return acceptDevice(context, device);

  await attemptAsync(() => deletePushDevice(client, device.id));
  return { state: 'key_mismatch', device: null };
}

function mapRegistrationError(error: unknown): RegistrationChanges {
  const problem = getConnectionProblem(error);
  if (hasHttpStatus(error, 404)) return { state: 'not_configured' };
  return problem.kind === 'scope_missing' ? { state: 'scope_missing' } : { checkProblem: problem };
}

async function checkRegistration(
  context: RegistrationContext,
  handles: PushHandles,
): Promise<void> {
  const { services, server } = context;
  const handle = handles.get(server.id);
  const { state } = getPushRegistration(server.id);
  if (handle === undefined || state === 'key_mismatch') return;

  const changes = await ensureDevice(context, handle, [...handles.values()]).catch(
    mapRegistrationError,
  );
  updatePushRegistration(server.id, { checkProblem: null, ...changes });

  const noticeId = `push-stopped.${server.id}`;
  if ((changes.state ?? state) === state) return;
  if (changes.state === 'registered') {
    await services.notifications.removeNotification(noticeId);
  } else if (state === 'registered' && getServer(server.id)?.pushEnabled) {
    await showAppNotice(services, {
      id: noticeId,
      title: `Push alerts from ${server.name} have stopped`,
      body: 'Open Nightjar to fix this. Until then, failures are found only by polling.',
    });
  }
}

async function removeRegistration(context: RegistrationContext): Promise<void> {
  const [error] = await attemptAsync(() => deleteStoredDevice(context));
  // After a failure the entry stays stored, so the next check deletes it.
  updatePushRegistration(
    context.server.id,
    error ? { state: 'pending' } : INITIAL_PUSH_REGISTRATION,
  );
}

/** Makes the daemon's registry follow the server's push switch. The result is in the store. */
export function syncDaemonRegistration(
  services: AppServices,
  serverId: string,
  handles: PushHandles = new Map(),
): Promise<void> {
  return getServerQueue(serverId)(async () => {
    const server = getServer(serverId);
    if (!server || server.isDemo) return;
    const context = { services, server, client: getDaemonClient(services, server) };
    await (server.pushEnabled ? checkRegistration(context, handles) : removeRegistration(context));
  });
}
