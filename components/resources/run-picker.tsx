import { format } from 'date-fns/format';
import { View } from 'react-native';

import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import type { RunTimes } from '@/utils/runs/resource-runs';

interface RunPickerProps {
  /** Oldest first. */
  runs: RunTimes[];
  /** An element of `runs`. */
  run: RunTimes;
  isCurrent: boolean;
  onChange: (run: RunTimes | undefined) => void;
}

export function RunPicker({ runs, run, isCurrent, onChange }: RunPickerProps) {
  const runIndex = runs.indexOf(run);
  return (
    <View testID="run-picker" className="flex-row items-center rounded-lg border border-line">
      <IconOnlyButton
        icon="chevron-back"
        label="Chart the previous run"
        isDisabled={runIndex === 0}
        onPress={() => onChange(runs[runIndex - 1])}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2 py-1">
        {run.endedAt === null && isCurrent && <StatusBadge label="Live" icon="pulse" tone="info" />}
        <Text aria-live="polite" variant="bodyStrong" className="text-center">
          {run.startedAt === null ? 'Latest run' : format(run.startedAt, 'd MMM, HH:mm:ss')}
        </Text>
      </View>
      <IconOnlyButton
        icon="chevron-forward"
        label="Chart the next run"
        isDisabled={runIndex === runs.length - 1}
        onPress={() => onChange(runs[runIndex + 1])}
      />
    </View>
  );
}
