import type { TransportRequest, TransportTarget } from './transport';

export type BridgeRequest = Omit<TransportRequest, 'signal'>;

export type BridgeCommand =
  | { type: 'request'; request: BridgeRequest }
  | { type: 'socket'; target: TransportTarget }
  | { type: 'send'; text: string }
  | { type: 'cancel' };

export type NetworkFailureKind =
  'offline' | 'dns_failure' | 'connection_refused' | 'connection_lost' | 'timeout' | 'tls_failure';

/**
 * A call emits `response` (status 101 for an open socket) and then `text` events. It ends with one
 * of the other three. A `text` event never ends inside a character.
 */
export type BridgeEvent =
  | { type: 'response'; status: number; headers: Record<string, string> }
  | { type: 'text'; text: string }
  | { type: 'end' }
  | { type: 'failure'; kind: NetworkFailureKind }
  | { type: 'certificate_rejected'; fingerprint: string };

/** Connects to a network stack outside the JavaScript runtime, and returns its command function. */
export type NetworkBridge = (
  onEvent: (callId: number, event: BridgeEvent) => void,
) => (callId: number, command: BridgeCommand) => void;
