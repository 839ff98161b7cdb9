import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useServices } from '@/contexts/services-context';
import type { AppServices } from '@/services/app-services';
import { getDaemonTime } from '@/store/connections-store';
import { updatePushRegistration } from '@/store/push-registrations-store';
import { isDemoOpen, updateServer } from '@/store/servers-store';
import { postToast } from '@/store/toast-store';
import { repairRegistration } from '@/sync/push/registrations';
import { sendTestAlert } from '@/sync/push/test-alert';
import type { ReadinessFix } from '@/utils/readiness/check';
import { getRepairingRoute, getServerSettingsRoute } from '@/utils/routes';

import { useAsyncAction } from './use-async-action';
import { OS_SETTINGS_QUERY_KEY } from './use-phone-state';

async function applyFix(services: AppServices, fix: ReadinessFix): Promise<unknown> {
  switch (fix.action) {
    case 'request_permission':
      return services.notifications.requestPermission();
    case 'open_app_settings':
      return services.keepAlive.openAppSettings();
    case 'open_battery_settings':
      return services.keepAlive.openBatterySettings();
    case 'open_relay_settings':
      return router.push('/settings/relay');
    case 'open_paywall':
      return router.push('/paywall');
    case 'open_server_settings':
      return router.push(getServerSettingsRoute(fix.serverId));
    case 'enable_push':
      return updateServer(fix.serverId, { pushEnabled: true });
    case 'register_again':
      return repairRegistration(services, fix.serverId);
    case 'pair_again':
      return router.push(getRepairingRoute(fix.serverId));
    case 'confirm_hooks':
      return updatePushRegistration(fix.serverId, {
        pushExpectedSince: getDaemonTime(fix.serverId),
      });
    case 'send_test':
      if (isDemoOpen()) return postToast('Pair a server to send a real test alert.', 'info');
      return sendTestAlert(services, fix.serverId);
  }
}

export function useReadinessFix() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useAsyncAction(async (fix: ReadinessFix) => {
    await applyFix(services, fix);
    await queryClient.invalidateQueries({ queryKey: OS_SETTINGS_QUERY_KEY });
  });
}
