import { readFileSync } from 'node:fs';
import path from 'node:path';

import { nextFires, readCron } from '@/utils/cron';

const vectors = readFileSync(path.join(__dirname, '../../fixtures/cron-vectors.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test('the fixture has every vector', () => {
  expect(vectors).toHaveLength(501);
});

test.each(vectors.filter((vector) => vector.valid))(
  'predicts "$expr" in $tz after $from',
  ({ expr, tz, from, fires }) => {
    const result = readCron(expr);

    const actualFires = result.ok && nextFires(result.schedule, tz, new Date(from), 10);

    expect(actualFires).toEqual(fires.map((fire: string) => new Date(fire)));
  },
);

test.each(vectors.filter((vector) => !vector.valid))('rejects "$expr"', ({ expr, badField }) => {
  const result = readCron(expr);

  expect(!result.ok && result.errors.map((error) => error.field)).toEqual([badField]);
});
