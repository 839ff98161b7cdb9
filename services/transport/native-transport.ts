import { type NativeCallOptions, pinnedNetwork } from '@/modules/pinned-network';

import { createBridgeTransport } from './bridge-transport';
import type { NetworkFailureKind } from './network-bridge';

/** Any other error is `connection_lost`, after which an action may have reached the server. */
const FAILURE_KINDS: Record<string, NetworkFailureKind> = {
  'NSURLErrorDomain:-1001': 'timeout', // timedOut
  'NSURLErrorDomain:-1003': 'dns_failure', // cannotFindHost
  'NSURLErrorDomain:-1004': 'connection_refused', // cannotConnectToHost
  'NSURLErrorDomain:-1006': 'dns_failure', // dnsLookupFailed
  'NSURLErrorDomain:-1009': 'offline', // notConnectedToInternet, or no Local Network permission
  'NSURLErrorDomain:-1018': 'offline', // internationalRoamingOff
  'NSURLErrorDomain:-1020': 'offline', // dataNotAllowed
  'NSURLErrorDomain:-1200': 'tls_failure', // secureConnectionFailed
  'NSURLErrorDomain:-1206': 'tls_failure', // clientCertificateRequired
  'java.net.ConnectException': 'connection_refused',
  'java.net.NoRouteToHostException': 'timeout',
  'java.net.SocketTimeoutException': 'timeout',
  'java.net.UnknownHostException': 'dns_failure',
  'javax.net.ssl.SSLHandshakeException': 'tls_failure',
};

export const nativeTransport = createBridgeTransport((onEvent) => {
  pinnedNetwork.addListener('onPinnedNetworkEvent', (event) => {
    if (event.type !== 'error') return onEvent(event.callId, event);
    onEvent(event.callId, {
      type: 'failure',
      kind: FAILURE_KINDS[event.code] ?? 'connection_lost',
    });
  });

  function startCall(callId: number, options: NativeCallOptions): void {
    try {
      pinnedNetwork.startCall(callId, options);
    } catch {
      // The native error is dropped, because its message can quote a header value.
      queueMicrotask(() => onEvent(callId, { type: 'failure', kind: 'connection_refused' }));
    }
  }

  return (callId, command) => {
    switch (command.type) {
      case 'request': {
        const { method, body = '' } = command.request;
        return startCall(callId, { ...command.request, body: method === 'GET' ? null : body });
      }
      case 'socket':
        return startCall(callId, { ...command.target, method: 'GET', body: null });
      case 'send':
        return pinnedNetwork.sendText(callId, command.text);
      case 'cancel':
        return pinnedNetwork.cancelCall(callId);
    }
  };
});
