import { isEqual } from 'es-toolkit';

import { isQuotaExhausted, type Quota } from '@/protocol/device-api';
import type { AppServices } from '@/services/app-services';
import { useAlertQuotaStore } from '@/store/alert-quota-store';
import { getDaemonTime } from '@/store/connections-store';
import { getPushServers, updatePushRegistration } from '@/store/push-registrations-store';
import { describeExhaustedQuota } from '@/utils/push/quota';

import { showAppNotice } from '../notifications/app-notices';

/** Stores the relay's report, and notifies the user once in a month whose quota is exhausted. */
export async function saveQuota(services: AppServices, quota: Quota): Promise<void> {
  const { quota: previousQuota, notifiedMonth } = useAlertQuotaStore.getState();
  if (isEqual(quota, previousQuota)) return;
  useAlertQuotaStore.setState({ quota });

  if (previousQuota && isQuotaExhausted(previousQuota)) {
    // The relay refused alerts until now, so their absence says nothing about a daemon's hooks.
    for (const { id } of getPushServers()) {
      updatePushRegistration(id, { pushExpectedSince: getDaemonTime(id) });
    }
  }
  if (isQuotaExhausted(quota) && notifiedMonth !== quota.month) {
    useAlertQuotaStore.setState({ notifiedMonth: quota.month });
    await showAppNotice(services, { id: 'quota-exhausted', ...describeExhaustedQuota(quota) });
  }
}
