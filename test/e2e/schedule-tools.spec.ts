import { DAY_MS, HOUR_MS } from '@/constants/time';
import { expect, test } from '@/test/support/fake-daemon-test';
import { getButton, getVisibleText, openDemo, openServer } from '@/test/support/navigation';
import { pairServer } from '@/test/support/pairing';
import { selectZone, tapHeatmapCell } from '@/test/support/schedule-navigation';

async function openScheduleTools(page, daemon) {
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openServer(page, { segment: 'Schedule' });
}

test('a heatmap cell in the chosen zone leads to its job', async ({ page, startDaemon }) => {
  const daemon = await startDaemon({ jobs: [{ name: 'weekly-report', cron: '0 20 * * 2' }] });
  await openScheduleTools(page, daemon);

  await selectZone(page, 'tokyo');
  await tapHeatmapCell(page, 2, 5);
  await page.getByRole('dialog', { name: 'Wednesday 05:00' }).getByText('weekly-report').click();

  await expect(page.getByTestId('job-schedule')).toContainText('At 20:00, on Tuesday');
});

test('the heatmap counts the jobs that it leaves out', async ({ page, daemon }) => {
  daemon.addJob({ name: 'on-start', cron: '@reboot' });

  await openScheduleTools(page, daemon);

  await expect(page.getByTestId('heatmap-card')).toContainText(/21 runs.*Left out: 1 job/);
});

test('the heatmap shows past failures', async ({ page, daemon }) => {
  daemon.addPastRun('reindex', { startedAt: daemon.getTime() - DAY_MS - HOUR_MS, exitCode: 1 });
  await openScheduleTools(page, daemon);

  await page.getByRole('tab', { name: 'Failures' }).click();

  await expect(page.getByTestId('heatmap-card')).toContainText('Past 7 days1 failure');
});

test('duplicates are found across zones', async ({ page, daemon }) => {
  daemon.addJob({ name: 'export-utc', command: 'export --all', cron: '0 3 * * *' });
  daemon.addJob({
    name: 'export-tokyo',
    command: 'export  --all',
    cron: '0 12 * * *',
    timezone: 'Asia/Tokyo',
  });

  await openScheduleTools(page, daemon);

  await expect(page.getByTestId('duplicate-group')).toContainText(/Next collision.*03:00:00/);
  await expect(page.getByTestId('duplicate-group').getByRole('button')).toHaveText([
    /export-utc/,
    /export-tokyo/,
  ]);
});

test.describe('in the demo', () => {
  test.beforeEach(async ({ page }) => {
    await openDemo(page);
    await openServer(page, { serverName: 'Production', segment: 'Schedule' });
  });

  test('duplicates are found across servers', async ({ page }) => {
    await expect(
      page.getByTestId('duplicate-group').filter({ hasText: 'On Analytics' }),
    ).toBeVisible();
  });

  test('the quietest slot opens in the sandbox', async ({ page }) => {
    const [, weekday, clock] =
      /slot: (\w+) (\d\d:\d\d)/.exec(await getVisibleText(page, /^Quietest/).innerText()) ?? [];

    await getButton(page, /^Quietest slot/).click();

    await expect(page.getByTestId('cron-reading')).toHaveText(`At ${clock}, on ${weekday}`);
  });

  test('the calendar export is disabled', async ({ page }) => {
    await getButton(page, /^Add to calendar/).click();

    await page.getByRole('radio', { name: 'On call' }).click();

    await expect(getButton(page, /^Add [\d,]+ events/)).toBeDisabled();
  });
});
