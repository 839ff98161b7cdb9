import { refineClockOffset } from '@/utils/network/clock-offset';
import { listNearbyServers } from '@/utils/network/nearby-servers';
import { addressFormSchema, manualEntrySchema } from '@/utils/pairing-forms';
import { readPollSeconds } from '@/utils/polling/poll-interval-text';

function parseHeaders(...rows) {
  const headers = rows.map(([name, value]) => ({ name, value }));
  return addressFormSchema.safeParse({ address: 'nas', certFingerprint: null, headers });
}

test('normalizes pasted headers and skips blank rows', () => {
  expect(parseHeaders([' X-Key: ', ' Open Sesame '], ['', ' ']).data.headers).toEqual({
    'x-key': 'Open Sesame',
  });
});

test.each([
  ['', 'value', 'name', /Enter the header’s name/],
  ['X Other', 'value', 'name', /only letters/],
  ['Host', 'value', 'name', /sets this header itself/],
  ['x-KEY', 'value', 'name', /already in the list/],
  ['X-Other', '', 'value', /Enter the header’s value/],
  ['X-Other', 'a\r\nHost: b', 'value', /line breaks/],
])('refuses the header %j: %j', (name, value, field, message) => {
  expect(parseHeaders(['X-Key', 'open'], [name, value]).error.issues).toMatchObject([
    { path: ['headers', 1, field], message: expect.stringMatching(message) },
  ]);
});

test('refuses headers that do not fit in one secure store entry', () => {
  const result = parseHeaders(['A', 'a'.repeat(1000)], ['B', 'b'.repeat(1000)]);

  expect(result.error.issues[0].message).toMatch(/under 2,000/);
});

test('manual entry takes pairing text in the address field', () => {
  const address = JSON.stringify({ v: 1, name: 'Lab', url: 'http://nas', token: 'secret' });

  expect(manualEntrySchema.parse({ address, credential: '' })).toMatchObject({
    name: 'Lab',
    token: 'secret',
  });
});

test.each([
  ['0', 1],
  ['-5', 1],
  ['400', 300],
  [' 45 s ', 45],
  ['2,6', 3],
  ['1,000', null],
  ['', null],
  ['soon', null],
])('reads the interval %j as %s', (text, expected) => {
  expect(readPollSeconds(text)).toBe(expected);
});

test.each([
  [{}, ['http://192.168.1.5:8080']],
  [{ txt: { scheme: 'https' } }, ['https://192.168.1.5:8080']],
  [{ addresses: ['fe80::1%en0'] }, ['http://nas.local:8080']],
  [{ addresses: [], hostName: null }, []],
  [{ addresses: ['203.0.113.5'] }, []],
])('offers the advertisement with %j at %j', (changes, expected) => {
  const advertisement = {
    name: 'nas',
    hostName: 'nas.local.',
    addresses: ['fe80::1', '192.168.1.5'],
    port: 8080,
    txt: {},
    ...changes,
  };

  expect(listNearbyServers([advertisement]).map(({ url }) => url)).toEqual(expected);
});

test.each([
  ['Thu, 07 Jan 2027 03:00:00 GMT', 0],
  ['Thu, 07 Jan 2027 03:01:00 GMT', 59_200],
  ['Thu, 07 Jan 2027 02:59:00 GMT', -59_700],
  ['yesterday', 0],
])('derives from the Date header %j the offset %i', (dateHeader, expected) => {
  const sentAt = Date.parse('2027-01-07T03:00:00.700Z');

  expect(refineClockOffset(0, dateHeader, sentAt, sentAt + 100)).toBe(expected);
});
