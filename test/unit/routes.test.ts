import { decodeNameParam, encodeNameParam } from '@/utils/routes';

test.each(['a%20b', 'reports/daily', '..', 'größe & 日本?'])(
  'the name %s survives a route',
  (name) => {
    expect(decodeNameParam(decodeURIComponent(encodeNameParam(name)))).toBe(name);
  },
);

test('a malformed name parameter decodes to an empty name', () => {
  expect(decodeNameParam('%%%')).toBe('');
});
