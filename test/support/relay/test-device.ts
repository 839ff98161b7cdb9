import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import { RELAY_PATHS } from '@/protocol/constants';
import { backlogReplySchema, registrationReplySchema } from '@/protocol/device-api';
import { relayMessageSchema } from '@/protocol/socket-messages';

import { requestJson } from './post-alerts';
import { waitUntil } from '../wait-until';

export const HANDLE_ID = 'handle-1';

export const createCredential = () => randomBytes(32).toString('base64url');

/** Opens a device's socket and records what arrives. Resolves after the first message. */
export async function openSocket(relay, credential: string, { isAcking = true } = {}) {
  const webSocket = new WebSocket(relay.url + RELAY_PATHS.socket, {
    headers: { authorization: `Bearer ${credential}` },
  });
  const socket = {
    webSocket,
    messages: [],
    alerts: [],
    quota: null,
    closeCode: null,
    sendMessage: (message) => webSocket.send(JSON.stringify(message)),
    waitForAlerts: (count: number) => waitUntil(() => socket.alerts.length >= count),
    async waitForCiphertext(ciphertext: string) {
      while (!socket.alerts.findLast((alert) => alert.ciphertext === ciphertext)) {
        await once(webSocket, 'message');
      }
    },
    async waitForClose() {
      await waitUntil(() => socket.closeCode !== null);
      return socket.closeCode;
    },
    close() {
      webSocket.close();
      return socket.waitForClose();
    },
  };
  webSocket.on('message', (data) => {
    const message = relayMessageSchema.parse(JSON.parse(data.toString()));
    socket.messages.push(message);
    if (message.type !== 'pong') socket.quota = message.quota;
    if (message.type !== 'alerts') return;
    socket.alerts.push(...message.alerts);
    if (isAcking) socket.sendMessage({ type: 'ack', ids: message.alerts.map(({ id }) => id) });
  });
  webSocket.on('close', (code) => (socket.closeCode = code));
  await once(webSocket, 'message');
  return socket;
}

/** Registers a new device with one handle, through the relay's public API. */
export async function registerDevice(relay, registration = {}) {
  const credential = createCredential();
  const sendRequest = (method: string, path: string, body?: unknown) =>
    requestJson(relay.url + path, method, body, { authorization: `Bearer ${credential}` });

  async function register(overrides = {}) {
    const body = { handleIds: [HANDLE_ID], ...overrides };
    return registrationReplySchema.parse((await sendRequest('PUT', RELAY_PATHS.device, body)).body);
  }

  async function fetchBacklog() {
    return backlogReplySchema.parse((await sendRequest('GET', RELAY_PATHS.backlog)).body);
  }

  const { handles, quota } = await register(registration);
  return {
    credential,
    handle: handles[0].handle,
    initialQuota: quota,
    sendRequest,
    register,
    fetchBacklog,
    fetchAlerts: async () => (await fetchBacklog()).alerts,
    fetchQuota: async () => (await fetchBacklog()).quota,
    acknowledge: (alerts) =>
      sendRequest('POST', RELAY_PATHS.acks, { ids: alerts.map(({ id }) => id) }),
    connect: (options = {}) => openSocket(relay, credential, options),
  };
}
