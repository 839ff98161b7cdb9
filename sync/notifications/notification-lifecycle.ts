// TODO(oncall): implement.
import type { AppServices } from '@/services/app-services';

export function registerNotificationHandlers(_services: AppServices): void {}

export function startNotifications(_services: AppServices): void {}
