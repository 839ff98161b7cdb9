import { attemptAsync, isEqual, memoize } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import type { WidgetService } from '@/services/device/widgets';
import { getServers } from '@/store/servers-store';
import type { WidgetContent } from '@/types/widget';
import { coalesceCalls } from '@/utils/async/serial-queue';
import { createNoticeContent } from '@/utils/widgets/widget-content';

import { ensureStoresLoaded } from '../store-loading';
import { readWidgetContent, subscribeToWidgetSources } from './widget-sources';

function readPublishableContent(): WidgetContent {
  return readWidgetContent(getServers().filter((server) => !server.isDemo));
}

/** iOS rations a widget's reloads, so content that equals the published one is skipped. */
const getPublisher = memoize((widgets: WidgetService) => {
  let publishedContent: WidgetContent | null = null;
  return coalesceCalls(async () => {
    const content = readPublishableContent();
    if (isEqual(content, publishedContent)) return;
    const [error] = await attemptAsync(() => widgets.publishContent(content));
    publishedContent = error ? null : content;
  });
});

/** It does not reject: the next update repeats a failed one. */
export function updateWidgets(services: AppServices): Promise<void> {
  return getPublisher(services.widgets)();
}

export function registerWidgetHandlers(services: AppServices): void {
  services.widgets.registerContentLoader(async () =>
    (await ensureStoresLoaded(services))
      ? readPublishableContent()
      : createNoticeContent('unavailable'),
  );
}

/** Uses no timer, because timers stop in the background. Returns its stop function. */
export function startWidgetUpdates(services: AppServices): () => void {
  void updateWidgets(services);
  return subscribeToWidgetSources(() => void updateWidgets(services));
}
