import { range } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { updateJobPaging } from '@/store/paging-settings-store';
import { createPager, type Pager } from '@/test/support/pager';

let pager: Pager;

async function reportFailures(count: number) {
  for (const exitCode of range(1, count + 1)) {
    await pager.reportFailure(`job-${exitCode}`, { exitCode });
  }
}

function listSoundsDuring(durationMs: number) {
  const postCount = pager.tray.getHistory().length;
  pager.advanceClock(durationMs);
  return pager.tray
    .getHistory()
    .slice(postCount)
    .filter(({ hasSound }) => hasSound);
}

beforeEach(async () => {
  pager = await createPager();
});

test('pages over the limit share one later sound, while the app is suspended', async () => {
  await reportFailures(5);

  expect(listSoundsDuring(2 * MINUTE_MS)).toMatchObject([{ title: '4 problems need attention' }]);
});

test('a gate over the limit sounds later, with its buttons', async () => {
  for (const index of range(3)) {
    pager.addGate(`run-${index}`);
    await pager.syncTray();
  }

  expect(listSoundsDuring(2 * MINUTE_MS)).toMatchObject([{ category: 'gate' }]);
});

test('a critical job sounds at once during a storm', async () => {
  updateJobPaging(pager.server.id, 'payroll', { isCritical: true });
  await reportFailures(5);

  await pager.reportFailure('payroll', { exitCode: 99 });

  expect(pager.tray.getShown()).toMatchObject([{ hasSound: true }]);
});

test('acknowledging the summary cancels the later sound', async () => {
  await reportFailures(5);

  await pager.tray.pressAction(pager.tray.getShown()[0], 'acknowledge');

  expect(pager.listPhases()).toEqual(Array(5).fill('acknowledged'));
  expect(listSoundsDuring(HOUR_MS)).toEqual([]);
});

test('a recovery cancels the later sound', async () => {
  await reportFailures(2);

  pager.addSuccess('job-2');
  await pager.syncTray();

  expect(listSoundsDuring(HOUR_MS)).toEqual([]);
});

test('a page that awaits its sound is not posted again', async () => {
  await reportFailures(2);

  await pager.syncTray();

  expect(pager.tray.getHistory()).toHaveLength(2);
});

test('a flapping job sounds twice in two minutes', async () => {
  for (let failureCount = 0; failureCount < 10; failureCount++) {
    await pager.reportFailure('backup');
    pager.addSuccess('backup');
    await pager.syncTray();
  }

  expect(pager.tray.getSoundCount()).toBe(2);
});
