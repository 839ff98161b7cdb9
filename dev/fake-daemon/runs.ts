import { SECOND_MS } from '@/constants/time';
import type { ResourceSample, RunRecord } from '@/services/demo/model/job';
import type { LogLine } from '@/services/demo/model/log';

import type { FakeJob, FakeState, LineInput, RunResult } from './state';

export type SampleInput = Omit<ResourceSample, 'at'>;

export interface RunStart extends Partial<
  Pick<RunRecord, 'startedAt' | 'trigger' | 'triggerDetail'>
> {
  lines?: LineInput[];
}

export function createLogLines(lines: LineInput[], at: number): LogLine[] {
  return lines.map((line) =>
    typeof line === 'string' ? { at, stream: 'stdout', line } : { at, ...line },
  );
}

export function appendLines(job: FakeJob, run: RunRecord, lines: LineInput[] = []): void {
  for (const line of createLogLines(lines, run.startedAt)) {
    if (line.stream === 'stderr' || job.capturesStdout !== false) run.getLog().push(line);
  }
}

/** Samples are one second apart, from the start of the run. */
export function appendSamples(run: RunRecord, inputs: SampleInput[]): void {
  const samples = run.getSamples();
  for (const input of inputs) {
    samples.push({ ...input, at: run.startedAt + samples.length * SECOND_MS });
  }
}

export function createRun(startedAt: number, { trigger, triggerDetail }: RunStart): RunRecord {
  const log: LogLine[] = [];
  const samples: ResourceSample[] = [];
  return {
    startedAt,
    endedAt: Infinity,
    outcome: 'success',
    exitCode: 0,
    trigger: trigger ?? 'schedule',
    triggerDetail,
    getLog: () => log,
    getSamples: () => samples,
  };
}

export function setRunResult(run: RunRecord, endedAt: number, result: RunResult): void {
  const { exitCode = 0, outcome = exitCode === 0 ? 'success' : 'failure', failReason } = result;
  Object.assign(run, { endedAt, exitCode, outcome, failReason });
}

export function insertRun(job: FakeJob, run: RunRecord): void {
  const previousIndex = job.runs.findLastIndex(({ startedAt }) => startedAt <= run.startedAt);
  job.runs.splice(previousIndex + 1, 0, run);
}

export function beginRun(state: FakeState, job: FakeJob, start: RunStart): RunRecord {
  const run = createRun(start.startedAt ?? state.advanceTime(), start);
  appendLines(job, run, start.lines);
  insertRun(job, run);
  state.events.watchRun(job, run);
  return run;
}

export function endRun(state: FakeState, job: FakeJob, run: RunRecord, result: RunResult): void {
  appendLines(job, run, result.lines);
  setRunResult(run, state.advanceTime(), result);
  state.events.emitDueEvents();
}
