import type { WidgetService } from '@/services/device/widgets';
import type { WidgetContent, WidgetSnapshot } from '@/types/widget';
import { selectSnapshot } from '@/utils/widgets/widget-content';

interface MemoryWidgets extends WidgetService {
  /** Everything that was published, oldest first. */
  listPublished(): WidgetContent[];
  /** What a widget shows at the time `at` if nothing more is published. */
  getSnapshot(at?: number): WidgetSnapshot | undefined;
  /** Asks for the content, as Android does for a new widget and at each update period. */
  requestRedraw(): Promise<WidgetSnapshot | undefined>;
}

export function createMemoryWidgets(): MemoryWidgets {
  const publishedContents: WidgetContent[] = [];
  let registeredLoader: (() => Promise<WidgetContent>) | undefined;

  return {
    async publishContent(content) {
      publishedContents.push(content);
    },
    registerContentLoader(loadContent) {
      registeredLoader = loadContent;
    },
    listPublished: () => [...publishedContents],
    getSnapshot(at = Date.now()) {
      const content = publishedContents.at(-1);
      return content && selectSnapshot(content, at);
    },
    async requestRedraw() {
      const content = await registeredLoader?.();
      return content && selectSnapshot(content, Date.now());
    },
  };
}
