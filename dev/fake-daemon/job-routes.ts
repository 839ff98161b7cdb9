import { SECOND_MS } from '@/constants/time';
import { serializePause } from '@/services/demo/api/job-wire';
import { requireJob } from '@/services/demo/api/lookup';
import { HttpError, type Reply } from '@/services/demo/api/router';
import { listActiveRuns } from '@/services/demo/model/job';
import { z } from 'zod';

import { beginRun, endRun } from './runs';
import type { FakeRequest, FakeRoute } from './state';

const SIGTERM_EXIT_CODE = -15;

const pauseSchema = z.object({
  durationSeconds: z.int().min(1).max(2_592_000).default(3600),
  until: z.iso.datetime({ offset: true }).optional(),
  note: z.string().default(''),
  by: z.string().default('api'),
});

function startJob({ daemon, now, credential }: FakeRequest, name: string): Reply {
  const job = requireJob(daemon, name);
  if (job.isEnabled === false) throw new HttpError(409, `job '${name}' is disabled`);

  if (!job.forbidsConcurrency || listActiveRuns(job, now).length === 0) {
    const start = { trigger: 'manual', triggerDetail: credential.label } as const;
    const run = beginRun(daemon, job, start);
    Object.assign(run, job.simulateRun?.(run.startedAt), start);
    if (job.startResult) endRun(daemon, job, run, job.startResult);
  }
  return { body: { started: name } };
}

function cancelJob({ daemon, now }: FakeRequest, name: string): Reply {
  const job = requireJob(daemon, name);
  const runs = listActiveRuns(job, now);
  if (runs.length === 0) throw new HttpError(409, `job '${name}' is not running`);
  for (const run of runs) {
    endRun(daemon, job, run, { outcome: 'cancelled', exitCode: SIGTERM_EXIT_CODE });
  }
  return { body: { cancelled: name, instances: runs.length } };
}

function pauseJob({ daemon, now, body }: FakeRequest, name: string): Reply {
  const job = requireJob(daemon, name);
  const { durationSeconds, until, note, by } = pauseSchema.parse(body);
  const endsAt = until ? Date.parse(until) : now + durationSeconds * SECOND_MS;
  job.pause = { since: now, until: endsAt, note, by };
  return { body: { paused: serializePause(job.pause) } };
}

function resumeJob({ daemon }: FakeRequest, name: string): Reply {
  requireJob(daemon, name).pause = null;
  return { body: { paused: null } };
}

export const JOB_WRITE_ROUTES: FakeRoute[] = [
  { method: 'POST', pattern: '/jobs/:name/start', scope: 'control', handle: startJob },
  { method: 'POST', pattern: '/jobs/:name/cancel', scope: 'control', handle: cancelJob },
  { method: 'POST', pattern: '/jobs/:name/pause', scope: 'control', handle: pauseJob },
  { method: 'POST', pattern: '/jobs/:name/resume', scope: 'control', handle: resumeJob },
];
