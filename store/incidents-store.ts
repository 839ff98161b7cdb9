import type { Alert } from '@/types/alert';
import type { Incident, IncidentState } from '@/types/incident';
import { collectIncidents } from '@/utils/incidents/collect-incidents';

import { useAlertsStore } from './alerts-store';
import { createServerCollectionStore } from './persistence/create-server-collection-store';

type AlertMap = ReadonlyMap<string, Alert>;
type StateMap = ReadonlyMap<string, IncidentState>;

/** States by incident key. */
export const {
  useStore: useIncidentStatesStore,
  getValue: getIncidentStates,
  putItems: putIncidentStates,
  deleteItems: deleteIncidentStates,
} = createServerCollectionStore<IncidentState>('incident-states');

const incidentCache = new WeakMap<AlertMap, { states?: StateMap; incidents: Incident[] }>();

/** Memoized, so a change on one server does not rescan the alerts of the others. */
export function selectIncidents(alerts?: AlertMap, states?: StateMap): Incident[] {
  if (!alerts) return [];
  const cached = incidentCache.get(alerts);
  if (cached && cached.states === states) return cached.incidents;

  const incidents = collectIncidents(alerts, states ?? new Map());
  incidentCache.set(alerts, { states, incidents });
  return incidents;
}

export function getIncidents(serverId: string): Incident[] {
  const alerts = useAlertsStore.getState()[serverId];
  return selectIncidents(alerts, useIncidentStatesStore.getState()[serverId]);
}
