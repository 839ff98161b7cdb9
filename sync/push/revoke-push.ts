import { attemptAsync } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';
import { updateServer } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { waitWithTimeout } from '@/utils/async/timeout';

import { syncDaemonRegistration } from './daemon-registration';
import { syncPushRegistrations } from './registrations';

const REVOCATION_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Turns push off for a server that is about to be deleted. It waits a bounded time for the daemon,
 * whose token is then gone. The relay's revocation is retried until it succeeds. Never rejects.
 */
export async function revokePush(services: AppServices, server: Server): Promise<void> {
  if (server.pushEnabled) {
    await attemptAsync(() => updateServer(server.id, { pushEnabled: false }));
    void syncPushRegistrations(services);
  }
  await waitWithTimeout(syncDaemonRegistration(services, server.id), REVOCATION_TIMEOUT_MS);
}
