import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

import { IconOnlyButton } from './icon-only-button';
import { Text } from './text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** The target of Back after a cold deep link. A tab screen omits it and has no Back button. */
  parentRoute?: Href;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

export function navigateBack(parentRoute: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentRoute);
}

/** The root layout applies the top inset, and the tab bar applies a tab screen's bottom inset. */
export function Screen({ title, subtitle, parentRoute, actions, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-3xl flex-1 self-center bg-screen"
      style={{ paddingBottom: parentRoute ? insets.bottom : 0 }}
    >
      <View
        className={`min-h-[60px] flex-row items-center gap-1 pr-2 ${parentRoute ? 'pl-1' : 'pl-4'}`}
      >
        {parentRoute && (
          <IconOnlyButton
            icon="chevron-back"
            label="Back"
            onPress={() => navigateBack(parentRoute)}
          />
        )}
        <View className="flex-1 py-1">
          <Text
            role="heading"
            variant={parentRoute ? 'heading' : 'display'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="footnote"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
