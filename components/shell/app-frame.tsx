import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/toast-host';
import { COLORS } from '@/constants/theme';

import { DemoBanner } from './demo-banner';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.screen, primary: COLORS.accent },
};

/** The providers, insets and overlays around every screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <BottomSheetModalProvider>
            <View
              className="flex-1 bg-screen"
              style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
            >
              <DemoBanner />
              {children}
            </View>
          </BottomSheetModalProvider>
          <ToastHost />
          <StatusBar style="light" />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
