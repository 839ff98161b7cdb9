import { RefreshControl, type RefreshControlProps } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** For a list's `refreshControl` prop. Android injects `children` and `style`, so they pass through. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const refresh = useAsyncAction(onRefresh);
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.run()}
      tintColor={COLORS.muted}
      colors={[COLORS.link]}
      progressBackgroundColor={COLORS.bar}
      {...controlProps}
    />
  );
}
