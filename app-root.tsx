import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ServicesContext } from '@/contexts/services-context';
import type { AppServices } from '@/services/app-services';

import { routeContext } from './route-context';

/**
 * On Android, JavaScript outlives the activity. If a new activity passes the same context object,
 * expo-router restores the previous screen and ignores the link that opened the app.
 */
function copyRouteContext(): typeof routeContext {
  return Object.assign((modulePath: string) => routeContext(modulePath), routeContext);
}

interface AppRootProps {
  services: AppServices;
  queryClient: QueryClient;
  overlay?: ReactNode;
}

export function AppRoot({ services, queryClient, overlay }: AppRootProps) {
  const [context] = useState(copyRouteContext);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={context} />
        {overlay}
      </QueryClientProvider>
    </ServicesContext>
  );
}
