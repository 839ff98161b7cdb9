import { expect, test } from '@/test/support/fake-daemon-test';
import { openJob } from '@/test/support/job-navigation';
import { getButton, openServer, openTab } from '@/test/support/navigation';
import { pairServer } from '@/test/support/pairing';

function listEventLabels(page) {
  return page.evaluate(() =>
    globalThis.nightjar.calendar
      .getEvents()
      .map(({ calendarId, title }) => `${calendarId}: ${title}`),
  );
}

function setCalendarState(page, state) {
  return page.evaluate((changes) => globalThis.nightjar.calendar.setState(changes), state);
}

test.beforeEach(({ page, daemon }) => pairServer(page, daemon, { pollSeconds: 30 }));

test('a job is added to the calendar chosen in Settings, updated and removed', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, /^Calendar/).click();
  await page.getByRole('radio', { name: 'Work' }).click();
  await getButton(page, 'Close').click();
  await openJob(page, 'backup-db');
  await getButton(page, 'Add to calendar').click();

  await getButton(page, 'Add 30 events').click();
  await getButton(page, 'Update 30 events').click();
  await expect(page.getByRole('status')).toContainText('Work is already up to date');
  expect(await listEventLabels(page)).toEqual(Array(30).fill('work: backup-db'));

  await getButton(page, 'Remove from calendar').click();
  await expect.poll(() => listEventLabels(page)).toEqual([]);
});

test('a server’s schedule shows progress while it is written', async ({ page }) => {
  await setCalendarState(page, { writeDelayMs: 500 });
  await openServer(page, { segment: 'Schedule' });
  await getButton(page, /^Add to calendar/).click();
  await page.getByRole('radio', { name: 'Personal' }).click();

  await getButton(page, 'Add 90 events').click();

  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuemax', '90');
  await setCalendarState(page, { writeDelayMs: 0 });
  await expect.poll(() => listEventLabels(page)).toHaveLength(90);
});

test('a denied permission offers Settings', async ({ page }) => {
  await setCalendarState(page, { permission: 'denied' });
  await openServer(page, { segment: 'Schedule' });
  await getButton(page, /^Add to calendar/).click();

  await getButton(page, 'Open Settings').click();

  await expect
    .poll(() => page.evaluate(() => globalThis.nightjar.calendar.getState().settingsOpenCount))
    .toBe(1);
});
