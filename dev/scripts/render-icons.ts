// Renders assets/: the app icons and the splash image from the brand mark, and the widget previews.

import { BRAND_MARK_PATHS } from '@/constants/brand-mark';
import { COLORS } from '@/constants/theme';
import { chromium } from '@playwright/test';

import { getChromiumOptions } from './chromium-options';
import { renderWidgetPreviews } from './render-widget-previews';

const IMAGES = [
  { name: 'icon', size: 1024, margin: 14, background: COLORS.card, moonColor: COLORS.accent },
  { name: 'adaptive-icon', size: 1024, margin: 36, moonColor: COLORS.accent },
  { name: 'monochrome-icon', size: 1024, margin: 36, moonColor: COLORS.foreground },
  { name: 'notification-icon', size: 96, margin: 0, moonColor: COLORS.foreground },
  { name: 'splash', size: 1024, margin: 4, moonColor: COLORS.accent },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, size, margin, background = 'transparent', moonColor } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const extent = 100 + 2 * margin;
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg style="display: block" viewBox="${-margin} ${-margin} ${extent} ${extent}">
          <path d="${BRAND_MARK_PATHS.moon}" fill="${moonColor}" />
          <path d="${BRAND_MARK_PATHS.bird}" fill="${COLORS.foreground}" />
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await renderWidgetPreviews(browser);
  await browser.close();
}

void renderIcons();
