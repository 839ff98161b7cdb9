import type { Href } from 'expo-router';

import { decodeNameParam, encodeNameParam } from '../routes';
import type { RunReference } from './run-identity';

export type RunRouteParams = Partial<Record<'job' | 'startedAt' | 'endedAt' | 'node', string>>;

/** A null or unfinished `run` opens the instance that is running when the screen opens. */
export function getRunRoute(serverId: string, jobName: string, run: RunReference | null): Href {
  const params = [`job=${encodeNameParam(jobName)}`];
  if (run !== null && run.endedAt !== null) {
    params.push(run.startedAt === null ? `endedAt=${run.endedAt}` : `startedAt=${run.startedAt}`);
    if (run.peerName !== null) params.push(`node=${encodeNameParam(run.peerName)}`);
  }
  return `/servers/${serverId}/run?${params.join('&')}`;
}

/** Returns null for the route of the running instance. */
export function parseRunReference({
  startedAt,
  endedAt,
  node,
}: RunRouteParams): RunReference | null {
  if (!startedAt && !endedAt) return null;
  return {
    startedAt: startedAt ? Number(startedAt) : null,
    endedAt: endedAt ? Number(endedAt) : null,
    peerName: node ? decodeNameParam(node) : null,
  };
}
