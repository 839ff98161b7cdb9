// TODO(oncall): implement.
import type { NotificationService } from '@/services/device/notifications';

export function NotificationTray(_props: { notifications: NotificationService }) {
  return null;
}
