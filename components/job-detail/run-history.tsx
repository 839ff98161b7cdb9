import type { UseQueryResult } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';

import { useDisplayTone } from '@/components/ui/cached-data';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { QueryContent } from '@/components/ui/query-content';
import { Section } from '@/components/ui/section';
import { RUN_STATE_APPEARANCES } from '@/components/ui/status-appearances';
import { useClockValue } from '@/hooks/use-now';
import { findRunLog, useKeptLogs } from '@/store/kept-logs-store';
import type { Run } from '@/types/run';
import { formatDuration, formatRelativeTime } from '@/utils/format';
import { describeOutcomeWithNode, formatShortTime } from '@/utils/jobs/job-texts';
import { getRunTimestamp } from '@/utils/runs/run-identity';
import { getRunRoute } from '@/utils/runs/run-route';

const COLLAPSED_RUN_COUNT = 5;

interface RunRowProps {
  serverId: string;
  jobName: string;
  run: Run;
}

function RunRow({ serverId, jobName, run }: RunRowProps) {
  const timestamp = getRunTimestamp(run);
  const timeText = useClockValue(
    (now) => `${formatRelativeTime(timestamp, now)} · ${formatShortTime(timestamp, now)}`,
    serverId,
  );
  const keptLog = findRunLog(useKeptLogs(serverId), jobName, run);
  const { icon, tone } = RUN_STATE_APPEARANCES[run.state];
  const iconColor = useDisplayTone(tone);
  return (
    <ListRow
      testID="run-row"
      icon={icon}
      iconColor={iconColor}
      title={describeOutcomeWithNode(run)}
      subtitle={compact([timeText, keptLog?.lines.length && 'Log kept']).join(' · ')}
      value={run.durationMs === null ? undefined : formatDuration(run.durationMs)}
      onPress={() => router.push(getRunRoute(serverId, jobName, run))}
    />
  );
}

interface RunHistoryProps extends Omit<RunRowProps, 'run'> {
  /** Newest first. It has the last run even while `query` has no data. */
  runs: Run[];
  query: UseQueryResult<Run[]>;
}

export function RunHistory({ runs, query, ...rowProps }: RunHistoryProps) {
  const rows = runs.map((run) => (
    <RunRow key={`${run.peerName}:${run.startedAt}:${run.endedAt}`} run={run} {...rowProps} />
  ));

  return (
    <Section title="History">
      {runs.length > 0 && (
        <RowGroup>
          <ExpandableList rows={rows} collapsedCount={COLLAPSED_RUN_COUNT} subject="runs" />
        </RowGroup>
      )}
      <QueryContent query={query} subject="the history">
        {() =>
          runs.length === 0 && (
            <RowGroup>
              <ListRow
                icon="time-outline"
                title="No finished runs"
                subtitle="Each run appears here when it ends."
              />
            </RowGroup>
          )
        }
      </QueryContent>
    </Section>
  );
}
