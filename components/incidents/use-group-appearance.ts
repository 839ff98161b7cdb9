import type { StatusAppearance } from '@/components/ui/status-badge';
import { useClockValue } from '@/hooks/use-now';
import type { IncidentGroup } from '@/types/incident';
import {
  getEarliestSnoozeEnd,
  getGroupStatus,
  type IncidentStatus,
} from '@/utils/incidents/attention';
import { formatUntil } from '@/utils/paging/suppression';

export function useGroupAppearance(
  group: IncidentGroup,
): StatusAppearance & { status: IncidentStatus } {
  const status = useClockValue((now) => getGroupStatus(group, now));
  const snoozeEnd = useClockValue((now) => formatUntil(getEarliestSnoozeEnd(group), now));
  switch (status) {
    case 'open':
      return { status, label: 'Ongoing', icon: 'alert-circle', tone: 'danger' };
    case 'snoozed':
      return { status, label: `Snoozed ${snoozeEnd}`, icon: 'alarm', tone: 'info' };
    case 'acknowledged':
      return { status, label: 'Acknowledged', icon: 'eye', tone: 'info' };
  }
}
