import { findFreePort } from '../support/free-port';
import { postAlert } from '../support/relay/post-alerts';
import { buildRelay, PRODUCTION_ENTRY, startRelayProcess } from '../support/relay/relay-process';
import { createTestDatabase } from '../support/relay/test-database';
import { registerDevice } from '../support/relay/test-device';

let build;
let cleanups;

beforeAll(async () => {
  build = await buildRelay(PRODUCTION_ENTRY);
});
afterAll(() => build.remove());

beforeEach(() => {
  cleanups = [];
});
afterEach(async () => {
  for (const cleanup of cleanups) await cleanup();
});

async function createDatabaseUrl() {
  const database = await createTestDatabase();
  cleanups.push(database.drop);
  return database.url;
}

async function startBuiltRelay(databaseUrl: string) {
  const relay = await startRelayProcess(build.directory, { DATABASE_URL: databaseUrl });
  cleanups.unshift(relay.stop);
  return relay;
}

const createUnreachableUrl = async () =>
  `postgres://relay:secret-password@127.0.0.1:${await findFreePort()}/relay`;

test('the production build delivers an alert from outside the checkout', async () => {
  const relay = await startBuiltRelay(await createDatabaseUrl());
  const device = await registerDevice(relay);
  const socket = await device.connect();

  const { ciphertext } = await postAlert(relay, device.handle);
  await socket.waitForAlerts(1);

  expect(build.directory).not.toContain(process.cwd());
  expect(socket.alerts).toMatchObject([{ ciphertext }]);
});

test('instances that start together migrate an empty database once', async () => {
  const databaseUrl = await createDatabaseUrl();

  const relays = await Promise.all([1, 2, 3].map(() => startBuiltRelay(databaseUrl)));

  expect(relays.filter((relay) => relay.getLog().includes('Migration applied'))).toHaveLength(1);
});

test('the relay exits and names a missing setting', async () => {
  await expect(startBuiltRelay('')).rejects.toThrow('DATABASE_URL is required');
});

test('the relay exits without logging the password if the database is unreachable', async () => {
  const error = await startBuiltRelay(await createUnreachableUrl()).catch((cause) => cause);

  expect(error.message).toContain('ECONNREFUSED');
  expect(error.message).not.toContain('secret-password');
});

test('the tests say plainly when there is no PostgreSQL', async () => {
  await expect(createTestDatabase(await createUnreachableUrl())).rejects.toThrow(
    'These tests need PostgreSQL',
  );
});
