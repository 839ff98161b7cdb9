import { parseSchedule } from '@/test/support/cron';
import { describeSchedule } from '@/utils/cron/describe';

test.each([
  ['*/15 9-17 * * 1-5', 'Every 15 minutes, between 09:00 and 17:59, on Monday through Friday'],
  ['@daily', 'At 00:00, every day'],
  ['@reboot', 'Once, when the scheduler starts'],
  ['* * * * * * *', 'Every second, every day'],
  ['0 */5 * * * *', 'On the hour, every 5 hours, every day'],
  ['0 9 * * 0-0', 'At 09:00, every day'],
  ['0 9 * * 6-0', 'At 09:00, on Saturday and Sunday'],
  ['0 9 * * 1/2', 'At 09:00, on Monday, Wednesday and Friday'],
  ['0 9 * * L5', 'At 09:00, on the month’s last Friday'],
  ['0 9 ? * fri#3', 'At 09:00, on the month’s 3rd Friday'],
  ['0 9 13 * 5', 'At 09:00, on the 13th of the month, only if it is Friday'],
  ['0 9 1,L * *', 'At 09:00, on the 1st and last day of the month'],
  ['0 9 L-1 * *', 'At 09:00, on the 2nd-to-last day of the month'],
  ['0 9 15W * *', 'At 09:00, on the weekday nearest the 15th of the month'],
  ['0 9 1 */6 * 2030', 'At 09:00, on the 1st of the month, in January and July, in 2030'],
  ['*/45 * * * *', 'At 0 and 45 minutes past the hour, every day'],
])('reads "%s"', (expression, expectedReading) => {
  expect(describeSchedule(parseSchedule(expression))).toBe(expectedReading);
});
