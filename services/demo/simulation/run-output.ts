import { clamp, range, round } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';

import type { FailureScript, JobScript, LogScript } from './scripts';
import type { ResourceSample } from '../model/job';
import type { LogLine } from '../model/log';
import { getNoise, getSmoothNoise } from '../model/noise';

const MAX_STEP_COUNT = 400;
const MAX_SAMPLE_COUNT = 100;
const WARNING_RATE = 0.04;

export interface RunSpan {
  seed: number;
  startedAt: number;
  durationMs: number;
}

export function simulateLog(script: LogScript, span: RunSpan, failure?: FailureScript): LogLine[] {
  const { seed, startedAt, durationMs } = span;
  const stepCount = clamp(Math.round(durationMs / SECOND_MS), 2, MAX_STEP_COUNT);
  const finalProgress = failure ? Math.min(failure.durationShare, 0.9) : 1;
  const log = script.intro.map((line): LogLine => ({ at: startedAt, stream: 'stdout', line }));

  for (const number of range(1, stepCount + 1)) {
    const at = startedAt + (durationMs * number) / (stepCount + 1);
    const noise = getNoise(seed, number);
    const progress = (finalProgress * number) / stepCount;
    log.push({ at, stream: 'stdout', line: script.formatStep({ number, progress, noise }) });
    if (script.warning && noise < WARNING_RATE) {
      log.push({ at, stream: 'stderr', line: script.warning });
    }
  }
  for (const line of failure?.lines ?? script.outro) {
    log.push({ at: startedAt + durationMs, stream: failure ? 'stderr' : 'stdout', line });
  }
  return log;
}

/** CPU use wanders around its typical value. Memory climbs early and then levels off. */
export function simulateSamples({ resources }: JobScript, span: RunSpan): ResourceSample[] {
  if (!resources) return [];
  const { seed, startedAt, durationMs } = span;
  const sampleCount = clamp(Math.floor(durationMs / SECOND_MS), 2, MAX_SAMPLE_COUNT);
  return range(sampleCount).map((index) => {
    const progress = index / sampleCount;
    const noise = getSmoothNoise(seed, index / 3);
    const memoryShare = (1 - 0.85 * Math.exp(-5 * progress)) * (0.94 + 0.12 * noise);
    return {
      at: startedAt + durationMs * progress,
      cpuPercent: round(resources.cpuPercent * (0.5 + noise), 1),
      memoryBytes: Math.round(resources.memoryMiB * 2 ** 20 * memoryShare),
    };
  });
}
