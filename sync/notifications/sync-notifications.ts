// TODO(oncall): implement.
import type { AppServices } from '@/services/app-services';

export async function syncNotifications(_services: AppServices): Promise<void> {}
