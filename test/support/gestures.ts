import type { Locator } from '@playwright/test';

/** Drags a finger from the element's center to the left edge of the screen. */
export async function swipeLeft(locator: Locator) {
  const page = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...positions) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map((position) => ({ x: position, y: y + height / 2 })),
    });
  const startX = x + width / 2;
  await sendTouch('touchStart', startX);
  for (let step = 9; step >= 1; step--) await sendTouch('touchMove', (startX * step) / 10);
  await sendTouch('touchEnd');
}
