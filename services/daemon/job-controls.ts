import { z } from 'zod';

import type { DaemonClient } from './client';
import { buildPath } from './paths';
import { orNull, timestampSchema } from './wire';

/** The daemon records this as the author of a pause or resume. */
const ACTOR_NAME = 'Nightjar';

const queuedResponseSchema = z.object({ queued: z.string() });
const pauseResponseSchema = z.object({ paused: z.object({ until: orNull(timestampSchema) }) });

export interface PauseRequest {
  durationSeconds: number;
  note: string;
}

/** `accepted` does not prove a start: older daemons answer 200 when they start nothing. */
export async function requestStart(
  client: DaemonClient,
  jobName: string,
): Promise<'accepted' | 'queued'> {
  const body = await client.sendJson('POST', buildPath('jobs', jobName, 'start'));
  return queuedResponseSchema.safeParse(body).success ? 'queued' : 'accepted';
}

export async function requestCancel(client: DaemonClient, jobName: string): Promise<void> {
  await client.sendJson('POST', buildPath('jobs', jobName, 'cancel'));
}

/** Returns the end of the pause, on the daemon's clock. */
export async function requestPause(
  client: DaemonClient,
  jobName: string,
  request: PauseRequest,
): Promise<number | null> {
  const path = buildPath('jobs', jobName, 'pause');
  const body = await client.sendJson('POST', path, { ...request, by: ACTOR_NAME });
  return pauseResponseSchema.parse(body).paused.until;
}

export async function requestResume(client: DaemonClient, jobName: string): Promise<void> {
  await client.sendJson('POST', buildPath('jobs', jobName, 'resume'), { by: ACTOR_NAME });
}
