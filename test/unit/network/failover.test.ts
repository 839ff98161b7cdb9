import { noop } from 'es-toolkit';

import { nodeTransport } from '@/dev/node-transport';
import { fetchAccess } from '@/services/daemon/access';
import { getDaemonClient } from '@/sync/daemon-clients';

import { createCertificate } from '../../support/certificates';
import {
  answerAsDaemon,
  sendHtml,
  sendJson,
  startStubServer,
  stopStubServers,
} from '../../support/stub-server';
import { addTestServer } from '../../support/test-server';
import { createTestServices } from '../../support/test-services';

const certificate = createCertificate();

function acceptActions(request, response) {
  if (request.method === 'POST') sendJson(response, 200, {});
  else answerAsDaemon(request, response);
}

async function startAddress(transport) {
  const isEncrypted = transport === 'https';
  const stub = await startStubServer({
    handleRequest: acceptActions,
    certificate: isEncrypted ? certificate : null,
  });
  const certFingerprint = isEncrypted ? certificate.fingerprint : null;
  return [stub, { baseUrl: stub.url, transport, certFingerprint, headersRef: null }];
}

async function setUpServer(primaryTransport, secondaryTransport = null) {
  const [primary, primaryAddress] = await startAddress(primaryTransport);
  const [secondary, address] = secondaryTransport ? await startAddress(secondaryTransport) : [];
  const services = await createTestServices({ transport: nodeTransport });
  await services.secureStore.setSecret('away-headers', '{"x-gateway-key":"open"}');
  const secondaryAddress = address ? { ...address, headersRef: 'away-headers' } : null;
  const server = await addTestServer(services, primary, { ...primaryAddress, secondaryAddress });
  return { services, primary, secondary, client: getDaemonClient(services, server) };
}

const startJob = (client) => client.sendJson('POST', '/jobs/backup/start');
const countActions = (stub) => stub.requests.filter(({ method }) => method === 'POST').length;
const listTokenUse = (stub) => stub.requests.map(({ headers }) => 'authorization' in headers);

afterEach(async () => {
  jest.restoreAllMocks();
  await stopStubServers();
});

describe('a second address', () => {
  test('gets no action while the first answers', async () => {
    const { client, secondary } = await setUpServer('https', 'https');

    await startJob(client);

    expect(countActions(secondary)).toBe(0);
  });

  test.each([
    ['is stopped', (stub) => stub.stop()],
    ['answers 502', (stub) => (stub.handleRequest = (_, response) => sendHtml(response, 502, ''))],
    ['has another certificate', (stub) => stub.httpServer.setSecureContext(createCertificate())],
  ])('takes over within one request when the first %s', async (_, breakStub) => {
    const { client, primary, secondary } = await setUpServer('https', 'https');
    await fetchAccess(client);
    await breakStub(primary);

    await fetchAccess(client);

    expect(listTokenUse(secondary)).toContain(true);
  });

  test('gets its own headers, which the first never sees', async () => {
    const { client, primary, secondary } = await setUpServer('https', 'https');
    await fetchAccess(client);
    await primary.stop();

    await fetchAccess(client);

    const hasHeader = ({ headers }) => 'x-gateway-key' in headers;
    expect(primary.requests.some(hasHeader)).toBe(false);
    expect(secondary.requests.every(hasHeader)).toBe(true);
  });

  test('gets the action after a wake when the first address is silent', async () => {
    const { client, primary, secondary } = await setUpServer('https', 'https');
    primary.handleRequest = noop;

    await startJob(client);

    expect([countActions(primary), countActions(secondary)]).toEqual([0, 1]);
  });

  test('gets an action whose connection was refused', async () => {
    const { client, primary, secondary } = await setUpServer('https', 'https');
    await fetchAccess(client);
    await primary.stop();

    await startJob(client);

    expect(countActions(secondary)).toBe(1);
  });

  test.each([
    ['a dropped connection', (_, response) => response.destroy()],
    ['a 504', (_, response) => sendHtml(response, 504, '')],
  ])('does not get an action again after %s', async (_, handleRequest) => {
    const { client, primary, secondary } = await setUpServer('https', 'https');
    await fetchAccess(client);
    primary.handleRequest = handleRequest;

    await expect(startJob(client)).rejects.toThrow();

    expect([countActions(primary), countActions(secondary)]).toEqual([1, 0]);
  });

  test('reports a changed certificate in preference to a closed port', async () => {
    const { client, primary, secondary } = await setUpServer('https', 'https');
    await primary.stop();
    secondary.httpServer.setSecureContext(createCertificate());

    await expect(fetchAccess(client)).rejects.toMatchObject({
      problem: { kind: 'certificate_changed' },
    });
  });
});

describe('a plain-HTTP LAN address', () => {
  test('is never used as a second address', async () => {
    const { client, primary, secondary } = await setUpServer('https', 'lan');
    await primary.stop();

    await expect(fetchAccess(client)).rejects.toThrow();

    expect(secondary.requests).toEqual([]);
  });

  test('is not failed back to until the network changes', async () => {
    const { services, client, primary, secondary } = await setUpServer('lan', 'https');
    await primary.stop();
    await fetchAccess(client);
    await primary.start();
    await secondary.stop();

    await expect(fetchAccess(client)).rejects.toThrow();
    expect(primary.requests).toEqual([]);

    services.network.setConnected(true);
    await fetchAccess(client);
    expect(listTokenUse(primary)).toEqual([false, true]);
  });

  test('is checked once, without the token, for any number of requests', async () => {
    const { client, primary } = await setUpServer('lan');

    await Promise.all([fetchAccess(client), fetchAccess(client)]);
    await startJob(client);

    expect(listTokenUse(primary)).toEqual([false, true, true, true]);
  });

  test.each([
    ['a change of network', (services) => services.network.setConnected(true)],
    ['a return to the foreground', (services) => services.lifecycle.setForeground(true)],
    ['a background wake', (_, now) => jest.spyOn(Date, 'now').mockReturnValue(now + 900_000)],
  ])('gets no token after %s if another machine answers', async (_, wakePhone) => {
    const { services, client, primary } = await setUpServer('lan');
    services.lifecycle.setForeground(false);
    await fetchAccess(client);
    primary.requests.length = 0;
    primary.handleRequest = (_, response) => sendJson(response, 401, { error: 'Unauthorized' });

    wakePhone(services, Date.now());

    await expect(startJob(client)).rejects.toMatchObject({ problem: { kind: 'not_a_daemon' } });
    await expect(client.openSocket('/runs/1/log', {})).rejects.toThrow();
    expect(listTokenUse(primary)).toEqual([false, false]);
  });

  test('is checked again if the network changes during the check', async () => {
    const { services, client, primary } = await setUpServer('lan');
    primary.handleRequest = (request, response) => {
      if (primary.requests.length === 1) services.network.setConnected(true);
      answerAsDaemon(request, response);
    };

    await fetchAccess(client);

    expect(listTokenUse(primary)).toEqual([false, false, true]);
  });
});

test('a mesh address is checked without the token too, because the VPN may be off', async () => {
  const { client, primary } = await setUpServer('mesh');

  await fetchAccess(client);

  expect(listTokenUse(primary)).toEqual([false, true]);
});
