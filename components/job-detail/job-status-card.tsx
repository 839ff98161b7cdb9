import { compact, uniq } from 'es-toolkit';
import { View } from 'react-native';

import { useIsDataCached } from '@/components/ui/cached-data';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { ToggleableTime } from '@/components/ui/relative-time';
import { JOB_STATUS_APPEARANCES } from '@/components/ui/status-appearances';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/constants/theme';
import { useClockValue } from '@/hooks/use-now';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import { describeSlaBreach } from '@/utils/alerts/events';
import { formatDuration } from '@/utils/format';
import { JOB_STATUS_ORDER } from '@/utils/job-status';
import { hasStatus } from '@/utils/jobs/board';
import {
  describeJobHeadline,
  describeNextRun,
  describeOutcomeWithNode,
  describeRunResult,
} from '@/utils/jobs/job-texts';

function StatusLine({
  icon,
  text,
  color = 'muted',
}: {
  icon: IconName;
  text: string;
  color?: ColorToken;
}) {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={16} color={color} />
      <Text variant="detail" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function describeRetry({ attempt, maxAttempts }: NonNullable<Job['retry']>): string {
  return maxAttempts === null ? `On retry ${attempt}` : `On retry ${attempt} of ${maxAttempts}`;
}

function describeLastRun(run: Run, headline: string): string {
  const outcome = describeOutcomeWithNode(run);
  if (outcome === headline) return describeRunResult(run);
  return compact([
    `Last run: ${outcome}`,
    run.durationMs !== null && formatDuration(run.durationMs),
  ]).join(' · ');
}

interface JobStatusCardProps {
  serverId: string;
  job: Job;
  /** The failure behind a failed status, and otherwise the last run. */
  run: Run | null;
}

export function JobStatusCard({ serverId, job, run }: JobStatusCardProps) {
  const nextRunText = useClockValue((now) => describeNextRun(job, now), serverId);
  const statuses = uniq([
    job.status,
    ...JOB_STATUS_ORDER.filter((status) => hasStatus(job, status)),
  ]);
  const headline = describeJobHeadline(job, run, useIsDataCached());
  const breachTexts = job.slaBreaches.map(describeSlaBreach).filter((text) => text !== headline);
  const runText = run && describeLastRun(run, headline);

  return (
    <Card testID="job-status" className="gap-2 pt-2">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full flex-row flex-wrap gap-1.5 py-2">
          {statuses.map((status) => (
            <StatusBadge key={status} {...JOB_STATUS_APPEARANCES[status]} />
          ))}
        </View>
        {run && run.endedAt !== null && (
          <ToggleableTime prefix="Last run " timestamp={run.endedAt} serverId={serverId} />
        )}
      </View>
      <Text variant="title" className="-mt-1">
        {headline}
      </Text>
      {breachTexts.map((text) => (
        <StatusLine key={text} icon="warning-outline" color="warning" text={text} />
      ))}
      {runText ? <StatusLine icon="timer-outline" text={runText} /> : null}
      <StatusLine
        icon={job.pause ? 'pause-circle-outline' : 'calendar-outline'}
        color={job.pause ? 'foreground' : 'muted'}
        text={compact([nextRunText, job.pause?.note]).join(' · ')}
      />
      {job.retry && <StatusLine icon="repeat" text={describeRetry(job.retry)} />}
    </Card>
  );
}
