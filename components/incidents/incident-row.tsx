import { useState } from 'react';

import { getAlertAppearance } from '@/components/alerts/alert-appearances';
import { AlertMetadata } from '@/components/alerts/alert-metadata';
import { openAlert } from '@/components/alerts/open-alert';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { SwipeRow } from '@/components/ui/swipe-row';
import { Text } from '@/components/ui/text';
import { useKeptLogsStore } from '@/store/kept-logs-store';
import { readErrorLine } from '@/sync/incidents/read-error-line';
import type { IncidentGroup } from '@/types/incident';
import { describeGroup } from '@/utils/incidents/incident-text';

import { AttentionRow } from './attention-row';
import { IncidentSheet, useStatusAction } from './incident-sheet';
import { useGroupAppearance } from './use-group-appearance';

export function IncidentRow({ group }: { group: IncidentGroup }) {
  const { latestAlert } = group[0];
  const errorLine = useKeptLogsStore(() => readErrorLine(latestAlert));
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
        {status === 'open' && errorLine !== null && (
          <Text variant="detail" color="danger" numberOfLines={2}>
            {errorLine}
          </Text>
        )}
        <Text variant="detail" color={status === 'open' ? 'muted' : 'info'} numberOfLines={2}>
          {status === 'open' ? body : statusLabel}
        </Text>
        <AlertMetadata alert={latestAlert} />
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
