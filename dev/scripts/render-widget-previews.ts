// Android's widget picker shows a static image. These follow the layout of widgets/android-widget.tsx.

import { COLORS, type ColorToken } from '@/constants/theme';
import type { WidgetSize } from '@/types/widget';
import type { Browser } from '@playwright/test';

const WIDGET_HEIGHT = 168;
const PREVIEWS = [
  { size: 'small', width: 168 },
  { size: 'medium', width: 340 },
] as const;

const SAMPLE_ROWS = [
  { name: 'send-invoices', detail: 'Failed', tone: 'danger' },
  { name: 'release', detail: 'Needs approval', tone: 'warning' },
  { name: 'expire-sessions', detail: 'Late', tone: 'warning' },
] as const;

const STYLES = `
  body { margin: 0; font: 12px/16px Roboto, Arial, sans-serif; }
  main { display: flex; gap: 12px; box-sizing: border-box; height: 100vh; padding: 14px;
    border-radius: 24px; background: ${COLORS.card}; }
  section { display: flex; flex: 1; flex-direction: column; justify-content: space-between; }
  .headline { display: flex; gap: 6px; align-items: center; font-size: 18px; line-height: 24px; }
  .dot { width: 8px; height: 8px; border-radius: 4px; background: ${COLORS.warning}; }
  .counts { display: flex; justify-content: space-between; }
  .row { padding: 6px 8px; border-radius: 8px; background: ${COLORS.screen}; }`;

function renderLabel(text: string, color: ColorToken = 'muted'): string {
  return `<div style="color: ${COLORS[color]}">${text}</div>`;
}

function renderSummaryColumn(size: WidgetSize): string {
  const [{ name, tone }] = SAMPLE_ROWS;
  return `
    <section>
      <div>
        ${renderLabel('Production')}
        <b class="headline"><div class="dot"></div>${renderLabel('Degraded', 'warning')}</b>
      </div>
      <div>
        <b class="counts">${renderLabel('1 failed', 'danger')}${renderLabel('1 late', 'warning')}</b>
        <b class="counts">${renderLabel('2 running', 'info')}${renderLabel('1 gate', 'warning')}</b>
      </div>
      <div>
        ${size === 'small' ? renderLabel(name, tone) : ''}
        ${renderLabel('As of 8 Jan, 03:04')}
      </div>
    </section>`;
}

function renderRowColumn(): string {
  const rows = SAMPLE_ROWS.map(
    ({ name, detail, tone }) =>
      `<div class="row"><b>${renderLabel(name, 'foreground')}</b>${renderLabel(detail, tone)}</div>`,
  );
  return `<section>${rows.join('')}</section>`;
}

export async function renderWidgetPreviews(browser: Browser): Promise<void> {
  for (const { size, width } of PREVIEWS) {
    const viewport = { width, height: WIDGET_HEIGHT };
    const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
    await page.setContent(`
      <style>${STYLES}</style>
      <main>${renderSummaryColumn(size)}${size === 'medium' ? renderRowColumn() : ''}</main>`);
    await page.screenshot({ path: `assets/widget-preview-${size}.png`, omitBackground: true });
  }
}
