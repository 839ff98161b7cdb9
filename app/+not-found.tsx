import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundRoute() {
  return (
    <Screen title="Not found" parentRoute="/">
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        action={{ label: 'Go to Fleet', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
