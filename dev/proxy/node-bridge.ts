import { type IncomingMessage, request as requestHttp } from 'node:http';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import type {
  BridgeEvent,
  BridgeRequest,
  NetworkBridge,
} from '@/services/transport/network-bridge';
import type { TransportTarget } from '@/services/transport/transport';
import { mapValues, noop } from 'es-toolkit';
import { WebSocket } from 'ws';

import { getFailureEvent, openConnection } from './node-connection';

const ABNORMAL_CLOSURE_CODE = 1006;

interface Call {
  controller: AbortController;
  emitEvent(event: BridgeEvent): void;
  webSocket?: WebSocket;
}

function getResponseEvent({ statusCode = 0, headers }: IncomingMessage): BridgeEvent {
  return { type: 'response', status: statusCode, headers: mapValues({ ...headers }, String) };
}

async function runRequest(request: BridgeRequest, call: Call): Promise<void> {
  const socket = await openConnection(request, call.controller.signal);
  const { host, pathname, search } = new URL(request.url);
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const options = {
      method: request.method,
      path: pathname + search,
      headers: { host, 'accept-encoding': 'gzip', ...request.headers },
      createConnection: () => socket,
    };
    requestHttp(options, resolve).on('error', reject).end(request.body);
  });
  call.emitEvent(getResponseEvent(response));

  const isCompressed = response.headers['content-encoding'] === 'gzip';
  const body = isCompressed ? pipeline(response, createGunzip(), noop) : response;
  for await (const text of body.setEncoding('utf8')) call.emitEvent({ type: 'text', text });
}

async function runSocket(target: TransportTarget, call: Call): Promise<void> {
  const socket = await openConnection(target, call.controller.signal);
  await new Promise<void>((resolve, reject) => {
    const options = { headers: target.headers, createConnection: () => socket };
    call.webSocket = new WebSocket(target.url, options)
      .on('open', () => call.emitEvent({ type: 'response', status: 101, headers: {} }))
      .on('unexpected-response', (_request, response) => call.emitEvent(getResponseEvent(response)))
      .on('message', (data) => call.emitEvent({ type: 'text', text: String(data) }))
      .on('error', reject)
      .on('close', (code) => {
        if (code === ABNORMAL_CLOSURE_CODE) reject(new Error(`WebSocket closed with code=${code}`));
        else resolve();
      });
  });
}

/** The native module's contract on Node's TCP and TLS. Each call has its own connection. */
export const connectNodeBridge: NetworkBridge = (onEvent) => {
  const calls = new Map<number, Call>();

  async function runCall(callId: number, runExchange: (call: Call) => Promise<void>) {
    const call: Call = {
      controller: new AbortController(),
      emitEvent: (event) => onEvent(callId, event),
    };
    calls.set(callId, call);
    const lastEvent = await runExchange(call).then(
      (): BridgeEvent => ({ type: 'end' }),
      getFailureEvent,
    );
    calls.delete(callId);
    call.controller.abort();
    call.emitEvent(lastEvent);
  }

  return (callId, command) => {
    switch (command.type) {
      case 'request':
        return void runCall(callId, (call) => runRequest(command.request, call));
      case 'socket':
        return void runCall(callId, (call) => runSocket(command.target, call));
      case 'cancel':
        return calls.get(callId)?.controller.abort();
      case 'send': {
        const webSocket = calls.get(callId)?.webSocket;
        if (webSocket?.readyState === WebSocket.OPEN) webSocket.send(command.text);
      }
    }
  };
};
