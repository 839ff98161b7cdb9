import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RUN_STATE_APPEARANCES } from '@/components/ui/status-appearances';
import { Text } from '@/components/ui/text';
import { SECOND_MS } from '@/constants/time';
import { useClockValue } from '@/hooks/use-now';
import type { Run } from '@/types/run';
import { formatDuration, formatRelativeTime } from '@/utils/format';
import { describeOutcomeWithNode, describeRunResult } from '@/utils/jobs/job-texts';

function describeTiming(run: Run, now: number): string {
  if (run.endedAt !== null) {
    return compact([describeRunResult(run), formatRelativeTime(run.endedAt, now)]).join(' · ');
  }
  if (run.startedAt === null) return 'In progress';
  const elapsedSeconds = Math.max(1, Math.round((now - run.startedAt) / SECOND_MS));
  return `${formatDuration(elapsedSeconds * SECOND_MS)} so far`;
}

export function RunHeadline({ serverId, run }: { serverId: string; run: Run }) {
  const timingText = useClockValue((now) => describeTiming(run, now), serverId);
  const { icon, tone } = RUN_STATE_APPEARANCES[run.state];
  return (
    <View testID="run-headline" className="flex-row items-center gap-2.5">
      <Icon name={icon} size={28} color={tone} />
      <View className="flex-1">
        <Text aria-live="polite" variant="label" color={tone}>
          {describeOutcomeWithNode(run)}
        </Text>
        <Text variant="footnote" color="muted">
          {timingText}
        </Text>
      </View>
    </View>
  );
}
