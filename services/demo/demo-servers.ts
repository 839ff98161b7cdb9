// TODO(demo): implement.
import type { Server } from '@/types/server';

export const DEMO_SERVERS: Server[] = [];
