import { View } from 'react-native';

import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { HOUR_MS } from '@/constants/time';
import { formatWallClock, formatWallDate } from '@/utils/cron/wall-time';
import { formatCount } from '@/utils/format';
import type { Heatmap } from '@/utils/schedule/heatmap';
import { getCellRange, HOURS_PER_DAY, wrapCell } from '@/utils/schedule/week-grid';

interface HeatmapCellDetailsProps {
  heatmap: Heatmap;
  cell: number;
  /** The singular of what is counted. */
  unit: string;
  onCellChange: (cell: number) => void;
  onJobPress: (jobName: string) => void;
}

export function HeatmapCellDetails({
  heatmap,
  cell,
  unit,
  onCellChange,
  onJobPress,
}: HeatmapCellDetailsProps) {
  const { wallStart } = getCellRange(heatmap.grid, cell);
  const cellJobs = heatmap.listCellJobs(cell);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Stepper
          unit="day"
          value={formatWallDate(wallStart, 'd MMM')}
          onStep={(direction) => onCellChange(wrapCell(cell + direction * HOURS_PER_DAY))}
        />
        <Stepper
          unit="hour"
          value={`${formatWallClock(wallStart)}–${formatWallClock(wallStart + HOUR_MS)}`}
          onStep={(direction) => onCellChange(wrapCell(cell + direction))}
        />
      </View>
      {cellJobs.length === 0 && <Text color="muted">No {unit}s in this hour.</Text>}
      <RowGroup>
        <ExpandableList
          collapsedCount={20}
          subject="jobs"
          rows={cellJobs.map(({ jobName, count }) => (
            <ListRow
              key={jobName}
              title={jobName}
              value={formatCount(count, unit)}
              onPress={() => onJobPress(jobName)}
            />
          ))}
        />
      </RowGroup>
    </>
  );
}
