import { HOUR_MS } from '@/constants/time';
import { countJobs } from '@/utils/health';
import { buildWidgetContent, createNoticeContent } from '@/utils/widgets/widget-content';

import { buildCluster, buildJob, buildServer } from './builders';

export function buildWidgetSource({
  jobs = [buildJob()],
  connection = {},
  cluster = {},
  workflows = {},
  ...overrides
} = {}) {
  const jobsByName = new Map(jobs.map((job) => [job.name, job]));
  const now = Date.now();
  return {
    server: buildServer({ id: 'server-1' }),
    clusterKey: 'server-1',
    jobs: jobsByName,
    pushedAlerts: [],
    state: {
      pollSeconds: 30,
      connection: {
        lastSeenAt: now,
        lastAttemptAt: now,
        failureCount: 0,
        problem: null,
        clockOffsetMs: 0,
        access: null,
        ...connection,
      },
      jobCounts: countJobs(jobsByName),
      cluster: buildCluster(cluster),
      workflows: {
        qualifiedTaskNames: [],
        failedWorkflowNames: [],
        pendingGates: [],
        isIncomplete: false,
        ...workflows,
      },
    },
    ...overrides,
  };
}

const lastHour = Date.now() - HOUR_MS;

export const WIDGET_CONTENTS = {
  healthy: buildWidgetContent([buildWidgetSource()]),
  failing: buildWidgetContent([
    buildWidgetSource({
      jobs: ['backup', 'reindex'].map((name) => buildJob({ name, status: 'failed' })),
    }),
  ]),
  stale: buildWidgetContent([
    buildWidgetSource({ connection: { lastSeenAt: lastHour, lastAttemptAt: lastHour } }),
  ]),
  unpaired: createNoticeContent('unpaired'),
};

const DATA_TIME = expect.stringMatching(/^As of \d+ \w+, \d\d:\d\d$/);

/** What both sizes show on both platforms. */
export const EXPECTED_WIDGETS = [
  {
    state: 'healthy',
    isGreen: true,
    texts: ['Production', 'OK', '0 failed', '0 late', '0 running', '0 gates', DATA_TIME],
  },
  { state: 'failing', isGreen: false, texts: ['Degraded', '2 failed', 'backup', DATA_TIME] },
  { state: 'stale', isGreen: false, texts: ['Out of date', 'Tap to refresh', DATA_TIME] },
  { state: 'unpaired', isGreen: false, texts: ['No servers', 'Tap to pair a server'] },
];
