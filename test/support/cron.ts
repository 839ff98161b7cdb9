import { type CronSchedule, readCron } from '@/utils/cron';

export function parseSchedule(expression: string): CronSchedule {
  const result = readCron(expression);
  if (!result.ok)
    throw new Error(`expression=${expression} is invalid: ${result.errors[0]?.message}`);
  return result.schedule;
}
