import { mapKeys } from 'es-toolkit';

import type { BridgeCommand, BridgeEvent, NetworkBridge } from './network-bridge';
import { RequestError } from './request-error';
import { createResponseBody } from './response-body';
import type {
  SocketListeners,
  Transport,
  TransportRequest,
  TransportResponse,
  TransportSocket,
  TransportTarget,
} from './transport';

const SWITCHING_PROTOCOLS_STATUS = 101;

interface Call {
  pinnedFingerprint: string | null;
  hasResponse?: boolean;
  onResponse(status: number, headers: Record<string, string>): void;
  onText(text: string): void;
  onEnd(error: Error | null): void;
}

function getEndError(event: BridgeEvent, call: Call): RequestError | null {
  const { pinnedFingerprint, hasResponse } = call;
  if (event.type === 'failure') {
    // After a response, no failure may read as "the request was not sent".
    return new RequestError({ kind: hasResponse ? 'connection_lost' : event.kind });
  }
  if (event.type !== 'certificate_rejected') return null;
  const presentedFingerprint = event.fingerprint;
  return new RequestError(
    pinnedFingerprint === null
      ? { kind: 'certificate_untrusted', presentedFingerprint }
      : { kind: 'certificate_changed', presentedFingerprint, pinnedFingerprint },
  );
}

/** Builds a transport on a bridge's commands and events. */
export function createBridgeTransport(connectBridge: NetworkBridge): Transport {
  const calls = new Map<number, Call>();
  let nextCallId = 1;

  const sendCommand = connectBridge((callId, event) => {
    const call = calls.get(callId);
    if (!call) return;
    if (event.type === 'response') {
      const headers = mapKeys(event.headers, (_, name) => name.toLowerCase());
      call.hasResponse = true;
      call.onResponse(event.status, headers);
    } else if (event.type === 'text') {
      call.onText(event.text);
    } else {
      calls.delete(callId);
      call.onEnd(getEndError(event, call));
    }
  });

  function startCall(command: BridgeCommand, call: Call): number {
    const callId = nextCallId++;
    calls.set(callId, call);
    sendCommand(callId, command);
    return callId;
  }

  function cancelCall(callId: number): void {
    if (calls.delete(callId)) sendCommand(callId, { type: 'cancel' });
  }

  function sendRequest({ signal, ...request }: TransportRequest): Promise<TransportResponse> {
    if (signal.aborted) return Promise.reject(new RequestError({ kind: 'connection_lost' }));

    return new Promise((resolve, reject) => {
      const body = createResponseBody(abortRequest);
      const callId = startCall(
        { type: 'request', request },
        {
          pinnedFingerprint: request.pinnedFingerprint,
          onResponse: (status, headers) => resolve({ status, headers, readBody: body.readBody }),
          onText: body.pushText,
          onEnd: endRequest,
        },
      );
      signal.addEventListener('abort', abortRequest);

      function endRequest(error: Error | null): void {
        signal.removeEventListener('abort', abortRequest);
        body.endBody(error);
        if (error) reject(error);
      }

      function abortRequest(): void {
        cancelCall(callId);
        endRequest(new RequestError({ kind: 'connection_lost' }));
      }
    });
  }

  function openSocket(target: TransportTarget, listeners: SocketListeners): TransportSocket {
    const callId = startCall(
      { type: 'socket', target: { ...target, url: target.url.replace(/^http/, 'ws') } },
      {
        pinnedFingerprint: target.pinnedFingerprint,
        onResponse(status) {
          if (status === SWITCHING_PROTOCOLS_STATUS) return listeners.onOpen();
          cancelCall(callId);
          listeners.onClose(new RequestError({ kind: 'http_error', status, detail: null }));
        },
        onText: (text) => listeners.onMessage(text),
        onEnd: (error) => listeners.onClose(error),
      },
    );
    return {
      sendText(text) {
        if (calls.has(callId)) sendCommand(callId, { type: 'send', text });
      },
      close: () => cancelCall(callId),
    };
  }

  return { sendRequest, openSocket };
}
