import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLayoutStacked } from '@/hooks/use-is-layout-stacked';

/** Puts `badge` beside `children`, or below them with large text. Its parent must be a row. */
export function BadgedRow({ badge, children }: { badge: ReactNode; children: ReactNode }) {
  const isStacked = useIsLayoutStacked();
  return (
    <>
      <View className="flex-1">
        {children}
        {isStacked && <View className="mt-1 flex-row">{badge}</View>}
      </View>
      {!isStacked && badge}
    </>
  );
}
