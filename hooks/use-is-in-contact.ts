import { useConnection } from '@/store/connections-store';
import type { Server } from '@/types/server';
import { isDataCurrent } from '@/utils/health';

import { useClockValue } from './use-now';

/** True if the server's latest poll succeeded and the next one is not overdue. */
export function useIsInContact(server: Server): boolean {
  const connection = useConnection(server.id);
  return useClockValue((now) => isDataCurrent(connection, server.pollSeconds, now));
}
