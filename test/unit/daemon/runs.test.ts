import { fetchAccess } from '@/services/daemon/access';
import { buildPath } from '@/services/daemon/paths';
import { fetchRunningSince } from '@/services/daemon/running-since';
import { fetchRunLedger, fetchRuns } from '@/services/daemon/runs';
import { timestampSchema } from '@/services/daemon/wire';

import { createRecordedClient, listRecordings, readRecording } from '../../support/recordings';

test.each(listRecordings(/^\/jobs\/[^/]+\/runs$/))('every run in %s is readable', async (name) => {
  const { body } = readRecording(name).response;

  const runs = await fetchRuns(createRecordedClient(name), body.name);

  const readableRuns = runs.filter((run) => run.state !== 'unknown' && run.endedAt !== null);
  expect(readableRuns).toHaveLength(body.runs.length);
});

test('the run ledger is returned oldest first', async () => {
  const runs = await fetchRunLedger(createRecordedClient('state-records-runs'), 'any');

  expect(runs[0].endedAt).toBeLessThan(runs.at(-1).endedAt);
});

test('the run ledger is empty without a state store', async () => {
  expect(await fetchRunLedger(createRecordedClient('minimal-state-records'), 'any')).toEqual([]);
});

test.each([
  ['state-records-inflight-open', 'sla-long', '2027-01-07T19:47:17.046Z'],
  ['resources-live', 'reindex', '2027-01-07T19:38:28.438Z'],
])('the start of a running job is read from %s', async (name, jobName, expected) => {
  const startedAt = await fetchRunningSince(createRecordedClient(name), jobName);

  expect(new Date(startedAt).toISOString()).toBe(expected);
});

test('a timestamp keeps its microseconds', () => {
  expect(timestampSchema.parse('1970-01-01T01:00:01.000250+01:00')).toBe(1000.25);
});

test.each(listRecordings(/^\/whoami$/))('the scopes in %s are readable', async (name) => {
  const { scopes } = readRecording(name).response.body;

  expect(await fetchAccess(createRecordedClient(name))).toMatchObject({
    canControl: scopes.includes('control'),
    canApprove: scopes.includes('approve'),
  });
});

test('path segments are percent-encoded', () => {
  expect(buildPath('jobs', 'a/b?c#0', 'start')).toBe('/jobs/a%2Fb%3Fc%230/start');
});

test.each(['.', '..', '', '{name}'])('the name %j cannot form a path', (name) => {
  expect(() => buildPath('jobs', name, 'start')).toThrow(RangeError);
});
