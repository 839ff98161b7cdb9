import fc from 'fast-check';

import { parseAlertPlaintext } from '@/services/push/alert-plaintext';
import { readRecordedAlert, RECORDED_ALERT_NAMES } from '@/test/support/recorded-alerts';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };
const PLAINTEXTS = RECORDED_ALERT_NAMES.map((name) => readRecordedAlert(name).plaintext);
const FIELD_NAMES = [...new Set(PLAINTEXTS.flatMap(Object.keys))];

function parseRecording(name, changes = {}) {
  return parseAlertPlaintext(JSON.stringify({ ...readRecordedAlert(name).plaintext, ...changes }));
}

test('a failure keeps the microseconds of its start, ends at its send time and has no duration', () => {
  expect(parseRecording('failure')).toMatchObject({
    kind: 'failure',
    name: 'send-invoices',
    logTail: ['ERROR: connection refused (db:5432)'],
    run: {
      state: 'failed',
      exitCode: 3,
      startedAt: Date.parse('2027-01-07T19:38:28Z') + 447.04,
      endedAt: Date.parse('2027-01-07T19:38:28Z'),
      durationMs: null,
    },
  });
});

test('a failure that was trimmed to its identity is still a failure', () => {
  const { v, kind, name, host, ts } = readRecordedAlert('failure').plaintext;
  expect(parseAlertPlaintext(JSON.stringify({ v, kind, name, host, ts }))).toMatchObject({
    run: { state: 'failed', startedAt: null },
    logTail: [],
  });
});

test.each([
  ['failure', { v: 2 }],
  ['failure', { kind: 'digest' }],
  ['failure', { ts: 'yesterday' }],
  ['sla-lateAfter', { sla_check: 'newCheck' }],
  ['quorum_loss', { event: 'new_event' }],
  ['approval_waiting', { taskkey: undefined }],
])('%s with %j is unreadable', (name, changes) => {
  expect(parseRecording(name, changes)).toBeNull();
});

test('arbitrary text and JSON are unreadable', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(parseAlertPlaintext(text)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test('a recorded alert with arbitrary fields is unreadable or has a finite time', () => {
  const changesArbitrary = fc.dictionary(fc.constantFrom(...FIELD_NAMES), fc.jsonValue(), {
    maxKeys: 3,
  });
  fc.assert(
    fc.property(fc.constantFrom(...PLAINTEXTS), changesArbitrary, (plaintext, changes) => {
      const message = parseAlertPlaintext(JSON.stringify({ ...plaintext, ...changes }));
      const time = message?.kind === 'event' ? message.event?.occurredAt : message?.run.endedAt;
      expect(time === undefined || Number.isFinite(time)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
