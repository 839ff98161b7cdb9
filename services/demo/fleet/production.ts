import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { DATABASE_REFUSED, DISK_FULL, OUT_OF_MEMORY, UPSTREAM_UNAVAILABLE } from './failures';
import {
  createBatchLog,
  createChecklistLog,
  createProgressLog,
  UPLOAD_WORKER_LOG,
} from './log-scripts';
import { RELEASE_WORKFLOW } from './workflows';
import type { DaemonScript, JobScript } from '../simulation/scripts';

const LEDGER_OUTAGE = { from: -17 * MINUTE_MS, failure: DATABASE_REFUSED };

function createBillingJob(name: string, itemName: string, durationSeconds: number): JobScript {
  return {
    name,
    command: `python -m billing ${name}`,
    cron: '*/15 * * * *',
    tags: ['billing'],
    durationSeconds,
    log: createBatchLog(itemName, 'orders-db'),
    outage: LEDGER_OUTAGE,
  };
}

function createCachePurgeJob(name: string, cron: string): JobScript {
  return {
    name,
    command: 'cdn-admin purge --expired',
    cron,
    tags: ['maintenance'],
    durationSeconds: 4,
    log: createChecklistLog('Purging edge caches', ['eu-west', 'us-east', 'us-west', 'ap-south']),
  };
}

const JOBS: JobScript[] = [
  createBillingJob('send-invoices', 'invoices', 24),
  createBillingJob('charge-subscriptions', 'charges', 41),
  createBillingJob('reconcile-payments', 'payments', 33),
  {
    name: 'process-uploads',
    command: 'media-worker --queue uploads --max-seconds 300',
    cron: '*/5 * * * *',
    tags: ['media'],
    durationSeconds: 299.9,
    durationSpread: 0.0002,
    log: UPLOAD_WORKER_LOG,
    resources: { cpuPercent: 58, memoryMiB: 420 },
  },
  {
    name: 'reindex-search',
    command: 'search-admin reindex products --incremental',
    cron: '3-59/5 * * * *',
    tags: ['search'],
    durationSeconds: 170,
    log: createProgressLog('Rebuilding the products index', 'index swapped in'),
    resources: { cpuPercent: 64, memoryMiB: 1150 },
  },
  {
    name: 'deliver-webhooks',
    command: 'webhooks deliver --pending',
    cron: '*/30 * * * * * *',
    tags: ['integrations'],
    durationSeconds: 9,
    log: createBatchLog('webhooks', 'the partner gateway'),
    outage: {
      from: SECOND_MS,
      to: 61 * SECOND_MS,
      repeatMs: 10 * MINUTE_MS,
      failure: UPSTREAM_UNAVAILABLE,
    },
  },
  {
    name: 'expire-sessions',
    command: 'shopctl sessions expire --older-than 30d',
    cron: '*/5 * * * *',
    tags: ['maintenance'],
    durationSeconds: 6,
    log: createBatchLog('sessions', 'session-store'),
    slaThresholds: { late: 120, stale: 86_400 },
    stall: { from: -12 * MINUTE_MS },
    breach: { from: -5 * MINUTE_MS, check: 'late' },
  },
  {
    name: 'backup-database',
    command: 'pg_dump --format=directory --jobs=4 --file=/backups/orders orders',
    cron: '30 3 * * *',
    timezone: 'Europe/Berlin',
    tags: ['backup'],
    durationSeconds: 380,
    log: createProgressLog('Dumping database "orders"', 'dump verified'),
    resources: { cpuPercent: 42, memoryMiB: 260 },
    flakiness: { rate: 0.08, failure: DISK_FULL },
    slowdown: { from: -DAY_MS - HOUR_MS, to: -HOUR_MS },
  },
  {
    name: 'build-sitemap',
    command: 'shopctl sitemap build --gzip',
    cron: '20 */4 * * *',
    tags: ['search'],
    durationSeconds: 75,
    log: createBatchLog('pages', 'catalog-db'),
    resources: { cpuPercent: 55, memoryMiB: 1800 },
    flakiness: { rate: 0.05, failure: OUT_OF_MEMORY },
  },
  {
    name: 'send-newsletter',
    command: 'mailer send --campaign weekly --batch 500',
    cron: '10 * * * *',
    timezone: 'America/New_York',
    tags: ['email'],
    durationSeconds: 48,
    log: createBatchLog('emails', 'the mail server'),
    pause: { from: -3 * HOUR_MS, to: 5 * HOUR_MS, note: 'Waiting for the corrected template' },
  },
  {
    name: 'sales-report',
    command: 'reports render sales --period yesterday',
    cron: '0 8 * * 1-5',
    timezone: 'America/New_York',
    tags: ['billing', 'email'],
    durationSeconds: 36,
    log: createBatchLog('orders', 'orders-db'),
  },
  createCachePurgeJob('purge-cdn', '0 * * * *'),
  createCachePurgeJob('clear-edge-cache', '0 */6 * * *'),
  {
    name: 'rotate-logs',
    command: 'logrotate /etc/logrotate.d/shop',
    cron: '0 0 * * *',
    tags: ['maintenance'],
    clusterPolicy: 'EveryNode',
    durationSeconds: 3,
    log: createChecklistLog('Rotating logs', ['access.log', 'worker.log', 'audit.log']),
  },
  {
    name: 'export-orders',
    command: 'shopctl orders export --to warehouse',
    cron: '0 1 * * *',
    tags: ['integrations'],
    durationSeconds: 95,
    log: createBatchLog('orders', 'orders-db'),
  },
  {
    name: 'export-legacy-orders',
    command: '/opt/legacy/export.sh --format csv',
    cron: '45 4 * * *',
    isEnabled: false,
    durationSeconds: 140,
    log: createBatchLog('orders', 'legacy-db'),
    stall: { from: -9 * DAY_MS },
  },
];

export const PRODUCTION: DaemonScript = {
  nodeName: 'prod-1',
  peerNames: ['prod-2', 'prod-3'],
  hasExtras: true,
  jobs: JOBS,
  workflows: [RELEASE_WORKFLOW],
};
