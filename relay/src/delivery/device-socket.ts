import { attempt, noop } from 'es-toolkit';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';

import { deviceMessageSchema, type RelayMessage } from '../../../protocol/socket-messages';

export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  tryAgainLater: 1013,
  /** The device opened a newer socket, or the relay no longer knows the device. */
  superseded: 4000,
} as const;

/** Twice a full delivery window. Only a client that does not read gets this far behind. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Frames that a client may send per liveness check, besides acknowledgements of sent alerts. */
const MAX_EXTRA_FRAME_COUNT = 200;

const compiledMessageSchema = z.compile(deviceMessageSchema);

interface AckHandler {
  /** Returns false if no id named an alert that was awaiting its acknowledgement. */
  acknowledgeAlerts(alertIds: string[]): boolean;
}

/** A device's WebSocket: framing, heartbeats and limits. */
export class DeviceSocket {
  private hasReceivedFrame = true;
  private extraFrameCount = 0;

  constructor(
    private readonly webSocket: WebSocket,
    private readonly ackHandler: AckHandler,
  ) {
    const countExtraFrame = () => this.countExtraFrame();
    webSocket.on('message', (data) => this.handleMessage(data));
    webSocket.on('ping', countExtraFrame);
    webSocket.on('pong', countExtraFrame);
    // ws closes the socket after a protocol error.
    webSocket.on('error', noop);
  }

  sendMessage(message: RelayMessage): void {
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) this.webSocket.terminate();
    else this.webSocket.send(JSON.stringify(message));
  }

  /** Terminates the socket if nothing arrived since the previous check. */
  checkLiveness(): void {
    if (this.hasReceivedFrame) this.webSocket.ping();
    else this.webSocket.terminate();
    this.hasReceivedFrame = false;
    this.extraFrameCount = 0;
  }

  close(code: number, reason: string): void {
    this.webSocket.close(code, reason);
  }

  private handleMessage(data: RawData): void {
    this.hasReceivedFrame = true;
    const [, message] = attempt(() => compiledMessageSchema.parse(JSON.parse(data.toString())));
    if (message === null) return this.close(CLOSE_CODES.policyViolation, 'invalid-message');
    if (message.type === 'ack' && this.ackHandler.acknowledgeAlerts(message.ids)) return;
    if (message.type === 'ping') this.sendMessage({ type: 'pong' });
    this.countExtraFrame();
  }

  private countExtraFrame(): void {
    this.hasReceivedFrame = true;
    this.extraFrameCount += 1;
    if (this.extraFrameCount > MAX_EXTRA_FRAME_COUNT) {
      this.close(CLOSE_CODES.policyViolation, 'rate-limited');
    }
  }
}
