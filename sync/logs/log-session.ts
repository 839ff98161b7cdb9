import { debounce, delay, noop } from 'es-toolkit';

import { STALL_TIMEOUT_MS } from '@/constants/log-limits';
import type { DaemonClient } from '@/services/daemon/client';
import { getConnectionProblem } from '@/services/transport/request-error';
import type { ConnectionProblem } from '@/types/connection';
import type { LogWindow } from '@/types/log';
import type { Run } from '@/types/run';
import { needsRepairing } from '@/utils/health';
import { createLogBuffer } from '@/utils/logs/log-buffer';
import { EMPTY_LOG, getEndIndex } from '@/utils/logs/log-window';

import { withChildController } from './child-controller';
import type { LogConnection, LogEnding } from './read-log';

/** Appended lines are published at this interval, so rendering does not depend on the line rate. */
const PUBLISH_INTERVAL_MS = 200;
/** A batch of more than a screen of lines cannot be read as it passes, so the next waits longer. */
const BURST_LINE_COUNT = 50;
const BURST_PUBLISH_INTERVAL_MS = 500;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/** `idle`: the stream is closed, but its run or task has not finished. */
export type LogStatus =
  'connecting' | 'live' | 'idle' | 'reconnecting' | 'stalled' | 'failed' | LogEnding;

export interface LogSnapshot {
  status: LogStatus;
  problem: ConnectionProblem | null;
  log: LogWindow;
  /** The run that a session attached to, if it was opened without one. */
  run: Run | null;
}

export const INITIAL_LOG_SNAPSHOT: LogSnapshot = {
  status: 'connecting',
  problem: null,
  log: EMPTY_LOG,
  run: null,
};

export function isRetryableProblem(problem: ConnectionProblem): boolean {
  if (problem.kind === 'http_error') return problem.status >= 500 || problem.status === 429;
  return problem.kind !== 'response_too_large' && !needsRepairing(problem);
}

/** Collects one log across reconnections, and publishes it in batches. */
export class LogSession {
  readonly buffer = createLogBuffer(() => this.publishLines());
  private readonly controller = new AbortController();
  private snapshot = INITIAL_LOG_SNAPSHOT;
  private attemptController: AbortController | null = null;
  private suspension: Promise<void> | null = null;
  private endSuspension = noop;
  private publishTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    readonly client: DaemonClient,
    private readonly onSnapshot: (snapshot: LogSnapshot) => void,
  ) {}

  /** Runs `followLog` to its end or until `close`. A rejection becomes the `failed` status. */
  async start(followLog: (session: LogSession) => Promise<void>): Promise<void> {
    try {
      await followLog(this);
    } catch (error) {
      this.publish({ status: 'failed', problem: getConnectionProblem(error) });
    }
  }

  close(): void {
    this.controller.abort();
    if (this.publishTimer !== null) clearTimeout(this.publishTimer);
  }

  /** Drops the connection until `resume`, after which the log continues as after any reconnect. */
  suspend(): void {
    this.suspension ??= new Promise((resolve) => (this.endSuspension = resolve));
    this.attemptController?.abort();
  }

  resume(): void {
    this.suspension = null;
    this.endSuspension();
  }

  publish(changes: Partial<Omit<LogSnapshot, 'log'>>): void {
    if (this.controller.signal.aborted) return;
    this.snapshot = { ...this.snapshot, ...changes, log: this.buffer.getWindow() };
    this.onSnapshot(this.snapshot);
  }

  /** Rejects if the session is closed first. */
  sleep(durationMs: number): Promise<void> {
    return delay(durationMs, { signal: this.controller.signal });
  }

  /** Repeats `attempt` with backoff until it resolves or fails permanently. */
  async runWithRetry<Result>(
    attempt: (connection: LogConnection) => Promise<Result>,
  ): Promise<Result> {
    const { signal } = this.controller;
    let delayMs = INITIAL_RETRY_DELAY_MS;
    while (true) {
      if (this.suspension) await this.suspension;
      const startedAt = Date.now();
      const initialLog = this.buffer.getWindow();
      try {
        return await withChildController(signal, (child) => this.runAttempt(attempt, child));
      } catch (error) {
        const problem = getConnectionProblem(error);
        if (signal.aborted || !isRetryableProblem(problem)) throw error;
        if (this.snapshot.status !== 'stalled') this.publish({ status: 'reconnecting', problem });
      }
      const wasHealthy =
        this.buffer.getWindow() !== initialLog || Date.now() - startedAt > MAX_RETRY_DELAY_MS;
      if (wasHealthy) delayMs = INITIAL_RETRY_DELAY_MS;
      await this.sleep(delayMs);
      delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS);
    }
  }

  private async runAttempt<Result>(
    attempt: (connection: LogConnection) => Promise<Result>,
    controller: AbortController,
  ): Promise<Result> {
    const restartStallTimer = debounce(() => {
      this.publish({ status: 'stalled', problem: null });
      controller.abort();
    }, STALL_TIMEOUT_MS);

    this.attemptController = controller;
    restartStallTimer();
    try {
      return await attempt({
        client: this.client,
        buffer: this.buffer,
        signal: controller.signal,
        onOpen: () => {
          // A buffering proxy sends headers and no body, so only data ends a stall.
          if (this.snapshot.status !== 'stalled') this.markLive();
        },
        onData: () => {
          restartStallTimer();
          this.markLive();
        },
      });
    } finally {
      restartStallTimer.cancel();
    }
  }

  private markLive(): void {
    if (this.snapshot.status !== 'live') this.publish({ status: 'live', problem: null });
  }

  private publishLines(): void {
    if (this.publishTimer !== null || this.controller.signal.aborted) return;
    const batchSize = getEndIndex(this.buffer.getWindow()) - getEndIndex(this.snapshot.log);
    const intervalMs =
      batchSize > BURST_LINE_COUNT ? BURST_PUBLISH_INTERVAL_MS : PUBLISH_INTERVAL_MS;
    this.publish({});
    this.publishTimer = setTimeout(() => {
      this.publishTimer = null;
      if (this.buffer.getWindow() !== this.snapshot.log) this.publishLines();
    }, intervalMs);
  }
}
