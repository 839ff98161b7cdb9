import { useState } from 'react';
import { Pressable } from 'react-native';

import { useClockValue } from '@/hooks/use-now';
import { formatExactTime, formatRelativeTime } from '@/utils/format';

import { Text, type TextProps } from './text';

interface RelativeTimeProps extends TextProps {
  timestamp: number;
  /** Pass it for a timestamp on that daemon's clock. */
  serverId?: string;
  /** Includes its trailing space, as in `"Updated "`. */
  prefix?: string;
}

/** Self-updating text such as "4 min ago", for use inside a pressable row. */
export function RelativeTime({
  timestamp,
  serverId,
  prefix = '',
  ...textProps
}: RelativeTimeProps) {
  const relativeTime = useClockValue((now) => formatRelativeTime(timestamp, now), serverId);
  return (
    <Text variant="detail" color="muted" {...textProps}>
      {prefix + relativeTime}
    </Text>
  );
}

/** A relative time that a tap switches to the exact time. */
export function ToggleableTime(props: RelativeTimeProps) {
  const { timestamp, prefix = '', variant = 'detail', color = 'muted' } = props;
  const [isExact, setIsExact] = useState(false);
  return (
    <Pressable
      role="button"
      accessibilityHint="Switches between relative and exact time"
      onPress={() => setIsExact(!isExact)}
      className="min-h-11 min-w-11 shrink justify-center active:opacity-70"
    >
      {isExact ? (
        <Text variant={variant} color={color}>
          {prefix + formatExactTime(timestamp)}
        </Text>
      ) : (
        <RelativeTime {...props} />
      )}
    </Pressable>
  );
}
