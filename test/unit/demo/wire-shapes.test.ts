import { isPlainObject } from 'es-toolkit';
import { get } from 'es-toolkit/compat';

import { DEMO_URLS } from '@/services/demo/demo-servers';
import { createDemoClient } from '@/test/support/daemon-clients';
import { readRecording } from '@/test/support/recordings';

const { production, analytics, homeLab } = DEMO_URLS;

function getType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Lists the recorded fields that `actual` lacks or gives another type. Null fits any type. */
function listMismatches(recorded, actual, path = '$'): string[] {
  if (actual === undefined) return [`${path} is missing`];
  if (recorded === null || actual === null) return [];
  if (getType(recorded) !== getType(actual)) return [`${path} is ${getType(actual)}`];
  if (Array.isArray(recorded) && recorded.length > 0) {
    return listMismatches(recorded[0], actual[0], `${path}[0]`);
  }
  // These maps are keyed by data, not by field names.
  if (!isPlainObject(recorded) || /\.(jobs|tasks|mapped|taskStates|runCounts)$/.test(path))
    return [];
  return Object.keys(recorded).flatMap((key) =>
    listMismatches(recorded[key], actual[key], `${path}.${key}`),
  );
}

const FAILED_RUN = '/dags/nightly-etl/runs/2027-01-07T02:00:00_00:00';
const MAPPED_RUN = '/dags/ingest-events/runs/2027-01-07T19:40:00_00:00';

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T19:42:10Z')));
afterAll(() => jest.restoreAllMocks());

test.each([
  ['whoami-view', production, '/whoami'],
  ['jobs-cluster-leader', production, '/jobs'],
  ['job-send-invoices', production, '/jobs/send-invoices'],
  ['job-paused-job', production, '/jobs/send-newsletter'],
  ['job-disabled-job', production, '/jobs/export-legacy-orders'],
  ['job-sla-late', production, '/jobs/expire-sessions'],
  ['job-sla-stale', analytics, '/jobs/sync-warehouse'],
  ['job-running', production, '/jobs/process-uploads'],
  ['job-on-boot', homeLab, '/jobs/mount-shares'],
  ['runs-reindex', production, '/jobs/reindex-search/runs'],
  ['trends-reindex', production, '/jobs/backup-database/trends'],
  ['resources-live', production, '/jobs/process-uploads/resources'],
  ['resources-finished', production, '/jobs/backup-database/resources'],
  ['activity', homeLab, '/activity'],
  ['schedule-why-no-match', production, '/schedule/why?job=sales-report&at=2027-01-09T13:00:00Z'],
  ['state-records-runs', homeLab, '/state/records?stream=runs/update-dns'],
  ['state-records-inflight', homeLab, '/state/records?stream=inflight/update-dns'],
  ['state-records-inflight-open', analytics, '/state/records?stream=inflight/sync-warehouse'],
  ['state-records-retries', analytics, '/state/records?stream=retries/fetch-exchange-rates'],
  ['state-records-reboot', homeLab, '/state/records?stream=reboot/mount-shares'],
  ['dags', analytics, '/dags'],
  ['dag-runs-etl', analytics, '/dags/nightly-etl/runs'],
  ['dag-run-scheduled', analytics, FAILED_RUN],
  ['node', homeLab, '/node'],
  ['node-history', homeLab, '/node/history'],
  ['cluster-healthy-leader', production, '/cluster'],
  ['cluster-disabled', homeLab, '/cluster'],
  ['fleet-healthy-leader', production, '/fleet'],
  ['fleet-disabled', homeLab, '/fleet'],
  ['push-devices-empty', homeLab, '/push/devices'],
])('a reply has the fields of the recording %s', async (recordingName, baseUrl, path) => {
  const body = await createDemoClient(baseUrl).getJson(path, (reply) => reply);

  expect(listMismatches(readRecording(recordingName).response.body, body)).toEqual([]);
});

test.each([
  ['dag-run-failed', 'tasks.transform', analytics, FAILED_RUN, 'tasks.transform'],
  ['dag-run-failed', 'tasks.load', analytics, FAILED_RUN, 'tasks.load'],
  ['dag-run-mapped-running', 'tasks.process', analytics, MAPPED_RUN, 'tasks.ingest'],
  ['dag-run-mapped-running', 'tasks.process#0', analytics, MAPPED_RUN, 'tasks.ingest#0'],
  ['dag-run-mapped-running', 'mapped.process', analytics, MAPPED_RUN, 'mapped.ingest'],
  ['activity', 'jobs.heartbeat', homeLab, '/activity', 'jobs.update-dns'],
  [
    'fleet-healthy-leader',
    'nodes.1.jobs.every-node',
    production,
    '/fleet',
    'nodes.1.jobs.rotate-logs',
  ],
])('a map entry matches %s at %s', async (recordingName, recordedKey, baseUrl, path, key) => {
  const recorded = get(readRecording(recordingName).response.body, recordedKey);
  const actual = await createDemoClient(baseUrl).getJson(path, (body) => get(body, key));

  expect(listMismatches(recorded, actual)).toEqual([]);
  expect(get(actual, 'state')).toBe(recorded.state);
});
