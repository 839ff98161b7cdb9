import type { Locator, Page } from '@playwright/test';

import { PLOT_INSET } from '@/components/charts/plot-geometry';

import { filterVisible } from './navigation';

export function getChart(page: Page, title: 'Duration' | 'Success rate' | 'CPU' | 'Memory') {
  const plot = page.getByRole('img', { name: new RegExp(`^${title} `) });
  return page.getByTestId('chart-card').filter({ has: plot });
}

/** The chart's large figure, directly followed by its caption. */
export function getReading(chart: Locator) {
  return chart.getByTestId('chart-reading');
}

/** Returns the page position of `fraction` of the time axis. */
export async function getPlotPosition(chart: Locator, fraction: number) {
  const plot = chart.getByRole('img');
  await plot.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await plot.boundingBox();
  return { x: x + PLOT_INSET + fraction * (width - 2 * PLOT_INSET), y: y + height / 2 };
}

/** Drags to `fraction` of the time axis, and keeps the pointer down. */
export async function dragChart(chart: Locator, fraction: number) {
  const { mouse } = chart.page();
  const start = await getPlotPosition(chart, fraction < 0.5 ? 0.9 : 0.1);
  const end = await getPlotPosition(chart, fraction);
  await mouse.up();
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(end.x, end.y, { steps: 5 });
}

export function getNodeCard(page: Page, nodeName: string) {
  return filterVisible(page.getByTestId('node-card')).filter({
    has: page.getByText(nodeName, { exact: true }),
  });
}

export function getClusterSummary(page: Page) {
  return filterVisible(page.getByTestId('cluster-summary'));
}
