import { useState } from 'react';

import { getAlertAppearance } from '@/components/alerts/alert-icon';
import { openAlert } from '@/components/alerts/open-alert';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { RelativeTime } from '@/components/ui/relative-time';
import { SwipeRow } from '@/components/ui/swipe-row';
import { Text } from '@/components/ui/text';
import { useServer } from '@/store/servers-store';
import type { IncidentGroup } from '@/types/incident';
import { describeGroup } from '@/utils/incidents/incident-text';

import { AttentionRow } from './attention-row';
import { IncidentSheet, useStatusAction } from './incident-sheet';
import { useGroupAppearance } from './use-group-appearance';

export function IncidentRow({ group }: { group: IncidentGroup }) {
  const { serverId, latestAlert } = group[0];
  const serverName = useServer(serverId)?.name;
  const { status, label: statusLabel } = useGroupAppearance(group);
  const statusAction = useStatusAction(group);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, body } = describeGroup(group);

  return (
    <SwipeRow action={{ ...statusAction, tone: 'info' }}>
      <AttentionRow
        appearance={getAlertAppearance(latestAlert)}
        title={title}
        onPress={() => openAlert(latestAlert)}
        trailing={
          <IconOnlyButton
            icon="ellipsis-horizontal"
            label={`Options for ${title}`}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      >
        <Text variant="detail" color={status === 'open' ? 'muted' : 'info'} numberOfLines={1}>
          {status === 'open' ? body : statusLabel}
        </Text>
        <RelativeTime
          variant="footnote"
          numberOfLines={2}
          prefix={`${serverName} · `}
          timestamp={latestAlert.occurredAt}
          serverId={serverId}
        />
      </AttentionRow>
      <IncidentSheet
        group={group}
        title={title}
        hasStatusAction
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </SwipeRow>
  );
}
