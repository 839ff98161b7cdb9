import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { useDisplayTone, useIsDataCached } from '@/components/ui/cached-data';
import { Icon } from '@/components/ui/icon';
import { RUN_STATE_APPEARANCES } from '@/components/ui/status-appearances';
import { Text } from '@/components/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useClockValue } from '@/hooks/use-now';
import type { Run } from '@/types/run';
import { formatRelativeTime, formatWholeSeconds } from '@/utils/format';
import { describeOutcomeWithNode, describeRunResult } from '@/utils/jobs/job-texts';

function describeTiming(run: Run, now: number): string {
  if (run.endedAt !== null) {
    return compact([describeRunResult(run), formatRelativeTime(run.endedAt, now)]).join(' · ');
  }
  if (run.startedAt === null) return 'In progress';
  return `${formatWholeSeconds(now - run.startedAt)} so far`;
}

export function RunHeadline({ serverId, run }: { serverId: string; run: Run }) {
  const timingText = useClockValue((now) => describeTiming(run, now), serverId);
  const appearance = RUN_STATE_APPEARANCES[run.state];
  const tone = useDisplayTone(appearance.tone);
  const mayHaveEnded = useIsDataCached() && run.state === 'running';
  return (
    <View testID="run-headline" className="flex-row items-center gap-2.5">
      <Icon name={appearance.icon} size={28} color={tone} />
      <View className="flex-1">
        <Text
          aria-live="polite"
          variant="label"
          color={tone}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {mayHaveEnded ? appearance.cachedLabel : describeOutcomeWithNode(run)}
        </Text>
        <Text variant="footnote" color="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {mayHaveEnded ? 'It may have ended since the last update' : timingText}
        </Text>
      </View>
    </View>
  );
}
