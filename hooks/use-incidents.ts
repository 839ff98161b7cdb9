import { useAlertsStore } from '@/store/alerts-store';
import { selectIncidents, useIncidentStatesStore } from '@/store/incidents-store';
import { useKeptLogsStore } from '@/store/kept-logs-store';
import { readErrorLine } from '@/sync/incidents/read-error-line';
import type { IncidentGroup } from '@/types/incident';
import { groupIncidents } from '@/utils/incidents/group-incidents';

/** The open incidents and waiting gates of every server, oldest group first. */
export function useIncidentGroups(): IncidentGroup[] {
  // The compiler cannot see that `readErrorLine` depends on the kept logs.
  'use no memo';
  useKeptLogsStore();
  const alertsByServer = useAlertsStore();
  const statesByServer = useIncidentStatesStore();
  const incidents = Object.entries(alertsByServer).flatMap(([serverId, alerts]) =>
    selectIncidents(alerts, statesByServer[serverId]),
  );
  return groupIncidents(incidents, readErrorLine);
}
