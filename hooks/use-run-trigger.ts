import { SECOND_MS } from '@/constants/time';
import { fetchLaunchRecords } from '@/services/daemon/launch-records';
import { fetchScheduleMatch } from '@/services/daemon/schedule-match';
import { manualStartsStore } from '@/store/manual-starts-store';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import type { Trigger } from '@/types/trigger';
import { findPreviousFire } from '@/utils/cron/fires';
import { getPrediction } from '@/utils/schedule/prediction';
import { explainJobRun, getRunStart } from '@/utils/triggers/job-trigger';

import { useDaemonQuery } from './use-daemon-query';
import { useJobRuns } from './use-job-runs';

/** Returns why the run started, or null while the evidence loads for the first time. */
export function useRunTrigger(server: Server, job: Job, run: Run): Trigger | null {
  const startedAt = getRunStart(run);
  const prediction = getPrediction(job);
  const isTimed = job.cron !== '@reboot';
  const needsEvidence = run.reportedTrigger === null && startedAt !== null;

  const manualStarts = manualStartsStore.useValue(server.id);
  const runsQuery = useJobRuns(server, job);
  const recordsQuery = useDaemonQuery(server, {
    key: ['launch-records', job.name, startedAt],
    fetchData: (client) => fetchLaunchRecords(client, job.name),
    refetchIntervalMs: false,
    isEnabled: needsEvidence,
  });
  const matchQuery = useDaemonQuery(server, {
    key: ['run-schedule-match', job.name, startedAt],
    fetchData: (client) => {
      const startSecond = Math.floor((startedAt ?? 0) / SECOND_MS) * SECOND_MS;
      return fetchScheduleMatch(client, job.name, new Date(startSecond).toISOString());
    },
    refetchIntervalMs: false,
    isEnabled: needsEvidence && isTimed && prediction === null,
  });

  function findFire(time: number): number | null | undefined {
    if (prediction) return findPreviousFire(prediction.schedule, prediction.zone, time);
    if (!isTimed) return null;
    return time === startedAt ? matchQuery.data?.previousFire : undefined;
  }

  const isLoading = [runsQuery, recordsQuery, matchQuery].some(
    (query) => query.isLoading && query.errorUpdateCount === 0,
  );
  if (needsEvidence && isLoading) return null;
  const runs = runsQuery.data ?? null;
  const records = recordsQuery.data ?? null;
  return explainJobRun({ job, run, runs, records, manualStarts, findFire });
}
