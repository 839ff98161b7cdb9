import { DEFAULT_MONTHLY_LIMIT } from '@/protocol/constants';
import { type Delivery, isQuotaExhausted, type ProStatus, type Quota } from '@/protocol/device-api';
import type { AlertBatch, AlertListeners, PushChannel } from '@/services/push/push-channel';
import { getConnectionProblem, RequestError } from '@/services/transport/request-error';
import { getUtcMonth } from '@/utils/push/quota';
import { attemptAsync, delay } from 'es-toolkit';

interface RelayState {
  /** Fails every request and drops the connection, as an unreachable relay does. */
  isFailing: boolean;
  /** Answers every request with status 429. */
  isRefusing: boolean;
  /** Refuses a purchase proof, as for a sixth device. */
  isAtDeviceLimit: boolean;
  delayMs: number;
  alertCount: number;
}

interface SealedAlert {
  device: string;
  ciphertext: string;
  suite?: string;
}

/** A relay for one device. It queues and counts sealed alerts, and can fail, delay or refuse. */
class MemoryRelay {
  handleIds: string[] = [];
  backlog: Delivery[] = [];
  private state: RelayState = {
    isFailing: false,
    isRefusing: false,
    isAtDeviceLimit: false,
    delayMs: 0,
    alertCount: 0,
  };
  private proStatus: ProStatus = 'none';
  private lastAlertId = 0;
  private subscriber: { listeners: AlertListeners; isConnected: boolean } | null = null;

  createPushChannel = (): PushChannel => ({
    register: ({ handleIds, proof }) =>
      this.handleRequest(() => {
        this.setHandleIds(handleIds);
        const claimStatus = this.state.isAtDeviceLimit ? 'device-limit' : 'active';
        if (proof !== undefined) this.proStatus = proof ? claimStatus : 'none';
        const handles = handleIds.map((id) => ({ handleId: id, handle: this.getHandle(id) }));
        return { handles, quota: this.getQuota() };
      }),
    unregister: () =>
      this.handleRequest(() => {
        this.setHandleIds([]);
        this.proStatus = 'none';
      }),
    onAlert: (listeners) => {
      this.subscriber = { listeners, isConnected: false };
      void this.connectSubscriber();
      return () => (this.subscriber = null);
    },
    fetchBacklog: () => this.handleRequest(() => this.createBatch([...this.backlog])),
    quotaStatus: () => this.handleRequest(() => this.getQuota()),
    checkHealth: () => this.handleRequest(() => {}),
  });

  get isConnected(): boolean {
    return this.subscriber?.isConnected ?? false;
  }

  getHandle(handleId: string): string {
    return `handle-${handleId}`;
  }

  /** A subscriber reconnects at once, so it sees the new state and its backlog. */
  setState(changes: Partial<RelayState>): void {
    Object.assign(this.state, changes);
    void this.connectSubscriber();
  }

  /** Takes what a daemon posts. */
  postAlert({ device, ciphertext, suite = 'x25519' }: SealedAlert) {
    const handleId = this.handleIds.find((id) => this.getHandle(id) === device);
    if (handleId === undefined) return 'unknown-handle';
    if (isQuotaExhausted(this.getQuota())) return 'quota-exhausted';

    const id = String(++this.lastAlertId);
    const delivery = { id, handleId, suite, ciphertext, acceptedAt: Date.now() };
    this.state.alertCount++;
    this.backlog.push(delivery);
    if (this.isConnected) this.subscriber?.listeners.onBatch(this.createBatch([delivery]));
    return 'accepted';
  }

  private async handleRequest<Reply>(createReply: () => Reply): Promise<Reply> {
    if (this.state.delayMs > 0) await delay(this.state.delayMs);
    if (this.state.isFailing) throw new RequestError({ kind: 'connection_refused' });
    if (this.state.isRefusing) {
      throw new RequestError({ kind: 'http_error', status: 429, detail: 'rate-limited' });
    }
    return createReply();
  }

  private async connectSubscriber(): Promise<void> {
    const { subscriber } = this;
    if (!subscriber) return;
    subscriber.isConnected = false;
    const [error] = await attemptAsync(() => subscriber.listeners.prepareConnection(0));
    if (subscriber !== this.subscriber) return;
    subscriber.isConnected = !error;
    if (error) subscriber.listeners.onFailure(getConnectionProblem(error));
    else subscriber.listeners.onBatch(this.createBatch([...this.backlog]));
  }

  private setHandleIds(handleIds: string[]): void {
    this.handleIds = handleIds;
    this.backlog = this.backlog.filter(({ handleId }) => handleIds.includes(handleId));
  }

  private getQuota(): Quota {
    return {
      month: getUtcMonth(Date.now()),
      count: this.state.alertCount,
      limit: this.proStatus === 'active' ? null : DEFAULT_MONTHLY_LIMIT,
      proStatus: this.proStatus,
    };
  }

  private createBatch(alerts: Delivery[]): AlertBatch {
    const acknowledge = (alertIds: string[]) =>
      this.handleRequest(() => {
        this.backlog = this.backlog.filter(({ id }) => !alertIds.includes(id));
      });
    return { alerts, quota: this.getQuota(), acknowledge };
  }
}

export function createMemoryRelay(): MemoryRelay {
  return new MemoryRelay();
}
