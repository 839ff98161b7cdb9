import { QueryContent } from '@/components/ui/query-content';
import { MINUTE_MS } from '@/constants/time';
import { useDaemonQuery } from '@/hooks/use-daemon-query';
import { fetchActivity } from '@/services/daemon/activity';
import { useJobsStore } from '@/store/jobs-store';
import type { JobActivity } from '@/types/schedule';
import type { Server } from '@/types/server';
import { formatCount } from '@/utils/format';
import { buildActivityHeatmap } from '@/utils/schedule/heatmap';

import { HeatmapCard } from './heatmap-card';

/** A larger server's activity takes megabytes, so it is not kept for offline use. */
const MAX_PERSISTED_JOB_COUNT = 100;

interface ActivityHeatmapProps {
  server: Server;
  zone: string;
  now: number;
  isFailuresOnly: boolean;
}

function ActivityCard({
  server,
  activity,
  zone,
  now,
  isFailuresOnly,
}: ActivityHeatmapProps & { activity: JobActivity[] }) {
  const heatmap = buildActivityHeatmap(activity, { zone, now, isFailuresOnly });
  const [weekStart = 0] = heatmap.grid.boundaries;
  const partialJobs = activity.filter(
    ({ isTruncated, runs }) => isTruncated && (runs[0]?.time ?? now) > weekStart,
  );
  const omissionNote = `The server lists only the latest runs of ${formatCount(partialJobs.length, 'job')}, so earlier hours count too few.`;
  return (
    <HeatmapCard
      serverId={server.id}
      title="Past 7 days"
      unit={isFailuresOnly ? 'failure' : 'run'}
      heatmap={heatmap}
      omissionNote={partialJobs.length > 0 ? omissionNote : null}
    />
  );
}

export function ActivityHeatmap(props: ActivityHeatmapProps) {
  const { server } = props;
  const jobCount = useJobsStore((jobsByServer) => jobsByServer[server.id]?.size ?? 0);
  const query = useDaemonQuery(server, {
    key: ['activity'],
    fetchData: (client) => fetchActivity(client, jobCount),
    refetchIntervalMs: MINUTE_MS,
    isPersisted: jobCount <= MAX_PERSISTED_JOB_COUNT,
  });
  return (
    <QueryContent query={query} subject="past runs">
      {(activity) => <ActivityCard {...props} activity={activity} />}
    </QueryContent>
  );
}
