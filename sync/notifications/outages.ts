import type { AppServices } from '@/services/app-services';
import { MAX_RECONNECT_DELAY_MS } from '@/services/push/relay-socket';
import { getConnection, getDaemonTime } from '@/store/connections-store';
import { getServerOutage, setServerOutage, useRelayOutageStore } from '@/store/outages-store';
import { getServerPaging } from '@/store/paging-settings-store';
import { useRelayStatusStore } from '@/store/relay-status-store';
import { getServers } from '@/store/servers-store';
import type { Connection } from '@/types/connection';
import type { Outage } from '@/types/paging';
import type { Server } from '@/types/server';
import { createNoticeEvent } from '@/utils/alerts/events';
import { isSilenceAlert } from '@/utils/incidents/collect-incidents';
import type { AppOutage } from '@/utils/paging/notification-content';
import { addFailedAttempt, isSilenceAlertOn } from '@/utils/paging/outage';
import { getPollDelayMs } from '@/utils/polling/poll-interval';
import { readServerAddress } from '@/utils/server-address';

import { ingestAlerts, resolveAlerts } from '../alerts/intake';
import { getActiveRelayUrl } from '../push/relay-access';

type AttemptStatus = Pick<Connection, 'lastAttemptAt' | 'failureCount' | 'problem'>;

/** Returns `outage` itself if `status` reports no new attempt. */
async function advanceOutage(
  services: AppServices,
  outage: Outage | null,
  { lastAttemptAt, failureCount, problem }: AttemptStatus,
  maxRetryDelayMs: number,
): Promise<Outage | null> {
  if (failureCount === 0 || lastAttemptAt === null) return null;
  if (lastAttemptAt === outage?.lastAttemptAt) return outage;
  const isPhoneOffline = problem?.kind === 'offline' || !(await services.network.isConnected());
  // A first failure follows a success, even if no sync ran between the two.
  const continuedOutage = failureCount > 1 ? outage : null;
  return addFailedAttempt(continuedOutage, {
    attemptedAt: lastAttemptAt,
    isPhoneOffline,
    maxRetryDelayMs,
  });
}

function isServerWatched(server: Server): boolean {
  return !server.isDemo && isSilenceAlertOn(server, getServerPaging(server.id));
}

/** A relay on the LAN disappears when the user leaves home, so it follows its servers' setting. */
function isRelayWatched(services: AppServices): boolean {
  const relayUrl = getActiveRelayUrl(services);
  if (relayUrl === null) return false;
  const address = readServerAddress(relayUrl);
  const isOnLan = address.ok && address.transport === 'lan';
  return !isOnLan || getServers().some((server) => server.pushEnabled && isServerWatched(server));
}

async function trackServerOutage(services: AppServices, server: Server): Promise<void> {
  const previousOutage = getServerOutage(server.id);
  const connection = getConnection(server.id);
  const maxRetryDelayMs = getPollDelayMs(server.pollSeconds, Infinity);
  const outage = isServerWatched(server)
    ? await advanceOutage(services, previousOutage, connection, maxRetryDelayMs)
    : null;
  if (outage === previousOutage) return;

  setServerOutage(server.id, outage);
  if (outage === null) {
    resolveAlerts(server.id, (alert) => (isSilenceAlert(alert) ? getDaemonTime(server.id) : null));
  } else if (outage.confirmedAt !== null && !outage.isPhoneOffline) {
    const event = createNoticeEvent('server_silent', outage.confirmedAt + connection.clockOffsetMs);
    ingestAlerts(services, server.id, 'poll', [{ ...event, isSilent: false }]);
  }
}

async function trackRelayOutage(services: AppServices): Promise<void> {
  const previousOutage = useRelayOutageStore.getState().outage;
  const status = useRelayStatusStore.getState();
  const outage =
    status.failureCount > 0 && isRelayWatched(services)
      ? await advanceOutage(services, previousOutage, status, MAX_RECONNECT_DELAY_MS)
      : null;
  if (outage !== previousOutage) useRelayOutageStore.setState({ outage });
}

/** Counts the latest failed attempts, and raises an alert for a server that has been silent too long. */
export async function trackOutages(services: AppServices): Promise<void> {
  const serverUpdates = getServers().map((server) => trackServerOutage(services, server));
  await Promise.allSettled([...serverUpdates, trackRelayOutage(services)]);
}

function isConfirmed(outage: Outage | null): outage is Outage {
  return outage !== null && outage.confirmedAt !== null;
}

/** The outages that belong to no single server, and so have no inbox row. */
export function listAppOutages(): AppOutage[] {
  const relayOutage = useRelayOutageStore.getState().outage;
  const outages = [relayOutage, ...getServers().map((server) => getServerOutage(server.id))];
  if (outages.filter(isConfirmed).some((outage) => outage.isPhoneOffline)) return ['phone'];
  return isConfirmed(relayOutage) ? ['relay'] : [];
}
