import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MeterBar } from '@/components/ui/meter-bar';
import { Text } from '@/components/ui/text';
import { useCalendarProgressStore } from '@/store/calendar-store';
import { formatCount } from '@/utils/format';

/** Shows the running write's progress in place of `children`. */
export function CalendarProgress({ children }: { children: ReactNode }) {
  const progress = useCalendarProgressStore((state) => state.progress);
  if (!progress) return children;

  const { doneCount, totalCount, stop } = progress;
  return (
    <View className="gap-3">
      <View
        role="progressbar"
        accessible
        aria-label="Updating the calendar"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={doneCount}
      >
        <MeterBar fraction={doneCount / totalCount} color="link" />
      </View>
      <Text variant="detail" color="muted">
        {doneCount.toLocaleString('en-US')} of {formatCount(totalCount, 'change')}
      </Text>
      <Button variant="secondary" label="Stop" onPress={stop} />
    </View>
  );
}
