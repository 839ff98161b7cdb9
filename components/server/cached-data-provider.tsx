import type { ReactNode } from 'react';

import { CachedDataContext } from '@/components/ui/cached-data';
import { useIsInContact } from '@/hooks/use-is-in-contact';
import type { Server } from '@/types/server';

export function CachedDataProvider({ server, children }: { server: Server; children: ReactNode }) {
  const isInContact = useIsInContact(server);
  return <CachedDataContext value={!isInContact}>{children}</CachedDataContext>;
}
