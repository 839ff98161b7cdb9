import { sortBy } from 'es-toolkit';

import type { RunFailedAlert } from '@/types/alert';
import type { Cluster } from '@/types/cluster';
import type { Job } from '@/types/job';

import { nextFires } from '../cron';
import { getRunEndTime, getRunTimestamp } from '../runs/run-identity';
import { getPrediction } from '../schedule/prediction';

/** True if only a push can report this node's runs of the job, so no poll will see a success. */
function isOnInvisibleNode(alert: RunFailedAlert, job: Job, cluster: Cluster): boolean {
  if (alert.sources.includes('poll') || alert.nodeName === cluster.selfName) return false;
  const node = cluster.nodes.find(({ name }) => name === alert.nodeName);
  return !node?.jobs?.some(({ name }) => name === job.name);
}

/**
 * In a partial view, a scheduled run between two pushed failures that raised no alert counts as a
 * success. Returns the failures that it ended, so that the latest one starts a new incident.
 * If the schedule is unpredictable, every failure starts one.
 */
export function inferRecovery(
  openFailures: RunFailedAlert[],
  job: Job,
  cluster: Cluster,
): { alertIds: string[]; resolvedAt: number } | null {
  const invisibleFailures = openFailures.filter((alert) => isOnInvisibleNode(alert, job, cluster));
  const [latest, ...earlierFailures] = sortBy(invisibleFailures, ['occurredAt']).reverse();
  const [previous] = earlierFailures;
  if (!latest || !previous) return null;

  const previousEndedAt = getRunEndTime(previous.run);
  const alertIds = earlierFailures.map((alert) => alert.id);
  const prediction = getPrediction(job);
  if (!prediction) return { alertIds, resolvedAt: previousEndedAt };

  const [firstFire, secondFire] = nextFires(
    prediction.schedule,
    prediction.zone,
    new Date(previousEndedAt),
    2,
  );
  if (!firstFire || !secondFire || secondFire.getTime() > getRunTimestamp(latest.run)) return null;
  return { alertIds, resolvedAt: firstFire.getTime() };
}
