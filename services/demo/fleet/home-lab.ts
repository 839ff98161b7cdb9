import { UPSTREAM_UNAVAILABLE } from './failures';
import { createBatchLog, createChecklistLog, createProgressLog } from './log-scripts';
import { OFFSITE_BACKUP_WORKFLOW } from './workflows';
import type { DaemonScript, JobScript } from '../simulation/scripts';

const JOBS: JobScript[] = [
  {
    name: 'backup-photos',
    command: 'restic backup /tank/photos',
    cron: '0 3 * * *',
    timezone: 'Europe/London',
    tags: ['backup'],
    durationSeconds: 240,
    log: createProgressLog('Backing up /tank/photos', 'snapshot saved'),
    resources: { cpuPercent: 36, memoryMiB: 340 },
  },
  {
    name: 'snapshot-datasets',
    command: 'sanoid --cron',
    cron: '0 * * * *',
    tags: ['backup', 'storage'],
    durationSeconds: 3,
    log: createChecklistLog('Taking snapshots', ['tank/photos', 'tank/media', 'tank/documents']),
  },
  {
    name: 'scrub-pool',
    command: 'zpool scrub -w tank',
    cron: '0 4 * * 0',
    timezone: 'Europe/London',
    tags: ['storage'],
    durationSeconds: 5400,
    log: createProgressLog('Scrubbing pool "tank"', 'nothing to repair'),
  },
  {
    name: 'update-dns',
    command: 'ddclient -daemon=0',
    cron: '*/15 * * * *',
    tags: ['network'],
    durationSeconds: 2,
    log: createChecklistLog('Checking DNS records', ['A record', 'AAAA record']),
    flakiness: { rate: 0.01, failure: UPSTREAM_UNAVAILABLE },
  },
  {
    name: 'renew-certificates',
    command: 'certbot renew',
    cron: '17 6,18 * * *',
    timezone: 'Europe/London',
    tags: ['network'],
    durationSeconds: 2,
    log: createChecklistLog('Checking certificates', ['photos.example.net', 'media.example.net']),
  },
  {
    name: 'scan-media',
    command: 'media-library scan /tank/media',
    cron: '40 7-23/2 * * *',
    timezone: 'Europe/London',
    durationSeconds: 65,
    log: createBatchLog('files', 'the media library'),
  },
  {
    name: 'mount-shares',
    command: 'mount -a -t nfs',
    cron: '@reboot',
    tags: ['storage'],
    durationSeconds: 2,
    log: createChecklistLog('Mounting shares', ['/mnt/archive', '/mnt/scans']),
  },
];

export const HOME_LAB: DaemonScript = {
  nodeName: 'nas',
  peerNames: [],
  hasExtras: false,
  jobs: JOBS,
  workflows: [OFFSITE_BACKUP_WORKFLOW],
};
