// TODO(push): implement.
import type { AppServices } from '@/services/app-services';
import type { Server } from '@/types/server';

export async function revokePush(_services: AppServices, _server: Server): Promise<void> {}
