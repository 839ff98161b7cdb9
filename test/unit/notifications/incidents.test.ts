import { MINUTE_MS } from '@/constants/time';
import { deleteAlerts, getAlerts, updateAlerts } from '@/store/alerts-store';
import { removeServer } from '@/store/servers-store';
import { createPager, type Pager } from '@/test/support/pager';
import {
  createNoticeEvent,
  createSlaEvent,
  createWorkflowFailedEvent,
} from '@/utils/alerts/events';

let pager: Pager;
beforeEach(async () => {
  pager = await createPager();
});

describe('an incident', () => {
  test('pages with its outcome, its server and its actions', async () => {
    await pager.reportFailure('backup', { exitCode: 3 });
    expect(pager.tray.getHistory()).toMatchObject([
      {
        title: 'backup failed',
        subtitle: 'Production',
        body: 'Exited with code 3',
        category: 'incident',
        hasSound: true,
      },
    ]);
    expect(getAlerts(pager.server.id)).toMatchObject([{ isNotificationPending: false }]);
  });

  test('is updated silently by a repeat', async () => {
    await pager.reportFailure('backup');
    pager.advanceClock(10 * MINUTE_MS);
    await pager.reportFailure('backup');
    expect(pager.tray.getShown()).toMatchObject([{ body: 'Exited with code 1 · 2 times' }]);
    expect(pager.tray.getSoundCount()).toBe(1);
  });

  test('loses its notification at the next success', async () => {
    await pager.reportFailure('backup');
    pager.addSuccess('backup');
    await pager.syncTray();
    expect(pager.listTitles()).toEqual([]);
  });

  test('is new after a success, even if the earlier one was acknowledged', async () => {
    await pager.reportFailure('backup');
    await pager.tray.pressAction(pager.tray.getShown()[0], 'acknowledge');
    pager.addSuccess('backup');
    await pager.reportFailure('backup');
    expect(pager.tray.getSoundCount()).toBe(2);
  });

  test('sounds when a poll shows a success before what looked like a repeat', async () => {
    const firstAlert = await pager.reportFailure('backup', { source: 'push' });
    pager.advanceClock(MINUTE_MS);
    await pager.reportFailure('backup', { source: 'push' });
    expect(pager.tray.getSoundCount()).toBe(1);

    pager.addSuccess('backup', firstAlert.occurredAt + 1000);
    await pager.syncTray();
    expect(pager.tray.getShown()).toMatchObject([{ body: 'Exited with code 1', hasSound: true }]);
  });

  test('does not sound again when only a failure before the paged one resolves', async () => {
    const firstAlert = pager.addFailure('backup', { source: 'push' });
    await pager.reportFailure('backup', { source: 'push' });
    pager.addSuccess('backup', firstAlert.occurredAt);
    await pager.syncTray();
    expect(pager.tray.getSoundCount()).toBe(1);
  });

  test('continues while the job still fails on another node', async () => {
    const firstAlert = await pager.reportFailure('backup');
    await pager.reportFailure('backup');
    updateAlerts([firstAlert.id], { resolvedAt: Date.now() + 1000 });
    await pager.syncTray();
    expect(pager.listTitles()).toEqual(['backup failed']);
    expect(pager.tray.getSoundCount()).toBe(1);
  });

  test('continues when retention deletes its first alert', async () => {
    const firstAlert = await pager.reportFailure('backup');
    await pager.reportFailure('backup');
    deleteAlerts(pager.server.id, [firstAlert.id]);
    await pager.reportFailure('backup');
    expect(pager.tray.getSoundCount()).toBe(1);
  });

  test('is silent if it was found at pairing, until the job fails again', async () => {
    await pager.reportFailure('backup', { isSilent: true });
    expect(pager.listTitles()).toEqual([]);
    await pager.reportFailure('backup');
    expect(pager.tray.getSoundCount()).toBe(1);
  });

  test('stays dismissed while it does not change', async () => {
    await pager.reportFailure('backup');
    pager.tray.dismissNotification(pager.tray.getShown()[0].id);
    await pager.reportFailure('reindex', { exitCode: 2 });
    expect(pager.listTitles()).toEqual(['reindex failed']);
  });

  test('that ended before it was seen is shown without a sound', async () => {
    pager.addFailure('backup');
    pager.addFailure('backup');
    pager.addSuccess('backup');
    await pager.syncTray();
    await pager.syncTray();
    expect(pager.tray.getHistory()).toMatchObject([
      { title: 'backup failed, then recovered', hasSound: false },
    ]);
  });

  test('never carries a log line', async () => {
    pager.addFailure('backup', { errorLine: 'error: password hunter2 refused' });
    await pager.reportFailure('reindex', { errorLine: 'error: password hunter2 refused' });
    expect(pager.listTitles()).toEqual(['2 jobs failed']);
    expect(JSON.stringify(pager.tray.getHistory())).not.toContain('hunter2');
  });
});

describe('a delayed alert', () => {
  test('from a poll sounds, marked as late', async () => {
    await pager.reportFailure('backup', { ageMs: 15 * MINUTE_MS });
    expect(pager.tray.getShown()).toMatchObject([
      { hasSound: true, body: 'Exited with code 1\nArrived late: it happened Thu 7 Jan at 11:45' },
    ]);
  });

  test('from a push sounds once, whether or not a poll confirms it', async () => {
    const alert = await pager.reportFailure('backup', { ageMs: 15 * MINUTE_MS, source: 'push' });
    expect(pager.tray.getShown()).toMatchObject([
      { hasSound: true, body: expect.stringContaining('Arrived late') },
    ]);

    pager.addAlert(alert, 'poll');
    await pager.syncTray();
    expect(pager.tray.getSoundCount()).toBe(1);
  });
});

test.each([
  [
    'workflow_failed',
    () => createWorkflowFailedEvent({ workflowName: 'etl', runKey: 'a' }, Date.now()),
  ],
  [
    'sla_breach',
    () =>
      createSlaEvent('backup', {
        check: 'late',
        since: Date.now(),
        thresholdSeconds: 60,
        detectedBy: 'daemon',
      }),
  ],
  ['server_notice', () => createNoticeEvent('quorum_lost', Date.now())],
])('an alert uses the channel %s', async (kind, createEvent) => {
  pager.addAlert(createEvent());
  await pager.syncTray();
  expect(pager.tray.getShown()).toMatchObject([{ kind, hasSound: true }]);
});

test('an undecryptable alert stays in the tray after a poll resolves it', async () => {
  const alert = pager.addAlert(createNoticeEvent('undecryptable', Date.now()), 'push');
  await pager.syncTray();
  updateAlerts([alert.id], { resolvedAt: Date.now() });
  await pager.syncTray();
  expect(pager.tray.getShown()).toMatchObject([
    { title: 'New alert, open to view', hasSound: true },
  ]);
});

test('a deleted server leaves no shown or scheduled notification', async () => {
  await pager.reportFailure('backup');
  await pager.tray.pressAction(pager.tray.getShown()[0], 'snooze');
  pager.addGate();
  pager.addAlert(createNoticeEvent('test', Date.now()), 'push');
  await pager.reportFailure('reindex');
  expect([pager.tray.getShown().length, pager.tray.getScheduled().length]).toEqual([3, 1]);

  await removeServer(pager.server.id);
  await pager.syncTray();
  expect([...pager.tray.getShown(), ...pager.tray.getScheduled()]).toEqual([]);
});

test('demo alerts never reach the OS', async () => {
  const demoPager = await createPager({ isDemo: true });
  demoPager.addGate();
  await demoPager.reportFailure('backup');
  expect(demoPager.tray.getHistory()).toEqual([]);
});
