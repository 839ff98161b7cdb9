import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { filterVisible } from './navigation';

const MIN_TARGET_SIZE = 44;
const TARGET_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const TARGET_SELECTOR = ['input', ...TARGET_ROLES.map((role) => `[role="${role}"]`)].join();

export async function listSeriousViolations(page: Page) {
  // Legacy mode skips the second page that axe opens to analyze frames. The app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export function listSmallTargets(page: Page) {
  return filterVisible(page.locator(TARGET_SELECTOR)).evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

/** Lists elements that cross a side of the viewport, except inside a horizontal `ScrollView`. */
export function listHorizontalOverflows(page: Page) {
  return page.evaluate(() => {
    function isInHorizontalScrollView(element: Element | null): boolean {
      if (element === null) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      if (overflowX === 'auto' && overflowY === 'hidden') return true;
      return isInHorizontalScrollView(element.parentElement);
    }

    return [
      ...document.querySelectorAll('#root :not([aria-hidden="true"], [aria-hidden="true"] *)'),
    ]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isOutside = (left < -1 && right > 0) || right > window.innerWidth + 1;
        return width > 0 && isOutside && !isInHorizontalScrollView(element.parentElement);
      })
      .map((element) => element.textContent.slice(0, 80));
  });
}
