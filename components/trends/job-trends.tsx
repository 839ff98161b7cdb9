import { compact } from 'es-toolkit';
import { useState } from 'react';

import { ChartCard } from '@/components/charts/chart-card';
import { EmptyChartCard } from '@/components/charts/empty-chart-card';
import { QueryContent } from '@/components/ui/query-content';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useJobTrends } from '@/hooks/use-job-trends';
import { useClockValue } from '@/hooks/use-now';
import { useCluster } from '@/store/clusters-store';
import type { Chart } from '@/types/chart';
import type { Cluster } from '@/types/cluster';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import type { TrendDayCount } from '@/types/trend';
import { getDayStart } from '@/utils/trends/daily-totals';
import { buildTrendCharts } from '@/utils/trends/trend-charts';

import { DaemonTotalsCard } from './daemon-totals-card';
import { SlowRunRow } from './slow-run-row';

const PERIOD_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
] as const;

function describeLimits({ points }: Chart, cluster: Cluster | null): string {
  return compact([
    'Drag to read a day.',
    points.some(({ values }) => values[0] === null) && 'Gaps have no known runs.',
    points.some(({ isPartial }) => isPartial) && 'Hollow dots are partial days.',
    cluster?.isClustered && 'Other nodes’ runs may be missing.',
  ]).join(' ');
}

export function JobTrends({ server, job }: { server: Server; job: Job }) {
  const [dayCount, setDayCount] = useState<TrendDayCount>(7);
  const { days, runsQuery, daemonTotalsQuery } = useJobTrends(server, job);
  const today = useClockValue(getDayStart, server.id);
  const cluster = useCluster(server.id);

  // The owner reports only its last run, so no day of a peer's job is known to be complete.
  const knownDays =
    job.ownerPeerName === null ? days : days.map((day) => ({ ...day, isComplete: false }));
  const charts = buildTrendCharts(knownDays, dayCount, today);
  const lastChart = charts.at(-1);

  return (
    <Section title="Trends">
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {lastChart ? (
        <>
          <SlowRunRow
            serverId={server.id}
            jobName={job.name}
            runs={runsQuery.data ?? []}
            since={lastChart.points[0]?.at ?? today}
          />
          {charts.map((chart) => (
            <ChartCard key={`${chart.title}/${dayCount}`} chart={chart} />
          ))}
          <Text variant="footnote" color="muted">
            {describeLimits(lastChart, cluster)}
          </Text>
        </>
      ) : (
        <QueryContent query={runsQuery} subject="trends">
          {() => (
            <EmptyChartCard
              title={`No runs seen in the last ${dayCount} days`}
              message={
                job.ownerPeerName === null
                  ? 'Duration and success rate appear here after a run finishes.'
                  : `This job runs on ${job.ownerPeerName}, which keeps its history.`
              }
            />
          )}
        </QueryContent>
      )}
      {runsQuery.data && (
        <QueryContent query={daemonTotalsQuery} subject="the server’s totals">
          {(totals) => totals && <DaemonTotalsCard totals={totals} dayCount={dayCount} />}
        </QueryContent>
      )}
    </Section>
  );
}
