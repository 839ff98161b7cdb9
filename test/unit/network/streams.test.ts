import { WebSocketServer } from 'ws';

import { nodeTransport } from '@/dev/node-transport';
import { getDaemonClient } from '@/sync/daemon-clients';

import { createCertificate } from '../../support/certificates';
import { sendHtml, startStubServer, stopStubServers } from '../../support/stub-server';
import { addTestServer } from '../../support/test-server';
import { createTestServices } from '../../support/test-services';
import { waitUntil } from '../../support/wait-until';

const certificate = createCertificate();
const otherFingerprint = 'ab'.repeat(32);
const extraHeaders = { 'x-gateway-key': 'open' };

async function setUpClient(certFingerprint = certificate.fingerprint) {
  const stub = await startStubServer({ certificate });
  const services = await createTestServices({ transport: nodeTransport });
  await services.secureStore.setSecret('headers', JSON.stringify(extraHeaders));
  const server = await addTestServer(services, stub, { certFingerprint, headersRef: 'headers' });
  return { stub, client: getDaemonClient(services, server) };
}

async function readStream(client) {
  let text = '';
  const { signal } = new AbortController();
  await client.streamText('/logs', { signal, onText: (chunk) => (text += chunk) });
  return text;
}

function readSocket(client) {
  return new Promise((resolve, reject) => {
    const messages = [];
    void client.openSocket('/log', {
      onOpen: () => messages.push('opened'),
      onMessage: (text) => messages.push(text),
      onClose: (error) => (error ? reject(error) : resolve(messages)),
    });
  });
}

afterEach(stopStubServers);

describe.each([
  ['a request', (client) => client.getJson('/jobs', (body) => body)],
  ['an action', (client) => client.sendJson('POST', '/jobs/a/start')],
  ['a stream', readStream],
  ['a socket', readSocket],
])('%s', (_, runCall) => {
  test('sends no application data to a certificate other than the pinned one', async () => {
    const { stub, client } = await setUpClient(otherFingerprint);
    const onData = jest.fn();
    stub.httpServer.on('secureConnection', (socket) => socket.on('data', onData));
    const closed = new Promise((resolve) =>
      stub.httpServer.on('connection', (socket) => socket.on('close', resolve)),
    );

    const error = await runCall(client).catch((reason) => reason);
    await closed;

    expect(error.problem).toEqual({
      kind: 'certificate_changed',
      pinnedFingerprint: otherFingerprint,
      presentedFingerprint: certificate.fingerprint,
    });
    expect(onData).not.toHaveBeenCalled();
  });

  test('rejects a self-signed certificate under system trust', async () => {
    const { client } = await setUpClient(null);

    await expect(runCall(client)).rejects.toMatchObject({
      problem: { kind: 'certificate_untrusted', presentedFingerprint: certificate.fingerprint },
    });
  });

  test('carries the token and the extra headers', async () => {
    const { stub, client } = await setUpClient();

    await Promise.allSettled([runCall(client)]);

    expect(stub.requests).toMatchObject([
      { headers: { ...extraHeaders, authorization: `Bearer ${stub.token}` } },
    ]);
  });
});

test('a stream joins a character that is split across chunks', async () => {
  const { stub, client } = await setUpClient();
  const bytes = Buffer.from('a🌙b');
  stub.handleRequest = (_, response) =>
    response.write(bytes.subarray(0, 3), () =>
      setTimeout(() => response.end(bytes.subarray(3)), 20),
    );

  expect(await readStream(client)).toBe('a🌙b');
});

test('aborting a stream resolves it and closes the connection', async () => {
  const { stub, client } = await setUpClient();
  const onClose = jest.fn();
  stub.handleRequest = (_, response) => response.on('close', onClose).write('data: 1\n\n');
  const controller = new AbortController();

  await client.streamText('/logs', { signal: controller.signal, onText: () => controller.abort() });
  await waitUntil(() => onClose.mock.calls.length > 0);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a stream rejects a login page', async () => {
  const { stub, client } = await setUpClient();
  stub.handleRequest = (_, response) => sendHtml(response, 200, '<h1>Log in</h1>');

  await expect(readStream(client)).rejects.toMatchObject({ problem: { kind: 'proxy_login' } });
});

test('a socket delivers messages until a clean close', async () => {
  const { stub, client } = await setUpClient();
  new WebSocketServer({ server: stub.httpServer }).on('connection', (socket) => {
    socket.send('first');
    socket.close(1000);
  });

  expect(await readSocket(client)).toEqual(['opened', 'first']);
});

test('a socket reports a dropped connection', async () => {
  const { stub, client } = await setUpClient();
  new WebSocketServer({ server: stub.httpServer }).on('connection', (socket) => socket.terminate());

  await expect(readSocket(client)).rejects.toMatchObject({ problem: { kind: 'connection_lost' } });
});

test('a socket reports a refused token', async () => {
  const { stub, client } = await setUpClient();
  stub.handleRequest = (_, response) => response.writeHead(401).end();

  await expect(readSocket(client)).rejects.toMatchObject({ problem: { kind: 'token_rejected' } });
});
