import { expect, test } from '../support/browser-test';
import { filterVisible, openDemo } from '../support/navigation';
import { visitScreens } from '../support/screen-tree';
import { SCREEN_TREES } from '../support/screens';

const IMAGE_NAMES = ['fleet', 'jobs', 'log', 'trends', 'workflow', 'nodes', 'heatmap', 'alert'];
/** The heading that is scrolled to the top of an image. */
const TOP_HEADINGS = { trends: 'Trends', heatmap: 'Heatmap' };

test.use({ deviceScaleFactor: 1.5 });

test('writes the images in docs/images', async ({ page }) => {
  test.slow();
  const writtenNames = [];
  await openDemo(page);

  for (const tree of SCREEN_TREES) {
    await visitScreens(page, tree, async ({ name }) => {
      if (!IMAGE_NAMES.includes(name)) return;
      if (name in TOP_HEADINGS) {
        const heading = filterVisible(page.getByRole('heading', { name: TOP_HEADINGS[name] }));
        await heading.evaluate((element) => element.scrollIntoView());
      }
      await page.screenshot({ path: `docs/images/${name}.png` });
      writtenNames.push(name);
    });
  }

  expect(writtenNames).toEqual(IMAGE_NAMES);
});
