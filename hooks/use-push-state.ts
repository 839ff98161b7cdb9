import { useServices } from '@/contexts/services-context';
import type { Quota } from '@/protocol/device-api';
import { useAlertQuotaStore } from '@/store/alert-quota-store';
import { useRelaySettingsStore } from '@/store/relay-settings-store';
import { useIsDemo } from '@/store/servers-store';
import { DEMO_RELAY_URL } from '@/sync/push/demo-push';
import { getCurrentQuota, getUtcMonth } from '@/utils/push/quota';

import { useClockValue } from './use-now';

/** Null if neither the user nor the app config names a relay. */
export function useRelayUrl(): string | null {
  const { configuredRelayUrl } = useServices();
  const customRelayUrl = useRelaySettingsStore((settings) => settings.customRelayUrl);
  return useIsDemo() ? DEMO_RELAY_URL : (customRelayUrl ?? configuredRelayUrl);
}

/** This month's usage, or null before the relay's first report. */
export function useAlertQuota(): Quota | null {
  const quota = useAlertQuotaStore((state) => state.quota);
  return getCurrentQuota(quota, useClockValue(getUtcMonth));
}
