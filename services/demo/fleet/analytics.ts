import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { OUT_OF_MEMORY, RATE_LIMITED, TIMED_OUT } from './failures';
import { createBatchLog, createChecklistLog, createProgressLog } from './log-scripts';
import { INGEST_WORKFLOW, NIGHTLY_ETL_WORKFLOW } from './workflows';
import type { DaemonScript, JobScript } from '../simulation/scripts';

const JOBS: JobScript[] = [
  {
    name: 'sync-warehouse',
    command: 'warehouse sync --source orders-replica',
    cron: '*/30 * * * *',
    tags: ['warehouse'],
    durationSeconds: 210,
    log: createBatchLog('rows', 'orders-replica'),
    slaThresholds: { stale: 7200 },
    stall: { from: -2 * HOUR_MS, isHung: true },
    breach: { from: -25 * MINUTE_MS, check: 'stale' },
  },
  {
    name: 'fetch-exchange-rates',
    command: 'python -m rates fetch --base EUR',
    cron: '5 */2 * * *',
    tags: ['finance'],
    durationSeconds: 5,
    log: createChecklistLog('Fetching rates for EUR', ['USD', 'GBP', 'JPY', 'CHF', 'AUD', 'CAD']),
    flakiness: { rate: 0.25, failure: RATE_LIMITED, retryDelayMs: 30 * SECOND_MS },
  },
  {
    name: 'refresh-dashboards',
    command: 'dashboards refresh --all',
    cron: '*/10 * * * *',
    tags: ['reports'],
    durationSeconds: 44,
    log: createBatchLog('queries', 'the warehouse'),
    resources: { cpuPercent: 28, memoryMiB: 310 },
  },
  {
    name: 'train-recommender',
    command: 'python -m recommender train --epochs 12',
    cron: '0 4 * * *',
    timezone: 'America/Los_Angeles',
    tags: ['models'],
    durationSeconds: 2700,
    log: createProgressLog('Training on 30 days of orders', 'model published'),
    resources: { cpuPercent: 340, memoryMiB: 6200 },
    flakiness: { rate: 0.12, failure: OUT_OF_MEMORY },
  },
  {
    name: 'apac-daily-report',
    command: 'reports render daily --region apac',
    cron: '30 8 * * 1-5',
    timezone: 'Asia/Tokyo',
    tags: ['reports'],
    durationSeconds: 52,
    log: createBatchLog('charts', 'the warehouse'),
  },
  {
    // 10:00 in Tokyo is 01:00 UTC, when Production runs the same command.
    name: 'import-orders',
    command: 'shopctl orders export --to warehouse',
    cron: '0 10 * * *',
    timezone: 'Asia/Tokyo',
    tags: ['warehouse'],
    durationSeconds: 110,
    log: createBatchLog('orders', 'orders-db'),
    flakiness: { rate: 0.06, failure: TIMED_OUT },
  },
  {
    name: 'vacuum-warehouse',
    command: 'vacuumdb --analyze warehouse',
    cron: '0 5 * * 0',
    tags: ['warehouse'],
    durationSeconds: 840,
    log: createProgressLog('Vacuuming database "warehouse"', 'statistics updated'),
  },
  {
    name: 'close-month',
    command: 'python -m finance close-month',
    cron: '0 22 L * *',
    timezone: 'Europe/London',
    tags: ['finance'],
    durationSeconds: 320,
    log: createBatchLog('accounts', 'the warehouse'),
  },
];

export const ANALYTICS: DaemonScript = {
  nodeName: 'analytics-1',
  peerNames: [],
  hasExtras: false,
  jobs: JOBS,
  workflows: [NIGHTLY_ETL_WORKFLOW, INGEST_WORKFLOW],
};
