import type { WidgetService } from '@/services/device/widgets';

/** Each platform has its own file, because expo-widgets throws on import outside iOS. */
export declare const nativeWidgets: WidgetService;
