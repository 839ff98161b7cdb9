import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ExpandableList } from '@/components/ui/expandable-list';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { UNREACHABLE_FAILURE_COUNT } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import { useIncidentGroups } from '@/hooks/use-incidents';
import { useNow } from '@/hooks/use-now';
import { useConnectionsStore } from '@/store/connections-store';
import { useServers } from '@/store/servers-store';
import { sortByUrgency } from '@/utils/incidents/attention';
import { isGateIncident, isSilenceAlert } from '@/utils/incidents/collect-incidents';

import { IncidentRow } from './incident-row';
import { LostContactRow } from './lost-contact-row';
import { WaitingGateRow } from './waiting-gate-row';

/** With more rows, the first server card leaves the screen. */
const COLLAPSED_ROW_COUNT = 3;

function useLostServers() {
  const servers = useServers();
  return useConnectionsStore(
    useShallow((connections) =>
      servers.filter(({ id }) => (connections[id]?.failureCount ?? 0) >= UNREACHABLE_FAILURE_COUNT),
    ),
  );
}

/** Waiting gates, servers out of contact and open incidents, across servers. */
export function NeedsAttention() {
  const groups = useIncidentGroups();
  const lostServers = useLostServers();
  const now = useNow(MINUTE_MS);
  const latestAlerts = groups.map(([incident]) => incident.latestAlert);

  const gateRows = latestAlerts
    .filter((alert) => alert.type === 'gate_pending')
    .map((alert) => <WaitingGateRow key={alert.id} alert={alert} />);
  const serverRows = lostServers.map((server) => {
    const alert = latestAlerts
      .filter(isSilenceAlert)
      .find(({ serverId }) => serverId === server.id);
    return <LostContactRow key={server.id} server={server} alert={alert} />;
  });
  const incidentRows = sortByUrgency(groups, now)
    .filter(([incident]) => !isGateIncident(incident) && !isSilenceAlert(incident.latestAlert))
    .map((group) => <IncidentRow key={`${group[0].serverId}/${group[0].key}`} group={group} />);

  // The collapsed list holds one gate and the worst problems, so that neither hides the other.
  const problemRows = [...serverRows, ...incidentRows];
  const rows = [
    ...gateRows.slice(0, 1),
    ...problemRows.slice(0, COLLAPSED_ROW_COUNT - 1),
    ...gateRows.slice(1),
    ...problemRows.slice(COLLAPSED_ROW_COUNT - 1),
  ];
  if (rows.length === 0) return null;

  return (
    <View testID="needs-attention">
      <Section title="Needs attention">
        <RowGroup>
          <ExpandableList rows={rows} collapsedCount={COLLAPSED_ROW_COUNT} subject="problems" />
        </RowGroup>
      </Section>
    </View>
  );
}
