// TODO(push): implement.
import type { AppServices } from '@/services/app-services';

export function registerPushHandlers(_services: AppServices): void {}

export function startPush(_services: AppServices): void {}

export async function drainPushBacklog(_services: AppServices): Promise<void> {}
