import fc from 'fast-check';

import { readServerAddress } from '@/utils/server-address';

import { describeWithEachUrl } from '../../support/url-implementations';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const ADDRESS_PARTS = [
  ...['http://', 'HTTPS://', 'nas', '.local', '.com', '192.168.1.1', '8.8.8.8', '[::1]', '0x7f'],
  ...[
    ':80',
    ':443',
    ':',
    '/',
    '//',
    '.',
    '..',
    '@',
    '\\',
    '#',
    '?',
    ' ',
    '\t',
    '%2e',
    'é',
    '\ud800',
  ],
];
const addressLikeText = fc.string({ unit: fc.constantFrom(...ADDRESS_PARTS), maxLength: 8 });

describeWithEachUrl(() => {
  test.each([
    ['  HTTP://NAS.Local:8080/  ', 'http://nas.local:8080', 'lan'],
    ['nas:8080', 'http://nas:8080', 'lan'],
    ['localhost', 'http://localhost', 'lan'],
    ['httpd:8080', 'http://httpd:8080', 'lan'],
    ['http:// 192.168.1.10 : 8080', 'http://192.168.1.10:8080', 'lan'],
    ['nas.local.:8080', 'http://nas.local:8080', 'lan'],
    ['10.0.0.1', 'http://10.0.0.1', 'lan'],
    ['172.31.255.255', 'http://172.31.255.255', 'lan'],
    ['169.254.10.1', 'http://169.254.10.1', 'lan'],
    ['127.1:80', 'http://127.0.0.1', 'lan'],
    ['[::1]:8080', 'http://[::1]:8080', 'lan'],
    ['FD00::1', 'http://[fd00::1]', 'lan'],
    ['[fe80::1]', 'http://[fe80::1]', 'lan'],
    ['a.lan', 'http://a.lan', 'lan'],
    ['a.b.internal', 'http://a.b.internal', 'lan'],
    ['a.home.arpa', 'http://a.home.arpa', 'lan'],
    ['100.64.0.1:8080', 'http://100.64.0.1:8080', 'mesh'],
    ['[fd7a:115c:a1e0::1]', 'http://[fd7a:115c:a1e0::1]', 'mesh'],
    ['nas.tail1234.ts.net', 'http://nas.tail1234.ts.net', 'mesh'],
    ['Cron.Example.com', 'https://cron.example.com', 'https'],
    ['example.com:80', 'https://example.com:80', 'https'],
    ['https://sched.example.lan:8443', 'https://sched.example.lan:8443', 'https'],
    ['https://example.com:443/Ops/Cron//?tab=1#/jobs', 'https://example.com/Ops/Cron', 'https'],
    ['example.com/my jobs', 'https://example.com/my%20jobs', 'https'],
  ])('reads %j as %s over %s', (text, url, transport) => {
    expect(readServerAddress(text)).toEqual({ ok: true, url, transport });
  });

  test.each([
    'example.com',
    '172.32.0.1',
    '100.128.0.1',
    '134744072',
    '0x8.8.8.8',
    '010.0.0.1',
    '[::ffff:8.8.8.8]',
    '[2001:db8::1]',
    '192.168.1.1.example.com',
    'nas.local.example.com',
    'posts.net',
    'example.com\\@nas.local',
    'example.com#.local',
  ])('refuses plain HTTP to %s', (host) => {
    expect(readServerAddress(`http://${host}`).message).toMatch(/^Plain HTTP/);
  });

  test.each([
    [' ', /^Enter/],
    ['ftp://nas.local', /must start with http/],
    ['javascript:alert(1)', /must start with http/],
    ['file:///etc/hosts', /must start with http/],
    ['https://admin:secret@example.com', /user name and password/],
    ['admin:secret@nas.local', /user name and password/],
    ['nas.local:99999', /not an address/],
    ['nas.local:0', /not an address/],
    ['nas 8080', /not an address/],
    ['192.168.1.300', /not an address/],
    ['http//nas.local', /not an address/],
    ['https://', /not an address/],
    ['bücher.example', /xn--/],
    ['0.0.0.0:8080', /listens on/],
    [`nas/${'é'.repeat(100)}`, /at most 400/],
  ])('explains why %j is refused', (text, message) => {
    expect(readServerAddress(text)).toEqual({ ok: false, message: expect.stringMatching(message) });
  });

  test('returns a result for any text', () => {
    const anyText = fc.oneof(addressLikeText, fc.string({ unit: 'binary', size: 'large' }));
    fc.assert(
      fc.property(anyText, (text) => typeof readServerAddress(text).ok === 'boolean'),
      PROPERTY_OPTIONS,
    );
  });

  test('reads its own output unchanged', () => {
    fc.assert(
      fc.property(addressLikeText, (text) => {
        const result = readServerAddress(`nas${text}`);
        if (result.ok) expect(readServerAddress(result.url)).toEqual(result);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('allows plain HTTP to exactly the private IPv4 ranges', () => {
    const firstOctet = fc.oneof(fc.constantFrom(10, 100, 127, 169, 172, 192), fc.nat(255));
    fc.assert(
      fc.property(firstOctet, fc.nat(255), (first, second) => {
        const isPrivate =
          [10, 127].includes(first) ||
          ['192.168', '169.254'].includes(`${first}.${second}`) ||
          (first === 172 && second >= 16 && second <= 31) ||
          (first === 100 && second >= 64 && second <= 127);
        expect(readServerAddress(`http://${first}.${second}.0.1`).ok).toBe(isPrivate);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
