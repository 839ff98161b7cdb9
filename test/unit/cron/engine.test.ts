import { parseSchedule } from '@/test/support/cron';
import { nextFires, readCron } from '@/utils/cron';
import { findPreviousFire } from '@/utils/cron/fires';

function listFires(expression, zone, after, count) {
  const fires = nextFires(parseSchedule(expression), zone, new Date(after), count);
  return fires.map((fire) => fire.toISOString().replace('.000', ''));
}

describe('readCron', () => {
  test('reports every invalid field by position', () => {
    expect(readCron('61 25 * * 8')).toMatchObject({
      errors: [{ field: 0 }, { field: 1 }, { field: 4 }],
    });
  });

  test('accepts tabs, doubled and no-break spaces', () => {
    expect(parseSchedule(' 5\t4  *\u00a0*\u202f*\n').fields).toEqual(
      parseSchedule('5 4 * * *').fields,
    );
  });

  test('refuses an expression over the length limit', () => {
    expect(readCron(`${'1,'.repeat(1e6)}1 * * * *`)).toEqual({
      ok: false,
      errors: [{ message: 'A schedule can be at most 2000 characters long.' }],
    });
  });

  test.each([
    ['0 0 * * 5L', 'L5'],
    ['0 22-2 * * *', 'runs backwards'],
    ['50/15 * * * *', 'goes past 59'],
    ['H * * * *', 'job’s name'],
    ['@REBOOT', 'lower case'],
  ])('names the cause for "%s"', (expression, cause) => {
    expect(readCron(expression)).toMatchObject({
      errors: [{ message: expect.stringContaining(cause) }],
    });
  });
});

describe('nextFires', () => {
  test('excludes a fire at the start instant', () => {
    expect(listFires('0 * * * *', 'UTC', '2027-01-08T10:00:00Z', 1)).toEqual([
      '2027-01-08T11:00:00Z',
    ]);
  });

  test('includes a fire one millisecond after the start', () => {
    expect(listFires('0 * * * *', 'UTC', '2027-01-08T09:59:59.999Z', 1)).toEqual([
      '2027-01-08T10:00:00Z',
    ]);
  });

  test('fires once on the day after Samoa skipped a date', () => {
    expect(listFires('0 12 * * *', 'Pacific/Apia', '2011-12-29T00:00:00Z', 3)).toEqual([
      '2011-12-29T22:00:00Z',
      '2011-12-30T22:00:00Z',
      '2011-12-31T22:00:00Z',
    ]);
  });

  test('skips the second pass of a repeated hour for an every-second schedule', () => {
    expect(listFires('* * * * * * *', 'Europe/Berlin', '2027-10-31T00:59:58Z', 2)).toEqual([
      '2027-10-31T00:59:59Z',
      '2027-10-31T02:00:00Z',
    ]);
  });

  test('returns nothing for a zone that the platform refuses', () => {
    expect(listFires('* * * * *', 'Mars/Olympus', '2027-01-08T00:00:00Z', 1)).toEqual([]);
  });

  test('returns nothing for an invalid date', () => {
    expect(listFires('* * * * *', 'Europe/Berlin', NaN, 1)).toEqual([]);
  });

  test('makes no Intl call for a schedule that never fires', () => {
    const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

    expect(listFires('0 0 1 * 1#2', 'Africa/Cairo', '2027-01-08T00:00:00Z', 1)).toEqual([]);

    expect(formatToParts).not.toHaveBeenCalled();
    formatToParts.mockRestore();
  });
});

test('findPreviousFire reaches back to the last leap day', () => {
  const fire = findPreviousFire(parseSchedule('0 0 29 2 *'), 'UTC', Date.parse('2027-06-01'));

  expect(fire).toBe(Date.parse('2024-02-29'));
});
