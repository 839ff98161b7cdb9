import { focusManager, QueryClient } from '@tanstack/react-query';

import type { AppLifecycle } from '@/services/device/app-lifecycle';
import { getServer, useServersStore } from '@/store/servers-store';

export function createQueryClient(lifecycle: AppLifecycle): QueryClient {
  // A LAN server is reachable without internet access, so no request waits for it.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  focusManager.setEventListener((setFocused) => lifecycle.addForegroundListener(setFocused));
  useServersStore.subscribe((_, previousState) => {
    for (const { id } of previousState.servers) {
      if (!getServer(id)) queryClient.removeQueries({ queryKey: [id] });
    }
  });
  return queryClient;
}
