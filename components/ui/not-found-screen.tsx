import { router } from 'expo-router';

import { EmptyState } from './empty-state';
import type { IconName } from './icon';
import { Screen } from './screen';

export function NotFoundScreen({ icon, title }: { icon: IconName; title: string }) {
  return (
    <Screen title="Not found" parentRoute="/">
      <EmptyState
        icon={icon}
        title={title}
        action={{ label: 'Go to Fleet', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
