import { format } from 'date-fns/format';
import { router } from 'expo-router';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import type { Run } from '@/types/run';
import { formatDuration } from '@/utils/format';
import { getRunTimestamp } from '@/utils/runs/run-identity';
import { getRunRoute } from '@/utils/runs/run-route';
import { getUsualDuration } from '@/utils/trends/usual-duration';

interface SlowRunRowProps {
  serverId: string;
  jobName: string;
  /** Oldest first. */
  runs: Run[];
  since: number;
}

/** Links to the latest run that ended after `since` and was much slower than usual. */
export function SlowRunRow({ serverId, jobName, runs, since }: SlowRunRowProps) {
  const usual = getUsualDuration(runs);
  if (!usual) return null;
  const slowRuns = runs.filter(
    (run) => (run.endedAt ?? 0) >= since && (run.durationMs ?? 0) > usual.slowThresholdMs,
  );
  const run = slowRuns.at(-1);
  if (!run) return null;

  const startText = format(getRunTimestamp(run), 'EEE d MMM, HH:mm');
  return (
    <RowGroup>
      <ListRow
        icon="speedometer-outline"
        iconColor="warning"
        title={`${slowRuns.length === 1 ? 'One run was' : `${slowRuns.length} runs were`} much slower than usual`}
        subtitle={`${startText} took ${formatDuration(run.durationMs ?? 0)}. It usually takes ${formatDuration(usual.medianMs)}.`}
        onPress={() => router.push(getRunRoute(serverId, jobName, run))}
      />
    </RowGroup>
  );
}
