import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const MARKER_PATTERN = /Added by Nightjar \(([0-9a-f]{12})-([0-9a-f]{12})\)\s*$/m;

/** Selects the app's events. An absent tag matches every server, or every job. */
export interface EventScope {
  serverTag?: string;
  jobTag?: string;
}

export function createTag(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text))).slice(0, 12);
}

/** The marker is kept in the notes, because event IDs change when an account syncs. */
export function createMarker(serverTag: string, jobName: string): string {
  return `Added by Nightjar (${serverTag}-${createTag(jobName)})`;
}

export function isInScope(notes: string, scope: EventScope): boolean {
  const [marker, serverTag, jobTag] = MARKER_PATTERN.exec(notes) ?? [];
  if (!marker) return false;
  return (scope.serverTag ?? serverTag) === serverTag && (scope.jobTag ?? jobTag) === jobTag;
}
