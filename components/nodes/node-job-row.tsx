import { router } from 'expo-router';

import { BadgedRow } from '@/components/ui/badged-row';
import { Card } from '@/components/ui/card';
import { RelativeTime } from '@/components/ui/relative-time';
import { JOB_STATUS_APPEARANCES } from '@/components/ui/status-appearances';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import type { NodeJobEntry } from '@/utils/nodes/node-jobs';
import { getJobRoute } from '@/utils/routes';
import { describeRunOutcome } from '@/utils/runs/run-outcome';

interface NodeJobRowProps {
  /** The server on which the row opens the job. */
  serverId: string;
  entry: NodeJobEntry;
  isStale: boolean;
}

export function NodeJobRow({
  serverId,
  entry: { name, status, lastRun },
  isStale,
}: NodeJobRowProps) {
  // A failure stays true when the node is lost. Any other status may have changed.
  const hasKnownStatus = status !== null && (!isStale || status === 'failed');
  return (
    <Card
      testID="node-job-row"
      className="mb-2 flex-row items-center gap-2 py-3"
      onPress={() => router.push(getJobRoute(serverId, name))}
    >
      <BadgedRow badge={hasKnownStatus && <StatusBadge {...JOB_STATUS_APPEARANCES[status]} />}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {lastRun?.endedAt ? (
          <RelativeTime
            prefix={`${describeRunOutcome(lastRun)} · `}
            timestamp={lastRun.endedAt}
            serverId={serverId}
          />
        ) : (
          <Text variant="detail" color="muted">
            No finished run on this node
          </Text>
        )}
      </BadgedRow>
    </Card>
  );
}
