import { compact } from 'es-toolkit';
import { Pressable, View } from 'react-native';

import { RelativeTime } from '@/components/ui/relative-time';
import { SwipeRow } from '@/components/ui/swipe-row';
import { Text } from '@/components/ui/text';
import { updateAlerts } from '@/store/alerts-store';
import { useServer } from '@/store/servers-store';
import type { Alert } from '@/types/alert';
import { isStandaloneNotice } from '@/utils/incidents/collect-incidents';

import { AlertIcon, getAlertAppearance } from './alert-icon';
import { openAlert } from './open-alert';

function listMarks(alert: Alert): string[] {
  const resolvedLabel = alert.type === 'gate_pending' ? 'No longer waiting' : 'Resolved';
  const isResolved = alert.resolvedAt !== null && !isStandaloneNotice(alert);
  return compact([isResolved && resolvedLabel, alert.isDelayed && 'Arrived late']);
}

export function AlertRow({ alert }: { alert: Alert }) {
  const serverName = useServer(alert.serverId)?.name;
  const readAction = {
    label: alert.isRead ? 'Mark unread' : 'Mark read',
    icon: alert.isRead ? 'mail-unread' : 'mail-open',
    tone: 'info',
    onPress: () => updateAlerts([alert.id], { isRead: !alert.isRead }),
  } as const;

  // The key keeps an open swipe from moving to another alert when the list recycles the row.
  return (
    <View className="mx-4 mb-2 overflow-hidden rounded-xl bg-card">
      <SwipeRow key={alert.id} action={readAction}>
        <Pressable
          role="button"
          testID="alert-row"
          accessibilityActions={[{ name: 'toggleRead', label: readAction.label }]}
          onAccessibilityAction={readAction.onPress}
          onPress={() => openAlert(alert)}
          className="flex-row items-center gap-3 bg-card p-3 active:bg-bar"
        >
          <AlertIcon {...getAlertAppearance(alert)} />
          <View className="flex-1 gap-0.5">
            <Text variant={alert.isRead ? 'body' : 'bodyStrong'} numberOfLines={3}>
              {alert.title}
            </Text>
            <Text variant="detail" color="muted" numberOfLines={2}>
              {alert.body}
            </Text>
            <RelativeTime
              variant="footnote"
              prefix={`${[...listMarks(alert), serverName].join(' · ')} · `}
              timestamp={alert.occurredAt}
              serverId={alert.serverId}
            />
          </View>
          {!alert.isRead && (
            <View role="img" aria-label="Unread" className="h-2.5 w-2.5 rounded-full bg-link" />
          )}
        </Pressable>
      </SwipeRow>
    </View>
  );
}
