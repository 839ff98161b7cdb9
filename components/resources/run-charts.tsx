import { compact } from 'es-toolkit';

import { ChartCard } from '@/components/charts/chart-card';
import { EmptyChartCard } from '@/components/charts/empty-chart-card';
import { QueryContent } from '@/components/ui/query-content';
import { Text } from '@/components/ui/text';
import { useRecordedResources } from '@/hooks/use-job-resources';
import type { Job } from '@/types/job';
import type { RunResources } from '@/types/resources';
import type { Server } from '@/types/server';
import { buildRunCharts } from '@/utils/charts/sample-charts';
import { formatBytes, formatDuration } from '@/utils/format';
import { findRunResources, type RunTimes } from '@/utils/runs/resource-runs';

export interface RunChartsProps {
  server: Server;
  job: Job;
  run: RunTimes;
  /** The runs whose samples are already loaded. */
  latestRuns: RunResources[];
  /** False if `latestRuns` may be out of date. */
  isCurrent: boolean;
}

function listTotals({ cpuTimeMs, peakMemoryBytes }: RunResources): string[] {
  return compact([
    cpuTimeMs !== null && `CPU time ${formatDuration(cpuTimeMs)}.`,
    peakMemoryBytes !== null && `Peak memory ${formatBytes(peakMemoryBytes)}.`,
  ]);
}

function SampleCharts({ resources, isLive }: { resources?: RunResources; isLive: boolean }) {
  if (!resources?.samples.length) {
    const message = resources
      ? ['The server kept only its totals.', ...listTotals(resources)].join(' ')
      : 'It was too short to measure, was not monitored, or is no longer kept.';
    return <EmptyChartCard title="No samples for this run" message={message} />;
  }
  return (
    <>
      {buildRunCharts(resources, isLive).map((chart) => (
        <ChartCard key={`${chart.title}/${resources.startedAt}`} chart={chart} />
      ))}
      <Text variant="footnote" color="muted">
        {[...listTotals(resources), '100% CPU is one full core.'].join(' ')}
      </Text>
    </>
  );
}

function RecordedRunCharts({ server, job, run }: RunChartsProps) {
  const query = useRecordedResources(server, job, run);
  return (
    <QueryContent query={query} subject="this run’s samples">
      {(runs) => <SampleCharts resources={findRunResources(runs, run)} isLive={false} />}
    </QueryContent>
  );
}

export function RunCharts(props: RunChartsProps) {
  const { run, latestRuns, isCurrent } = props;
  const resources = findRunResources(latestRuns, run);
  const isRunning = run.endedAt === null;

  if (isRunning && !resources?.samples.length) {
    return (
      <EmptyChartCard
        title="No samples yet"
        message="They appear as the server measures this run."
      />
    );
  }
  if (!resources) return <RecordedRunCharts {...props} />;
  return (
    <SampleCharts
      resources={resources}
      isLive={isRunning && resources.endedAt === null && isCurrent}
    />
  );
}
