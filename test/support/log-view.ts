import type { Page } from '@playwright/test';

/** The mounted lines of the Run Log. Recycling leaves them in no particular order. */
export function getLogLines(page: Page) {
  return page.getByTestId('log-lines').getByTestId(/^log-line-/);
}

export function getLogLine(page: Page, text: string | RegExp) {
  return page.getByTestId('log-lines').getByText(text, { exact: true });
}

export function getLogStatus(page: Page) {
  return page.getByTestId('log-status');
}
