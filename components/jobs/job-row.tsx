import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { useIsDataCached } from '@/components/ui/cached-data';
import { JOB_STATUS_APPEARANCES } from '@/components/ui/status-appearances';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { useClockValue } from '@/hooks/use-now';
import type { RunSummary } from '@/types/run';
import type { BoardEntry } from '@/utils/jobs/board';
import { describeJobState, describeJobTiming } from '@/utils/jobs/job-texts';
import { getJobRoute } from '@/utils/routes';
import { isFailedState } from '@/utils/runs/run-state';

import { OutcomeStrip, STRIP_RUN_COUNT } from './outcome-strip';

function describeRecentRuns(runs: RunSummary[]): string | undefined {
  const latestRuns = runs.slice(-STRIP_RUN_COUNT);
  const failureCount = latestRuns.filter((run) => isFailedState(run.state)).length;
  return runs.length > 1
    ? `${failureCount} of the last ${latestRuns.length} runs failed`
    : undefined;
}

interface JobRowProps {
  serverId: string;
  entry: BoardEntry;
  /** Puts the status below the name. */
  isStacked: boolean;
}

export const JobRow = memo(function JobRow({ serverId, entry, isStacked }: JobRowProps) {
  const { job, tags } = entry;
  const isCached = useIsDataCached();
  const stateText = useClockValue((now) => describeJobState(job, now, isCached), serverId);
  const timingText = useClockValue((now) => describeJobTiming(job, now, isCached), serverId);
  const appearance = JOB_STATUS_APPEARANCES[job.status];
  const isUnhealthy = appearance.tone === 'danger' || appearance.tone === 'warning';

  return (
    <Pressable
      role="button"
      testID="job-row"
      accessibilityHint={describeRecentRuns(job.recentRuns)}
      onPress={() => router.push(getJobRoute(serverId, job.name))}
      className="mx-4 mb-2 gap-1 rounded-xl bg-card px-4 py-3 active:opacity-70"
    >
      <View className={isStacked ? 'items-start gap-1' : 'flex-row items-center gap-2'}>
        <Text variant="label" numberOfLines={2} className={isStacked ? 'w-full' : 'flex-1'}>
          {job.name}
        </Text>
        <StatusBadge {...appearance} />
      </View>
      <Text variant="detail" color={isUnhealthy ? appearance.tone : 'muted'}>
        {stateText}
      </Text>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
        <Text
          variant="footnote"
          color="muted"
          className={tags.length > 0 ? 'w-full' : 'max-w-full grow'}
        >
          {timingText}
        </Text>
        {tags.length > 0 && (
          <Text variant="footnote" color="link" numberOfLines={1} className="flex-1">
            {tags.map((tag) => `#${tag}`).join('  ')}
          </Text>
        )}
        {job.recentRuns.length > 0 && <OutcomeStrip runs={job.recentRuns} />}
      </View>
    </Pressable>
  );
});
