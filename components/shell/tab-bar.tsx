import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useUnreadAlertCount } from '@/store/alerts-store';

const TAB_BAR_ITEMS = [
  { routeName: 'index', label: 'Fleet', icon: 'server' },
  { routeName: 'alerts', label: 'Alerts', icon: 'notifications' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

const MAX_BADGE_COUNT = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unreadCount = useUnreadAlertCount();

  return (
    <View
      role="tablist"
      className="flex-row justify-center bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      {TAB_BAR_ITEMS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const badgeCount = routeName === 'alerts' ? unreadCount : 0;
        const color = isSelected ? 'card' : 'muted';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            aria-selected={isSelected}
            onPress={() => {
              void selectionAsync();
              navigation.navigate(routeName);
            }}
            className="max-w-40 flex-1 items-center py-2 active:opacity-70"
          >
            <View
              // Android loses the radius of a flattened view when it gains a background.
              collapsable={false}
              className={`min-w-20 items-center gap-0.5 rounded-lg px-2 py-1.5 ${isSelected ? 'bg-foreground' : 'bg-transparent'}`}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              <Text
                variant="footnoteStrong"
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {label}
              </Text>
              {badgeCount > 0 && (
                <View className="absolute left-11 top-0.5 min-w-4 items-center rounded-full bg-danger px-1">
                  <Text variant="footnoteStrong" color="card" maxFontSizeMultiplier={1}>
                    {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                  </Text>
                </View>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
