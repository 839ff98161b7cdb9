import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { DISK_FULL } from './failures';
import { createBatchLog, createProgressLog } from './log-scripts';
import type { LogScript, TaskScript, WorkflowScript } from '../simulation/scripts';

const GATE_ID = 'approve-production';

const ROLLOUT_LOG = createProgressLog('Rolling out the new image', 'all replicas are ready');
const WAREHOUSE_LOG = createBatchLog('rows', 'the warehouse');
const EXPORT_LOG = createProgressLog('Checking tonight’s export', 'the export is complete');
const EVENTS_LOG = createBatchLog('events', 'the event queue');

function createTask(id: string, dependsOn: string[], seconds: number, log: LogScript): TaskScript {
  return { id, dependsOn, durationMs: seconds * SECOND_MS, log };
}

function createDecidedRun(ageMs: number, decision: 'approved' | 'rejected') {
  const gate = { durationMs: 14 * MINUTE_MS, approval: { decision, by: 'on-call phone' } };
  return { offset: -ageMs, overrides: { [GATE_ID]: gate } };
}

export const RELEASE_WORKFLOW: WorkflowScript = {
  name: 'release',
  tasks: [
    createTask('build', [], 40, createProgressLog('Building the shop image', 'image pushed')),
    createTask('run-tests', ['build'], 50, createBatchLog('tests', 'the test database')),
    createTask('deploy-staging', ['build'], 30, ROLLOUT_LOG),
    {
      id: GATE_ID,
      type: 'approval',
      dependsOn: ['run-tests', 'deploy-staging'],
      prompt: 'Tests passed and staging is healthy. Release to production?',
      timeoutMs: 12 * HOUR_MS,
    },
    createTask('deploy-production', [GATE_ID], 45, ROLLOUT_LOG),
    createTask('smoke-test', ['deploy-production'], 15, createBatchLog('checks', 'the shop')),
  ],
  manualRuns: [
    createDecidedRun(16.2 * DAY_MS, 'approved'),
    createDecidedRun(9.1 * DAY_MS, 'rejected'),
    createDecidedRun(8.9 * DAY_MS, 'approved'),
    createDecidedRun(2.1 * DAY_MS, 'approved'),
    { offset: -8 * MINUTE_MS, overrides: {} },
  ],
};

export const NIGHTLY_ETL_WORKFLOW: WorkflowScript = {
  name: 'nightly-etl',
  cron: '0 2 * * *',
  tasks: [
    { ...createTask('wait-for-export', [], 20, EXPORT_LOG), type: 'sensor' },
    createTask('extract-orders', ['wait-for-export'], 140, WAREHOUSE_LOG),
    createTask('extract-customers', ['wait-for-export'], 80, WAREHOUSE_LOG),
    {
      ...createTask('transform', ['extract-orders', 'extract-customers'], 260, WAREHOUSE_LOG),
      retries: 2,
      outage: { from: -DAY_MS - HOUR_MS, to: 0, failure: DISK_FULL },
    },
    createTask('load', ['transform'], 120, WAREHOUSE_LOG),
  ],
};

/** Each run outlasts the interval, so a task is always running. */
export const INGEST_WORKFLOW: WorkflowScript = {
  name: 'ingest-events',
  cron: '*/10 * * * *',
  tasks: [
    createTask('list-regions', [], 3, createBatchLog('partitions', 'the event queue')),
    { ...createTask('ingest', ['list-regions'], 605, EVENTS_LOG), mapItems: ['eu', 'us', 'apac'] },
    createTask('compact', ['ingest'], 25, WAREHOUSE_LOG),
  ],
};

export const OFFSITE_BACKUP_WORKFLOW: WorkflowScript = {
  name: 'offsite-backup',
  cron: '30 4 * * 1,4',
  tasks: [
    createTask('archive', [], 180, createProgressLog('Archiving documents', 'archive sealed')),
    createTask('upload', ['archive'], 900, createProgressLog('Uploading', 'upload complete')),
    createTask('verify', ['upload'], 60, createProgressLog('Verifying', 'checksums match')),
  ],
};
