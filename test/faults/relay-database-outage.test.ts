import { uniq } from 'es-toolkit';

import { startDatabaseProxy } from '../support/relay/database-proxy';
import { setUpRelay } from '../support/relay/jest-relay';
import { listCiphertexts, postAlert } from '../support/relay/post-alerts';
import { startPostLoad } from '../support/relay/post-load';
import { openSocket, registerDevice } from '../support/relay/test-device';
import { waitUntil } from '../support/wait-until';

// `relay` always reaches the database. `proxiedRelay` reaches it through the proxy.
const relay = setUpRelay();
let proxy;
let proxiedRelay;
let device;

const waitForHealthStatus = (expectedStatus: number) =>
  waitUntil(async () => (await fetch(`${proxiedRelay.url}/healthz`)).status === expectedStatus);

beforeAll(async () => {
  proxy = await startDatabaseProxy(relay.databaseUrl);
  proxiedRelay = await relay.addInstance({ DATABASE_URL: proxy.url });
});
afterAll(() => proxy?.close());

beforeEach(async () => {
  proxy.restoreConnections();
  await waitForHealthStatus(200);
  device = await registerDevice(relay);
});

test('connections cut under load lose no alert and keep the quota exact', async () => {
  const socket = await openSocket(proxiedRelay, device.credential);
  const load = startPostLoad([proxiedRelay], device.handle);

  for (let cutCount = 0; cutCount < 3; cutCount++) {
    await load.waitForMore(100);
    proxy.cutConnections();
    await waitForHealthStatus(503);
    proxy.restoreConnections();
  }
  await load.finished;
  await waitUntil(async () => (await device.fetchAlerts()).length === 0);

  expect(load.accepted).toHaveLength(500);
  expect(uniq(listCiphertexts(socket.alerts)).sort()).toEqual(load.accepted.sort());
});

test('a post during an outage is committed when the database returns', async () => {
  const logOffset = proxiedRelay.getLog().length;
  proxy.cutConnections();

  const post = postAlert(proxiedRelay, device.handle);
  await waitUntil(() => proxiedRelay.getLog().includes('Committing alerts failed', logOffset));
  proxy.restoreConnections();

  expect((await post).status).toBe(202);
  expect(await device.fetchAlerts()).toHaveLength(1);
});

test('a commit whose reply is lost is counted once', async () => {
  await postAlert(proxiedRelay, device.handle);
  proxy.discardReplies();

  const post = postAlert(proxiedRelay, device.handle);
  await waitUntil(async () => (await device.fetchAlerts()).length === 2);
  proxy.cutConnections();
  proxy.restoreConnections();

  expect((await post).status).toBe(202);
  expect((await device.fetchQuota()).count).toBe(2);
});

test('a socket gets the alerts that another instance accepted during the outage', async () => {
  const socket = await openSocket(proxiedRelay, device.credential);
  proxy.cutConnections();
  const { ciphertext } = await postAlert(relay, device.handle);

  proxy.restoreConnections();
  await socket.waitForAlerts(1);

  expect(listCiphertexts(socket.alerts)).toEqual([ciphertext]);
});

test('an outage longer than the commit timeout is answered with 503', async () => {
  const instance = await relay.addInstance({
    DATABASE_URL: proxy.url,
    COMMIT_TIMEOUT_SECONDS: '1',
  });
  proxy.cutConnections();

  const { status, body } = await postAlert(instance, device.handle);

  expect([status, body.error]).toEqual([503, 'unavailable']);
});

test('a device is told 503, not 401, during an outage', async () => {
  proxy.cutConnections();

  await expect(openSocket(proxiedRelay, device.credential)).rejects.toThrow('503');
});

test('the relay survives PostgreSQL terminating its connections', async () => {
  const socket = await openSocket(proxiedRelay, device.credential);
  await relay.queryDatabase(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'nightjar-relay'`,
  );

  const { ciphertext } = await postAlert(relay, device.handle);
  await socket.waitForAlerts(1);

  expect(listCiphertexts(socket.alerts)).toEqual([ciphertext]);
});
