import { SECOND_MS } from '@/constants/time';
import { isQuotaExhausted } from '@/protocol/device-api';
import { useAlertsStore } from '@/store/alerts-store';
import { useConnectionsStore } from '@/store/connections-store';
import { useJobsStore } from '@/store/jobs-store';
import {
  useJobPagingStore,
  usePhonePagingStore,
  useServerPagingStore,
} from '@/store/paging-settings-store';
import {
  INITIAL_PUSH_REGISTRATION,
  usePushRegistrationsStore,
} from '@/store/push-registrations-store';
import { useServers } from '@/store/servers-store';
import { combineSuppressions } from '@/utils/paging/suppression';
import { getWorstStatus } from '@/utils/readiness/check';
import { getPhoneChecks } from '@/utils/readiness/phone-checks';
import { getServerChecks } from '@/utils/readiness/server-checks';
import { checkSuppression } from '@/utils/readiness/suppression-check';
import { findUnpushedAlerts, isPushOverdue } from '@/utils/readiness/unpushed-alerts';
import { getWorstDelays } from '@/utils/readiness/worst-delay';

import { useNow } from './use-now';
import { usePhoneState } from './use-phone-state';

const CLOCK_RESOLUTION_MS = 5 * SECOND_MS;

export type Readiness = NonNullable<ReturnType<typeof useReadiness>>;

/** A hook of its own, so that the scan of the inbox does not repeat with each poll and clock tick. */
function useServerInputs() {
  const registrations = usePushRegistrationsStore();
  const alerts = useAlertsStore();
  const phoneQuietHours = usePhonePagingStore((paging) => paging.quietHours);
  const serverPagings = useServerPagingStore();
  const jobPagings = useJobPagingStore();
  return useServers().map((server) => {
    const registration = registrations[server.id] ?? INITIAL_PUSH_REGISTRATION;
    const serverAlerts = server.pushEnabled ? alerts[server.id]?.values() : undefined;
    const unpushedAlerts = findUnpushedAlerts(serverAlerts ?? [], registration.pushExpectedSince);
    const suppression = combineSuppressions(phoneQuietHours, serverPagings[server.id], undefined);
    return { server, registration, unpushedAlerts, suppression, jobPagings: jobPagings[server.id] };
  });
}

/** Checks every link between a failing job and a notification. Null for the first moments. */
export function useReadiness() {
  const phone = usePhoneState();
  const serverInputs = useServerInputs();
  const connections = useConnectionsStore();
  const jobs = useJobsStore();
  const now = useNow(CLOCK_RESOLUTION_MS);
  if (!phone) return null;

  const isRelayDelivering =
    phone.socketState === 'open' && phone.quota !== null && !isQuotaExhausted(phone.quota);
  const servers = serverInputs.map(({ server, registration, unpushedAlerts, ...suppression }) => {
    const pushChecks = getServerChecks({
      server,
      registration,
      relayUrl: phone.relayUrl,
      pairLinkBase: connections[server.id]?.access?.pairLinkBase ?? null,
      overdueAlerts: isRelayDelivering
        ? unpushedAlerts.filter((alert) => isPushOverdue(alert, jobs[server.id], now))
        : null,
      now,
    });
    const suppressionCheck = checkSuppression(server.id, suppression, now);
    return {
      server,
      checks: suppressionCheck ? [...pushChecks, { id: 'holds', ...suppressionCheck }] : pushChecks,
      isPushWorking:
        isRelayDelivering && ['passed', 'unknown'].includes(getWorstStatus(pushChecks)),
    };
  });
  const phoneChecks = getPhoneChecks(phone);
  const pollingServers = servers.filter(({ isPushWorking }) => !isPushWorking);

  return {
    status: getWorstStatus([...phoneChecks, ...servers.flatMap(({ checks }) => checks)]),
    phoneChecks,
    servers,
    delays: getWorstDelays({
      phone,
      isPushWorking: pollingServers.length === 0,
      longestPollSeconds: Math.max(0, ...pollingServers.map(({ server }) => server.pollSeconds)),
    }),
  };
}
