import { router } from 'expo-router';
import { useState } from 'react';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MINUTE_MS } from '@/constants/time';
import { useNow } from '@/hooks/use-now';
import { useScheduledJobs } from '@/hooks/use-scheduled-jobs';
import { useClustersStore } from '@/store/clusters-store';
import type { Server } from '@/types/server';
import { getPhoneZone } from '@/utils/cron/wall-time';
import { formatCount } from '@/utils/format';
import { buildScheduledHeatmap, type ScheduledHeatmap } from '@/utils/schedule/heatmap';
import { findQuietestSlot } from '@/utils/schedule/quietest-slot';
import { getSandboxRoute } from '@/utils/schedule/sandbox-route';
import { formatCell } from '@/utils/schedule/week-grid';

import { ActivityHeatmap } from './activity-heatmap';
import { HeatmapCard } from './heatmap-card';
import { ZoneRow } from './zone-row';

/** Every zone's hours start on a quarter hour of UTC. */
const CLOCK_RESOLUTION_MS = 15 * MINUTE_MS;

const MODES = [
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'runs', label: 'Past runs' },
  { value: 'failures', label: 'Failures' },
] as const;

function describeOmittedJobs({ unpredictableJobs }: ScheduledHeatmap): string | null {
  if (unpredictableJobs.length === 0) return null;
  return `Left out: ${formatCount(unpredictableJobs.length, 'job')} whose times cannot be predicted.`;
}

function QuietestSlotRow({ heatmap, zone }: { heatmap: ScheduledHeatmap; zone: string }) {
  const { cell, minute, expression } = findQuietestSlot(heatmap);
  const count = heatmap.counts[cell] ?? 0;
  return (
    <ListRow
      icon="moon-outline"
      title={`Quietest slot: ${formatCell(cell, minute)}`}
      subtitle={
        count === 0 ? 'Nothing starts in that hour' : `${formatCount(count, 'run')} in that hour`
      }
      onPress={() => router.push(getSandboxRoute({ expression, zone }))}
    />
  );
}

export function HeatmapSection({ server }: { server: Server }) {
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('scheduled');
  const [zone, setZone] = useState(getPhoneZone);
  const now = useNow(CLOCK_RESOLUTION_MS, server.id);
  const isClustered = useClustersStore((clusters) => clusters[server.id]?.isClustered);
  const jobs = useScheduledJobs()[server.id];
  const heatmap = buildScheduledHeatmap(jobs ?? [], zone, now);

  return (
    <Section
      title="Heatmap"
      footer={
        isClustered && mode !== 'scheduled'
          ? 'Runs on the cluster’s other nodes may be missing.'
          : undefined
      }
    >
      <SegmentedControl label="Heatmap data" options={MODES} value={mode} onChange={setMode} />
      {mode === 'scheduled' ? (
        <HeatmapCard
          serverId={server.id}
          title="Next 7 days"
          unit="run"
          heatmap={heatmap}
          omissionNote={describeOmittedJobs(heatmap)}
        />
      ) : (
        <ActivityHeatmap
          server={server}
          zone={zone}
          now={now}
          isFailuresOnly={mode === 'failures'}
        />
      )}
      <RowGroup>
        <ZoneRow zone={zone} onChange={setZone} />
        <QuietestSlotRow heatmap={heatmap} zone={zone} />
      </RowGroup>
    </Section>
  );
}
