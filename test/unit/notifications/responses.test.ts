import { range } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { getAlerts } from '@/store/alerts-store';
import { useRequestedRouteStore } from '@/store/notification-responses-store';
import { updateJobPaging, usePhonePagingStore } from '@/store/paging-settings-store';
import { createPager, type Pager } from '@/test/support/pager';
import { getAlertRoute, getWorkflowRunRoute } from '@/utils/routes';

let pager: Pager;
beforeEach(async () => {
  pager = await createPager();
});

function pressLatest(action, overrides = {}) {
  return pager.tray.pressAction(pager.tray.getShown()[0], action, overrides);
}

test('a tap on a failure opens its alert and marks it read', async () => {
  const alert = await pager.reportFailure('backup');
  await pressLatest('open');
  expect(useRequestedRouteStore.getState().route).toBe(getAlertRoute(pager.server.id, alert.id));
  expect(getAlerts(pager.server.id)).toMatchObject([{ isRead: true }]);
});

test('a tap on a gate opens its workflow run', async () => {
  pager.addGate('run-7');
  await pager.syncTray();
  await pressLatest('open');
  expect(useRequestedRouteStore.getState().route).toBe(
    getWorkflowRunRoute(pager.server.id, 'deploy', 'run-7'),
  );
});

test('Acknowledge silences later repeats', async () => {
  await pager.reportFailure('backup');
  await pressLatest('acknowledge');
  await pager.reportFailure('backup');
  expect(pager.listTitles()).toEqual([]);
});

test('Acknowledge on a group covers its jobs and no other', async () => {
  await pager.reportFailure('payroll', { exitCode: 2 });
  pager.addFailure('backup');
  await pager.reportFailure('reindex');
  await pressLatest('acknowledge');
  expect(pager.listPhases()).toEqual(['paged', 'acknowledged', 'acknowledged']);
});

test('Acknowledge on a summary leaves the gate', async () => {
  pager.addGate();
  for (const exitCode of range(1, 6)) await pager.reportFailure(`job-${exitCode}`, { exitCode });
  await pressLatest('acknowledge');
  expect(pager.listPhases()).toEqual(['paged', ...Array(5).fill('acknowledged')]);
  expect(pager.listTitles()).toEqual(['deploy needs approval']);
});

test('Acknowledge on a summary skips an incident that arrived after the tap', async () => {
  for (const exitCode of range(1, 5)) await pager.reportFailure(`job-${exitCode}`, { exitCode });
  const tappedAt = Date.now();
  await pager.reportFailure('backup', { exitCode: 9 });
  await pressLatest('acknowledge', { tappedAt });
  expect(pager.listTitles()).toEqual(['backup failed']);
});

test('Acknowledge on an old notification does not reach a new incident of the job', async () => {
  await pager.reportFailure('backup');
  const [oldNotification] = pager.tray.getShown();
  pager.addSuccess('backup');
  await pager.reportFailure('backup');
  await pager.tray.pressAction(oldNotification, 'acknowledge');
  expect(pager.listPhases()).toEqual(['paged']);
});

test('Acknowledge on a scheduled summary covers only what it announced', async () => {
  await pager.reportFailure('payroll', { exitCode: 9 });
  for (const exitCode of [1, 2]) {
    updateJobPaging(pager.server.id, `job-${exitCode}`, {
      mutedUntil: new Date(2027, 0, 7, 13).getTime(),
    });
    await pager.reportFailure(`job-${exitCode}`, { exitCode });
  }
  pager.advanceClock(2 * HOUR_MS);
  await pressLatest('acknowledge');
  expect(pager.listPhases()).toEqual(['paged', 'acknowledged', 'acknowledged']);
});

test('Snooze hides repeats for an hour, and then pages again', async () => {
  await pager.reportFailure('backup');
  await pressLatest('snooze');
  pager.advanceClock(59 * MINUTE_MS);
  await pager.reportFailure('backup');
  expect(pager.listTitles()).toEqual([]);

  pager.advanceClock(MINUTE_MS);
  expect(pager.tray.getShown()).toMatchObject([
    { body: 'Exited with code 1 · 2 times', hasSound: true },
  ]);
});

test('the unlock setting also applies to a gate that already waits', async () => {
  pager.addGate();
  await pager.syncTray();
  usePhonePagingStore.setState({ requiresUnlockToApprove: true });
  await pager.syncTray();
  expect(pager.tray.getShown()).toMatchObject([{ category: 'gate_with_unlock', hasSound: false }]);
});
