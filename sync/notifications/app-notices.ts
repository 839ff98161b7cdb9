import { attemptAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import type { AppNotification } from '@/types/notification';

/** Shows a soundless notification about the app itself. It opens "Will I be woken?". Never rejects. */
export async function showAppNotice(
  services: AppServices,
  notice: Pick<AppNotification, 'id' | 'title' | 'body'>,
): Promise<void> {
  await attemptAsync(() =>
    services.notifications.showNotification({
      ...notice,
      kind: 'app_notice',
      subtitle: null,
      category: null,
      target: { type: 'readiness' },
      hasSound: false,
      pageId: null,
    }),
  );
}
