import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { createQueryClient } from '@/contexts/query-client';
import type { AppServices } from '@/services/app-services';
import { startSync } from '@/sync/start-sync';

import { AppRoot } from './app-root';

/** Starts the background work and registers the root component. `overlay` renders above the app. */
export function startApp(services: AppServices, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  const queryClient = createQueryClient(services.lifecycle);
  startSync(services);
  registerRootComponent(() => (
    <AppRoot services={services} queryClient={queryClient} overlay={overlay} />
  ));
}
