import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { MeterBar } from '@/components/ui/meter-bar';
import { Text } from '@/components/ui/text';
import { SECOND_MS } from '@/constants/time';
import { useIsInContact } from '@/hooks/use-is-in-contact';
import { useNow } from '@/hooks/use-now';
import { useRunningRun } from '@/hooks/use-running-run';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { formatDuration, formatWholeSeconds } from '@/utils/format';
import { getUsualDuration, type UsualDuration } from '@/utils/trends/usual-duration';

function describeProgress(elapsedMs: number, usual: UsualDuration | null): string {
  if (usual === null) return 'Too few successful runs to know how long it usually takes';
  if (elapsedMs > usual.slowThresholdMs) return 'Much slower than usual';
  return elapsedMs > usual.medianMs
    ? `${formatWholeSeconds(elapsedMs - usual.medianMs)} longer than usual`
    : `About ${formatWholeSeconds(usual.medianMs - elapsedMs)} to go`;
}

interface ElapsedTimeCardProps {
  serverId: string;
  startedAt: number;
  usual: UsualDuration | null;
}

function ElapsedTimeCard({ serverId, startedAt, usual }: ElapsedTimeCardProps) {
  const elapsedMs = useNow(SECOND_MS, serverId) - startedAt;
  const isSlow = usual !== null && elapsedMs > usual.slowThresholdMs;
  return (
    <Card testID="run-progress" className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{`${formatWholeSeconds(elapsedMs)} so far`}</Text>
        {usual && (
          <Text variant="detail" color="muted">{`Usually ${formatDuration(usual.medianMs)}`}</Text>
        )}
      </View>
      {usual && (
        <MeterBar
          fraction={elapsedMs / Math.max(usual.medianMs, 1)}
          color={isSlow ? 'warning' : 'info'}
        />
      )}
      <Text variant="detail" color={isSlow ? 'warning' : 'muted'}>
        {describeProgress(elapsedMs, usual)}
      </Text>
    </Card>
  );
}

/** Renders nothing while the server is out of contact, because the run may have ended. */
export function RunProgress({ server, job }: { server: Server; job: Job }) {
  const startedAt = useRunningRun(server, job)?.startedAt ?? null;
  const isInContact = useIsInContact(server);
  if (!job.isRunning || !isInContact) return null;

  const usual = getUsualDuration(job.recentRuns);
  if (startedAt !== null) {
    return <ElapsedTimeCard serverId={server.id} startedAt={startedAt} usual={usual} />;
  }
  if (usual === null) return null;
  return (
    <Card testID="run-progress">
      <Text variant="label">{`Usually takes ${formatDuration(usual.medianMs)}`}</Text>
      <Text variant="detail" color="muted">
        The server has not said when this run started
      </Text>
    </Card>
  );
}
