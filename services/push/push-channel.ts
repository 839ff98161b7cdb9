import type {
  BacklogReply,
  Quota,
  RegistrationReply,
  RegistrationRequest,
} from '@/protocol/device-api';
import type { Transport } from '@/services/transport/transport';
import type { ConnectionProblem } from '@/types/connection';

/** Sealed alerts in order of acceptance. Each is delivered again until it is acknowledged. */
export interface AlertBatch extends BacklogReply {
  acknowledge(alertIds: string[]): Promise<void>;
}

export interface AlertListeners {
  /** Runs before each connection attempt. A rejection fails that attempt. */
  prepareConnection(failureCount: number): Promise<unknown>;
  /** Also called without alerts: on connecting, and when the quota changes. */
  onBatch(batch: AlertBatch): void;
  onFailure(problem: ConnectionProblem): void;
}

/** One device's access to one relay. Each request rejects with `RequestError`. */
export interface PushChannel {
  /** Replaces the device's handles, one for each server. A handle ID always gives the same handle. */
  register(request: RegistrationRequest): Promise<RegistrationReply>;
  /** Revokes every handle, and releases the device's share of a Pro purchase. */
  unregister(): Promise<void>;
  /** Delivers alerts as they arrive, and reconnects until the returned function is called. */
  onAlert(listeners: AlertListeners): () => void;
  fetchBacklog(): Promise<AlertBatch>;
  quotaStatus(): Promise<Quota>;
  /** Rejects unless a working relay answers. It sends no credential. */
  checkHealth(): Promise<void>;
}

interface PushChannelOptions {
  transport: Transport;
  /** Without a trailing slash. */
  relayUrl: string;
  credential: string;
}

export type PushChannelFactory = (options: PushChannelOptions) => PushChannel;
