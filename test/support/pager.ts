import { updateAlertWatermarks } from '@/store/alert-watermarks-store';
import { getIncidents } from '@/store/incidents-store';
import { addServer } from '@/store/servers-store';
import { ingestAlerts, resolveAlerts } from '@/sync/alerts/intake';
import { keepPushedRunLog } from '@/sync/kept-logs/pushed-logs';
import { registerNotificationHandlers } from '@/sync/notifications/notification-lifecycle';
import { syncNotifications } from '@/sync/notifications/sync-notifications';
import type { AlertEvent, AlertSource } from '@/types/alert';
import { createGateEvent, createRunFailedEvent } from '@/utils/alerts/events';

import { buildRun, buildServer } from './builders';
import { createTestServices } from './test-services';

/** Thursday noon in the local time zone, in which quiet hours are defined. */
export const START_TIME = new Date(2027, 0, 7, 12).getTime();

interface FailureOptions {
  exitCode?: number;
  ageMs?: number;
  source?: AlertSource;
  errorLine?: string;
  isSilent?: boolean;
}

/** One paired server and a manual clock. Alerts enter through the real intake, without a daemon. */
export async function createPager(serverOverrides = {}) {
  let now = START_TIME;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  const services = await createTestServices();
  const server = buildServer(serverOverrides);
  await addServer(server);
  updateAlertWatermarks(server.id, { firstPollAt: START_TIME });
  registerNotificationHandlers(services);

  function advanceClock(durationMs: number) {
    now += durationMs;
  }

  function addAlert(event: AlertEvent, source: AlertSource = 'poll') {
    return ingestAlerts(services, server.id, source, [event])[0];
  }

  function addFailure(jobName: string, options: FailureOptions = {}) {
    const { exitCode = 1, ageMs = 0, source, errorLine, isSilent = false } = options;
    advanceClock(1);
    const run = buildRun({ state: 'failed', exitCode, startedAt: now - ageMs, durationMs: 0 });
    if (errorLine) keepPushedRunLog(server.id, jobName, run, [errorLine]);
    return addAlert({ ...createRunFailedEvent(jobName, run, null), isSilent }, source);
  }

  function addSuccess(jobName: string, endedAt = now) {
    resolveAlerts(server.id, (alert) =>
      alert.type === 'run_failed' && alert.jobName === jobName && alert.occurredAt <= endedAt
        ? endedAt
        : null,
    );
  }

  function addGate(runKey = 'run-1') {
    return addAlert(createGateEvent({ workflowName: 'deploy', runKey, taskKey: 'release' }, now));
  }

  const syncTray = () => syncNotifications(services);

  async function reportFailure(jobName: string, options?: FailureOptions) {
    const alert = addFailure(jobName, options);
    await syncTray();
    return alert;
  }

  return {
    services,
    server,
    tray: services.notifications,
    advanceClock,
    addAlert,
    addFailure,
    addSuccess,
    addGate,
    syncTray,
    reportFailure,
    listTitles: () =>
      services.notifications
        .getShown()
        .map(({ title }) => title)
        .sort(),
    listPhases: () => getIncidents(server.id).map(({ state }) => state?.phase),
  };
}

export type Pager = Awaited<ReturnType<typeof createPager>>;
