import type { AppServices } from '@/services/app-services';
import type { DaemonClient } from '@/services/daemon/client';
import type { Server } from '@/types/server';

export interface PollContext {
  services: AppServices;
  server: Server;
  client: DaemonClient;
  /** Phone time. A poll must not resolve an alert received after this: its data may be older. */
  startedAt: number;
}
