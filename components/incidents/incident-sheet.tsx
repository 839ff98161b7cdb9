import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { useServices } from '@/contexts/services-context';
import { useClockValue } from '@/hooks/use-now';
import {
  acknowledgeIncidents,
  reopenIncidents,
  snoozeIncidents,
} from '@/sync/notifications/incident-actions';
import type { IncidentGroup } from '@/types/incident';
import { getGroupStatus } from '@/utils/incidents/attention';

const SNOOZE_OPTIONS = [
  { label: '15 minutes', durationMs: 15 * MINUTE_MS },
  { label: '1 hour', durationMs: HOUR_MS },
  { label: '4 hours', durationMs: 4 * HOUR_MS },
  { label: '24 hours', durationMs: DAY_MS },
];

/** Acknowledges an open group, or reopens a handled one. */
export function useStatusAction(group: IncidentGroup) {
  const services = useServices();
  const status = useClockValue((now) => getGroupStatus(group, now));
  if (status === 'open') {
    const onPress = () => void acknowledgeIncidents(services, group);
    return { label: 'Acknowledge', icon: 'eye-outline', onPress } as const;
  }
  const label = status === 'snoozed' ? 'End snooze' : 'Reopen';
  return {
    label,
    icon: 'arrow-undo-outline',
    onPress: () => void reopenIncidents(services, group),
  } as const;
}

interface IncidentSheetProps {
  group: IncidentGroup;
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Adds Acknowledge, for a screen that has no button for it. */
  hasStatusAction?: boolean;
}

export function IncidentSheet({
  group,
  hasStatusAction = false,
  ...sheetProps
}: IncidentSheetProps) {
  const services = useServices();
  const statusAction = useStatusAction(group);

  function closeAndRun(action: () => void): void {
    sheetProps.onClose();
    action();
  }

  return (
    <Sheet {...sheetProps}>
      {hasStatusAction && (
        <RowGroup>
          <ListRow
            icon={statusAction.icon}
            title={statusAction.label}
            trailing={false}
            onPress={() => closeAndRun(statusAction.onPress)}
          />
        </RowGroup>
      )}
      <RowGroup>
        {SNOOZE_OPTIONS.map(({ label, durationMs }) => (
          <ListRow
            key={label}
            icon="alarm-outline"
            title={`Snooze ${label}`}
            trailing={false}
            onPress={() => closeAndRun(() => void snoozeIncidents(services, group, durationMs))}
          />
        ))}
      </RowGroup>
      <Text variant="footnote" color="muted">
        After a snooze you are alerted again, unless the problem has ended by then.
      </Text>
    </Sheet>
  );
}
