import { once } from 'es-toolkit';
import { z } from 'zod';

import type { Job, SlaBreach, SlaCheck } from '@/types/job';
import { getJobStatus } from '@/utils/job-status';
import { isSameNextRun } from '@/utils/jobs/next-run';

import type { DaemonClient } from './client';
import { mapDuration, mapRunState, runSchema } from './runs';
import { orNull, timestampSchema } from './wire';

export const SLA_CHECKS_BY_WIRE_NAME = new Map<string, SlaCheck>([
  ['lateAfter', 'late'],
  ['maxTimeSinceSuccess', 'stale'],
  ['maxRuntime', 'long'],
]);

const slaSchema = z.object({
  state: z.string(),
  thresholds: z.record(z.string(), z.unknown()),
  breaches: z.array(
    z.object({ check: z.string(), since: timestampSchema, threshold_seconds: orNull(z.number()) }),
  ),
});

// The fields that decide a job's status are strict, so that a malformed job never reads as healthy.
const jobSchema = z.object({
  name: z.string(),
  enabled: z.boolean(),
  running: z.boolean(),
  last_run: runSchema.nullable(),
  history: z.array(z.object({ outcome: z.string(), duration: z.number().nullish() })),
  sla: slaSchema.nullish(),
  paused: z
    .object({
      since: orNull(timestampSchema),
      until: orNull(timestampSchema),
      note: z.string().catch(''),
    })
    .nullish(),
  schedule: orNull(z.string()),
  schedule_resolved: orNull(z.string()),
  schedule_findings: orNull(z.array(z.object({ level: z.string(), message: z.string() }))),
  scheduled_in: orNull(z.number()),
  timezone: orNull(z.string()),
  utc: orNull(z.boolean()),
  command: orNull(z.string()),
  captureStdout: orNull(z.boolean()),
  captureStderr: orNull(z.boolean()),
  retry: orNull(
    z.object({
      attempt: z.number(),
      maxAttempts: orNull(z.number()),
      nextRetryAt: orNull(timestampSchema),
    }),
  ),
  clusterPolicy: orNull(z.string()),
  clusterOwner: orNull(z.string()),
  tags: orNull(z.array(z.string())),
  current_run: orNull(runSchema),
});

type WireJob = z.infer<typeof jobSchema>;

const getCompiledJobSchema = once(() => z.compile(jobSchema));
const jobListSchema = z.array(z.unknown());
const salvageSchema = z
  .object({ name: orNull(z.string()), last_run: orNull(runSchema) })
  .catch({ name: null, last_run: null });

function mapSla(sla: WireJob['sla']): Pick<Job, 'slaThresholds' | 'slaBreaches' | 'isUnreadable'> {
  if (!sla) return { slaThresholds: {}, slaBreaches: [], isUnreadable: false };

  const slaThresholds: Job['slaThresholds'] = {};
  for (const [wireName, check] of SLA_CHECKS_BY_WIRE_NAME) {
    const seconds = sla.thresholds[`${wireName}Seconds`];
    if (typeof seconds === 'number') slaThresholds[check] = seconds;
  }
  const slaBreaches = sla.breaches.flatMap((breach): SlaBreach[] => {
    const check = SLA_CHECKS_BY_WIRE_NAME.get(breach.check);
    const { since, threshold_seconds: thresholdSeconds } = breach;
    return check ? [{ check, since, thresholdSeconds, detectedBy: 'daemon' }] : [];
  });
  const hasUnrecognizedState = sla.state !== 'ok' && slaBreaches.length === 0;
  return { slaThresholds, slaBreaches, isUnreadable: hasUnrecognizedState };
}

function getNextRunTime(secondsUntilNextRun: unknown, daemonTime: number): number | null {
  if (typeof secondsUntilNextRun !== 'number') return null;
  return Math.round(daemonTime + secondsUntilNextRun * 1000);
}

function mapJob(wireJob: WireJob, daemonTime: number): Omit<Job, 'status'> {
  const { retry } = wireJob;
  return {
    name: wireJob.name,
    command: wireJob.command ?? '',
    cron: wireJob.schedule ?? '',
    resolvedCron: wireJob.schedule_resolved ?? wireJob.schedule ?? '',
    timezone: wireJob.timezone ?? (wireJob.utc ? 'UTC' : null),
    scheduleFindings: wireJob.schedule_findings ?? [],
    tags: wireJob.tags ?? [],
    isEnabled: wireJob.enabled,
    isRunning: wireJob.running,
    currentRun: wireJob.current_run && { ...wireJob.current_run, state: 'running' },
    capturesStdout: wireJob.captureStdout ?? false,
    capturesStderr: wireJob.captureStderr ?? true,
    runsOnEveryNode: (wireJob.clusterPolicy ?? 'EveryNode') === 'EveryNode',
    ownerPeerName: wireJob.clusterOwner,
    nextRunAt: getNextRunTime(wireJob.scheduled_in, daemonTime),
    lastRun: wireJob.last_run,
    recentRuns: wireJob.history.map(({ outcome, duration }) => ({
      state: mapRunState(outcome, null),
      durationMs: mapDuration(duration ?? null),
    })),
    pause: wireJob.paused ?? null,
    retry: retry && {
      attempt: retry.attempt,
      maxAttempts: retry.maxAttempts,
      nextAt: retry.nextRetryAt,
    },
    ...mapSla(wireJob.sla),
  };
}

function parseJob(record: unknown, index: number, daemonTime: number): Omit<Job, 'status'> {
  const result = getCompiledJobSchema().safeParse(record);
  if (result.success) return mapJob(result.data, daemonTime);

  const { name, last_run: lastRun } = salvageSchema.parse(record);
  const emptyJob = jobSchema.parse({
    name: name ?? `Unreadable job ${index + 1}`,
    enabled: true,
    running: false,
    last_run: null,
    history: [],
  });
  return { ...mapJob(emptyJob, daemonTime), lastRun, isUnreadable: true };
}

/** A client's latest jobs, keyed by the JSON of their records without the countdown. */
const latestJobsByClient = new WeakMap<DaemonClient, Map<string, Job>>();

/** Validation is the costly part of a poll, so it covers only the records that have changed. */
function parseJobList(client: DaemonClient, body: unknown, daemonTime: number): Job[] {
  const previousJobsByJson = latestJobsByClient.get(client);
  const jobsByJson = new Map<string, Job>();

  const jobs = jobListSchema.parse(body).map((record, index) => {
    const fields: Record<string, unknown> = Object(record);
    const json = JSON.stringify({ ...fields, scheduled_in: undefined });
    const nextRunAt = getNextRunTime(fields.scheduled_in, daemonTime);
    let job = previousJobsByJson?.get(json);
    if (!job || job.isUnreadable || !isSameNextRun(job.nextRunAt, nextRunAt)) {
      const parsedJob = parseJob(record, index, daemonTime);
      job = { ...parsedJob, status: getJobStatus(parsedJob) };
    }
    jobsByJson.set(json, job);
    return job;
  });

  latestJobsByClient.set(client, jobsByJson);
  return jobs;
}

/**
 * Returns the paired node's own view of its jobs. An unchanged job keeps its identity, and so does
 * the array after a 304.
 */
export function fetchJobs(client: DaemonClient): Promise<Job[]> {
  return client.getCachedJson('/jobs', (body, daemonTime) =>
    parseJobList(client, body, daemonTime),
  );
}
