import { router } from 'expo-router';
import { View } from 'react-native';

import { getDisplayTone } from '@/components/ui/cached-data';
import { Card } from '@/components/ui/card';
import { RelativeTime } from '@/components/ui/relative-time';
import { HEALTH_APPEARANCES } from '@/components/ui/status-appearances';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { useIsOverServerLimit } from '@/hooks/use-action-denial';
import { useIsInContact } from '@/hooks/use-is-in-contact';
import { useServerState } from '@/hooks/use-server-state';
import { useJobs } from '@/store/jobs-store';
import type { Server } from '@/types/server';
import { formatCount } from '@/utils/format';
import { listHealthNotes } from '@/utils/health-notes';
import { getServerRoute } from '@/utils/routes';

const COUNTERS = [
  { key: 'failed', tone: 'danger' },
  { key: 'running', tone: 'info' },
  { key: 'late', tone: 'warning' },
] as const;

export function ServerCard({ server }: { server: Server }) {
  const state = useServerState(server);
  const notes = listHealthNotes(state, useJobs(server.id));
  const isReadOnly = useIsOverServerLimit(server.id);
  const isCached = !useIsInContact(server);
  const { lastSeenAt } = state.connection;

  return (
    <Card
      testID="server-card"
      className="gap-3"
      onPress={() => router.push(getServerRoute(server.id))}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" numberOfLines={2} className="max-w-full">
          {server.name}
        </Text>
        <StatusBadge {...HEALTH_APPEARANCES[state.health]} />
      </View>

      {lastSeenAt !== null && (
        <View className="flex-row flex-wrap gap-2">
          {COUNTERS.map(({ key, tone }) => (
            <View key={key} className="grow rounded-lg bg-screen px-3 py-2">
              <Text
                variant="title"
                color={state.jobCounts[key] > 0 ? getDisplayTone(tone, isCached) : 'muted'}
              >
                {state.jobCounts[key]}
                <Text variant="detail" color="muted">{` ${key}`}</Text>
              </Text>
            </View>
          ))}
        </View>
      )}

      {notes.length > 0 && <Text variant="detail">{notes.join('\n')}</Text>}

      {lastSeenAt === null ? (
        <Text variant="footnote" color="muted">
          No data yet
        </Text>
      ) : (
        <RelativeTime
          variant="footnote"
          timestamp={lastSeenAt}
          prefix={`${isReadOnly ? 'Read-only · ' : ''}${formatCount(state.jobCounts.total, 'job')} · Last updated `}
        />
      )}
    </Card>
  );
}
