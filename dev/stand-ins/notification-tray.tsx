import { Button } from '@/components/ui/button';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { Text } from '@/components/ui/text';
import { CATEGORY_BUTTONS } from '@/constants/notifications';
import { COLORS } from '@/constants/theme';
import { SECOND_MS } from '@/constants/time';
import type { AppNotification, NotificationAction } from '@/types/notification';
import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { MemoryNotifications } from './memory-notifications';

const styles = StyleSheet.create({
  // The handle fits in the 8 px above the header's buttons.
  handle: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: -60,
    width: 120,
    height: 7,
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
    backgroundColor: COLORS.accent,
  },
  tray: { ...StyleSheet.absoluteFillObject, backgroundColor: COLORS.card },
  content: { gap: 12, padding: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  card: { gap: 8, padding: 12, borderRadius: 16, backgroundColor: COLORS.screen },
});

interface TrayCardProps {
  notification: AppNotification;
  onAction: (action: NotificationAction) => void;
  onDismiss: () => void;
}

function TrayCard({ notification, onAction, onDismiss }: TrayCardProps) {
  const { title, subtitle, body, category } = notification;
  return (
    <View testID="notification" style={styles.card}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label="Open"
          style={styles.fill}
          onPress={() => onAction('open')}
        >
          <Text variant="footnote" color="muted">
            {subtitle ?? 'Nightjar'}
          </Text>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail">{body}</Text>
        </Pressable>
        <IconOnlyButton icon="close" label="Dismiss" onPress={onDismiss} />
      </View>
      {category && (
        <View style={styles.row}>
          {CATEGORY_BUTTONS[category].map(({ action, label }) => (
            <Button
              key={action}
              label={label}
              variant="secondary"
              onPress={() => onAction(action)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** The phone's notification shade. While it holds a notification, a handle at the top opens it. */
export function NotificationTray({ notifications }: { notifications: MemoryNotifications }) {
  const shownNotifications = useStore(notifications.trayStore);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const timer = setInterval(notifications.deliverDueNotifications, SECOND_MS);
    return () => clearInterval(timer);
  }, [notifications]);

  if (!isOpen && shownNotifications.length === 0) return null;
  if (!isOpen) {
    return (
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="notification-tray-handle"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      />
    );
  }

  return (
    <View role="dialog" aria-label="Notifications" style={styles.tray}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <Text variant="title" style={styles.fill}>
            Notifications
          </Text>
          <IconOnlyButton
            icon="chevron-up"
            label="Close notifications"
            onPress={() => setIsOpen(false)}
          />
        </View>
        {shownNotifications.map((notification) => (
          <TrayCard
            key={notification.id}
            notification={notification}
            onDismiss={() => notifications.dismissNotification(notification.id)}
            onAction={(action) => {
              if (action === 'open') setIsOpen(false);
              void notifications.pressAction(notification, action);
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}
