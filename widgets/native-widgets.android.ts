import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import widgetNames from '@/constants/widget-names.json';
import type { WidgetService } from '@/services/device/widgets';
import type { WidgetContent } from '@/types/widget';
import { selectSnapshot } from '@/utils/widgets/widget-content';

import { renderAndroidWidget } from './android-widget';

/** Either widget can be resized, so its width in dp selects the layout. */
const MIN_MEDIUM_WIDTH = 250;

function renderContent(content: WidgetContent, { width }: WidgetInfo) {
  return renderAndroidWidget(
    selectSnapshot(content, Date.now()),
    width >= MIN_MEDIUM_WIDTH ? 'medium' : 'small',
  );
}

export const nativeWidgets: WidgetService = {
  async publishContent(content) {
    await Promise.all(
      [widgetNames.androidSmall, widgetNames.androidMedium].map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget: (info) => renderContent(content, info) }),
      ),
    );
  },

  registerContentLoader(loadContent) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction !== 'WIDGET_DELETED')
        renderWidget(renderContent(await loadContent(), widgetInfo));
    });
  },
};
