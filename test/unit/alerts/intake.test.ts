import { chunk, range } from 'es-toolkit';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { updateAlertWatermarks } from '@/store/alert-watermarks-store';
import { getAllAlerts } from '@/store/alerts-store';
import { setCluster } from '@/store/clusters-store';
import { addServer } from '@/store/servers-store';
import { ingestAlerts, resolveAlerts } from '@/sync/alerts/intake';
import { createGateEvent, createRunFailedEvent, createSlaEvent } from '@/utils/alerts/events';

import { buildCluster, buildNode, buildRun, buildServer } from '../../support/builders';
import { createTestServices, reloadStores } from '../../support/test-services';

const server = buildServer();
const now = Date.now();
let services;

function buildFailure(runOverrides = {}, nodeName = null) {
  const run = buildRun({ state: 'failed', startedAt: now, ...runOverrides });
  return createRunFailedEvent('backup', run, nodeName);
}

/** Adds one failure for each second until now, in polls of 500. */
function ingestFailures(count) {
  const events = range(-count, 0).map((index) => buildFailure({ startedAt: now + index * 1000 }));
  for (const batch of chunk(events, 500)) ingestAlerts(services, server.id, 'poll', batch);
  return events;
}

function buildBreach(check, since) {
  return createSlaEvent('backup', { check, since, thresholdSeconds: 60, detectedBy: 'daemon' });
}

function ingestEvent(source, event, serverId = server.id) {
  return ingestAlerts(services, serverId, source, [event])[0];
}

beforeEach(async () => {
  services = await createTestServices();
  await addServer(server);
  updateAlertWatermarks(server.id, { firstPollAt: 0 });
});

describe('run failures', () => {
  const reports = { push: buildFailure({ durationMs: null, endedAt: now }), poll: buildFailure() };

  test.each([[['push', 'poll']], [['poll', 'push']]])('reports by %j are one alert', (sources) => {
    for (const source of sources) ingestEvent(source, reports[source]);

    expect(getAllAlerts()).toMatchObject([{ sources, run: { durationMs: 1000 } }]);
  });

  test('runs that start 2 ms apart are two alerts', () => {
    ingestEvent('poll', buildFailure());
    ingestEvent('poll', buildFailure({ startedAt: now + 2 }));

    expect(getAllAlerts()).toHaveLength(2);
  });

  test('a push without a start time matches one polled run', () => {
    ingestEvent('push', buildFailure({ startedAt: null, durationMs: null, endedAt: now + 1000 }));
    ingestEvent('poll', buildFailure());
    ingestEvent('poll', buildFailure({ startedAt: now + 2000 }));

    expect(getAllAlerts().map((alert) => alert.sources)).toEqual([['push', 'poll'], ['poll']]);
  });

  test('a restart repeats no alert', async () => {
    ingestEvent('poll', buildFailure());
    await reloadStores(services);
    ingestEvent('poll', buildFailure());

    expect(getAllAlerts()).toHaveLength(1);
  });

  test('an event older than 10 minutes is marked as delayed', () => {
    expect(ingestEvent('push', buildFailure({ startedAt: now - 11 * MINUTE_MS })).isDelayed).toBe(
      true,
    );
  });

  test('the first poll raises no notification', () => {
    updateAlertWatermarks(server.id, { firstPollAt: null });

    expect(ingestEvent('poll', buildFailure()).isNotificationPending).toBe(false);
  });
});

describe('two saved nodes of one cluster', () => {
  const leader = buildServer();

  beforeEach(async () => {
    await addServer(leader);
    const nodes = [buildNode('node-a', { isSelf: true }), buildNode('node-b'), buildNode('node-c')];
    setCluster(leader.id, buildCluster({ selfName: 'node-a', nodes }));
    setCluster(server.id, buildCluster());
  });

  test('one failure seen by both is one alert', () => {
    ingestEvent('poll', buildFailure({ startedAt: now + 1, peerName: 'node-a' }, 'node-a'));
    ingestEvent('poll', buildFailure({}, 'node-a'), leader.id);

    expect(getAllAlerts()).toHaveLength(1);
  });

  test('simultaneous failures on both nodes are two alerts', () => {
    ingestEvent('poll', buildFailure({ durationMs: 12 }, 'node-b'));
    ingestEvent('poll', buildFailure({ durationMs: 13 }, 'node-a'), leader.id);

    expect(getAllAlerts()).toHaveLength(2);
  });
});

describe('SLA breaches', () => {
  test('a breach reported again after a daemon restart is one alert', () => {
    ingestEvent('poll', buildBreach('stale', now - 5 * MINUTE_MS));
    ingestEvent('push', buildBreach('stale', now));

    expect(getAllAlerts()).toHaveLength(1);
  });

  test('a breach after a recovery is a new alert', () => {
    ingestEvent('poll', buildBreach('stale', now - 5 * MINUTE_MS));
    resolveAlerts(server.id, () => now - MINUTE_MS);
    ingestEvent('poll', buildBreach('stale', now));

    expect(getAllAlerts()).toHaveLength(2);
  });

  test('a push that arrives after the recovery adds no alert', () => {
    ingestEvent('poll', buildBreach('late', now - 5 * MINUTE_MS));
    resolveAlerts(server.id, () => now);
    ingestEvent('push', buildBreach('late', now - 5 * MINUTE_MS - 400));

    expect(getAllAlerts()).toMatchObject([{ resolvedAt: now }]);
  });

  test('each run that exceeds its maximum runtime is an alert', () => {
    ingestEvent('push', buildBreach('long', now - MINUTE_MS));
    ingestEvent('push', buildBreach('long', now));

    expect(getAllAlerts()).toHaveLength(2);
  });
});

test('a gate announced again after a daemon restart is one alert', () => {
  const gate = { workflowName: 'deploy', runKey: 'manual-1', taskKey: 'release' };
  ingestEvent('push', createGateEvent(gate, now - MINUTE_MS));
  ingestEvent('push', createGateEvent(gate, now));

  expect(getAllAlerts()).toHaveLength(1);
});

describe('retention', () => {
  test('a failure deleted 30 days after it was resolved does not return', () => {
    const oldFailure = buildFailure({ startedAt: now - 40 * DAY_MS });
    ingestEvent('poll', oldFailure);
    resolveAlerts(server.id, () => now - 39 * DAY_MS);
    ingestEvent('poll', buildFailure());

    ingestEvent('poll', oldFailure);

    expect(getAllAlerts()).toMatchObject([{ run: { startedAt: now } }]);
  });

  test("a flapping job does not displace another job's failure", () => {
    const run = buildRun({ state: 'failed', startedAt: now - DAY_MS });
    ingestEvent('poll', createRunFailedEvent('payroll', run, null));

    ingestFailures(10_005);

    expect(getAllAlerts().filter((alert) => alert.jobName === 'payroll')).toHaveLength(1);
  });

  test("a flapping job's deleted alerts do not block another job's late push", () => {
    ingestFailures(10_005);
    const run = buildRun({ state: 'failed', startedAt: now - DAY_MS });

    expect(ingestEvent('push', createRunFailedEvent('payroll', run, null))).toBeDefined();
  });

  test('a deleted failure with a time in the future blocks no new one', () => {
    ingestEvent('poll', buildFailure({ startedAt: now + 365 * DAY_MS }));
    resolveAlerts(server.id, () => now - 31 * DAY_MS);
    ingestEvent('poll', buildBreach('late', now));

    expect(ingestEvent('poll', buildFailure({ startedAt: Date.now() }))).toBeDefined();
  });

  test('a server keeps its newest 10,000 alerts', () => {
    const events = ingestFailures(10_005);

    expect(getAllAlerts()).toHaveLength(10_000);
    expect(Math.min(...getAllAlerts().map((alert) => alert.run.startedAt))).toBe(
      events[5].run.startedAt,
    );
  });
});
