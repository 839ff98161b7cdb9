import { router } from 'expo-router';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { GroupedJobs } from '@/components/incidents/grouped-jobs';
import { IncidentControls } from '@/components/incidents/incident-controls';
import { IncidentHistory } from '@/components/incidents/incident-history';
import { JobActions } from '@/components/job-detail/job-actions';
import { LiveLogLink } from '@/components/job-detail/job-links';
import { FailureLogExcerpt } from '@/components/logs/failure-log-excerpt';
import { MuteRow } from '@/components/mute/mute-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useServices } from '@/contexts/services-context';
import { useIncidentGroups } from '@/hooks/use-incidents';
import { useAlert } from '@/store/alerts-store';
import { useJobsStore } from '@/store/jobs-store';
import { pollServer } from '@/sync/polling/poll-server';
import type { Alert } from '@/types/alert';
import type { Server } from '@/types/server';
import { getAlertJobName } from '@/utils/incidents/collect-incidents';
import { findAlertGroup } from '@/utils/incidents/group-incidents';
import { getJobRoute, getServerRoute } from '@/utils/routes';

import { AlertSummary } from './alert-summary';

function RelatedRows({ alert }: { alert: Alert }) {
  const { serverId } = alert;
  const jobName = getAlertJobName(alert);
  const segment =
    alert.type === 'server_notice' && alert.notice === 'quorum_lost' ? 'nodes' : 'jobs';
  const route =
    jobName === null ? getServerRoute(serverId, segment) : getJobRoute(serverId, jobName);
  return (
    <RowGroup>
      <ListRow
        icon={jobName === null ? 'server-outline' : 'terminal-outline'}
        title={jobName === null ? 'Open server' : 'Open job'}
        onPress={() => router.push(route)}
      />
      <MuteRow scope={{ serverId, jobName }} />
    </RowGroup>
  );
}

function AlertDetails({ server, alert }: { server: Server; alert: Alert }) {
  const services = useServices();
  const jobName = getAlertJobName(alert);
  const job = useJobsStore((jobs) =>
    jobName === null ? undefined : jobs[server.id]?.get(jobName),
  );
  const group = findAlertGroup(useIncidentGroups(), alert.id);

  return (
    <>
      <ScrollBody onRefresh={() => pollServer(services, server.id)}>
        <ConnectionBanner server={server} />
        <AlertSummary alert={alert} group={group} />
        {job?.isRunning && <LiveLogLink server={server} job={job} />}
        {alert.type === 'run_failed' && (
          <FailureLogExcerpt server={server} jobName={alert.jobName} run={alert.run} />
        )}
        {group && <IncidentControls group={group} />}
        {alert.type === 'run_failed' && (
          <>
            <GroupedJobs server={server} jobName={alert.jobName} group={group} />
            <IncidentHistory alert={alert} />
          </>
        )}
        <RelatedRows alert={alert} />
      </ScrollBody>
      {job && <JobActions server={server} job={job} isCompact />}
    </>
  );
}

export function AlertScreen({ server, alertId }: { server: Server; alertId: string }) {
  const alert = useAlert(server.id, alertId);
  return (
    <Screen title={alert?.title ?? 'Alert'} subtitle={server.name} parentRoute="/alerts">
      {alert ? (
        <AlertDetails server={server} alert={alert} />
      ) : (
        <EmptyState
          icon="notifications-off-outline"
          title="This alert is no longer kept"
          message="Alerts are deleted 30 days after they resolve."
          action={{
            label: 'Open server',
            onPress: () => router.replace(getServerRoute(server.id)),
          }}
        />
      )}
    </Screen>
  );
}
