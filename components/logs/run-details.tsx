import { JobResources } from '@/components/resources/job-resources';
import { RunTriggerCard } from '@/components/triggers/run-trigger-card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useJob } from '@/store/jobs-store';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import { formatExactTime } from '@/utils/format';

interface RunDetailsProps {
  server: Server;
  jobName: string;
  run: Run;
}

export function RunDetails({ server, jobName, run }: RunDetailsProps) {
  const job = useJob(server.id, jobName);
  return (
    <>
      {job && <RunTriggerCard server={server} job={job} run={run} />}
      <RowGroup>
        {run.startedAt !== null && (
          <ListRow icon="play-outline" title="Started" subtitle={formatExactTime(run.startedAt)} />
        )}
        {run.endedAt !== null && (
          <ListRow icon="flag-outline" title="Ended" subtitle={formatExactTime(run.endedAt)} />
        )}
      </RowGroup>
      {job && run.peerName === null && <JobResources server={server} job={job} run={run} />}
    </>
  );
}
