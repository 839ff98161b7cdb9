// TODO(insights): implement.
import type { AppServices } from '@/services/app-services';

export function registerWidgetHandlers(_services: AppServices): void {}

export function startWidgetUpdates(_services: AppServices): void {}

export async function updateWidgets(_services: AppServices): Promise<void> {}
