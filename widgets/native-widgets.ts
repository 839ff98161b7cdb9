// TODO(insights): implement.
import type { WidgetService } from '@/services/device/widgets';

export const nativeWidgets: WidgetService = {};
