import { gzipSync } from 'node:zlib';

import { nodeTransport } from '@/dev/node-transport';
import { getServer, updateServer } from '@/store/servers-store';
import { getDaemonClient } from '@/sync/daemon-clients';

import { readRecording } from '../../support/recordings';
import { sendHtml, sendJson, startStubServer, stopStubServers } from '../../support/stub-server';
import { addTestServer } from '../../support/test-server';
import { createTestServices } from '../../support/test-services';

const getBody = (body) => body;

/** The `https` transport skips the identity check, so `handleRequest` sees only one request. */
async function setUpClient(handleRequest, { subPath = '', token = 'secret' } = {}) {
  const stub = await startStubServer({ handleRequest });
  const services = await createTestServices({ transport: nodeTransport });
  const daemon = { url: stub.url + subPath, token };
  const server = await addTestServer(services, daemon, { transport: 'https' });
  return { stub, services, server, client: getDaemonClient(services, server) };
}

async function getProblem(handleRequest) {
  const { client } = await setUpClient(handleRequest);
  return client.getJson('/jobs', getBody).catch((error) => error.problem);
}

const answerEmptyList = (_, response) => sendJson(response, 200, []);

afterEach(stopStubServers);

test('sends the token and keeps the sub-path', async () => {
  const { stub, client } = await setUpClient(answerEmptyList, { subPath: '/cron' });

  await client.sendJson('POST', '/jobs/a%2Fb/pause', { note: 'é' });

  expect(stub.requests).toMatchObject([
    {
      url: '/cron/jobs/a%2Fb/pause',
      headers: { authorization: 'Bearer secret', 'content-type': 'application/json' },
      body: '{"note":"é"}',
    },
  ]);
});

test('sends no Authorization header for an empty token', async () => {
  const { stub, client } = await setUpClient(answerEmptyList, { token: '' });

  await client.getJson('/jobs', getBody);

  expect(stub.requests[0].headers).not.toHaveProperty('authorization');
});

test('returns the same value after a 304', async () => {
  const { client } = await setUpClient((request, response) => {
    if (request.headers['if-none-match'] === '"v1"') response.writeHead(304).end();
    else sendJson(response, 200, [{ name: 'backup' }], { etag: '"v1"' });
  });

  const firstValue = await client.getCachedJson('/jobs', getBody);

  expect(await client.getCachedJson('/jobs', getBody)).toBe(firstValue);
});

test('keeps no ETag for a body that the parser rejected', async () => {
  const { stub, client } = await setUpClient((_, response) =>
    sendJson(response, 200, {}, { etag: '"v1"' }),
  );
  const rejectBody = () => JSON.parse('');

  await expect(client.getCachedJson('/jobs', rejectBody)).rejects.toThrow();
  await client.getCachedJson('/jobs', getBody);

  expect(stub.requests[1].headers).not.toHaveProperty('if-none-match');
});

test('decompresses a gzip body', async () => {
  const { client } = await setUpClient((_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('["é"]')),
  );

  expect(await client.getJson('/jobs', getBody)).toEqual(['é']);
});

test('takes the daemon time from the Date header', async () => {
  const date = 'Tue, 01 Jan 2097 00:00:00 GMT';
  const { client } = await setUpClient((_, response) => sendJson(response, 200, [], { date }));

  expect(await client.getJson('/jobs', (_, daemonTime) => daemonTime)).toBe(Date.parse(date));
});

test('follows no redirect', async () => {
  const otherOrigin = await startStubServer();

  const problem = await getProblem((_, response) =>
    response.writeHead(302, { location: `${otherOrigin.url}/jobs` }).end(),
  );

  expect(problem).toEqual({ kind: 'proxy_login' });
  expect(otherOrigin.requests).toEqual([]);
});

test.each([
  ['error-401-wrong-token', { kind: 'token_rejected' }],
  ['decision-403-view', { kind: 'scope_missing' }],
  ['start-403-anonymous', { kind: 'scope_missing' }],
  ['state-records-403-logs', { kind: 'http_error', status: 403 }],
  ['minimal-push-devices', { kind: 'http_error', status: 404 }],
  ['decision-409-repeat', { kind: 'http_error', status: 409, detail: expect.any(String) }],
])('classifies the recording %s', async (name, expected) => {
  const { status, body } = readRecording(name).response;

  expect(await getProblem((_, response) => sendJson(response, status, body))).toMatchObject(
    expected,
  );
});

test.each([
  [200, '<h1>Sign in</h1>', { kind: 'proxy_login' }],
  [200, '<h1>My photos</h1>', { kind: 'not_a_daemon' }],
  [401, '<h1>Authorization Required</h1>', { kind: 'proxy_login' }],
  [403, '<h1>Forbidden</h1>', { kind: 'proxy_login' }],
  [404, '<h1>Not Found</h1>', { kind: 'not_a_daemon' }],
  [502, '<h1>Bad Gateway</h1>', { kind: 'http_error', status: 502, detail: null }],
])('classifies status %i with the page %s', async (status, html, expected) => {
  expect(await getProblem((_, response) => sendHtml(response, status, html))).toEqual(expected);
});

test.each([
  [true, 'connection_refused'],
  [false, 'offline'],
])('reports a closed port with isConnected=%s as %s', async (isConnected, kind) => {
  const { stub, services, client } = await setUpClient(answerEmptyList);
  await stub.stop();
  services.network.setConnected(isConnected);

  await expect(client.getJson('/jobs', getBody)).rejects.toMatchObject({ problem: { kind } });
});

test('does not report an action that may have arrived as offline', async () => {
  const { services, client } = await setUpClient((_, response) => {
    services.network.setConnected(false);
    response.destroy();
  });

  await expect(client.sendJson('POST', '/jobs/a/start')).rejects.toMatchObject({
    problem: { kind: 'connection_lost' },
  });
});

test('reads the token again after the secure store failed', async () => {
  const { services, client } = await setUpClient(answerEmptyList);
  jest.spyOn(services.secureStore, 'getSecret').mockRejectedValueOnce(new Error('locked'));

  await expect(client.getJson('/jobs', getBody)).rejects.toThrow('locked');

  expect(await client.getJson('/jobs', getBody)).toEqual([]);
});

test.each([
  [{ name: 'Renamed', pollSeconds: 5 }, true],
  [{ tokenRef: 'token.other' }, false],
  [{ headersRef: 'headers.other' }, false],
  [{ certFingerprint: 'ab'.repeat(32) }, false],
])('after the change %j, reuses the client: %s', async (changes, isReused) => {
  const { services, server, client } = await setUpClient(answerEmptyList);

  await updateServer(server.id, changes);

  expect(getDaemonClient(services, getServer(server.id)) === client).toBe(isReused);
});
