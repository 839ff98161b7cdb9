import { uniqWith } from 'es-toolkit';
import { useState } from 'react';

import { EmptyChartCard } from '@/components/charts/empty-chart-card';
import { ConfigSnippet } from '@/components/ui/config-snippet';
import { QueryContent } from '@/components/ui/query-content';
import { Section } from '@/components/ui/section';
import { useIsInContact } from '@/hooks/use-is-in-contact';
import { useLatestResources } from '@/hooks/use-job-resources';
import { useJobRuns } from '@/hooks/use-job-runs';
import type { Job } from '@/types/job';
import type { ResourceHistory } from '@/types/resources';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import { hasSameStart, type RunTimes } from '@/utils/runs/resource-runs';

import { RunCharts, type RunChartsProps } from './run-charts';
import { RunPicker } from './run-picker';

function MonitoringOffCard() {
  return (
    <EmptyChartCard
      title="Monitoring is off for this job"
      message="To chart its CPU and memory from the next run on, add this line to the job in the server’s config."
    >
      <ConfigSnippet text="monitorResources: true" />
    </EmptyChartCard>
  );
}

/** Follows the newest run until the user steps to an earlier one. */
function RunBrowser(props: Omit<RunChartsProps, 'run'>) {
  const { server, job, latestRuns, isCurrent } = props;
  const [selectedRun, setSelectedRun] = useState<RunTimes>();
  const listedRuns = useJobRuns(server, job).data ?? [];
  const startedRuns = listedRuns.filter((listedRun) => listedRun.startedAt !== null);
  const runs = uniqWith<RunTimes>([...startedRuns, ...latestRuns], hasSameStart);
  const run =
    runs.find((candidate) => selectedRun && hasSameStart(candidate, selectedRun)) ?? runs.at(-1);

  if (!run) {
    const message =
      job.ownerPeerName === null
        ? 'The charts appear when this job next runs.'
        : `This job runs on ${job.ownerPeerName}, which keeps its samples.`;
    return <EmptyChartCard title="No samples yet" message={message} />;
  }
  return (
    <>
      <RunPicker
        runs={runs}
        run={run}
        isCurrent={isCurrent}
        onChange={(nextRun) => setSelectedRun(nextRun === runs.at(-1) ? undefined : nextRun)}
      />
      <RunCharts {...props} run={run} />
    </>
  );
}

/** Shows the charts of `run`, or lets the user choose a run if there is none. */
export function JobResources({ server, job, run }: { server: Server; job: Job; run?: Run }) {
  const query = useLatestResources(server, job);
  const isCurrent = useIsInContact(server) && !query.isError;

  function renderHistory({ isMonitored, runs }: ResourceHistory) {
    if (!isMonitored && runs.length === 0) return <MonitoringOffCard />;
    const props = { server, job, latestRuns: runs, isCurrent };
    return (
      <>
        {run ? <RunCharts {...props} run={run} /> : <RunBrowser {...props} />}
        {!isMonitored && <MonitoringOffCard />}
      </>
    );
  }

  return (
    <Section title="CPU and memory">
      <QueryContent query={query} subject="CPU and memory">
        {renderHistory}
      </QueryContent>
    </Section>
  );
}
