import { expect, test } from '@/test/support/browser-test';
import { getButton } from '@/test/support/navigation';
import { getField } from '@/test/support/pairing';
import { getNextTimes, selectZone } from '@/test/support/schedule-navigation';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-01-08T17:31:00Z');
  await page.goto('/sandbox');
});

test('acceptance 8: a weekday expression shows its reading and the next 10 times', async ({
  page,
}) => {
  await getField(page, 'Cron expression').fill('*/15 9-17 * * 1-5');

  await expect(page.getByTestId('cron-reading')).toContainText('Monday through Friday');
  await expect(getNextTimes(page)).toHaveCount(10);
  await expect(getNextTimes(page)).toContainText(['17:45Fri 8 Jan 2027', '09:00Mon 11 Jan 2027']);
});

test('acceptance 8: minute 61 highlights the minute field', async ({ page }) => {
  await getField(page, 'Cron expression').fill('61 * * * *');

  await expect(page.getByRole('listitem', { name: /invalid/ })).toHaveAccessibleName(
    'Minute: 61, invalid',
  );
  await expect(page.getByRole('alert')).toContainText('Use 0 to 59');
  await expect(getNextTimes(page)).toHaveCount(0);
});

test('a zone is picked by search while offline', async ({ page, context }) => {
  await getField(page, 'Cron expression').fill('30 2 14 3 *');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await selectZone(page, 'new york');

  await expect(page.getByText('The clocks skip a time')).toBeVisible();
  await expect(getNextTimes(page).first()).toContainText('03:30Sun 14 Mar 2027');
});

test('the seven-field form replaces a seconds-first expression', async ({ page }) => {
  await getField(page, 'Cron expression').fill('0 */5 * * * *');

  await getButton(page, 'Use this instead').click();

  await expect(page.getByTestId('cron-reading')).toHaveText('Every 5 minutes, every day');
});
