import type { WidgetContent } from '@/types/widget';

export interface WidgetService {
  /** Replaces what every home screen widget shows. */
  publishContent(content: WidgetContent): Promise<void>;
  /** Supplies the content when the OS asks for a redraw, which can launch the app without a screen. */
  registerContentLoader(loadContent: () => Promise<WidgetContent>): void;
}
