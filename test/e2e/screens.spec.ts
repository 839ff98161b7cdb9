import { startSampleFleet } from '@/dev/fake-daemon/sample-fleet';

import {
  listHorizontalOverflows,
  listSeriousViolations,
  listSmallTargets,
} from '../support/accessibility';
import { test as daemonTest, expect } from '../support/fake-daemon-test';
import { getAttentionRows } from '../support/inbox';
import { getJobRow } from '../support/job-navigation';
import { getButton, getVisibleText, openDemo, openServer } from '../support/navigation';
import { getField, pairServer, submitManualEntry } from '../support/pairing';
import { filterScreens, visitScreens, waitForScreen } from '../support/screen-tree';
import { SCREEN_TREES } from '../support/screens';

const PAIRING_OPTIONS = { name: 'Production_euwest1_primary_scheduler_cluster', pollSeconds: 30 };

const test = daemonTest.extend({
  daemon: async ({ startDaemon, addCleanup }, provide) => {
    const daemon = await startDaemon({ jobs: [], workflows: [] });
    addCleanup(startSampleFleet(daemon));
    await provide(daemon);
  },
});

test.use({ viewport: { width: 320, height: 568 } });
test.describe.configure({ timeout: 300_000 });

async function expectAccessibleLayout(page, screenName) {
  expect.soft(await listSeriousViolations(page), `axe on ${screenName}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small targets on ${screenName}`).toEqual([]);
  expect.soft(await listHorizontalOverflows(page), `overflow on ${screenName}`).toEqual([]);
}

for (const tree of SCREEN_TREES) {
  test(`the ${tree.name} screens are accessible at 320 px`, async ({ page, daemon }) => {
    await pairServer(page, daemon, PAIRING_OPTIONS);

    await visitScreens(page, tree, ({ name }) => expectAccessibleLayout(page, name));
  });
}

test('the screens before pairing are accessible at 320 px', async ({ page }) => {
  for (const path of ['/', '/no-such-route', '/servers/deleted', '/pair/manual']) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await expectAccessibleLayout(page, path);
  }

  await submitManualEntry(page, 'http://127.0.0.1:1', 'token');
  await getField(page, 'Name').waitFor();
  await expectAccessibleLayout(page, '/pair/confirm');
});

test('a long job name without spaces stays inside the screen', async ({ page, startDaemon }) => {
  const jobName = 'nightly_customer_invoice_reconciliation_and_export_eu_west_1';
  const daemon = await startDaemon({ jobs: [{ name: jobName }] });
  daemon.failRun(jobName);
  await pairServer(page, daemon, PAIRING_OPTIONS);
  await getAttentionRows(page).waitFor();
  expect(await listHorizontalOverflows(page), 'fleet').toEqual([]);

  await openServer(page);
  await getJobRow(page, jobName).waitFor();
  expect(await listHorizontalOverflows(page), 'jobs').toEqual([]);

  await getJobRow(page, jobName).click();
  await getButton(page, 'Copy command').waitFor();
  expect(await listHorizontalOverflows(page), 'job').toEqual([]);
});

test('Back opens the parent screen after a cold deep link', async ({ page, daemon }) => {
  const links = [];
  await pairServer(page, daemon, PAIRING_OPTIONS);
  for (const tree of SCREEN_TREES) {
    const routeTree = filterScreens(tree, ({ backPath, children }) =>
      Boolean(backPath ?? children),
    );
    await visitScreens(
      page,
      routeTree,
      (node) => node.backPath && links.push({ node, url: page.url() }),
    );
  }

  for (const { node, url } of links) {
    await page.goto(url);
    await waitForScreen(page, node);
    await getButton(page, 'Back').click();
    await expect(page, node.name).toHaveURL(({ pathname }) => node.backPath.test(pathname));
  }
});

test('the demo loads every screen without an error', async ({ page }) => {
  await openDemo(page);

  for (const tree of SCREEN_TREES) {
    await visitScreens(page, tree, ({ name }) =>
      expect(getVisibleText(page, /^Could not/), name).toHaveCount(0),
    );
  }
});
