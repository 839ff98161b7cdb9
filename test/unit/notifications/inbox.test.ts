import { buildAlert, buildRun } from '@/test/support/builders';
import { createGateEvent, createRunFailedEvent } from '@/utils/alerts/events';
import { buildInboxItems, formatDayHeading, NO_INBOX_FILTER } from '@/utils/incidents/inbox';

const NOW = new Date(2027, 0, 8, 12).getTime();
const MIDNIGHT = new Date(2027, 0, 8).getTime();

function buildFailure(jobName: string, startedAt: number, isRead = false) {
  const run = buildRun({ state: 'failed', startedAt, durationMs: 0 });
  return buildAlert(createRunFailedEvent(jobName, run, null), { isRead });
}

const ALERTS = [
  buildFailure('archive', new Date(2026, 11, 30, 9).getTime()),
  buildFailure('backup', MIDNIGHT, true),
  buildAlert(createGateEvent({ workflowName: 'deploy', runKey: 'a', taskKey: 'release' }, NOW)),
  buildFailure('reindex', MIDNIGHT - 1, true),
];

function listLabels(filter = {}) {
  return buildInboxItems(ALERTS, { ...NO_INBOX_FILTER, ...filter }).map((item) =>
    item.type === 'day' ? formatDayHeading(item.startsAt, NOW) : item.title,
  );
}

test('alerts are listed newest first under their day', () => {
  expect(listLabels()).toEqual([
    'Today',
    'deploy needs approval',
    'backup failed',
    'Yesterday',
    'reindex failed',
    'Wednesday 30 December 2026',
    'archive failed',
  ]);
});

test('a type filter drops the days without a match', () => {
  expect(listLabels({ kinds: ['gate_pending'] })).toEqual(['Today', 'deploy needs approval']);
});

test('the unread filter combines with a type filter', () => {
  expect(listLabels({ isUnreadOnly: true, kinds: ['run_failed'] })).toEqual([
    'Wednesday 30 December 2026',
    'archive failed',
  ]);
});
