import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { getAlerts } from '@/store/alerts-store';
import {
  updateJobPaging,
  updateServerPaging,
  usePhonePagingStore,
} from '@/store/paging-settings-store';
import { createPager, type Pager, START_TIME } from '@/test/support/pager';
import { DEFAULT_QUIET_HOURS } from '@/utils/paging/quiet-hours';
import { INDEFINITE_MUTE } from '@/utils/paging/suppression';

const END_TIME = START_TIME + HOUR_MS;
const MIDDAY_HOURS = {
  ...DEFAULT_QUIET_HOURS,
  isEnabled: true,
  startMinute: 11 * 60,
  endMinute: 13 * 60,
};

let pager: Pager;
beforeEach(async () => {
  pager = await createPager();
});

describe.each([
  ['a server mute', () => updateServerPaging(pager.server.id, { mutedUntil: END_TIME })],
  ['a job mute', () => updateJobPaging(pager.server.id, 'backup', { mutedUntil: END_TIME })],
  ['quiet hours of the phone', () => usePhonePagingStore.setState({ quietHours: MIDDAY_HOURS })],
  [
    'quiet hours of a server',
    () => updateServerPaging(pager.server.id, { quietHours: MIDDAY_HOURS }),
  ],
  [
    'quiet hours of a job',
    () => updateJobPaging(pager.server.id, 'backup', { quietHours: MIDDAY_HOURS }),
  ],
])('under %s', (_, applyHold) => {
  beforeEach(applyHold);

  test('a failure reaches the inbox only', async () => {
    await pager.reportFailure('backup');
    expect(pager.tray.getHistory()).toEqual([]);
    expect(getAlerts(pager.server.id)).toMatchObject([{ isRead: false }]);
  });

  test('an open incident pages at the end, while the app is suspended', async () => {
    await pager.reportFailure('backup');
    expect(pager.tray.getScheduled()).toMatchObject([{ deliverAt: END_TIME }]);
    pager.advanceClock(HOUR_MS);
    expect(pager.tray.getShown()).toMatchObject([{ title: 'backup failed', hasSound: true }]);
  });

  test('an incident that resolves first never pages', async () => {
    await pager.reportFailure('backup');
    pager.addSuccess('backup');
    await pager.syncTray();
    pager.advanceClock(2 * HOUR_MS);
    await pager.syncTray();
    expect(pager.tray.getHistory()).toEqual([]);
  });

  test('a gate breaks through', async () => {
    pager.addGate();
    await pager.syncTray();
    expect(pager.tray.getSoundCount()).toBe(1);
  });

  test('a critical job breaks through', async () => {
    updateJobPaging(pager.server.id, 'backup', { isCritical: true });
    await pager.reportFailure('backup');
    expect(pager.tray.getSoundCount()).toBe(1);
  });
});

test('a job mute leaves other jobs alone', async () => {
  updateJobPaging(pager.server.id, 'backup', { mutedUntil: END_TIME });
  pager.addFailure('backup');
  await pager.reportFailure('reindex');
  expect(pager.listTitles()).toEqual(['reindex failed']);
});

test('a server can opt out of the quiet hours of the phone', async () => {
  usePhonePagingStore.setState({ quietHours: MIDDAY_HOURS });
  updateServerPaging(pager.server.id, { quietHours: { ...MIDDAY_HOURS, isEnabled: false } });
  await pager.reportFailure('backup');
  expect(pager.tray.getSoundCount()).toBe(1);
});

test('ending an indefinite mute pages what is still open', async () => {
  updateServerPaging(pager.server.id, { mutedUntil: INDEFINITE_MUTE });
  await pager.reportFailure('backup');
  expect(pager.tray.getScheduled()).toEqual([]);
  updateServerPaging(pager.server.id, { mutedUntil: null });
  await pager.syncTray();
  expect(pager.tray.getSoundCount()).toBe(1);
});

test('a mute withdraws a page, and repeats it at its end', async () => {
  await pager.reportFailure('backup');
  updateServerPaging(pager.server.id, { mutedUntil: END_TIME });
  await pager.syncTray();
  expect(pager.listTitles()).toEqual([]);
  expect(pager.tray.getScheduled()).toMatchObject([{ deliverAt: END_TIME }]);
});

test('quiet hours leave an earlier page in the tray', async () => {
  await pager.reportFailure('backup');
  usePhonePagingStore.setState({ quietHours: MIDDAY_HOURS });
  await pager.syncTray();
  expect(pager.listTitles()).toEqual(['backup failed']);
  expect(pager.tray.getScheduled()).toEqual([]);
});

test('a mute that ends within quiet hours pages at their end', async () => {
  updateServerPaging(pager.server.id, {
    mutedUntil: START_TIME + MINUTE_MS,
    quietHours: MIDDAY_HOURS,
  });
  await pager.reportFailure('backup');
  expect(pager.tray.getScheduled()).toMatchObject([{ deliverAt: END_TIME }]);
});

test('incidents that are released together make one sound', async () => {
  usePhonePagingStore.setState({ quietHours: MIDDAY_HOURS });
  await pager.reportFailure('backup', { exitCode: 1 });
  await pager.reportFailure('reindex', { exitCode: 2 });
  pager.advanceClock(HOUR_MS);
  expect(pager.tray.getHistory()).toMatchObject([
    { title: '2 problems need attention', hasSound: true },
  ]);
});

describe('a scheduled page', () => {
  beforeEach(async () => {
    updateServerPaging(pager.server.id, { mutedUntil: END_TIME });
    await pager.reportFailure('backup');
  });

  test('is left alone while its sound plays', async () => {
    pager.advanceClock(HOUR_MS);
    await pager.syncTray();
    expect(pager.tray.getShown()).toMatchObject([{ hasSound: true }]);
    expect(pager.tray.getHistory()).toHaveLength(1);
  });

  test('does not sound again when the app resumes', async () => {
    pager.advanceClock(2 * HOUR_MS);
    await pager.syncTray();
    expect(pager.listTitles()).toEqual(['backup failed']);
    expect(pager.tray.getSoundCount()).toBe(1);
  });

  test('is posted by the app if the OS is late with it', async () => {
    const { id } = pager.tray.getScheduled()[0].notification;
    await pager.tray.removeNotification(id);
    jest.spyOn(pager.tray, 'listScheduledIds').mockResolvedValueOnce([id]);
    pager.advanceClock(HOUR_MS + MINUTE_MS);
    await pager.syncTray();
    expect(pager.tray.getHistory()).toMatchObject([{ title: 'backup failed', hasSound: true }]);
  });
});
