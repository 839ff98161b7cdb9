import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { openAlert } from '@/components/alerts/open-alert';
import { Button } from '@/components/ui/button';
import { ConfirmationModal } from '@/components/ui/confirmation-modal';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';
import { useActionDenial } from '@/hooks/use-action-denial';
import { rerunJobs } from '@/sync/incidents/rerun-jobs';
import type { IncidentGroup } from '@/types/incident';
import type { Server } from '@/types/server';
import { formatCount } from '@/utils/format';
import { getAlertJobName } from '@/utils/incidents/collect-incidents';
import { formatShortList, listJobNames } from '@/utils/incidents/incident-text';

import { RerunReport } from './rerun-report';

interface GroupedJobsProps {
  server: Server;
  /** The job whose alert is on screen. */
  jobName: string;
  /** Undefined once that job's incident has resolved. The report stays. */
  group: IncidentGroup | undefined;
}

function renderOtherJobs(group: IncidentGroup, shownJobName: string) {
  return group.flatMap(({ key, latestAlert }) => {
    const jobName = getAlertJobName(latestAlert);
    if (jobName === null || jobName === shownJobName) return [];
    return <ListRow key={key} title={jobName} onPress={() => openAlert(latestAlert)} />;
  });
}

export function GroupedJobs({ server, jobName, group }: GroupedJobsProps) {
  const services = useServices();
  const denial = useActionDenial(server, 'control');
  // A snapshot, so that a job that joins `group` while the dialog is open is not started.
  const [pendingJobNames, setPendingJobNames] = useState<string[]>([]);
  const rerun = useMutation({
    mutationFn: (names: string[]) => rerunJobs(services, server, names),
  });
  const jobCountText = formatCount(pendingJobNames.length, 'job');

  return (
    <>
      {rerun.data && <RerunReport serverId={server.id} results={rerun.data} />}
      {group && group.length > 1 && (
        <Section title={`${formatCount(group.length - 1, 'other job')} failed with the same error`}>
          <RowGroup>
            <ExpandableList
              rows={renderOtherJobs(group, jobName)}
              collapsedCount={3}
              subject="jobs"
            />
          </RowGroup>
          <Button
            label="Run all again"
            icon="play-forward"
            variant="secondary"
            isDisabled={denial !== null}
            isLoading={rerun.isPending}
            onPress={() => setPendingJobNames(listJobNames(group))}
          />
        </Section>
      )}
      <ConfirmationModal
        isOpen={pendingJobNames.length > 0}
        title={`Run ${jobCountText} again?`}
        message={`This starts ${formatShortList(pendingJobNames)} on ${server.name} now. A job that is already running is left alone.`}
        actionLabel={`Run ${jobCountText}`}
        onAccept={() => rerun.mutate(pendingJobNames)}
        onDismiss={() => setPendingJobNames([])}
      />
    </>
  );
}
