import { pinnedNetwork } from '@/modules/pinned-network';
import { nativeTransport } from '@/services/transport/native-transport';
import { requestJson } from '@/services/transport/request-json';

jest.mock('@/modules/pinned-network', () => ({
  pinnedNetwork: {
    addListener: jest.fn(),
    startCall: jest.fn(),
    sendText: jest.fn(),
    cancelCall: jest.fn(),
  },
}));

const { addListener, startCall, sendText, cancelCall } = jest.mocked(pinnedNetwork);
const [[, onNativeEvent]] = addListener.mock.calls;
const url = 'https://127.0.0.1:8443/jobs';

function getCallId() {
  return startCall.mock.lastCall[0];
}

function emitEvents(...events) {
  for (const event of events) onNativeEvent({ callId: getCallId(), ...event });
}

function openSocket() {
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const target = { url, headers: {}, pinnedFingerprint: 'aa' };
  return { ...listeners, socket: nativeTransport.openSocket(target, listeners) };
}

beforeEach(jest.clearAllMocks);

test('joins the chunks that arrive before the body is read', async () => {
  const response = requestJson(nativeTransport, { url, method: 'GET' });

  emitEvents(
    { type: 'response', status: 200, headers: { ETag: '"v1"' } },
    { type: 'text', text: '["🌙",' },
    { type: 'text', text: '2]' },
    { type: 'end' },
  );

  expect(await response).toMatchObject({ headers: { etag: '"v1"' }, body: ['🌙', 2] });
});

test.each([
  ['GET', null],
  ['POST', ''],
  ['DELETE', ''],
])('passes the pin, and gives a bodiless %s the body %j', async (method, body) => {
  const response = requestJson(nativeTransport, { url, method, pinnedFingerprint: 'aa' });
  emitEvents({ type: 'response', status: 204, headers: {} }, { type: 'end' });
  await response;

  expect(startCall.mock.lastCall[1]).toEqual({
    url,
    method,
    body,
    headers: {},
    pinnedFingerprint: 'aa',
  });
});

test.each([
  ['NSURLErrorDomain:-1003', 'dns_failure'],
  ['NSURLErrorDomain:-1005', 'connection_lost'],
  ['java.net.ConnectException', 'connection_refused'],
  ['javax.net.ssl.SSLException', 'connection_lost'],
])('reports %s as %s', async (code, kind) => {
  const response = requestJson(nativeTransport, { url, method: 'GET' });

  emitEvents({ type: 'error', code });

  await expect(response).rejects.toMatchObject({ problem: { kind } });
});

test('never reports a failure after the response headers as unsent', async () => {
  const response = requestJson(nativeTransport, { url, method: 'POST' });

  emitEvents(
    { type: 'response', status: 200, headers: {} },
    { type: 'error', code: 'NSURLErrorDomain:-1009' },
  );

  await expect(response).rejects.toMatchObject({ problem: { kind: 'connection_lost' } });
});

test.each([
  [null, 'certificate_untrusted'],
  ['aa', 'certificate_changed'],
])('reports a rejected certificate under the pin %s as %s', async (pinnedFingerprint, kind) => {
  const response = requestJson(nativeTransport, { url, method: 'GET', pinnedFingerprint });

  emitEvents({ type: 'certificate_rejected', fingerprint: 'bb' });

  await expect(response).rejects.toMatchObject({ problem: { kind, presentedFingerprint: 'bb' } });
});

test('cancels the native call when the body exceeds its limit', async () => {
  const response = requestJson(nativeTransport, { url, method: 'GET', maxBodyLength: 3 });

  emitEvents({ type: 'response', status: 200, headers: {} }, { type: 'text', text: 'four' });

  await expect(response).rejects.toMatchObject({ problem: { kind: 'response_too_large' } });
  expect(cancelCall.mock.calls).toEqual([[getCallId()]]);
});

test('does not expose the message of a native exception', async () => {
  startCall.mockImplementationOnce(() => {
    throw new Error('Unexpected char in x-key value: secret');
  });

  await expect(requestJson(nativeTransport, { url, method: 'GET' })).rejects.toMatchObject({
    name: 'RequestError',
    message: expect.not.stringContaining('secret'),
  });
});

test('opens a pinned socket and exchanges text', () => {
  const { socket, onOpen, onMessage } = openSocket();

  emitEvents({ type: 'response', status: 101, headers: {} }, { type: 'text', text: 'ping' });
  socket.sendText('pong');

  expect(startCall.mock.lastCall[1]).toMatchObject({
    url: 'wss://127.0.0.1:8443/jobs',
    pinnedFingerprint: 'aa',
  });
  expect(onOpen).toHaveBeenCalledTimes(1);
  expect(onMessage).toHaveBeenCalledWith('ping');
  expect(sendText).toHaveBeenCalledWith(getCallId(), 'pong');
});

test('ignores events of a socket that the caller closed', () => {
  const { socket, onClose } = openSocket();

  socket.close();
  emitEvents({ type: 'error', code: 'NSURLErrorDomain:-999' });

  expect(onClose).not.toHaveBeenCalled();
});
