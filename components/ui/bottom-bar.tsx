import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Keeps a screen's main action in view and in reach, below its `ScrollBody`. */
export function BottomBar({ children }: { children: ReactNode }) {
  return <View className="max-h-[60%] gap-3 border-t border-line px-4 py-3">{children}</View>;
}
