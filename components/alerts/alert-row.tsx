import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { SwipeRow } from '@/components/ui/swipe-row';
import { Text } from '@/components/ui/text';
import { updateAlerts } from '@/store/alerts-store';
import type { Alert } from '@/types/alert';

import { getAlertAppearance } from './alert-appearances';
import { AlertMetadata } from './alert-metadata';
import { openAlert } from './open-alert';

export function AlertRow({ alert }: { alert: Alert }) {
  const readAction = {
    label: alert.isRead ? 'Mark unread' : 'Mark read',
    icon: alert.isRead ? 'mail-unread' : 'mail-open',
    tone: 'info',
    onPress: () => updateAlerts([alert.id], { isRead: !alert.isRead }),
  } as const;

  // The key keeps an open swipe from moving to another alert when the list recycles the row.
  return (
    <View className="mb-2 overflow-hidden rounded-xl bg-card">
      <SwipeRow key={alert.id} action={readAction}>
        <Pressable
          role="button"
          testID="alert-row"
          accessibilityActions={[{ name: 'toggleRead', label: readAction.label }]}
          onAccessibilityAction={readAction.onPress}
          onPress={() => openAlert(alert)}
          className="flex-row items-center gap-3 bg-card p-3 active:bg-bar"
        >
          <IconTile {...getAlertAppearance(alert)} />
          <View className="flex-1 gap-0.5">
            <Text variant={alert.isRead ? 'body' : 'bodyStrong'} numberOfLines={3}>
              {alert.title}
            </Text>
            <Text variant="detail" color="muted" numberOfLines={2}>
              {alert.body}
            </Text>
            <AlertMetadata alert={alert} />
          </View>
          {!alert.isRead && (
            <View role="img" aria-label="Unread" className="h-2.5 w-2.5 rounded-full bg-link" />
          )}
        </Pressable>
      </SwipeRow>
    </View>
  );
}
