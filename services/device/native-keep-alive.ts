// TODO(push): implement.
import type { KeepAliveService } from '@/services/device/keep-alive';

export const nativeKeepAlive: KeepAliveService = {};
