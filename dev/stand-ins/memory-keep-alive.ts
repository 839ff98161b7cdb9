// TODO(push): implement.
import type { KeepAliveService } from '@/services/device/keep-alive';

export function createMemoryKeepAlive(): KeepAliveService {
  return {};
}
