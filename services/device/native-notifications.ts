// TODO(oncall): implement.
import type { NotificationService } from '@/services/device/notifications';

export const nativeNotifications: NotificationService = {};
