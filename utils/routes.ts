import { base64urlnopad } from '@scure/base';
import { attempt } from 'es-toolkit';
import type { Href } from 'expo-router';

export const SERVER_SEGMENTS = ['jobs', 'workflows', 'nodes', 'schedule'] as const;
export type ServerSegment = (typeof SERVER_SEGMENTS)[number];

/** expo-router percent-decodes parameters more than once, which corrupts a name like `a%20b`. */
export function encodeNameParam(name: string): string {
  return base64urlnopad.encode(new TextEncoder().encode(name));
}

/** Returns an empty string, which names nothing, for a missing or malformed parameter. */
export function decodeNameParam(param: string | undefined): string {
  const [, bytes] = attempt(() => base64urlnopad.decode(param ?? ''));
  return bytes ? new TextDecoder().decode(bytes) : '';
}

export function getServerRoute(serverId: string, segment: ServerSegment = 'jobs'): Href {
  return `/servers/${serverId}?segment=${segment}`;
}

export function getServerSettingsRoute(serverId: string): Href {
  return `/servers/${serverId}/settings`;
}

export function getRepairingRoute(serverId: string): Href {
  return `/pair/scan?serverId=${serverId}`;
}

export function getJobRoute(serverId: string, jobName: string): Href {
  return `/servers/${serverId}/job?job=${encodeNameParam(jobName)}`;
}

export function getWorkflowRunRoute(serverId: string, workflowName: string, runKey: string): Href {
  const query = `workflow=${encodeNameParam(workflowName)}&run=${encodeNameParam(runKey)}`;
  return `/servers/${serverId}/workflow-run?${query}`;
}

export function getAlertRoute(serverId: string, alertId: string): Href {
  return `/servers/${serverId}/alert?alertId=${alertId}`;
}
