import { SECOND_MS } from '@/constants/time';
import { isQuotaExhausted } from '@/protocol/device-api';
import { useAlertsStore } from '@/store/alerts-store';
import { useConnectionsStore } from '@/store/connections-store';
import { useJobsStore } from '@/store/jobs-store';
import {
  INITIAL_PUSH_REGISTRATION,
  usePushRegistrationsStore,
} from '@/store/push-registrations-store';
import { useServers } from '@/store/servers-store';
import { getWorstStatus } from '@/utils/readiness/check';
import { getPhoneChecks } from '@/utils/readiness/phone-checks';
import { getServerChecks } from '@/utils/readiness/server-checks';
import { findUnpushedAlerts, isPushOverdue } from '@/utils/readiness/unpushed-alerts';
import { getWorstDelays } from '@/utils/readiness/worst-delay';

import { useNow } from './use-now';
import { usePhoneState } from './use-phone-state';

const CLOCK_RESOLUTION_MS = 5 * SECOND_MS;

export type Readiness = NonNullable<ReturnType<typeof useReadiness>>;

/** A hook of its own, so that the scan of the inbox does not repeat with each poll and clock tick. */
function useServerRegistrations() {
  const registrations = usePushRegistrationsStore();
  const alerts = useAlertsStore();
  return useServers().map((server) => {
    const registration = registrations[server.id] ?? INITIAL_PUSH_REGISTRATION;
    const serverAlerts = server.pushEnabled ? alerts[server.id]?.values() : undefined;
    const unpushedAlerts = findUnpushedAlerts(serverAlerts ?? [], registration.pushExpectedSince);
    return { server, registration, unpushedAlerts };
  });
}

/** Checks every link between a failing job and a notification. Null for the first moments. */
export function useReadiness() {
  const phone = usePhoneState();
  const serverRegistrations = useServerRegistrations();
  const connections = useConnectionsStore();
  const jobs = useJobsStore();
  const now = useNow(CLOCK_RESOLUTION_MS);
  if (!phone) return null;

  const isRelayDelivering =
    phone.socketState === 'open' && phone.quota !== null && !isQuotaExhausted(phone.quota);
  const servers = serverRegistrations.map(({ server, registration, unpushedAlerts }) => ({
    server,
    checks: getServerChecks({
      server,
      registration,
      relayUrl: phone.relayUrl,
      pairLinkBase: connections[server.id]?.access?.pairLinkBase ?? null,
      overdueAlerts: unpushedAlerts.filter(
        (alert) => isRelayDelivering && isPushOverdue(alert, jobs[server.id], now),
      ),
      now,
    }),
  }));
  const phoneChecks = getPhoneChecks(phone);
  const pollingServers = servers.filter(
    ({ checks }) => !isRelayDelivering || ['failed', 'warning'].includes(getWorstStatus(checks)),
  );

  return {
    status: getWorstStatus([...phoneChecks, ...servers.flatMap(({ checks }) => checks)]),
    phoneChecks,
    servers,
    delays: getWorstDelays({
      phone,
      isPushWorking: isRelayDelivering && pollingServers.length === 0,
      longestPollSeconds: Math.max(0, ...pollingServers.map(({ server }) => server.pollSeconds)),
    }),
  };
}
