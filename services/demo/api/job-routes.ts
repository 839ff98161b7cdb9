import { mapValues } from 'es-toolkit';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { RUN_LIST_LIMIT } from '@/services/daemon/runs';

import { getProcessId, serializeJob } from './job-wire';
import { requireJob, RUN_LEDGER_LIMIT } from './lookup';
import { type DaemonRequest, defineGetRoute, readLimit, type Reply } from './router';
import { serializeRun, serializeRunStats, summarizeResources } from './run-wire';
import { convertToSeconds, createEtagHeader, formatTimestamp } from './wire';
import { hasRecordedStart, listActiveRuns, listFinishedRuns, type RunRecord } from '../model/job';

const TREND_WINDOWS_MS = {
  '1h': HOUR_MS,
  '24h': DAY_MS,
  '7d': 7 * DAY_MS,
  '30d': 30 * DAY_MS,
  all: Infinity,
};
const DEFAULT_RESOURCE_RUN_COUNT = 20;

/** The ETag covers the instant of the next fire, so it holds while only the countdown moves. */
function getJobs({ daemon, now }: DaemonRequest): Reply {
  const jobs = [...daemon.jobs.values()].map((job) => serializeJob(daemon, job, now));
  const stableJobs = jobs.map(({ history, scheduled_in: seconds, ...job }) => [
    job,
    history.length,
    seconds && Math.round(now / 1000 + seconds),
  ]);
  return { body: jobs, headers: createEtagHeader(stableJobs) };
}

function getJob({ daemon, now }: DaemonRequest, name: string): Reply {
  return { body: serializeJob(daemon, requireJob(daemon, name), now) };
}

function getRuns(request: DaemonRequest, name: string): Reply {
  const { daemon, now } = request;
  const job = requireJob(daemon, name);
  const stats = serializeRunStats(listFinishedRuns(job, now, RUN_LIST_LIMIT));
  const runs = listFinishedRuns(job, now, readLimit(request, RUN_LIST_LIMIT, RUN_LIST_LIMIT));
  return { body: { name, runs: runs.map((run) => serializeRun(daemon, job, run)), stats } };
}

function getTrends({ daemon, now }: DaemonRequest, name: string): Reply {
  const limit = daemon.hasStateStore ? RUN_LEDGER_LIMIT : RUN_LIST_LIMIT;
  const runs = listFinishedRuns(requireJob(daemon, name), now, limit);
  const windows = mapValues(TREND_WINDOWS_MS, (windowMs) =>
    serializeRunStats(runs.filter((run) => now - run.endedAt <= windowMs)),
  );
  const source = daemon.hasStateStore ? 'durable' : 'memory';
  return { body: { name, source, generated_at: formatTimestamp(now), windows } };
}

function serializeSeries(run: RunRecord, now: number) {
  return run
    .getSamples()
    .filter((sample) => sample.at <= now)
    .map(({ at, cpuPercent, memoryBytes }) => [convertToSeconds(at), cpuPercent, memoryBytes]);
}

function serializeLiveResources(run: RunRecord, now: number) {
  const series = serializeSeries(run, now);
  const [, cpuPercent = 0, memoryBytes = 0] = series.at(-1) ?? [];
  const cpuSeconds = summarizeResources(run, now)?.cpu_total_seconds ?? 0;
  return {
    started_at: formatTimestamp(run.startedAt),
    pid: getProcessId(run),
    current: { cpu_seconds: cpuSeconds, cpu_percent: cpuPercent, rss_bytes: memoryBytes },
    series,
  };
}

function getResources(request: DaemonRequest, name: string): Reply {
  const { daemon, now } = request;
  const job = requireJob(daemon, name);
  if (!job.isMonitored)
    return { body: { name, monitored: false, interval: 1, live: [], runs: [] } };

  const aliasedLimit = readLimit(request, DEFAULT_RESOURCE_RUN_COUNT, RUN_LIST_LIMIT, 'runs');
  const limit = readLimit(request, aliasedLimit, RUN_LIST_LIMIT);
  const runs = listFinishedRuns(job, now, limit).flatMap((run) => {
    const { resources, ...wireRun } = serializeRun(daemon, job, run);
    if (!resources) return [];
    return { ...wireRun, resources: { ...resources, series: serializeSeries(run, now) } };
  });
  const live = listActiveRuns(job, now).map((run) => serializeLiveResources(run, now));
  return { body: { name, monitored: true, interval: 1, live, runs } };
}

function getActivity(request: DaemonRequest): Reply {
  const limit = readLimit(request, RUN_LIST_LIMIT, RUN_LIST_LIMIT);
  const entries = [...request.daemon.jobs.values()].map((job) => [
    job.name,
    listFinishedRuns(job, request.now, limit).map((run) => ({
      started_at: hasRecordedStart(run) ? formatTimestamp(run.startedAt) : null,
      finished_at: formatTimestamp(run.endedAt),
      outcome: run.outcome,
    })),
  ]);
  return { body: { jobs: Object.fromEntries(entries) } };
}

export const JOB_ROUTES = [
  defineGetRoute('/jobs', getJobs),
  defineGetRoute('/jobs/:name', getJob),
  defineGetRoute('/jobs/:name/runs', getRuns),
  defineGetRoute('/jobs/:name/trends', getTrends),
  defineGetRoute('/jobs/:name/resources', getResources),
  defineGetRoute('/activity', getActivity),
];
