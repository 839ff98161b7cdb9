import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { noop } from 'es-toolkit';

import { nodeTransport } from '@/dev/node-transport';
import { requestJson } from '@/services/transport/request-json';
import { getConnection } from '@/store/connections-store';
import { getJobs } from '@/store/jobs-store';
import { pollServer } from '@/sync/polling/poll-server';
import { describeProblem } from '@/utils/network/diagnosis';

import {
  answerAsDaemon,
  sendHtml,
  sendJson,
  startStubServer,
  stopStubServers,
} from '../support/stub-server';
import { addTestServer } from '../support/test-server';
import { createTestServices } from '../support/test-services';

const JSON_HEADERS = { 'content-type': 'application/json' };
const MEGABYTE = Buffer.alloc(1_000_000, ' ');

function sendHundredMegabytes(response, headers = {}, ...transforms) {
  response.writeHead(200, { ...JSON_HEADERS, ...headers });
  return pipeline(Readable.from(Array(100).fill(MEGABYTE)), ...transforms, response).then(
    () => 'sent',
    () => 'interrupted',
  );
}

/** Polls a healthy server once, and then has `answerJobs` answer its job list. */
async function addFaultyServer(services, answerJobs) {
  const stub = await startStubServer();
  const server = await addTestServer(services, stub);
  await pollServer(services, server.id);
  stub.handleRequest = (request, response) =>
    request.url === '/jobs' ? answerJobs(response) : answerAsDaemon(request, response);
  return server;
}

function getMessage(server) {
  return describeProblem(getConnection(server.id).problem).title;
}

afterEach(async () => {
  jest.useRealTimers();
  await stopStubServers();
});

test.each([
  [
    'closes the connection inside the body',
    'The connection was cut off',
    (response) => response.writeHead(200, JSON_HEADERS).write('[{"na', () => response.destroy()),
  ],
  [
    'sends truncated JSON',
    'The reply could not be read',
    (response) => response.writeHead(200, JSON_HEADERS).end('[{"na'),
  ],
  [
    'sends an empty body',
    'The reply could not be read',
    (response) => response.writeHead(200, JSON_HEADERS).end(),
  ],
  ['sends other JSON', 'The reply could not be read', (response) => sendJson(response, 200, {})],
  ['answers HTML', 'This is not a scheduler', (response) => sendHtml(response, 200, '<p>Hi</p>')],
  [
    'declares a 100 MB body',
    'The reply is too large',
    (response) => sendHundredMegabytes(response, { 'content-length': 100_000_000 }),
  ],
  ['streams a 100 MB body', 'The reply is too large', (response) => sendHundredMegabytes(response)],
  [
    'compresses a 100 MB body',
    'The reply is too large',
    (response) => sendHundredMegabytes(response, { 'content-encoding': 'gzip' }, createGzip()),
  ],
])('a daemon that %s gets "%s" and keeps its cached jobs', async (_, message, answerJobs) => {
  const services = await createTestServices({ transport: nodeTransport });
  const server = await addFaultyServer(services, answerJobs);

  await pollServer(services, server.id);

  expect(getMessage(server)).toBe(message);
  expect(getJobs(server.id).size).toBeGreaterThan(0);
});

test('a 100 MB body is not downloaded to its end', async () => {
  const services = await createTestServices({ transport: nodeTransport });
  let transfer;
  const server = await addFaultyServer(services, (response) => {
    transfer = sendHundredMegabytes(response);
  });

  await pollServer(services, server.id);

  expect(await transfer).toBe('interrupted');
});

test('a daemon that hangs times out, and does not delay another server', async () => {
  const services = await createTestServices({ transport: nodeTransport });
  const hungServer = await addFaultyServer(services, noop);
  const healthyServer = await addTestServer(services, await startStubServer());

  const hungPoll = pollServer(services, hungServer.id);
  await pollServer(services, healthyServer.id);

  expect(getConnection(healthyServer.id).lastSeenAt).not.toBeNull();
  expect(getConnection(hungServer.id).failureCount).toBe(0);
  await hungPoll;
  expect(getMessage(hungServer)).toBe('The connection timed out');
});

test('a body that never ends times out although bytes keep arriving', async () => {
  jest.useFakeTimers();
  const transport = {
    sendRequest: async ({ signal }) => ({
      status: 200,
      headers: JSON_HEADERS,
      readBody: (onText) =>
        new Promise((_, reject) => {
          setInterval(() => onText(' '), 1000);
          signal.addEventListener('abort', reject);
        }),
    }),
  };

  const result = requestJson(transport, { method: 'GET', url: '' }).catch((error) => error.problem);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toEqual({ kind: 'timeout' });
});
