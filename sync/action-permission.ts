import { getConnection } from '@/store/connections-store';
import { isOverServerLimit, useEntitlementStore } from '@/store/entitlement-store';
import { getServers } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { type ActionScope, getPermissionDenial } from '@/utils/actions/action-policy';

/** Returns why an action must not be sent, or null. Components use `useActionDenial`. */
export function getActionDenial(server: Server, scope: ActionScope): string | null {
  const { pro } = useEntitlementStore.getState();
  return getPermissionDenial(scope, {
    isDemo: server.isDemo,
    isOverServerLimit: isOverServerLimit(server.id, getServers(), pro),
    access: getConnection(server.id).access,
  });
}
