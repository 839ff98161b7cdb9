import { delay, sortBy } from 'es-toolkit';

import type { DaemonClient } from '@/services/daemon/client';
import {
  fetchJobActivity,
  fetchRunsEndedBetween,
  type JobActivity,
  RUN_RECORDING_DELAY_MS,
} from '@/services/daemon/job-activity';
import type { Run } from '@/types/run';
import { getRunTimestamp, isSameRun } from '@/utils/runs/run-identity';

/** Tracks the newest instance in `initial`, which is the one whose log the daemon streams. */
export function trackInstance(client: DaemonClient, jobName: string, initial: JobActivity) {
  const instanceId = initial.instanceIds.at(-1);

  function isRunning(activity: JobActivity): boolean {
    return activity.instanceIds.some((id) => id === instanceId);
  }

  /** Returns the instance's record after it has ended, or null if the daemon has none. */
  async function fetchFinishedRun(activity: JobActivity): Promise<Run | null> {
    const runs = (await fetchRunsEndedBetween(client, jobName, initial, activity)) ?? [];
    // Every instance in `initial` started before any later run, and this one started last of them.
    const endedIds = initial.instanceIds.filter((id) => !activity.instanceIds.includes(id));
    return sortBy(runs, [getRunTimestamp])[endedIds.length - 1] ?? null;
  }

  async function isServed(activity: JobActivity): Promise<boolean> {
    if (activity.instanceIds.length > 0) return activity.instanceIds.at(-1) === instanceId;
    return isSameRun(await fetchFinishedRun(activity), activity.lastRun);
  }

  async function waitForFinishedRun(activity: JobActivity): Promise<Run | null> {
    const run = await fetchFinishedRun(activity);
    if (run) return run;
    await delay(RUN_RECORDING_DELAY_MS);
    return fetchFinishedRun(await fetchJobActivity(client, jobName));
  }

  return { isRunning, isServed, waitForFinishedRun };
}
