import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { DaemonTotals, TrendDayCount, WindowTotals } from '@/types/trend';
import { formatPercent } from '@/utils/charts/units';
import { formatDuration } from '@/utils/format';

function listMetrics(totals: WindowTotals): { label: string; text: string }[] {
  const { successRate, averageMs, worstMs, interruptedCount, cancelledCount } = totals;
  const createCount = (label: string, count: number) => ({
    label,
    text: count.toLocaleString('en-US'),
  });
  return compact([
    createCount('Successes', totals.succeededCount),
    createCount('Failures', totals.failedCount),
    interruptedCount > 0 && createCount('Cut off', interruptedCount),
    cancelledCount > 0 && createCount('Cancelled', cancelledCount),
    successRate !== null && { label: 'Success rate', text: formatPercent(100 * successRate) },
    averageMs !== null && { label: 'Average', text: formatDuration(averageMs) },
    worstMs !== null && { label: 'Longest', text: formatDuration(worstMs) },
  ]);
}

interface DaemonTotalsCardProps {
  totals: DaemonTotals;
  dayCount: TrendDayCount;
}

export function DaemonTotalsCard({ totals, dayCount }: DaemonTotalsCardProps) {
  const windowTotals = totals.windows[dayCount];
  const { succeededCount, failedCount, interruptedCount, cancelledCount } = windowTotals;
  if (succeededCount + failedCount + interruptedCount + cancelledCount === 0) return null;

  return (
    <Card testID="daemon-totals" className="gap-3">
      <Text variant="label">{`Server’s totals for ${dayCount} days`}</Text>
      <View className="flex-row flex-wrap gap-y-3">
        {listMetrics(windowTotals).map(({ label, text }) => (
          <View key={label} accessible className="min-w-[33%] pr-3">
            <Text variant="footnote" color="muted">
              {label}
            </Text>
            <Text variant="label">{text}</Text>
          </View>
        ))}
      </View>
      <Text variant="footnote" color="muted">
        {totals.isDurable
          ? 'Counted over the runs that the server still keeps.'
          : 'This server counts only its latest 50 runs since it started.'}
      </Text>
    </Card>
  );
}
