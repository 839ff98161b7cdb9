import { sum } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format';
import { getJobRoute } from '@/utils/routes';
import type { Heatmap } from '@/utils/schedule/heatmap';
import { formatCell } from '@/utils/schedule/week-grid';

import { HeatmapCellDetails } from './heatmap-cell-details';
import { HeatmapGrid } from './heatmap-grid';

interface HeatmapCardProps {
  serverId: string;
  title: string;
  unit: 'run' | 'failure';
  heatmap: Heatmap;
  /** Says what the counts omit. */
  omissionNote: string | null;
}

export function HeatmapCard({ serverId, title, unit, heatmap, omissionNote }: HeatmapCardProps) {
  const [cell, setCell] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openCell(selectedCell: number): void {
    setCell(selectedCell);
    setIsSheetOpen(true);
  }

  function openJob(jobName: string): void {
    setIsSheetOpen(false);
    router.push(getJobRoute(serverId, jobName));
  }

  return (
    <Card testID="heatmap-card" className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View
          className={`h-2 w-2 rounded-full ${unit === 'failure' ? 'bg-danger' : 'bg-accent'}`}
        />
        <Text role="heading" variant="bodyStrong" className="grow">
          {title}
        </Text>
        <Text variant="title">{formatCount(sum(heatmap.counts), unit)}</Text>
      </View>
      <HeatmapGrid
        counts={heatmap.counts}
        color={unit === 'failure' ? 'danger' : 'accent'}
        selectedCell={isSheetOpen ? cell : null}
        onSelect={openCell}
      />
      <Text variant="footnote" color="muted">
        Tap an hour to see its jobs. {omissionNote}
      </Text>
      <Sheet isOpen={isSheetOpen} title={formatCell(cell)} onClose={() => setIsSheetOpen(false)}>
        <HeatmapCellDetails
          heatmap={heatmap}
          cell={cell}
          unit={unit}
          onCellChange={setCell}
          onJobPress={openJob}
        />
      </Sheet>
    </Card>
  );
}
