import { View } from 'react-native';

import { MeterBar } from '@/components/ui/meter-bar';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/constants/theme';
import { useIsLayoutStacked } from '@/hooks/use-is-layout-stacked';
import type { NodeLoad } from '@/types/cluster';
import { formatBytes, formatCount } from '@/utils/format';

const HIGH_LOAD_PERCENT = 90;

interface LoadMeterProps {
  label: string;
  percent: number;
  detail: string | null;
  color: ColorToken;
  isStale: boolean;
}

function LoadMeter({ label, percent, detail, color, isStale }: LoadMeterProps) {
  const isStacked = useIsLayoutStacked();
  const currentColor = percent >= HIGH_LOAD_PERCENT ? 'warning' : color;
  return (
    <View className={isStacked ? 'gap-1' : 'flex-1 gap-1'}>
      <View className="flex-row items-baseline justify-between">
        <Text variant="footnote" color="muted" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Text variant="bodyStrong" color={isStale ? 'muted' : 'foreground'}>
          {`${Math.round(percent)}%`}
        </Text>
      </View>
      <MeterBar fraction={percent / 100} color={isStale ? 'muted' : currentColor} />
      {detail !== null && (
        <Text variant="footnote" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

function describeMemory({ memoryUsedBytes, memoryTotalBytes }: NodeLoad): string | null {
  if (memoryUsedBytes === null || memoryTotalBytes === null) return null;
  return `${formatBytes(memoryUsedBytes)} of ${formatBytes(memoryTotalBytes)}`;
}

export function LoadMeters({ load, isStale }: { load: NodeLoad | null; isStale: boolean }) {
  const isStacked = useIsLayoutStacked();
  // The daemon drops a lost peer's load after a few gossip rounds.
  if (load === null && isStale) return null;
  if (load === null) {
    return (
      <Text variant="detail" color="muted">
        This node does not share its CPU and memory
      </Text>
    );
  }
  const coreText = load.cpuCount === null ? null : formatCount(load.cpuCount, 'core');
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-4'}>
      <LoadMeter
        label="CPU"
        percent={load.cpuPercent}
        detail={coreText}
        color="info"
        isStale={isStale}
      />
      <LoadMeter
        label="Memory"
        percent={load.memoryPercent}
        detail={describeMemory(load)}
        color="link"
        isStale={isStale}
      />
    </View>
  );
}
