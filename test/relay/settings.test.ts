import { X509Certificate } from 'node:crypto';

import { TEST_CERTIFICATES } from '@/dev/purchases/test-proofs';
import { parseSettings } from '@/relay/src/settings';

const DATABASE_URL = 'postgres://127.0.0.1/relay';

const toPem = (encoded: string) => new X509Certificate(Buffer.from(encoded, 'base64')).toString();

test('by default the relay is on loopback, metered, and trusts no proxy or store', () => {
  expect(parseSettings({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    monthlyLimit: 500,
    trustedProxies: [],
    appStoreEnvironments: ['production'],
    appStoreRoots: [],
    googlePlayKeys: [],
  });
});

test.each([
  ['PORT', ' 9000 ', { port: 9000 }],
  ['PORT', '', { port: 8787 }],
  ['LOG_LEVEL', 'WARN', { logLevel: 'warn' }],
  ['MONTHLY_ALERT_LIMIT', 'Unlimited', { monthlyLimit: null }],
  ['TRUSTED_PROXIES', '10.0.0.0/8, ::1,', { trustedProxies: ['10.0.0.0/8', '::1'] }],
])('reads %s=%j', (name, value, expectedSettings) => {
  expect(parseSettings({ DATABASE_URL, [name]: value })).toMatchObject(expectedSettings);
});

test('reads every certificate of a pasted PEM file', () => {
  const pem = toPem(TEST_CERTIFICATES.root) + toPem(TEST_CERTIFICATES.forgedRoot);

  const { appStoreRoots } = parseSettings({ DATABASE_URL, APP_STORE_ROOT_CERTIFICATES: pem });

  expect(appStoreRoots).toHaveLength(2);
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://127.0.0.1/relay'],
  ['PORT', '65536'],
  ['MONTHLY_ALERT_LIMIT', '0'],
  ['MONTHLY_ALERT_LIMIT', '1,000'],
  ['MONTHLY_ALERT_LIMIT', '1.000'],
  ['BACKLOG_MAX_COUNT', '2001'],
  ['TRUSTED_PROXIES', 'true'],
  ['APP_STORE_ROOT_CERTIFICATES', 'root.cer'],
  ['GOOGLE_PLAY_PUBLIC_KEYS', TEST_CERTIFICATES.root],
])('names an invalid %s (%#)', (name, value) => {
  expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(
    new RegExp(`${name} (must|is required)`),
  );
});

test('lists every invalid setting and quotes no value', () => {
  expect(() => parseSettings({ DATABASE_URL: 'user:password@host', PORT: 'http' })).toThrow(
    new Error(
      'Invalid relay settings:\n' +
        '  DATABASE_URL must start with postgres:// or postgresql://\n' +
        '  PORT must be an integer from 0 to 65535',
    ),
  );
});
