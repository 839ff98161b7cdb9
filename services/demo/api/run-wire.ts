import { mean, meanBy, round } from 'es-toolkit';

import { getRunId } from './lookup';
import { convertToSeconds, formatTimestamp } from './wire';
import type { DaemonModel } from '../model/daemon';
import { hasRecordedStart, type JobModel, type RunOutcome, type RunRecord } from '../model/job';

export function getDurationSeconds(run: RunRecord): number | null {
  return hasRecordedStart(run) ? convertToSeconds(run.endedAt - run.startedAt) : null;
}

export function formatExitReason(exitCode: number): string {
  return `failsWhen=nonzeroReturn and retcode=${exitCode}`;
}

export function summarizeResources(run: RunRecord, now: number) {
  const samples = run.getSamples().filter((sample) => sample.at <= now);
  if (samples.length === 0) return null;

  const cpuShare = meanBy(samples, (sample) => sample.cpuPercent) / 100;
  const cpuSeconds = round(cpuShare * convertToSeconds(now - run.startedAt), 2);
  return {
    cpu_user_seconds: cpuSeconds,
    cpu_system_seconds: 0,
    cpu_total_seconds: cpuSeconds,
    max_rss_bytes: Math.max(...samples.map((sample) => sample.memoryBytes)),
    samples: samples.length,
  };
}

const finalResourcesByRun = new WeakMap<RunRecord, ReturnType<typeof summarizeResources>>();

function getFinalResources(run: RunRecord) {
  const resources = finalResourcesByRun.get(run) ?? summarizeResources(run, run.endedAt);
  finalResourcesByRun.set(run, resources);
  return resources;
}

export function serializeRunExtras(daemon: DaemonModel, job: JobModel, run: RunRecord) {
  if (!(job.hasExtras ?? daemon.hasExtras)) return undefined;
  const id = getRunId(job, run);
  const trigger = ['catchup', 'reboot'].includes(run.trigger) ? 'schedule' : run.trigger;
  return {
    id,
    trigger,
    trigger_detail: run.triggerDetail ?? (trigger === 'schedule' ? job.cron : ''),
    log_socket: hasRecordedStart(run) ? `/runs/${id}/log` : null,
  };
}

export function serializeRun(daemon: DaemonModel, job: JobModel, run: RunRecord) {
  const finishedAt = formatTimestamp(run.endedAt);
  const isSkipped = run.outcome === 'skipped';
  return {
    outcome: run.outcome,
    exit_code: hasRecordedStart(run) ? run.exitCode : null,
    started_at: hasRecordedStart(run) ? formatTimestamp(run.startedAt) : null,
    finished_at: finishedAt,
    duration: getDurationSeconds(run),
    fail_reason:
      run.failReason ?? (run.outcome === 'failure' ? formatExitReason(run.exitCode) : null),
    skip_reason: isSkipped ? 'paused' : null,
    resources: getFinalResources(run),
    ranAt: isSkipped ? undefined : finishedAt,
    ...serializeRunExtras(daemon, job, run),
  };
}

function aggregateValues(values: (number | null | undefined)[]) {
  const numbers = values.filter((value) => typeof value === 'number');
  const last = values.at(-1) ?? null;
  if (numbers.length === 0) return { average: null, min: null, max: null, last };
  return { average: mean(numbers), min: Math.min(...numbers), max: Math.max(...numbers), last };
}

export function serializeRunStats(runs: RunRecord[]) {
  const countRuns = (outcome: RunOutcome) => runs.filter((run) => run.outcome === outcome).length;
  const verdictCount = countRuns('success') + countRuns('failure');
  const resources = runs.map(getFinalResources);
  const duration = aggregateValues(runs.map(getDurationSeconds));
  const cpu = aggregateValues(resources.map((summary) => summary?.cpu_total_seconds));
  const memory = aggregateValues(resources.map((summary) => summary?.max_rss_bytes));
  return {
    total: runs.length,
    success: countRuns('success'),
    failure: countRuns('failure'),
    cancelled: countRuns('cancelled'),
    unknown: countRuns('unknown'),
    success_rate: verdictCount === 0 ? null : countRuns('success') / verdictCount,
    avg_duration: duration.average,
    min_duration: duration.min,
    max_duration: duration.max,
    last_duration: duration.last,
    avg_cpu_seconds: cpu.average,
    max_cpu_seconds: cpu.max,
    last_cpu_seconds: cpu.last,
    avg_rss_bytes: memory.average,
    max_rss_bytes: memory.max,
    last_rss_bytes: memory.last,
  };
}
