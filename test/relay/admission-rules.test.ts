import { countBy, range } from 'es-toolkit';
import fc from 'fast-check';

import { envelopeSchema } from '@/protocol/envelope';
import { applyCommit } from '@/relay/src/intake/state-cache';
import { type IntakeState, planCommit } from '@/relay/src/rules/device-commit';
import { getQuota } from '@/relay/src/rules/quota';
import { MINUTE_MS, SECOND_MS } from '@/relay/src/time';

import { buildEnvelope, createHexId } from '../support/relay/post-alerts';

const MARCH = Date.parse('2027-03-01T00:00:00Z');
const APRIL = Date.parse('2027-04-01T00:00:00Z');
const flapId = createHexId();
const collapseId = createHexId();

/** One device with the handles `a` and `b`, and no database. */
function createSimulation(deviceOverrides = {}, settings = { monthlyLimit: 500 }) {
  const state: IntakeState = {
    device: {
      id: 1,
      version: 0,
      month: '2027-03',
      meteredCount: 0,
      unmeteredCount: 0,
      heldUntil: 0,
      lastAlertId: 0,
      proStatus: 'none',
      proExpiresAt: null,
      ...deviceOverrides,
    },
    handleIds: new Map(Object.entries({ a: 'a', b: 'b' })),
    collapseWindows: new Map(),
    flapBudgets: new Map(),
    backlogUpperBound: 0,
  };

  function postBatch(overridesList, now = MARCH) {
    const posts = overridesList.map((overrides) => {
      const envelope = envelopeSchema.parse(buildEnvelope('a', overrides));
      return { handleDigest: envelope.device, envelope };
    });
    const commit = planCommit(state, posts, now, settings);
    applyCommit(commit);
    return [...commit.outcomes.values()];
  }

  return {
    state,
    postBatch,
    postAlert: (overrides = {}, now = MARCH) => postBatch([overrides], now)[0],
    countOutcomes: (count, overrides = {}, now = MARCH) =>
      countBy(postBatch(Array(count).fill(overrides), now), String),
    getQuota: (now = MARCH) => getQuota(state.device, now, settings),
  };
}

let simulation: ReturnType<typeof createSimulation>;

beforeEach(() => {
  simulation = createSimulation();
});

describe('collapse window', () => {
  test.each([
    [75 * SECOND_MS, 'uncounted'],
    [75 * SECOND_MS + 1, 'counted'],
  ])('a collapseId repeated after %i ms is %s', (delayMs, expectedOutcome) => {
    simulation.postAlert({ collapseId });

    expect(simulation.postAlert({ collapseId }, MARCH + delayMs)).toBe(expectedOutcome);
  });

  test('a repeat does not extend the window', () => {
    const outcomes = range(3).map((minute) =>
      simulation.postAlert({ collapseId }, MARCH + minute * MINUTE_MS),
    );

    expect(outcomes).toEqual(['counted', 'uncounted', 'counted']);
  });

  test('a flood of held alerts keeps at most 1,000 windows', () => {
    simulation.countOutcomes(3000, { flapId });

    expect(simulation.state.collapseWindows.size).toBe(1000);
  });

  test('a repeat of a counted alert is uncounted during a flood', () => {
    simulation.countOutcomes(1100, { flapId });

    expect(simulation.countOutcomes(2, { collapseId })).toEqual({ counted: 1, uncounted: 1 });
  });

  test('a repeat spends no flap budget', () => {
    simulation.countOutcomes(10, { collapseId, flapId });

    expect(simulation.countOutcomes(6, { flapId })).toEqual({ counted: 5, held: 1 });
  });

  test('a repeat of a held alert is held with it', () => {
    simulation.countOutcomes(6, { flapId });

    expect(simulation.countOutcomes(2, { collapseId, flapId })).toEqual({ held: 2 });
  });
});

describe('flap budget', () => {
  test('a flapId has a budget of 6', () => {
    expect(simulation.countOutcomes(10, { flapId })).toEqual({ counted: 6, held: 4 });
  });

  test('each handle has a budget of 60 for alerts without a flapId', () => {
    for (const device of ['a', 'b']) {
      const counts = simulation.countOutcomes(61, { device, flapId: undefined });
      expect(counts).toEqual({ counted: 60, held: 1 });
    }
  });

  test.each([
    [30 * MINUTE_MS - 1, 0],
    [30 * MINUTE_MS, 1],
    [90 * MINUTE_MS, 3],
    [1000 * MINUTE_MS, 6],
  ])('after %i ms an empty budget has %i tokens', (delayMs, expectedCount) => {
    simulation.countOutcomes(6, { flapId });

    const { counted = 0 } = simulation.countOutcomes(10, { flapId }, MARCH + delayMs);

    expect(counted).toBe(expectedCount);
  });

  test('a later held alert does not postpone the release', () => {
    simulation.countOutcomes(7, { flapId });

    simulation.postAlert({ flapId }, MARCH + 4 * MINUTE_MS);

    expect(simulation.state.device.heldUntil).toBe(MARCH + 5 * MINUTE_MS);
  });

  test("a gate is counted and not held when its handle's budget is empty", () => {
    simulation.countOutcomes(61, { flapId: undefined });

    expect(simulation.postAlert({ flapId: undefined, event: true })).toBe('counted');
  });

  test('a flapping event is uncounted and not held', () => {
    const counts = simulation.countOutcomes(10, { flapId, event: true });

    expect(counts).toEqual({ counted: 6, uncounted: 4 });
  });

  test('a job that fails every minute for a month counts 100 alerts', () => {
    for (const now of range(MARCH, APRIL, MINUTE_MS)) simulation.postAlert({ flapId }, now);

    expect(simulation.getQuota(APRIL - 1).count).toBe(100);
  });

  test.each([
    ['a Pro device', () => createSimulation({ proStatus: 'active' })],
    ['a relay without a limit', () => createSimulation({}, { monthlyLimit: null })],
  ])('nothing is held or refused for %s', (_, createUnmetered) => {
    expect(createUnmetered().countOutcomes(600, { flapId })).toEqual({ counted: 600 });
  });
});

describe('quota', () => {
  test('an exhausted quota refuses events too', () => {
    simulation.countOutcomes(500);

    expect(simulation.postAlert({ event: true })).toBe('quota-exhausted');
  });

  test("an instance whose clock is still in the old month adds to the new month's count", () => {
    for (const now of [APRIL, APRIL - 1, APRIL]) simulation.postAlert({}, now);

    expect(simulation.getQuota(APRIL)).toMatchObject({ month: '2027-04', count: 3 });
  });

  test('one batch decides as the same alerts do one at a time', () => {
    const hexId = fc.constantFrom(...range(30).map((index) => String(index).padStart(32, '0')));
    const alert = fc.record({
      collapseId: hexId,
      flapId: fc.constantFrom(flapId, undefined),
      event: fc.boolean(),
    });
    const createSmall = () => createSimulation({}, { monthlyLimit: 15 });

    fc.assert(
      fc.property(fc.array(alert, { size: 'medium' }), (alerts) => {
        const sequential = createSmall();
        const expectedOutcomes = alerts.map((overrides) => sequential.postAlert(overrides));
        expect(createSmall().postBatch(alerts)).toEqual(expectedOutcomes);
      }),
      { seed: 1 },
    );
  });
});
