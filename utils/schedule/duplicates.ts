import { sortBy, uniqWith } from 'es-toolkit';

import type { Cluster } from '@/types/cluster';
import type { Job } from '@/types/job';

import { createCollisionFinder } from './collisions';
import { createPredictionLookup, type Prediction } from './prediction';
import { isSameCluster } from '../cluster/membership';

/** Matches a quoted string or an escaped character, which must stay, or else a run of whitespace. */
const SPACING_PATTERN = /('[^']*'|"(?:[^"\\]|\\[\s\S])*"|\\.)|(?:\s|\\\r?\n)+/g;

export interface ServerJobs {
  serverId: string;
  jobs: readonly Job[];
}

interface ServerJob {
  serverId: string;
  job: Job;
}

export interface DuplicateGroup {
  command: string;
  nextCollisionAt: number;
  /** Soonest first. `collisionAt` is the job's next fire that another member shares. */
  members: (ServerJob & { collisionAt: number })[];
}

/** Collapses whitespace and line continuations outside quotes, and drops a trailing semicolon. */
export function normalizeCommand(command: string): string {
  return command
    .replace(SPACING_PATTERN, (_, literal?: string) => literal ?? ' ')
    .trim()
    .replace(/ ?;$/, '');
}

function groupByCommand(servers: readonly ServerJobs[]): Map<string, ServerJob[]> {
  const jobsByCommand = new Map<string, ServerJob[]>();
  for (const { serverId, jobs } of servers) {
    for (const job of jobs) {
      const command = normalizeCommand(job.command);
      if (command === '') continue;
      if (!jobsByCommand.has(command)) jobsByCommand.set(command, []);
      jobsByCommand.get(command)?.push({ serverId, job });
    }
  }
  return jobsByCommand;
}

/** Nodes of one cluster list the same jobs, so only the first of them takes part in a comparison. */
export function selectOnePerCluster(
  serverIds: readonly string[],
  clusters: Partial<Record<string, Cluster | null>>,
): string[] {
  return uniqWith(serverIds, (a, b) => isSameCluster(clusters[a] ?? null, clusters[b] ?? null));
}

/** Finds the jobs that have the same command and share a fire within 7 days, soonest first. */
export function findDuplicates(servers: readonly ServerJobs[], now: number): DuplicateGroup[] {
  const lookUpPrediction = createPredictionLookup();
  const findCollisions = createCollisionFinder(now);
  const groups: DuplicateGroup[] = [];

  for (const [command, serverJobs] of groupByCommand(servers)) {
    if (serverJobs.length < 2) continue;
    const predictions = serverJobs.map(({ job }) => lookUpPrediction(job));
    const jobCounts = new Map<Prediction, number>();
    for (const prediction of predictions) {
      if (prediction) jobCounts.set(prediction, (jobCounts.get(prediction) ?? 0) + 1);
    }

    const collisions = findCollisions(jobCounts);
    const members = serverJobs.flatMap(({ serverId, job }, index) => {
      const prediction = predictions[index];
      const collisionAt = prediction && collisions.get(prediction);
      return collisionAt ? [{ serverId, job, collisionAt }] : [];
    });
    members.sort((first, second) => first.collisionAt - second.collisionAt);
    if (members[0]) groups.push({ command, nextCollisionAt: members[0].collisionAt, members });
  }
  return sortBy(groups, ['nextCollisionAt', 'command']);
}
