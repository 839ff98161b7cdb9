import { DAY_MS } from '@/constants/time';
import { expect, test } from '@/test/support/fake-daemon-test';
import { getButton, openDemo, openTab } from '@/test/support/navigation';
import { pairServer } from '@/test/support/pairing';

function getSnapshot(page, at?: number) {
  return page.evaluate((time) => globalThis.nightjar.widgets.getSnapshot(time), at);
}

function getPreview(page, size: 'Small' | 'Medium') {
  return page.getByRole('img', { name: `${size} widget` });
}

async function openWidgetSettings(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Widgets/).click();
}

/** Launches the app with the widget's link, as the OS does. */
async function tapWidget(page) {
  const { url } = await getSnapshot(page);
  await page.goto(url.replace('nightjar://', ''));
}

test('widgets: a failure reaches the preview and the widget, and a tap opens the job', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  await openWidgetSettings(page);
  await expect(getPreview(page, 'Small')).toContainText('ProductionOK0 failed');

  daemon.failRun('backup-db');

  await expect(getPreview(page, 'Medium')).toContainText(/Degraded1 failed.*backup-dbFailed/);
  await tapWidget(page);
  await expect(page.getByRole('heading', { name: 'backup-db' })).toBeVisible();
});

test('widgets: a tap on a waiting gate opens its decision', async ({ page, daemon }) => {
  daemon.openGate();
  await pairServer(page, daemon);

  await tapWidget(page);

  await expect(getButton(page, /^Approve/)).toBeVisible();
});

test('widgets: healthy data turns grey without the app', async ({ page, daemon }) => {
  await pairServer(page, daemon);

  expect(await getSnapshot(page)).toMatchObject({ headline: 'OK', tone: 'success' });
  expect(await getSnapshot(page, Date.now() + DAY_MS)).toMatchObject({
    headline: 'Out of date',
    tone: 'muted',
  });
});

test('widgets: with no server chosen, a tap opens the choice', async ({ page, daemon }) => {
  await pairServer(page, daemon);
  await openWidgetSettings(page);

  await page.getByRole('checkbox', { name: 'Production' }).click();

  await expect(getPreview(page, 'Small')).toContainText('No servers');
  await tapWidget(page);
  await expect(page.getByRole('checkbox', { name: 'Production' })).not.toBeChecked();
});

test('widgets: the demo fills the preview and never reaches the widgets', async ({ page }) => {
  await openDemo(page);

  await openWidgetSettings(page);

  await expect(getPreview(page, 'Medium')).toContainText('3 serversDegraded');
  const published = await page.evaluate(() => globalThis.nightjar.widgets.listPublished());
  expect(published.map(({ snapshot }) => snapshot.message)).toEqual(['Tap to pair a server']);
});
