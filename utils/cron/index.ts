export { nextFires } from './fires';
export { readCron } from './read-cron';
export type { CronSchedule } from './types';
