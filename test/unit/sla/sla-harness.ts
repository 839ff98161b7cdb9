import { getAlerts } from '@/store/alerts-store';
import { setCluster } from '@/store/clusters-store';
import { updateConnection } from '@/store/connections-store';
import { addServer } from '@/store/servers-store';
import { updateConditionAlerts } from '@/sync/polling/condition-alerts';
import { storeJobs } from '@/sync/polling/store-jobs';
import { addLocalBreaches } from '@/sync/sla/local-breaches';
import { buildJob, buildRun, buildServer } from '@/test/support/builders';
import { createRecordedClient } from '@/test/support/recordings';
import { createTestServices } from '@/test/support/test-services';
import type { Cluster } from '@/types/cluster';
import type { Job } from '@/types/job';

/** Takes a UTC time, with its date unless that is Friday 8 January 2027. */
export function parseTime(text: string) {
  return Date.parse(text.includes('T') ? `${text}Z` : `2027-01-08T${text}Z`);
}

export function buildRunAt(time: string, overrides = {}) {
  return buildRun({ startedAt: parseTime(time), ...overrides });
}

/** An hourly job that last succeeded at 10:00. */
export function buildHourlyJob(overrides = {}) {
  return buildJob({ cron: '0 * * * *', lastRun: buildRunAt('10:00'), ...overrides });
}

/** Runs the poller's SLA steps on given jobs, at given times of the daemon's clock. */
export async function createSlaHarness() {
  const services = await createTestServices();
  const server = buildServer();
  await addServer(server);
  const daemon = {
    clockOffsetMs: 0,
    cluster: null as Cluster | null,
    inflightRecords: [] as object[],
  };

  async function pollJobs(time: string, jobs: Job[]) {
    const { clockOffsetMs, cluster, inflightRecords: records } = daemon;
    const startedAt = parseTime(time) - clockOffsetMs;
    jest.spyOn(Date, 'now').mockReturnValue(startedAt);
    const exchange = {
      request: { path: '/state/records' },
      response: { status: 200, body: { records } },
    };
    const client = { ...createRecordedClient(exchange), getClockOffsetMs: () => clockOffsetMs };
    const context = { services, server, client, startedAt };

    updateConnection(server.id, { clockOffsetMs });
    setCluster(server.id, cluster);
    const checkedJobs = await addLocalBreaches(context, jobs);
    storeJobs(server.id, checkedJobs);
    updateConditionAlerts(context);
    updateConnection(server.id, { lastSeenAt: startedAt });
    return checkedJobs;
  }

  /** Polls the hourly job with `overrides`, and returns its breached checks. */
  async function pollChecks(time: string, overrides = {}) {
    const [job] = await pollJobs(time, [buildHourlyJob(overrides)]);
    return job.slaBreaches.map((breach) => breach.check);
  }

  function listAlerts(type: string) {
    return getAlerts(server.id).filter((alert) => alert.type === type);
  }

  return { services, server, daemon, pollJobs, pollChecks, listAlerts };
}
