import fc from 'fast-check';

import { redirectSystemPath } from '@/app/+native-intent';
import { usePairingStore } from '@/store/pairing-store';
import { readPairingText, readTypedCredential } from '@/utils/pairing-text';

import { describeWithEachUrl } from '../../support/url-implementations';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const tokenPayload = { v: 1, name: 'Büro 🌙', url: 'http://nas.local:8080/cron/', token: 'secret' };
const codePayload = { v: 1, url: 'https://sched.example.lan:8443', code: '7F3K-Q9' };

const encodePayload = (payload) => Buffer.from(JSON.stringify(payload)).toString('base64url');
const readPayload = (payload) => readPairingText(JSON.stringify(payload));
const fragment = encodePayload(tokenPayload);

describeWithEachUrl(() => {
  test.each([
    ` ${JSON.stringify(tokenPayload)}\n`,
    `https://relay.example.com/pair#${fragment}`,
    `https://example.com/relay/pair/#${fragment}`,
    `cronstable://pair#${fragment}`,
    `NIGHTJAR://pair#${fragment}==`,
    `nightjar://pair#${fragment.slice(0, 20)}\n  ${fragment.slice(20)}`,
  ])('reads the token payload in %j', (text) => {
    expect(readPairingText(text)).toEqual({
      ok: true,
      url: 'http://nas.local:8080/cron',
      transport: 'lan',
      name: 'Büro 🌙',
      token: 'secret',
      code: null,
      fingerprint: null,
    });
  });

  test('reads the code payload, and names the server after its host', () => {
    expect(readPayload(codePayload)).toMatchObject({
      name: 'sched.example.lan',
      code: '7F3K-Q9',
      token: null,
    });
  });

  test('accepts an empty token', () => {
    expect(readPayload({ ...tokenPayload, token: '' })).toMatchObject({ ok: true, token: '' });
  });

  test.each([
    `sha256:${'AB'.repeat(32)}`,
    `SHA-256 ${'ab '.repeat(32)}`,
    Array(32).fill('aB').join(':'),
  ])('normalizes the fingerprint %s', (fp) => {
    expect(readPayload({ ...codePayload, fp }).fingerprint).toBe('ab'.repeat(32));
  });

  test.each([
    [{ v: 2 }, /cannot read/],
    [{ v: '1' }, /cannot read/],
    [{ url: 'ssh://nas.local' }, /must start with http/],
    [{ url: 'https://me:secret@example.com' }, /user name and password/],
    [{ url: 'http://example.com' }, /Plain HTTP/],
    [{ url: undefined }, /incomplete/],
    [{ code: undefined }, /incomplete/],
    [{ token: 'a\r\nx-injected: 1' }, /incomplete/],
    [{ fp: 'sha256:AB12' }, /fingerprint/],
  ])('explains why a payload with %j is refused', (changes, message) => {
    expect(readPayload({ ...codePayload, ...changes })).toEqual({
      ok: false,
      message: expect.stringMatching(message),
    });
  });

  test.each([
    ['https://example.com/menu', /not a pairing code/],
    ['null', /not a pairing code/],
    [`nightjar://pair#${fragment.slice(0, 30)}`, /cut off/],
  ])('explains why %j is refused', (text, message) => {
    expect(readPairingText(text).message).toMatch(message);
  });

  test.each([4000, 10_000_000])('refuses JSON nested %i deep', (depth) => {
    expect(readPairingText('['.repeat(depth) + ']'.repeat(depth)).ok).toBe(false);
  });

  test('returns a result for any text', () => {
    const field = fc.oneof(fc.jsonValue(), fc.webUrl(), fc.string({ unit: 'binary' }));
    const payload = fc.record(
      { v: fc.constant(1), url: field, name: field, token: field, code: field, fp: field },
      { requiredKeys: ['v', 'url'] },
    );
    const anyText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string().map((text) => `nightjar://pair#${text}`),
      payload.map((value) => JSON.stringify(value)),
      payload.map((value) => `cronstable://pair#${encodePayload(value)}`),
    );
    fc.assert(
      fc.property(anyText, (text) => typeof readPairingText(text).ok === 'boolean'),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([' 7f3k-q9 ', '7F3K Q9', '7f3kq9', '7F3K - Q9', '7f3 kq9'])(
  'reads %j as a code',
  (text) => {
    expect(readTypedCredential(text).code).toBe('7F3K-Q9');
  },
);

test('keeps the case of a typed token, and drops its Bearer prefix', () => {
  expect(readTypedCredential(' Bearer Long_Token.Value ')).toEqual({
    code: null,
    token: 'Long_Token.Value',
  });
});

test('a system link opens Pair Confirm without its secret in the route', () => {
  expect(redirectSystemPath({ path: `nightjar://pair#${fragment}` })).toBe('/pair/confirm');
  expect(usePairingStore.getState().draft).toMatchObject({ token: 'secret' });
});

test('any other system link is unchanged', () => {
  expect(redirectSystemPath({ path: 'nightjar://alerts' })).toBe('nightjar://alerts');
});
