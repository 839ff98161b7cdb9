import { useConnection } from '@/store/connections-store';
import { isOverServerLimit, useEntitlementStore } from '@/store/entitlement-store';
import { useIsDemo, useServers } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { type ActionScope, DEMO_DENIAL, getPermissionDenial } from '@/utils/actions/action-policy';

export function useIsOverServerLimit(serverId: string): boolean {
  const isPro = useEntitlementStore((state) => state.pro);
  return isOverServerLimit(serverId, useServers(), isPro);
}

/** Like `useActionDenial`, for an action that changes the phone and needs no server. */
export function useDemoDenial(): string | null {
  return useIsDemo() ? DEMO_DENIAL : null;
}

/** Returns the reason to show beside a disabled action, or null if the action is available. */
export function useActionDenial(server: Server, scope: ActionScope): string | null {
  const { access, failureCount } = useConnection(server.id);
  const denial = getPermissionDenial(scope, {
    isDemo: server.isDemo,
    isOverServerLimit: useIsOverServerLimit(server.id),
    access,
  });
  if (denial) return denial;
  return failureCount > 0 ? 'Actions are off until the server answers again.' : null;
}
