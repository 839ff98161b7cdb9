import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the DOM, so a plain locator can match hidden copies. */
export function filterVisible(locator: Locator) {
  return locator.and(locator.page().locator(':visible:not([aria-hidden="true"] *)'));
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return filterVisible(page.getByText(text));
}

export function getServerCard(page: Page, serverName = '') {
  return page.getByTestId('server-card').filter({ hasText: serverName });
}

export async function openDemo(page: Page) {
  await page.goto('/');
  await getButton(page, 'Explore demo').click();
}

/** Goes back until the tab bar is visible, then selects the tab. */
export async function openTab(page: Page, name: 'Fleet' | 'Alerts' | 'Settings') {
  const tab = page.getByRole('tab', { name });
  const backButton = getButton(page, 'Back');
  await tab.or(backButton).waitFor();
  while (!(await tab.isVisible())) {
    const previousUrl = page.url();
    await backButton.click();
    await page.waitForURL((url) => url.href !== previousUrl);
    await tab.or(backButton).waitFor();
  }
  await tab.click();
}

export async function openServer(page: Page, { serverName = '', segment = 'Jobs' } = {}) {
  await openTab(page, 'Fleet');
  await getServerCard(page, serverName).click();
  await page.getByRole('tab', { name: segment }).click();
}
