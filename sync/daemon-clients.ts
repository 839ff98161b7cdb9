// TODO(network): implement.
import type { AppServices } from '@/services/app-services';
import type { DaemonClient } from '@/services/daemon/client';
import type { Server } from '@/types/server';

export function getDaemonClient(_services: AppServices, _server: Server): DaemonClient {
  return {} as DaemonClient;
}
