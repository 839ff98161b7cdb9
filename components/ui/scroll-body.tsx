import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { PullToRefresh } from './pull-to-refresh';

/** Leaves room for a field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 64;

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content, with gutters. It keeps the focused field above the keyboard. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      <View className="grow gap-4 px-4 pb-6 pt-1">{children}</View>
    </KeyboardAwareScrollView>
  );
}
