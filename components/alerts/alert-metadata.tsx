import { compact } from 'es-toolkit';

import { Text } from '@/components/ui/text';
import { useClockValue } from '@/hooks/use-now';
import { useServer } from '@/store/servers-store';
import type { Alert } from '@/types/alert';
import { formatRelativeTime } from '@/utils/format';
import { isStandaloneNotice } from '@/utils/incidents/collect-incidents';

function listStateLabels(alert: Alert): string[] {
  const resolvedLabel = alert.type === 'gate_pending' ? 'No longer waiting' : 'Resolved';
  const isResolved = alert.resolvedAt !== null && !isStandaloneNotice(alert);
  return compact([isResolved && resolvedLabel, alert.isDelayed && 'Arrived late']);
}

/** The last line of an alert's row. The server name is last, so that only it is truncated. */
export function AlertMetadata({ alert }: { alert: Alert }) {
  const { serverId, occurredAt } = alert;
  const serverName = useServer(serverId)?.name;
  const relativeTime = useClockValue((now) => formatRelativeTime(occurredAt, now), serverId);
  const stateLabels = listStateLabels(alert);
  return (
    <Text variant="footnote" color="muted" numberOfLines={stateLabels.length > 0 ? 2 : 1}>
      {[...stateLabels, relativeTime, serverName].join(' · ')}
    </Text>
  );
}
