import { startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { inspectCertificate } from '@/services/transport/inspect-certificate';
import { getConnection } from '@/store/connections-store';
import { useEntitlementStore } from '@/store/entitlement-store';
import { clearPairingDraft, startPairingDraft, usePairingStore } from '@/store/pairing-store';
import { getServers } from '@/store/servers-store';
import { enterDemo } from '@/sync/demo';
import { loadPairingForm } from '@/sync/pairing/address-forms';
import { deleteServer, saveServerAddress } from '@/sync/pairing/edit-server';
import { savePairing } from '@/sync/pairing/save-pairing';
import { pollServer } from '@/sync/polling/poll-server';
import { readToken } from '@/sync/server-secrets';
import { addressFormSchema, manualEntrySchema, pairingFormSchema } from '@/utils/pairing-forms';

import { createCertificate } from '../../support/certificates';
import { readRecording } from '../../support/recordings';
import {
  answerAsDaemon,
  sendHtml,
  sendJson,
  startStubServer,
  stopStubServers,
} from '../../support/stub-server';
import { createTestServices, reloadStores } from '../../support/test-services';

const headers = [{ name: 'x-gateway-key', value: 'open' }];
let services;
let daemon;

beforeEach(async () => {
  clearPairingDraft();
  services = await createTestServices({ transport: nodeTransport });
  daemon = await startFakeDaemon();
});

afterEach(async () => {
  await daemon.close();
  await stopStubServers();
});

function createDraft(address, credential, serverId = null) {
  startPairingDraft(manualEntrySchema.parse({ address, credential }), serverId);
  return usePairingStore.getState().draft;
}

async function pairAddress(address, credential, { serverId = null, ...formChanges } = {}) {
  const draft = createDraft(address, credential, serverId);
  const form = { ...(await loadPairingForm(services, draft)), pushEnabled: false, ...formChanges };
  await savePairing(services, draft, pairingFormSchema.parse(form));
  return getServers().at(-1);
}

function saveSecondAddress(server, address, certFingerprint = null) {
  const values = addressFormSchema.parse({ address, certFingerprint, headers });
  return saveServerAddress(services, server, 'secondary', values);
}

function listSecrets() {
  const entries = [...services.secureStore.entries];
  return entries.filter(([key]) => /^(token|headers)\./.test(key)).map(([, value]) => value);
}

test('a code is exchanged for a token that survives a restart', async () => {
  const { id } = await pairAddress(daemon.url, daemon.code.toLowerCase());

  await reloadStores(services);
  await pollServer(services, id);

  expect(getConnection(id)).toMatchObject({ problem: null, lastSeenAt: expect.any(Number) });
});

test('a short token that looks like a code pairs with a stock daemon', async () => {
  const stub = await startStubServer({
    handleRequest(request, response) {
      if (request.headers.authorization !== 'Bearer abc123') answerAsDaemon(request, response);
      else sendJson(response, 200, readRecording('whoami-phone').response.body);
    },
  });

  expect(await readToken(services, await pairAddress(stub.url, 'abc123'))).toBe('abc123');
});

test.each([
  ['ZZZZ-ZZ', 'code_unknown'],
  ['not-the-right-token', 'token_wrong'],
  ['', 'token_missing'],
])('the credential %j fails with %s and saves nothing', async (credential, reason) => {
  await expect(pairAddress(daemon.url, credential, { headers })).rejects.toMatchObject({ reason });

  expect([getServers(), listSecrets()]).toEqual([[], []]);
});

test('a used code is reported as used', async () => {
  await deleteServer(services, await pairAddress(daemon.url, daemon.code));
  clearPairingDraft();

  await expect(pairAddress(daemon.url, daemon.code)).rejects.toMatchObject({ reason: 'code_used' });
});

test('a retry after a failed connection test does not spend the code again', async () => {
  const removeOverride = daemon.overrideReply('GET', '/whoami', (reply, request) =>
    request.headers.authorization ? { status: 503, body: { error: 'busy' } } : reply,
  );
  await expect(pairAddress(daemon.url, daemon.code)).rejects.toThrow();
  removeOverride();

  await pairAddress(daemon.url, daemon.code);

  expect(daemon.listRequests('POST', '/pair')).toHaveLength(1);
});

test('a server that is no scheduler gets no token', async () => {
  const stub = await startStubServer({ handleRequest: (_, reply) => sendHtml(reply, 200, 'Hi') });

  await expect(pairAddress(stub.url, stub.token)).rejects.toMatchObject({
    problem: { kind: 'not_a_daemon' },
  });

  expect(JSON.stringify(stub.requests)).not.toContain(stub.token);
});

test('a failed write of the server removes its secrets again', async () => {
  const { setSecret } = services.secureStore;
  services.secureStore.setSecret = (key, value) =>
    key.startsWith('server.') ? Promise.reject(new Error('full')) : setSecret(key, value);

  await expect(pairAddress(daemon.url, daemon.token, { headers })).rejects.toThrow('full');

  expect([getServers(), listSecrets()]).toEqual([[], []]);
});

test('two concurrent saves of one address store one server', async () => {
  useEntitlementStore.setState({ pro: true });

  const results = await Promise.allSettled([
    pairAddress(daemon.url, daemon.token),
    pairAddress(`${daemon.url.toUpperCase()}/`, daemon.token),
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { reason: 'duplicate_address' } },
  ]);
});

test('the server limit stops a pairing before any request', async () => {
  const stub = await startStubServer();
  await pairAddress(stub.url, stub.token);

  await expect(pairAddress(daemon.url, daemon.code)).rejects.toMatchObject({
    reason: 'server_limit',
  });

  expect(daemon.listRequests()).toEqual([]);
});

test('an Authorization header cannot replace the token', async () => {
  const basicHeaders = [{ name: 'Authorization', value: 'Basic YTpi' }];

  await expect(
    pairAddress(daemon.url, daemon.token, { headers: basicHeaders }),
  ).rejects.toMatchObject({
    reason: 'authorization_conflict',
  });
});

test('saving leaves the demo', async () => {
  await enterDemo();

  await pairAddress(daemon.url, daemon.token);

  expect(getServers()).toMatchObject([{ baseUrl: daemon.url, isDemo: false }]);
});

test('re-pairing keeps the server and its headers, and deletes the old token', async () => {
  const { id } = await pairAddress(daemon.url, daemon.token, { name: 'Lab', headers });

  await pairAddress(daemon.url, daemon.viewToken, { serverId: id });

  expect(getServers()).toMatchObject([{ id, name: 'Lab' }]);
  expect(listSecrets()).toEqual(['{"x-gateway-key":"open"}', daemon.viewToken]);
});

test('re-pairing with another origin does not inherit the headers', async () => {
  const { id } = await pairAddress(daemon.url, daemon.token, { headers });

  const form = await loadPairingForm(services, createDraft('https://other.example.com', '', id));

  expect(form.headers).toEqual([]);
});

test('re-pairing replaces a pin that both addresses shared', async () => {
  const [oldCertificate, newCertificate] = [createCertificate(), createCertificate()];
  const home = await startStubServer({ certificate: oldCertificate });
  const away = await startStubServer({ certificate: oldCertificate });
  const server = await pairAddress(home.url, home.token, {
    certFingerprint: oldCertificate.fingerprint,
  });
  await saveSecondAddress(server, away.url, oldCertificate.fingerprint);
  home.httpServer.setSecureContext(newCertificate);

  const certFingerprint = newCertificate.fingerprint;
  await pairAddress(home.url, home.token, { serverId: server.id, certFingerprint });

  expect(getServers()).toMatchObject([{ certFingerprint, secondaryAddress: { certFingerprint } }]);
});

test('a plain-HTTP LAN address is refused as the second address', async () => {
  const server = await pairAddress(daemon.url, daemon.token);
  const stub = await startStubServer();

  await expect(saveSecondAddress(server, stub.url)).rejects.toMatchObject({
    reason: 'plain_secondary',
  });
});

test('deleting a server during a poll leaves no secret or record', async () => {
  const server = await pairAddress(daemon.url, daemon.token, { headers });
  await pollServer(services, server.id);

  await Promise.all([pollServer(services, server.id), deleteServer(services, server)]);

  expect(listSecrets()).toEqual([]);
  expect([...services.keyValueStore.entries.keys()].join()).not.toContain(server.id);
});

test.each([false, true])(
  'a certificate is read with isSystemTrusted=%s',
  async (isSystemTrusted) => {
    const { fingerprint, ...certificate } = createCertificate();
    const stub = await startStubServer({ certificate });
    const systemPin = isSystemTrusted ? fingerprint : null;
    const transport = {
      sendRequest: (request) =>
        nodeTransport.sendRequest({
          ...request,
          pinnedFingerprint: request.pinnedFingerprint ?? systemPin,
        }),
    };

    expect(await inspectCertificate(transport, stub.url)).toEqual({ fingerprint, isSystemTrusted });
  },
);
