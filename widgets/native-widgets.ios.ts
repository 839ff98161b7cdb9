import { createWidget } from 'expo-widgets';

import { COLORS } from '@/constants/theme';
import { DAY_MS } from '@/constants/time';
import widgetNames from '@/constants/widget-names.json';
import type { WidgetService } from '@/services/device/widgets';
import { selectSnapshot } from '@/utils/widgets/widget-content';

import { IosWidget } from './ios-widget';

/** WidgetKit spends a reload whenever a timeline ends, so the last entry is far away. */
const TIMELINE_LENGTH_MS = 365 * DAY_MS;

const widget = createWidget(widgetNames.ios, IosWidget);

export const nativeWidgets: WidgetService = {
  async publishContent(content) {
    const now = Date.now();
    const expiryTimes = content.expiry && content.expiry.at > now ? [content.expiry.at] : [];
    widget.updateTimeline(
      [now, ...expiryTimes, now + TIMELINE_LENGTH_MS].map((time) => ({
        date: new Date(time),
        props: { snapshot: selectSnapshot(content, time), colors: COLORS },
      })),
    );
  },

  // WidgetKit draws from the stored timeline, and never asks the app.
  registerContentLoader() {},
};
