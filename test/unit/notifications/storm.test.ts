import { range } from 'es-toolkit';
import fc from 'fast-check';

import { MINUTE_MS } from '@/constants/time';
import { getAlerts } from '@/store/alerts-store';
import { updateJobPaging } from '@/store/paging-settings-store';
import { createPager, type Pager } from '@/test/support/pager';
import { createSlaEvent } from '@/utils/alerts/events';

let pager: Pager;
beforeEach(async () => {
  pager = await createPager();
});

test('fifty failures and a gate in a minute make at most three sounds, in any order and batching', async () => {
  const failures = fc.array(
    fc.record({
      exitCode: fc.integer({ min: 1, max: 60 }),
      gapMs: fc.nat(1150),
      isSynced: fc.boolean(),
    }),
    { minLength: 50, maxLength: 50 },
  );
  await fc.assert(
    fc.asyncProperty(failures, fc.nat(49), async (steps, gateIndex) => {
      const { server, tray, advanceClock, addFailure, addGate, syncTray } = await createPager();
      for (const [index, { exitCode, gapMs, isSynced }] of steps.entries()) {
        advanceClock(gapMs);
        addFailure(`job-${index}`, { exitCode });
        if (index === gateIndex) addGate();
        if (isSynced) await syncTray();
      }
      await syncTray();
      expect(tray.getShown()).toHaveLength(2);
      advanceClock(10 * MINUTE_MS);
      await syncTray();

      expect(tray.getSoundCount()).toBeLessThanOrEqual(3);
      expect(tray.getShown()).toHaveLength(2);
      expect(tray.getShown()).toContainEqual(
        expect.objectContaining({ category: 'gate', hasSound: true }),
      );
      expect(tray.getShown()).toContainEqual(
        expect.objectContaining({ title: expect.stringMatching(/^50 /) }),
      );
      expect(getAlerts(server.id)).toHaveLength(51);
    }),
    { seed: 7, numRuns: 12 },
  );
});

test('a new incident sounds again once a storm is over', async () => {
  for (const exitCode of range(1, 6)) await pager.reportFailure(`job-${exitCode}`, { exitCode });
  pager.advanceClock(3 * MINUTE_MS);
  await pager.reportFailure('backup', { exitCode: 99 });
  expect(pager.tray.getShown()).toMatchObject([
    { title: '6 problems need attention', hasSound: true },
  ]);
});

test('a summary gives way to separate notifications as incidents resolve', async () => {
  for (const exitCode of range(1, 5)) await pager.reportFailure(`job-${exitCode}`, { exitCode });
  pager.addSuccess('job-1');
  pager.addSuccess('job-2');
  await pager.syncTray();
  expect(pager.listTitles()).toEqual(['job-3 failed', 'job-4 failed']);
});

test('breaches leave a sound for a failure', async () => {
  for (const jobName of ['first', 'second']) {
    pager.addAlert(
      createSlaEvent(jobName, {
        check: 'late',
        since: Date.now(),
        thresholdSeconds: 60,
        detectedBy: 'daemon',
      }),
    );
    await pager.syncTray();
  }
  await pager.reportFailure('backup');
  expect(pager.tray.getShown()[0]).toMatchObject({ title: 'backup failed', hasSound: true });
});

describe('grouping', () => {
  test.each([
    [
      'the same error line',
      'connection to 10.0.0.5:5432 refused',
      'connection to 10.0.0.5:5432 refused',
    ],
    [
      'lines that differ in job name and IDs',
      'backup[412]: request 9f3c21ab failed',
      'reindex[7]: request 00d1e5fa failed',
    ],
  ])('joins jobs with %s, silently', async (_, firstLine, secondLine) => {
    await pager.reportFailure('backup', { errorLine: firstLine });
    pager.advanceClock(10 * MINUTE_MS);
    await pager.reportFailure('reindex', { errorLine: secondLine });
    expect(pager.tray.getShown()).toMatchObject([
      { title: '2 jobs failed', body: 'Exited with code 1: backup, reindex', hasSound: false },
    ]);
  });

  test('separates jobs with the same exit code and different error lines', async () => {
    await pager.reportFailure('backup', { errorLine: 'No space left on device' });
    await pager.reportFailure('reindex', { errorLine: 'Permission denied' });
    expect(pager.listTitles()).toEqual(['backup failed', 'reindex failed']);
  });

  test.each([
    [1, ['2 jobs failed']],
    [3, ['backup failed', 'reindex failed']],
  ])('without logs, failures %i min apart give %j', async (minutes, expectedTitles) => {
    await pager.reportFailure('backup');
    pager.advanceClock(minutes * MINUTE_MS);
    await pager.reportFailure('reindex');
    expect(pager.listTitles()).toEqual(expectedTitles);
  });

  test('does not silence a critical job', async () => {
    updateJobPaging(pager.server.id, 'payroll', { isCritical: true });
    await pager.reportFailure('backup');
    await pager.reportFailure('payroll');
    expect(pager.tray.getShown()).toMatchObject([{ title: '2 jobs failed', hasSound: true }]);
  });
});
