import type { Page } from '@playwright/test';

/** The mounted rows of the Alerts tab. The list is virtualized, so a long inbox has more. */
export function getAlertRows(page: Page, text: string | RegExp = '') {
  return page.getByTestId('alert-row').filter({ hasText: text });
}

/** The rows of "Needs attention" on Fleet. */
export function getAttentionRows(page: Page, text: string | RegExp = '') {
  return page.getByTestId('attention-row').filter({ hasText: text });
}
