import { View } from 'react-native';

import { HEALTH_APPEARANCES } from '@/components/ui/status-appearances';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { UNREACHABLE_FAILURE_COUNT } from '@/constants/limits';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useClockValue } from '@/hooks/use-now';
import { useServerState } from '@/hooks/use-server-state';
import type { Server } from '@/types/server';
import { isDataCurrent, isPartialView, type ServerState } from '@/utils/health';
import { describePartialView } from '@/utils/health-notes';

function describeConnection({ connection, pollSeconds }: ServerState, now: number): string {
  if (isDataCurrent(connection, pollSeconds, now)) return 'Connected';
  return connection.failureCount >= UNREACHABLE_FAILURE_COUNT ? 'Not connected' : 'Connecting';
}

export function ConnectionHeader({ server }: { server: Server }) {
  const state = useServerState(server);
  const connectionLabel = useClockValue((now) => describeConnection(state, now));

  return (
    <View testID="connection-header" className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusBadge {...HEALTH_APPEARANCES[state.health]} />
        <Text
          variant="detail"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color="muted"
          className="max-w-full"
        >
          {`${connectionLabel} · every ${server.pollSeconds} s`}
        </Text>
      </View>
      {state.connection.lastSeenAt !== null && isPartialView(state) && (
        <Text variant="detail" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color="warning">
          {`Partial view. ${describePartialView(state)}`}
        </Text>
      )}
    </View>
  );
}
