import type { Page } from '@playwright/test';

import { openServer } from './navigation';

export function getJobRows(page: Page) {
  return page.getByRole('button').and(page.getByTestId('job-row'));
}

export function getJobRow(page: Page, jobName: string) {
  return getJobRows(page).filter({ has: page.getByText(jobName, { exact: true }) });
}

/** The rows of Job Detail's history, newest first. */
export function getRunRows(page: Page) {
  return page.getByRole('button').and(page.getByTestId('run-row'));
}

/** Opens Job Detail from any screen. It searches, because the board mounts only visible rows. */
export async function openJob(page: Page, jobName: string, { serverName = '' } = {}) {
  await openServer(page, { serverName });
  await page.getByRole('textbox', { name: 'Search jobs' }).fill(jobName);
  await getJobRow(page, jobName).click();
  await page.getByTestId('job-status').waitFor();
}
