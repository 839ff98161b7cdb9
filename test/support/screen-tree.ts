import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getVisibleText } from './navigation';

/** A route, a segment of a route, or a sheet. */
export interface ScreenNode {
  name: string;
  /** Goes from the parent node to this one. */
  open: (page: Page) => Promise<unknown>;
  /** Returns to the parent node. */
  close: (page: Page) => Promise<unknown>;
  /** Text that is visible once the content has loaded. */
  readyText: string | RegExp;
  /** For a route with a Back button: the path that Back opens after a cold deep link. */
  backPath?: RegExp;
  children?: ScreenNode[];
}

interface NodeOptions extends Omit<ScreenNode, 'open' | 'close'> {
  /** The control that opens the node, or its accessible name. */
  control: string | RegExp | ((page: Page) => Locator | Promise<Locator>);
}

async function clickControl(page: Page, role: 'button' | 'tab', control: NodeOptions['control']) {
  const locator =
    typeof control === 'function'
      ? await control(page)
      : page.getByRole(role, { name: control, exact: true });
  await locator.first().click();
}

export function createRouteNode({ control, ...node }: NodeOptions): ScreenNode {
  return {
    ...node,
    open: (page) => clickControl(page, 'button', control),
    async close(page) {
      const previousUrl = page.url();
      await getButton(page, 'Back').click();
      await page.waitForURL((url) => url.href !== previousUrl);
    },
  };
}

export function createTabNode({ control, ...node }: NodeOptions): ScreenNode {
  return { ...node, open: (page) => clickControl(page, 'tab', control), close: async () => {} };
}

export function createSheetNode({ control, ...node }: NodeOptions): ScreenNode {
  return {
    ...node,
    async open(page) {
      await clickControl(page, 'button', control);
      await expect(getButton(page, 'Close')).toBeInViewport();
    },
    async close(page) {
      await getButton(page, 'Close').click();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  };
}

/** Drops each descendant that fails `predicate`, together with its subtree. */
export function filterScreens(node: ScreenNode, predicate: (node: ScreenNode) => boolean) {
  const children = node.children?.filter(predicate).map((child) => filterScreens(child, predicate));
  return { ...node, children };
}

export async function waitForScreen(page: Page, { name, readyText }: ScreenNode) {
  await expect(getVisibleText(page, readyText).first(), name).toBeVisible();
  await expect(getVisibleText(page, /^Loading .*…$/), name).toHaveCount(0);
}

/** Opens `node` and its descendants depth first, and calls `onScreen` on each once it has loaded. */
export async function visitScreens(
  page: Page,
  node: ScreenNode,
  onScreen: (node: ScreenNode) => unknown,
) {
  await node.open(page);
  await waitForScreen(page, node);
  await onScreen(node);
  for (const child of node.children ?? []) await visitScreens(page, child, onScreen);
  await node.close(page);
}
