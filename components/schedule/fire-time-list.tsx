import { View } from 'react-native';

import { RelativeTime } from '@/components/ui/relative-time';
import { Text } from '@/components/ui/text';
import { formatWallClock, formatWallDate, toWallTime } from '@/utils/cron/wall-time';

interface FireTimeListProps {
  fires: readonly number[];
  zone: string;
  /** Pass it for times on that daemon's clock. */
  serverId?: string;
}

export function FireTimeList({ fires, zone, serverId }: FireTimeListProps) {
  return (
    <View role="list" aria-label="Next times" className="gap-2.5">
      {fires.map((fire) => {
        const wallTime = toWallTime(fire, zone);
        return (
          <View
            key={fire}
            role="listitem"
            accessible
            className="flex-row flex-wrap items-baseline gap-x-3"
          >
            <Text variant="code">{formatWallClock(wallTime)}</Text>
            <Text variant="detail" className="grow">
              {formatWallDate(wallTime)}
            </Text>
            <RelativeTime timestamp={fire} serverId={serverId} />
          </View>
        );
      })}
    </View>
  );
}
