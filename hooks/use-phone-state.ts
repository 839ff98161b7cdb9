import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { usePushConnectionStore } from '@/store/push-connection-store';
import { useRelayStatusStore } from '@/store/relay-status-store';
import { useIsDemo, useServers } from '@/store/servers-store';
import type { PhoneState } from '@/utils/readiness/phone-checks';

import { useAlertQuota, useRelayUrl } from './use-push-state';

export const OS_SETTINGS_QUERY_KEY = ['os-settings'];

/** Low Power Mode and a permission prompt change these without the app leaving the foreground. */
const OS_SETTINGS_INTERVAL_MS = 5000;

/** Null until the OS settings have been read. */
export function usePhoneState(): PhoneState | null {
  const { notifications, keepAlive } = useServices();
  const { data: osSettings } = useQuery({
    queryKey: OS_SETTINGS_QUERY_KEY,
    queryFn: async () => ({
      permission: await notifications.getPermission(),
      ...(await keepAlive.getBackgroundLimits()),
    }),
    refetchInterval: OS_SETTINGS_INTERVAL_MS,
  });
  const isDemo = useIsDemo();
  const state = {
    ...usePushConnectionStore(),
    platform: keepAlive.platform,
    usesPush: useServers().some((server) => server.pushEnabled),
    relayUrl: useRelayUrl(),
    relayProblem: useRelayStatusStore((status) => status.problem),
    relayFailureCount: useRelayStatusStore((status) => status.failureCount),
    quota: useAlertQuota(),
  };
  if (!osSettings) return null;

  const phone = { ...osSettings, ...state };
  return isDemo
    ? { ...phone, socketState: 'open', isKeptAlive: phone.platform === 'android' }
    : phone;
}
