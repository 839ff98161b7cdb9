// TODO(insights): implement.
import type { WidgetService } from '@/services/device/widgets';

export function createMemoryWidgets(): WidgetService {
  return {};
}
