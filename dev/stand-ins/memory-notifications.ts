// TODO(oncall): implement.
import type { NotificationService } from '@/services/device/notifications';

export function createMemoryNotifications(): NotificationService {
  return {};
}
