import { openAlert } from '@/components/alerts/open-alert';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAlertsStore } from '@/store/alerts-store';
import type { Alert } from '@/types/alert';
import { formatCount, formatExactTime } from '@/utils/format';
import { listIncidentAlerts } from '@/utils/incidents/collect-incidents';

/** Every failure of the incident that `alert` belongs to. Renders nothing for a single failure. */
export function IncidentHistory({ alert }: { alert: Alert }) {
  const alertsById = useAlertsStore((alerts) => alerts[alert.serverId]);
  const failures = listIncidentAlerts(alert, alertsById?.values() ?? []);
  if (failures.length < 2) return null;

  const rows = failures.map((failure) => (
    <FailureRow key={failure.id} failure={failure} isShown={failure.id === alert.id} />
  ));
  return (
    <Section title={`${formatCount(failures.length, 'failure')} in this incident`}>
      <RowGroup>
        <ExpandableList rows={rows} collapsedCount={3} subject="failures" />
      </RowGroup>
    </Section>
  );
}

function FailureRow({ failure, isShown }: { failure: Alert; isShown: boolean }) {
  const rowProps = isShown ? { value: 'Shown' } : { onPress: () => openAlert(failure) };
  return (
    <ListRow title={formatExactTime(failure.occurredAt)} subtitle={failure.body} {...rowProps} />
  );
}
