import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { createQueryClient } from '@/contexts/query-client';
import { ServicesContext } from '@/contexts/services-context';
import type { AppServices } from '@/services/app-services';
import { startSync } from '@/sync/start-sync';

import { routeContext } from './route-context';

/** Starts the background work and registers the root component. `overlay` renders above the app. */
export function startApp(services: AppServices, overlay?: ReactNode): void {
  const queryClient = createQueryClient(services.lifecycle);
  startSync(services);

  function AppRoot() {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ExpoRoot context={routeContext} />
          {overlay}
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  registerRootComponent(AppRoot);
}
