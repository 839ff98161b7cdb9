import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useJobsStore } from '@/store/jobs-store';
import type { Job } from '@/types/job';

type JobMap = ReadonlyMap<string, Job>;

function hasSameSchedule(job: Job, other: Job | undefined): boolean {
  return (
    job.resolvedCron === other?.resolvedCron &&
    job.timezone === other.timezone &&
    job.command === other.command &&
    job.isEnabled === other.isEnabled &&
    job.pause?.until === other.pause?.until
  );
}

function createJobListSelector() {
  const selections = new Map<string, { jobs: JobMap | undefined; list: Job[] }>();
  return (jobs: JobMap | undefined, serverId: string): Job[] => {
    const previous = selections.get(serverId);
    if (previous && previous.jobs === jobs) return previous.list;
    const isUnchanged =
      previous?.list.length === jobs?.size &&
      previous?.list.every((job) => hasSameSchedule(job, jobs?.get(job.name)));
    const list = previous && isUnchanged ? previous.list : [...(jobs?.values() ?? [])];
    selections.set(serverId, { jobs, list });
    return list;
  };
}

/**
 * Each server's jobs, by server ID. A list keeps its identity until a schedule or a command changes,
 * so a finished run rebuilds no heatmap. The jobs' other fields can be outdated.
 */
export function useScheduledJobs(): Partial<Record<string, Job[]>> {
  const [selectJobList] = useState(createJobListSelector);
  return useJobsStore(useShallow((jobsByServer) => mapValues(jobsByServer, selectJobList)));
}
