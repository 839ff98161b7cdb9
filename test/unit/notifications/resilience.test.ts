import { MINUTE_MS } from '@/constants/time';
import { getIncidents } from '@/store/incidents-store';
import { acknowledgeIncidents } from '@/sync/notifications/incident-actions';
import { createPager, type Pager } from '@/test/support/pager';
import { reloadStores } from '@/test/support/test-services';

let pager: Pager;
beforeEach(async () => {
  pager = await createPager();
});

async function restartApp() {
  await reloadStores(pager.services);
  pager.advanceClock(5 * MINUTE_MS);
  await pager.syncTray();
}

/** Runs `callback` after the next notification has reached the OS. */
function interceptNextPost(callback: () => void) {
  const { showNotification } = pager.tray;
  jest.spyOn(pager.tray, 'showNotification').mockImplementationOnce(async (notification) => {
    await showNotification(notification);
    callback();
  });
}

test('a crash before the notification does not lose the page', async () => {
  pager.addFailure('backup');
  await restartApp();
  expect(pager.tray.getSoundCount()).toBe(1);
});

test('a crash after the notification does not double the page', async () => {
  interceptNextPost(() => {
    throw new Error('Simulated crash');
  });
  await pager.reportFailure('backup');
  expect(pager.listPhases()).toEqual(['due']);

  await restartApp();
  expect(pager.listPhases()).toEqual(['paged']);
  expect(pager.tray.getSoundCount()).toBe(1);
});

test('a restart posts nothing again', async () => {
  await pager.reportFailure('backup');
  await restartApp();
  expect(pager.tray.getHistory()).toHaveLength(1);
});

test('a notification that the OS refuses is retried by the next sync', async () => {
  jest.spyOn(pager.tray, 'showNotification').mockRejectedValueOnce(new Error('Refused'));
  await pager.reportFailure('backup');
  await pager.syncTray();
  expect(pager.tray.getSoundCount()).toBe(1);
});

test('a full disk does not stop a page', async () => {
  jest.spyOn(pager.services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));
  await pager.reportFailure('backup');
  expect(pager.tray.getSoundCount()).toBe(1);
});

test('an open incident pages once permission is granted', async () => {
  pager.tray.setPermission('denied');
  await pager.reportFailure('backup');
  pager.tray.setPermission('granted');
  await pager.syncTray();
  expect(pager.tray.getSoundCount()).toBe(1);
});

test('concurrent syncs post once', async () => {
  pager.addFailure('backup');
  await Promise.all([pager.syncTray(), pager.syncTray(), pager.syncTray()]);
  expect(pager.tray.getHistory()).toHaveLength(1);
});

test('an acknowledgement during a sync is kept', async () => {
  interceptNextPost(() => void acknowledgeIncidents(pager.services, getIncidents(pager.server.id)));
  await pager.reportFailure('backup');
  await pager.syncTray();
  expect(pager.listPhases()).toEqual(['acknowledged']);
  expect(pager.listTitles()).toEqual([]);
});

test('an alert that arrives during a sync pages in the next one', async () => {
  interceptNextPost(() => pager.addFailure('reindex', { exitCode: 2 }));
  await pager.reportFailure('backup');
  await pager.syncTray();
  expect(pager.listTitles()).toHaveLength(2);
});

test('a sync without changes calls neither the OS nor storage', async () => {
  await pager.reportFailure('backup');
  await pager.syncTray();
  const getPermission = jest.spyOn(pager.tray, 'getPermission');
  const setItem = jest.spyOn(pager.services.keyValueStore, 'setItem');
  await pager.syncTray();
  expect(getPermission).not.toHaveBeenCalled();
  expect(setItem).not.toHaveBeenCalled();
});
