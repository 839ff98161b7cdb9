import { getZoneOffset } from '@/utils/cron/zone-offsets';

test('the offset is right on a platform that formats midnight as hour 24', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );

  expect(getZoneOffset('Europe/London', Date.UTC(2027, 0, 8))).toBe(0);
});
