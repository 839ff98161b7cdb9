import { router } from 'expo-router';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { FailureLogExcerpt } from '@/components/logs/failure-log-excerpt';
import { JobAlertSection } from '@/components/mute/job-alert-section';
import { JobResources } from '@/components/resources/job-resources';
import { JobScheduleSection } from '@/components/schedule/job-schedule-section';
import { JobTrends } from '@/components/trends/job-trends';
import { RunProgress } from '@/components/trends/run-progress';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useServices } from '@/contexts/services-context';
import { useJobRuns } from '@/hooks/use-job-runs';
import { useCluster } from '@/store/clusters-store';
import { useConnection } from '@/store/connections-store';
import { useJob } from '@/store/jobs-store';
import { selectJobLogs, useKeptLogs } from '@/store/kept-logs-store';
import { pollServer } from '@/sync/polling/poll-server';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { buildRunHistory } from '@/utils/jobs/run-history';
import { getServerRoute } from '@/utils/routes';
import { isFailedState } from '@/utils/runs/run-state';

import { JobActions } from './job-actions';
import { JobCommand } from './job-command';
import { LiveLogLink, OwnerLink } from './job-links';
import { JobStatusCard } from './job-status-card';
import { JobTags } from './job-tags';
import { RunHistory } from './run-history';

function JobSections({ server, job }: { server: Server; job: Job }) {
  const services = useServices();
  const runsQuery = useJobRuns(server, job);
  const runs = buildRunHistory(job, runsQuery.data ?? [], useCluster(server.id));
  // During a long pause, skipped runs push the failure out of the daemon's history.
  const keptRuns = selectJobLogs(useKeptLogs(server.id), job.name).map((log) => log.run);
  const latestFailure =
    runs.find((run) => isFailedState(run.state)) ??
    keptRuns.findLast((run) => isFailedState(run?.state));
  const failedRun = job.status === 'failed' ? latestFailure : null;

  return (
    <ScrollBody
      onRefresh={() => Promise.all([pollServer(services, server.id), runsQuery.refetch()])}
    >
      <ConnectionBanner server={server} />
      <JobStatusCard serverId={server.id} job={job} run={failedRun ?? job.lastRun} />
      <RunProgress server={server} job={job} />
      {job.isRunning && <LiveLogLink server={server} job={job} />}
      {failedRun && <FailureLogExcerpt server={server} jobName={job.name} run={failedRun} />}
      {job.ownerPeerName !== null && <OwnerLink server={server} job={job} />}
      {job.command !== '' && <JobCommand command={job.command} />}
      <RunHistory serverId={server.id} jobName={job.name} runs={runs} query={runsQuery} />
      <JobScheduleSection server={server} job={job} />
      <JobTrends server={server} job={job} />
      <JobResources server={server} job={job} />
      <JobTags serverId={server.id} job={job} />
      <JobAlertSection server={server} job={job} />
    </ScrollBody>
  );
}

function MissingJob({ server }: { server: Server }) {
  const { lastSeenAt } = useConnection(server.id);
  return (
    <ScrollBody>
      <ConnectionBanner server={server} />
      {lastSeenAt === null ? (
        <LoadingState label="Loading the job…" />
      ) : (
        <EmptyState
          icon="help-circle-outline"
          title="This job is not on the server"
          message="It may have been renamed or removed."
          action={{
            label: 'Show all jobs',
            onPress: () => router.dismissTo(getServerRoute(server.id)),
          }}
        />
      )}
    </ScrollBody>
  );
}

export function JobDetail({ server, jobName }: { server: Server; jobName: string }) {
  const job = useJob(server.id, jobName);
  return (
    <Screen title={jobName || 'Job'} subtitle={server.name} parentRoute={getServerRoute(server.id)}>
      {job ? <JobSections server={server} job={job} /> : <MissingJob server={server} />}
      {job && <JobActions server={server} job={job} />}
    </Screen>
  );
}
