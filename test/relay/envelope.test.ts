import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';

import { envelopeSchema } from '@/protocol/envelope';

import { setUpRelay } from '../support/relay/jest-relay';
import { buildEnvelope, postAlert, requestJson } from '../support/relay/post-alerts';
import { registerDevice } from '../support/relay/test-device';

const ALERTS_DIRECTORY = 'test/fixtures/alerts';
const FIELD_NAMES = Object.keys(envelopeSchema.shape);

const relay = setUpRelay();
let device;

beforeEach(async () => {
  device = await registerDevice(relay);
});

function postText(body: string, contentType = 'application/json') {
  return fetch(relay.alertsUrl, { method: 'POST', headers: { 'content-type': contentType }, body });
}

/** A valid envelope with one field replaced by an arbitrary value. */
function createMutatedEnvelopes(handle: string) {
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.base64String());
  return fc
    .tuple(fc.constantFrom(...FIELD_NAMES), value)
    .map(([field, fieldValue]) => buildEnvelope(handle, { [field]: fieldValue }));
}

test('delivers all 28 recorded envelopes unchanged, under the default suite', async () => {
  const envelopes = readdirSync(ALERTS_DIRECTORY).map(
    (fileName) => JSON.parse(readFileSync(`${ALERTS_DIRECTORY}/${fileName}`, 'utf8')).request.body,
  );

  for (const envelope of envelopes) {
    await requestJson(relay.alertsUrl, 'POST', { ...envelope, device: device.handle });
  }

  expect(envelopes).toHaveLength(28);
  expect(await device.fetchAlerts()).toMatchObject(
    envelopes.map(({ ciphertext }) => ({ ciphertext, suite: 'x25519' })),
  );
});

test.each([
  ['an unknown suite', { suite: 'future-suite-16c' }],
  ['an unknown field', { addedLater: true }],
  ['the longest ciphertext', { ciphertext: 'A'.repeat(3800) }],
])('accepts %s', async (_, overrides) => {
  const { status, ciphertext } = await postAlert(relay, device.handle, overrides);

  expect(status).toBe(202);
  expect(await device.fetchAlerts()).toMatchObject([{ ciphertext }]);
});

test.each([
  ['v', 2],
  ['device', ''],
  ['ciphertext', ''],
  ['ciphertext', 'not base64'],
  ['ciphertext', 'A'.repeat(3801)],
  ['suite', 'X25519'],
  ['suite', 'a'.repeat(17)],
  ['collapseId', undefined],
  ['flapId', 'abc'],
  ['priority', 'urgent'],
  ['event', 'false'],
])('answers 400 and names an invalid %s (%#)', async (field, value) => {
  const { status, body } = await postAlert(relay, device.handle, { [field]: value });

  expect(status).toBe(400);
  expect(body.message).toMatch(new RegExp(`^${field}: `));
});

test.each([
  ['truncated JSON', 400, '{"v":1,', undefined],
  ['an empty body', 400, '', undefined],
  ['a body over 8,192 bytes', 413, JSON.stringify('A'.repeat(8191)), undefined],
  ['a form', 415, 'v=1', 'application/x-www-form-urlencoded'],
])('answers %s with %i', async (_, expectedStatus, body, contentType) => {
  const response = await postText(body, contentType);

  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toMatchObject({ error: 'invalid-request' });
});

test('names the right path to a daemon that posts to another', async () => {
  const { status, body } = await requestJson(`${relay.url}/push`, 'POST', {});

  expect(status).toBe(404);
  expect(body.message).toContain('/v1/alerts');
});

test("accepts an envelope at the root, as the daemon's own example URL has no path", async () => {
  const { status } = await postAlert({ alertsUrl: relay.url }, device.handle);

  expect(status).toBe(202);
});

test('the schema never throws, and accepts its own output', () => {
  fc.assert(
    fc.property(fc.oneof(fc.anything(), createMutatedEnvelopes('handle')), (input) => {
      const result = envelopeSchema.safeParse(input);
      if (result.success) expect(envelopeSchema.parse(result.data)).toEqual(result.data);
      else expect(result.error.issues).not.toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('the endpoint answers any body without a server error', async () => {
  const bodies = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    createMutatedEnvelopes(device.handle).map((envelope) => JSON.stringify(envelope)),
  );

  await fc.assert(
    fc.asyncProperty(bodies, async (body) => {
      expect([202, 400, 404]).toContain((await postText(body)).status);
    }),
    { seed: 1, numRuns: 300 },
  );
});
