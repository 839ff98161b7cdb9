import { SECOND_MS } from '@/constants/time';
import { requireJob } from '@/services/demo/api/lookup';
import { getActivePause, listActiveRuns, type RunRecord } from '@/services/demo/model/job';
import type { SlaCheck } from '@/types/job';
import { range } from 'es-toolkit';

import {
  appendLines,
  appendSamples,
  beginRun,
  createRun,
  endRun,
  insertRun,
  type RunStart,
  type SampleInput,
  setRunResult,
} from './runs';
import type { FakeJob, FakeJobDefinition, FakeState, LineInput, RunResult } from './state';

const DEFAULT_THRESHOLD_SECONDS = 60;

export type JobInput = Partial<FakeJobDefinition> & { name: string };

interface PastRun extends RunStart, RunResult {
  startedAt: number;
  /** Defaults to one second per sample, and at least one second. */
  durationMs?: number;
  samples?: SampleInput[];
}

/** A daily schedule that is about 12 hours from its nearest fire, so none falls within a test. */
function createQuietCron(now: number): string {
  return `0 ${(new Date(now).getUTCHours() + 12) % 24} * * *`;
}

export function createJobControls(state: FakeState) {
  const getJob = (name: string) => requireJob(state, name);
  const findActiveRun = (name: string) => listActiveRuns(getJob(name), state.getTime()).at(-1);

  function requireActiveRun(name: string): RunRecord {
    const run = findActiveRun(name);
    if (!run) throw new Error(`Job name=${name} is not running`);
    return run;
  }

  /** Replaces a job of the same name. The fake never starts a job by its schedule. */
  function addJob(input: JobInput): FakeJob {
    const job: FakeJob = {
      command: `/opt/jobs/${input.name}.sh`,
      cron: createQuietCron(state.getTime()),
      pause: null,
      breach: null,
      ...input,
      runs: [],
      listRuns: (_now, limit) => job.runs.slice(-limit),
    };
    state.jobs.set(job.name, job);
    return job;
  }

  /** Ends the running run, after starting one if there is none. */
  function finishRun(name: string, { lines, ...options }: RunStart & RunResult = {}): RunRecord {
    const run = findActiveRun(name) ?? beginRun(state, getJob(name), options);
    endRun(state, getJob(name), run, { ...options, lines });
    return run;
  }

  return {
    addJob,
    finishRun,

    /** Adds `job-0000`, `job-0001` and so on. */
    addJobs(count: number, getOverrides?: (index: number) => Partial<JobInput>): FakeJob[] {
      return range(count).map((index) =>
        addJob({ name: `job-${String(index).padStart(4, '0')}`, ...getOverrides?.(index) }),
      );
    },

    updateJob(name: string, changes: Partial<Omit<FakeJob, 'name'>>): void {
      Object.assign(getJob(name), changes);
    },

    removeJob(name: string): void {
      state.jobs.delete(name);
    },

    getJobState: (name: string) => ({
      isRunning: findActiveRun(name) !== undefined,
      isPaused: getActivePause(getJob(name), state.getTime()) !== null,
      runCount: getJob(name).runs.length,
    }),

    startRun: (name: string, start: RunStart = {}) => beginRun(state, getJob(name), start),

    failRun: (name: string, options: RunStart & RunResult = {}) =>
      finishRun(name, { exitCode: 1, outcome: 'failure', ...options }),

    appendLog(name: string, lines: LineInput[]): void {
      appendLines(getJob(name), requireActiveRun(name), lines);
    },

    /** A sample is served once its time has come, so start the run far enough in the past. */
    addSamples(name: string, samples: SampleInput[]): void {
      appendSamples(requireActiveRun(name), samples);
    },

    /** Adds history without emitting an event. */
    addPastRun(name: string, { samples = [], ...options }: PastRun): RunRecord {
      const { startedAt, durationMs = Math.max(1, samples.length) * SECOND_MS } = options;
      const run = createRun(startedAt, options);
      appendLines(getJob(name), run, options.lines);
      appendSamples(run, samples);
      setRunResult(run, startedAt + durationMs, options);
      insertRun(getJob(name), run);
      return run;
    },

    /** Reports a breach of the daemon's own SLA check. Null is the recovery. */
    setBreach(name: string, check: SlaCheck | null): void {
      const job = getJob(name);
      job.breach = check && { check, since: state.advanceTime() };
      if (!check) return;
      job.slaThresholds = { [check]: DEFAULT_THRESHOLD_SECONDS, ...job.slaThresholds };
      state.events.emitEvent({ type: 'breach', job, check });
    },
  };
}
