import type { AppServices } from '@/services/app-services';
import type { DaemonClient } from '@/services/daemon/client';
import type { Alert } from '@/types/alert';
import type { Server } from '@/types/server';

export interface PollContext {
  services: AppServices;
  server: Server;
  client: DaemonClient;
  /** Epoch milliseconds on the phone's clock. */
  startedAt: number;
}

/** The poll must not resolve such an alert, because the poll's data may be older than its event. */
export function wasPushedDuringPoll({ sources, receivedAt }: Alert, context: PollContext): boolean {
  return !sources.includes('poll') && receivedAt >= context.startedAt && receivedAt <= Date.now();
}
