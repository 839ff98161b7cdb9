import { HOUR_MS } from '@/constants/time';
import { getIncidents } from '@/store/incidents-store';
import { acknowledgeIncidents, snoozeIncidents } from '@/sync/notifications/incident-actions';
import { createPager } from '@/test/support/pager';
import { createSlaEvent } from '@/utils/alerts/events';
import { getGroupStatus, sortByUrgency } from '@/utils/incidents/attention';
import { listJobNames } from '@/utils/incidents/incident-text';

test('unhandled failures come first, newest on top, and acknowledged ones last', async () => {
  const { services, server, addFailure, addAlert } = await createPager();
  for (const jobName of ['older', 'newer', 'snoozed', 'acknowledged']) addFailure(jobName);
  const [, , snoozed, acknowledged] = getIncidents(server.id);
  await snoozeIncidents(services, [snoozed], HOUR_MS);
  await acknowledgeIncidents(services, [acknowledged]);
  addAlert(
    createSlaEvent('late', {
      check: 'late',
      since: Date.now(),
      thresholdSeconds: 60,
      detectedBy: 'daemon',
    }),
  );

  const groups = getIncidents(server.id).map((incident) => [incident]);
  expect(sortByUrgency(groups, Date.now()).flatMap(listJobNames)).toEqual([
    'newer',
    'older',
    'late',
    'snoozed',
    'acknowledged',
  ]);
});

test('a job that joins an acknowledged group reopens it and pages', async () => {
  const { services, server, tray, reportFailure } = await createPager();
  await reportFailure('backup');
  await acknowledgeIncidents(services, getIncidents(server.id));
  await reportFailure('reindex');
  expect(getGroupStatus(getIncidents(server.id), Date.now())).toBe('open');
  expect(tray.getShown()).toMatchObject([{ title: 'reindex failed', hasSound: true }]);
});
