import { fetchScheduleMatch } from '@/services/daemon/schedule-match';
import { useConnectionsStore } from '@/store/connections-store';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { getPrediction } from '@/utils/schedule/prediction';
import { explainMissedRun, matchSchedule } from '@/utils/triggers/missed-run';

import { useDaemonQuery } from './use-daemon-query';
import { useJobRuns } from './use-job-runs';
import { useClockValue } from './use-now';
import { useRunningRun } from './use-running-run';

/** Explains the minute at `wallTime`, in the job's zone. It is idle while `wallTime` is null. */
export function useMissedRun(server: Server, job: Job, wallTime: number | null) {
  const isAsked = wallTime !== null;
  const prediction = getPrediction(job);
  const now = useClockValue((time) => (isAsked ? time : 0), server.id);
  const observedAt = useConnectionsStore(({ [server.id]: connection }) =>
    isAsked && connection ? (connection.lastSeenAt ?? 0) + connection.clockOffsetMs : 0,
  );
  const { data: listedRuns } = useJobRuns(server, job);
  const runningRun = useRunningRun(server, job);
  const matchQuery = useDaemonQuery(server, {
    key: ['schedule-match', job.name, wallTime],
    fetchData: (client) =>
      fetchScheduleMatch(client, job.name, new Date(wallTime ?? 0).toISOString().slice(0, 16)),
    refetchIntervalMs: false,
    isPersisted: false,
    isEnabled: isAsked && prediction === null,
  });

  const match = isAsked && prediction ? matchSchedule(prediction, wallTime) : matchQuery.data;
  if (!match) return { explanation: null, matchQuery };

  const { lastRun } = job;
  const isLastRunListed = listedRuns?.some((run) => run.endedAt === lastRun?.endedAt);
  const latestRuns = [isLastRunListed ? null : lastRun, runningRun].filter((run) => run !== null);
  const runs = listedRuns ? [...listedRuns, ...latestRuns] : null;
  const answer = explainMissedRun({ job, match, runs, now, observedAt });
  return { explanation: { match, answer }, matchQuery };
}
