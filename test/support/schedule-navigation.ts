import type { Page } from '@playwright/test';

import { getRunRows } from './job-navigation';
import { getButton } from './navigation';

/** From Job Detail, opens the newest run's details. */
export async function openTriggerCard(page: Page) {
  await getRunRows(page).first().click();
  await page.getByRole('tab', { name: 'Details' }).click();
  return page.getByTestId('trigger-card');
}

/** Starts and ends on Job Detail. */
export async function setMaxRuntime(page: Page, seconds: number) {
  await getButton(page, /^Maximum runtime/).click();
  await page.getByRole('dialog').getByRole('textbox').fill(String(seconds));
  await page.getByRole('tab', { name: 'Seconds' }).click();
  await getButton(page, 'Save').click();
}

export function getNextTimes(page: Page) {
  return page.getByRole('list', { name: 'Next times' }).getByRole('listitem');
}

export async function selectZone(page: Page, query: string) {
  await getButton(page, /^Time zone/).click();
  await page.getByRole('dialog').getByRole('textbox').fill(query);
  await page.getByRole('radio').first().click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Day 0 is Monday. */
export async function tapHeatmapCell(page: Page, dayIndex: number, hour: number) {
  const grid = getButton(page, /^Heatmap by hour/);
  const { width, height } = await grid.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  await grid.tap({
    position: { x: (width * (dayIndex + 0.5)) / 7, y: (height * (hour + 0.5)) / 24 },
  });
}
