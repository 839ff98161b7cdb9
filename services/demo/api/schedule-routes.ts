import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { SECOND_MS } from '@/constants/time';
import type { CronSchedule } from '@/utils/cron';
import { findPreviousFire } from '@/utils/cron/fires';

import { requireJob } from './lookup';
import { type DaemonRequest, defineGetRoute, HttpError, type Reply } from './router';
import { findNextFire, parseTimetable } from '../model/fires';

function checkFields(schedule: CronSchedule, date: TZDate) {
  const { fields } = schedule;
  const month = date.getMonth() + 1;
  const day = {
    dayOfMonth: date.getDate(),
    weekday: date.getDay(),
    monthLength: getDaysInMonth(date),
  };
  const rows = [
    ['second', date.getSeconds(), 's', fields.second, schedule.seconds],
    ['minute', date.getMinutes(), 'm', fields.minute, schedule.minutes],
    ['hour', date.getHours(), 'H', fields.hour, schedule.hours],
    ['day-of-month', day.dayOfMonth, 'd', fields.dayOfMonth, schedule.matchesDayOfMonth],
    ['month', month, 'MMMM', fields.month, schedule.months],
    ['day-of-week', day.weekday, 'EEEE', fields.dayOfWeek, schedule.matchesDayOfWeek],
    ['year', date.getFullYear(), 'y', fields.year, schedule.years],
  ] as const;
  return rows.map(([field, value, labelFormat, text, rule]) => ({
    field,
    value,
    label: format(date, labelFormat),
    allowed: text === '*' ? 'any' : text,
    matched: typeof rule === 'function' ? rule(day) : rule.includes(value),
  }));
}

function explainSchedule({ daemon, query }: DaemonRequest): Reply {
  const job = requireJob(daemon, query.get('job') ?? '');
  const [schedule, zone] = parseTimetable(job);
  const at = query.get('at') ?? '';
  const date = parseISO(at, { in: (value) => new TZDate(Number(value), zone) });
  const second = Math.floor(date.getTime() / SECOND_MS) * SECOND_MS;
  if (Number.isNaN(second)) throw new HttpError(400, 'at must be an ISO 8601 time');

  const formatInZone = (time: number | null) =>
    time === null || time === Infinity
      ? null
      : format(new TZDate(time, zone), "yyyy-MM-dd'T'HH:mm:ssxxx");
  const checks = schedule.isReboot ? [] : checkFields(schedule, date);
  const failed = checks.filter((check) => !check.matched).map((check) => check.field);
  const body = {
    job: job.name,
    enabled: job.isEnabled ?? true,
    timezone: zone,
    at,
    at_in_zone: formatInZone(second),
    expression: job.cron,
    description: job.cron,
    reboot: schedule.isReboot,
    matches: !schedule.isReboot && failed.length === 0,
    checks,
    failed,
    notes: [],
    previous_fire: formatInZone(findPreviousFire(schedule, zone, second - 1)),
    next_fire: formatInZone(findNextFire(job, second)),
  };
  return { body };
}

export const SCHEDULE_ROUTES = [defineGetRoute('/schedule/why', explainSchedule)];
