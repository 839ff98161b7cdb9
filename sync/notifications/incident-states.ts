import {
  deleteIncidentStates,
  getIncidents,
  getIncidentStates,
  putIncidentStates,
} from '@/store/incidents-store';
import type { PagingDecision } from '@/utils/paging/paging-decision';

/** Stores the states that new alerts imply, so that a page that is due survives a crash. */
export function storeDerivedStates(serverId: string): void {
  const storedStates = getIncidentStates(serverId);
  const entries = getIncidents(serverId).flatMap(({ key, state }) =>
    state && state !== storedStates.get(key) ? [[key, state] as const] : [],
  );
  putIncidentStates(serverId, entries);
}

/** Stores the result of `decisions`, and deletes the states of resolved incidents. */
export function storeDecidedStates(serverId: string, decisions: PagingDecision[]): void {
  const storedStates = getIncidentStates(serverId);
  const entries = decisions
    .filter(({ incident }) => incident.serverId === serverId)
    // The user can acknowledge or snooze while the notifications are being posted.
    .filter(({ incident }) => storedStates.get(incident.key) === incident.state)
    .flatMap(({ incident, nextState }) => (nextState ? [[incident.key, nextState] as const] : []));
  const openKeys = new Set(getIncidents(serverId).map(({ key }) => key));
  const resolvedKeys = [...storedStates.keys()].filter((key) => !openKeys.has(key));

  putIncidentStates(serverId, entries);
  deleteIncidentStates(serverId, resolvedKeys);
}
