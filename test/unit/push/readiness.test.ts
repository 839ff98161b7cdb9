import { MINUTE_MS } from '@/constants/time';
import { INITIAL_PUSH_REGISTRATION } from '@/store/push-registrations-store';
import { buildAlert, buildJob, buildRun, buildServer } from '@/test/support/builders';
import { createGateEvent, createRunFailedEvent, createSlaEvent } from '@/utils/alerts/events';
import { DEFAULT_QUIET_HOURS } from '@/utils/paging/quiet-hours';
import { INDEFINITE_MUTE, NO_SUPPRESSION } from '@/utils/paging/suppression';
import { formatQuotaReset, getCurrentQuota } from '@/utils/push/quota';
import { getWorstStatus } from '@/utils/readiness/check';
import { getPhoneChecks, type PhoneState } from '@/utils/readiness/phone-checks';
import { getServerChecks } from '@/utils/readiness/server-checks';
import { checkSuppression } from '@/utils/readiness/suppression-check';
import { findUnpushedAlerts, isPushOverdue } from '@/utils/readiness/unpushed-alerts';
import { getWorstDelays } from '@/utils/readiness/worst-delay';

const NOW = Date.parse('2027-01-08T03:00:00Z');
const QUOTA = { month: '2027-01', count: 12, limit: 500, proStatus: 'none' } as const;
const PHONE: PhoneState = {
  platform: 'android',
  permission: 'granted',
  isPowerSaving: false,
  isBatteryOptimized: false,
  usesPush: true,
  isKeptAlive: true,
  relayUrl: 'https://relay.invalid/nightjar',
  socketState: 'open',
  relayProblem: null,
  relayFailureCount: 0,
  quota: QUOTA,
};

test('a connected Android phone passes every check', () => {
  expect(getWorstStatus(getPhoneChecks(PHONE))).toBe('passed');
});

test.each<[Partial<PhoneState>, string, string]>([
  [{ permission: 'denied' }, 'permission', 'failed'],
  [{ isBatteryOptimized: true }, 'background', 'warning'],
  [{ isKeptAlive: false }, 'background', 'warning'],
  [{ platform: 'ios' }, 'background', 'warning'],
  [{ platform: 'ios', isPowerSaving: true }, 'background', 'failed'],
  [{ relayUrl: null }, 'relay', 'failed'],
  [
    { socketState: 'failed', relayProblem: { kind: 'timeout' }, relayFailureCount: 1 },
    'relay',
    'warning',
  ],
  [
    { socketState: 'failed', relayProblem: { kind: 'timeout' }, relayFailureCount: 3 },
    'relay',
    'failed',
  ],
  [{ quota: { ...QUOTA, count: 450 } }, 'quota', 'warning'],
  [{ quota: { ...QUOTA, count: 500 } }, 'quota', 'failed'],
  [{ quota: { ...QUOTA, proStatus: 'device-limit' } }, 'pro', 'warning'],
])('%j sets the %s check to %s', (changes, id, status) => {
  const checks = getPhoneChecks({ ...PHONE, ...changes });
  expect(checks.filter((check) => check.status !== 'passed')).toMatchObject([{ id, status }]);
});

test.each([
  ['https://relay.invalid:443/pair', null, 'passed'],
  ['http://relay.internal/pair', null, 'failed'],
  ['http://relay.internal/pair', 'http://relay.internal/pair', 'passed'],
  ['http://relay.internal/pair', 'https://relay.invalid/pair', 'failed'],
])('the destination %s, last tested at %s, has %s', (pairLinkBase, testedLinkBase, status) => {
  const testResult = { outcome: 'received', sentAt: NOW, roundTripMs: 80 } as const;
  const checks = getServerChecks({
    server: buildServer({ pushEnabled: true }),
    registration: {
      ...INITIAL_PUSH_REGISTRATION,
      state: 'registered',
      lastTest: testedLinkBase === null ? null : { ...testResult, pairLinkBase: testedLinkBase },
    },
    relayUrl: PHONE.relayUrl,
    pairLinkBase,
    overdueAlerts: [],
    now: NOW,
  });
  expect(checks.find(({ id }) => id === 'destination')?.status).toBe(status);
});

test.each<[Partial<PhoneState>, boolean, string, string]>([
  [{}, true, 'Seconds', 'Seconds'],
  [{}, false, '5 min', '15 min or more'],
  [{ isBatteryOptimized: true }, true, 'Seconds', '15 min or more'],
  [{ platform: 'ios', isKeptAlive: false }, true, 'Seconds', '15 min or more'],
])(
  '%j with isPushWorking=%s waits %s open and %s closed',
  (changes, isPushWorking, ...expectedValues) => {
    const delays = getWorstDelays({
      phone: { ...PHONE, ...changes },
      isPushWorking,
      longestPollSeconds: 300,
    });
    expect([delays.whileOpen.value, delays.whileClosed.value]).toEqual(expectedValues);
  },
);

test('the quota starts again at the turn of the month', () => {
  const exhaustedQuota = { ...QUOTA, month: '2026-12', count: 500 };
  expect(formatQuotaReset(exhaustedQuota)).toBe('1 January');
  expect(getCurrentQuota(exhaustedQuota, '2027-01')).toEqual({ ...QUOTA, count: 0 });
});

test.each([
  [{}, {}, undefined],
  [{ mutedUntil: NOW - 1 }, {}, undefined],
  [{ mutedUntil: INDEFINITE_MUTE }, {}, 'Muted until you turn it off'],
  [{ quietHours: { ...DEFAULT_QUIET_HOURS, isEnabled: true } }, {}, 'Quiet hours hold alerts back'],
  [{}, { mutedUntil: NOW + 1 }, '1 job muted or in quiet hours'],
  [{}, { mutedUntil: NOW + 1, isCritical: true }, undefined],
])(
  'server holds %j and job holds %j warn with %s',
  (serverSuppressions, jobSuppressions, expectedTitle) => {
    const suppression = { ...NO_SUPPRESSION, ...serverSuppressions };
    const jobPagings = new Map([
      ['backup', { ...NO_SUPPRESSION, isCritical: false, ...jobSuppressions }],
    ]);
    expect(checkSuppression('server-1', { suppression, jobPagings }, NOW)?.title).toBe(
      expectedTitle,
    );
  },
);

describe('hooks that are off', () => {
  function buildFailure(minutesAgo, sources = ['poll'], runChanges = {}) {
    const run = buildRun({
      state: 'failed',
      startedAt: NOW - minutesAgo * MINUTE_MS,
      ...runChanges,
    });
    return buildAlert(createRunFailedEvent('backup', run, null), { sources });
  }

  function findHooks(alerts, job = buildJob()) {
    return findUnpushedAlerts(alerts, NOW - 60 * MINUTE_MS)
      .filter((alert) => isPushOverdue(alert, new Map([[job.name, job]]), NOW))
      .map(({ hook }) => hook);
  }

  test('are found from a failure and a gate that only a poll reported', () => {
    const gate = { workflowName: 'deploy', runKey: 'run-1', taskKey: 'release' };
    const gateAlert = buildAlert(createGateEvent(gate, NOW - MINUTE_MS));
    expect(findHooks([buildFailure(1), gateAlert])).toEqual(['onFailure', 'notify']);
  });

  test.each([
    ['whose push may be in flight', [buildFailure(0)]],
    ['whose push the relay may be holding', [buildFailure(5, ['push']), buildFailure(4)]],
    ['from before the registration', [buildFailure(90)]],
    ['that a pushed one followed', [buildFailure(30), buildFailure(20, ['poll', 'push'])]],
    ['that a daemon crash caused', [buildFailure(30, ['poll'], { state: 'interrupted' })]],
  ])('are not inferred from a failure %s', (_description, alerts) => {
    expect(findHooks(alerts)).toEqual([]);
  });

  test('are inferred from a breach only if the daemon has its threshold', () => {
    const breach = {
      check: 'stale',
      since: NOW - MINUTE_MS,
      thresholdSeconds: 60,
      detectedBy: 'daemon',
    } as const;
    const alerts = [buildAlert(createSlaEvent('backup', breach))];
    expect(findHooks(alerts)).toEqual([]);
    expect(findHooks(alerts, buildJob({ slaThresholds: { stale: 60 } }))).toEqual(['onLate']);
  });
});
