import { View } from 'react-native';

import { useGroupAppearance } from '@/components/incidents/use-group-appearance';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { RelativeTime, ToggleableTime } from '@/components/ui/relative-time';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import type { Alert } from '@/types/alert';
import type { IncidentGroup } from '@/types/incident';
import { isStandaloneNotice } from '@/utils/incidents/collect-incidents';
import { describeDelay } from '@/utils/incidents/incident-text';

import { getAlertAppearance } from './alert-appearances';

function GroupBadge({ group }: { group: IncidentGroup }) {
  return <StatusBadge {...useGroupAppearance(group)} />;
}

/** `group` is undefined if the alert belongs to no open incident. */
export function AlertSummary({ alert, group }: { alert: Alert; group: IncidentGroup | undefined }) {
  const { serverId, occurredAt } = alert;
  const resolvedAt = isStandaloneNotice(alert) ? null : alert.resolvedAt;

  return (
    <Card testID="alert-summary" className="gap-1 pb-1">
      <View className="flex-row items-center gap-3">
        <IconTile {...getAlertAppearance(alert)} />
        <View className="flex-1">
          <Text variant="label">{alert.body}</Text>
          {alert.isDelayed && (
            <Text variant="detail" color="warning">
              {describeDelay(alert)}
            </Text>
          )}
          {resolvedAt !== null && (
            <RelativeTime prefix="Ended " timestamp={resolvedAt} serverId={serverId} />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-3">
        <ToggleableTime timestamp={occurredAt} serverId={serverId} />
        {group && <GroupBadge group={group} />}
        {resolvedAt !== null && (
          <StatusBadge label="Resolved" icon="checkmark-circle" tone="success" />
        )}
      </View>
    </Card>
  );
}
