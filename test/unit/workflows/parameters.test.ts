import { fetchWorkflows } from '@/services/daemon/workflows';
import { createParameterFormSchema } from '@/utils/workflows/parameters';

import { createEditedClient } from './recorded-workflows';

async function parseText(declaration, text) {
  const client = createEditedClient(
    'dags',
    (body) => (body[0].params = [{ name: 'value', ...declaration }]),
  );
  const [{ workflow }] = await fetchWorkflows(client);
  return createParameterFormSchema(workflow.parameters).safeParse({ texts: [text] });
}

test.each([
  [{ type: 'string' }, '  OPS-12\n', 'OPS-12'],
  [{ type: 'string', default: 'x' }, '', ''],
  [{ type: 'string', maxLength: 2 }, '🌙🌙', '🌙🌙'],
  [{ type: 'integer' }, ' 10 000 ', 10_000],
  [{ type: 'integer' }, '10,000', 10_000],
  [{ type: 'integer' }, '-3', -3],
  [{ type: 'integer', allowed: [1, 2] }, '2', 2],
  [{ type: 'number' }, '0,5', 0.5],
  [{ type: 'number' }, '1.250', 1.25],
  [{ type: 'number' }, '1,250.5', 1250.5],
  [{ type: 'boolean', default: true }, 'false', false],
])('%j parses %j as %j', async (declaration, text, value) => {
  expect((await parseText(declaration, text)).data).toEqual({ value });
});

test.each([
  [{ type: 'string', default: ' padded ' }, ' padded '],
  [{ type: 'integer', default: 500 }, ' 500 '],
  [{ type: 'boolean', default: false }, 'false'],
])('%j leaves out %j, which equals its default', async (declaration, text) => {
  expect((await parseText(declaration, text)).data).toEqual({});
});

test.each([
  [{ type: 'string', required: true }, '  ', 'Enter a value.'],
  [{ type: 'string' }, 'a\nb', 'Use one line'],
  [{ type: 'string', maxLength: 3 }, 'abcd', 'at most 3 characters'],
  [{ type: 'boolean', required: true }, '', 'Choose a value.'],
  [{ type: 'integer', default: 1 }, '', 'Enter a number.'],
  [{ type: 'integer' }, '0x10', 'Enter a number.'],
  [{ type: 'integer' }, '2.5', 'Enter a whole number.'],
  [{ type: 'integer' }, '1.000', 'thousands or decimals'],
  [{ type: 'number' }, '1,000', 'thousands or decimals'],
  [{ type: 'number' }, '1e999', 'Enter a number.'],
  [{ type: 'integer' }, '9007199254740993', 'too large'],
  [{ type: 'integer', minimum: 1 }, '0', 'Enter 1 or more.'],
  [{ type: 'integer', maximum: 9 }, '10', 'Enter 9 or less.'],
])('%j refuses %j with "%s"', async (declaration, text, message) => {
  expect((await parseText(declaration, text)).error.issues).toMatchObject([
    { path: ['texts', 0], message: expect.stringContaining(message) },
  ]);
});
