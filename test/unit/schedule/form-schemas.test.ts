import { maxRuntimeFormSchema, wallTimeFormSchema } from '@/utils/schedule/form-schemas';

test.each([
  [' 30 ', 60, 1800],
  ['1,5', 3600, 5400],
  ['0.25', 60, 15],
])('reads a maximum runtime of "%s" units of %d s', (amount, unitSeconds, seconds) => {
  expect(maxRuntimeFormSchema.parse({ amount, unitSeconds })).toEqual({ seconds });
});

test.each(['', '0', '-5', '1,000', 'ten'])('refuses a maximum runtime of "%s"', (amount) => {
  expect(maxRuntimeFormSchema.safeParse({ amount, unitSeconds: 60 }).success).toBe(false);
});

test('adds the typed time to the chosen day', () => {
  const values = wallTimeFormSchema.parse({ day: Date.parse('2027-01-08'), time: '9:30 pm' });

  expect(values.wallTime).toBe(Date.parse('2027-01-08T21:30:00Z'));
});

test('refuses a time that no clock shows', () => {
  const result = wallTimeFormSchema.safeParse({ day: 0, time: '25:00' });

  expect(result.error?.issues).toMatchObject([
    { path: ['time'], message: 'Enter a time such as 09:30.' },
  ]);
});
