import { difference, isEqual } from 'es-toolkit';
import type { WebSocket } from 'ws';

import { CLOSE_CODES, DeviceSocket } from './device-socket';
import type { Delivery, Quota } from '../../../protocol/device-api';
import type { RelayContext } from '../context';
import { type Acknowledgement, readBacklog } from '../database/backlog';
import type { Device } from '../rules/device';
import type { DeviceCommit, StoredAlert } from '../rules/device-commit';
import { getNextQuotaChangeAt, getQuota } from '../rules/quota';

/** The most alerts that are sent on one socket and not yet deleted. */
const WINDOW_SIZE = 100;

export interface SessionContext extends RelayContext {
  deleteAcknowledged(acknowledgement: Acknowledgement): Promise<boolean>;
}

function toDelivery({ id, handleId, suite, ciphertext, acceptedAt }: StoredAlert): Delivery {
  return { id, handleId, suite, ciphertext, acceptedAt };
}

/**
 * Sends one device's alerts in order, each once per socket. The database is the queue: a commit
 * is forwarded directly only when the session has seen every earlier change.
 */
export class DeviceSession {
  readonly socket: DeviceSocket;
  /** Sent alerts that are still stored. The value is true once the device has acknowledged one. */
  private readonly sentAlerts = new Map<string, boolean>();
  private sentQuota: Quota | null = null;
  private deviceVersion: number | null = null;
  /** When a held alert is released, the quota changes by itself, or a failed read is retried. */
  private refreshAt = Infinity;
  private hasUnsentAlerts = false;
  private isReading = false;
  private needsRead = false;

  constructor(
    private readonly context: SessionContext,
    private readonly deviceId: number,
    webSocket: WebSocket,
  ) {
    this.socket = new DeviceSocket(webSocket, this);
  }

  /** Reads the device from the database, and sends what the socket has not had. */
  refreshBacklog(): void {
    this.needsRead = true;
    if (!this.isReading) void this.readUntilCurrent();
  }

  refreshIfDue(now: number): void {
    if (this.refreshAt <= now && !this.isReading) this.refreshBacklog();
  }

  forwardCommit({ device, alerts }: DeviceCommit): void {
    const now = this.context.getTime();
    const isCurrent = this.deviceVersion === device.version - 1 && this.refreshAt > now;
    if (this.isReading || !isCurrent) return this.refreshBacklog();

    const deliverable = alerts.filter(({ releaseAt }) => releaseAt === 0);
    if (deliverable.length < alerts.length) {
      this.refreshAt = Math.min(this.refreshAt, device.heldUntil);
    }
    const capacity = this.hasUnsentAlerts ? 0 : WINDOW_SIZE - this.sentAlerts.size;
    this.hasUnsentAlerts ||= deliverable.length > capacity;
    this.sendUpdate(device, deliverable.slice(0, capacity).map(toDelivery), now);
  }

  acknowledgeAlerts(ids: string[]): boolean {
    const alertIds = [...new Set(ids)].filter((id) => this.sentAlerts.get(id) === false);
    if (alertIds.length === 0) return false;
    for (const id of alertIds) this.sentAlerts.set(id, true);
    void this.deleteAlerts(alertIds);
    return true;
  }

  private async deleteAlerts(alertIds: string[]): Promise<void> {
    const isDeleted = await this.context.deleteAcknowledged({ deviceId: this.deviceId, alertIds });
    if (!isDeleted) return this.socket.close(CLOSE_CODES.tryAgainLater, 'unavailable');
    for (const id of alertIds) this.sentAlerts.delete(id);
    // A read in progress may have counted these alerts towards the window.
    if (this.hasUnsentAlerts || this.isReading) this.refreshBacklog();
  }

  private async readUntilCurrent(): Promise<void> {
    this.isReading = true;
    try {
      while (this.needsRead) {
        this.needsRead = false;
        await this.sendBacklog();
      }
    } catch (error) {
      this.context.logger.debug({ err: error }, 'Reading a backlog failed');
      this.refreshAt = 0;
    }
    this.isReading = false;
  }

  private async sendBacklog(): Promise<void> {
    const { deviceId } = this;
    const { pool, instanceId, getTime } = this.context;
    const now = getTime();
    const sentIds = [...this.sentAlerts.keys()];
    const backlog = await readBacklog(pool, { deviceId, now, sentIds, limit: WINDOW_SIZE });
    if (backlog?.instanceId !== instanceId) {
      return this.socket.close(CLOSE_CODES.superseded, 'superseded');
    }

    const { device, alerts, storedSentIds, nextReleaseAt } = backlog;
    for (const id of difference(sentIds, storedSentIds)) this.sentAlerts.delete(id);
    this.hasUnsentAlerts = storedSentIds.length + alerts.length >= WINDOW_SIZE;
    this.refreshAt = nextReleaseAt ?? Infinity;
    this.sendUpdate(device, alerts, now);
  }

  private sendUpdate(device: Device, alerts: Delivery[], now: number): void {
    const quota = getQuota(device, now, this.context.settings);
    if (alerts.length > 0) {
      this.socket.sendMessage({ type: 'alerts', alerts, quota });
      for (const { id } of alerts) this.sentAlerts.set(id, false);
      this.context.metrics.deliveredAlerts.inc(alerts.length);
    } else if (!isEqual(quota, this.sentQuota)) {
      this.socket.sendMessage({ type: 'quota', quota });
    }
    this.sentQuota = quota;
    this.deviceVersion = device.version;
    this.refreshAt = Math.min(this.refreshAt, getNextQuotaChangeAt(device, now));
  }
}
