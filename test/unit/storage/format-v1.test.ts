import snapshot from '@/dev/stored-formats/phone-v1.json';
import { getAllAlerts } from '@/store/alerts-store';
import { useEntitlementStore } from '@/store/entitlement-store';
import { getUserTags } from '@/store/job-tags-store';
import { getJobs } from '@/store/jobs-store';
import { getKeptLogs, selectJobLogs } from '@/store/kept-logs-store';
import { getJobPaging, getServerPaging, usePhonePagingStore } from '@/store/paging-settings-store';
import { getRecordKeys } from '@/store/persistence/records';
import { getServers } from '@/store/servers-store';
import { maxRuntimesStore } from '@/store/sla-store';
import { getDeviceIdentity } from '@/sync/device-identity';

import { createTestServices, reloadStores } from '../../support/test-services';

let services;
let serverId;

beforeAll(async () => {
  services = await createTestServices();
  for (const [storeName, entries] of Object.entries(snapshot)) {
    for (const [key, value] of Object.entries(entries)) services[storeName].entries.set(key, value);
  }
  await reloadStores(services);
  serverId = getServers()[0].id;
});

test('every record opens', () => {
  expect(getRecordKeys()).toHaveLength(Object.keys(snapshot.keyValueStore).length);
});

test('the server is restored', () => {
  expect(getServers()).toMatchObject([{ name: 'Production', pushEnabled: true, pollSeconds: 30 }]);
});

test('the seeds give the same device key', async () => {
  const { x25519PublicKey } = await getDeviceIdentity(services);

  expect(Buffer.from(x25519PublicKey).toString('base64')).toBe(
    'ULqK5U5tLh3Um7By2geYXAACG4EKu+3ZsQbdHdJqOlY=',
  );
});

test('the cached jobs are restored', () => {
  expect(getJobs(serverId).get('send-invoices').status).toBe('failed');
});

test('the inbox is restored', () => {
  const titles = getAllAlerts().map((alert) => alert.title);

  expect(titles.sort()).toEqual(['deploy needs approval', 'send-invoices failed']);
});

test('a kept log is restored with its non-ASCII text', () => {
  const logs = selectJobLogs(getKeptLogs(serverId), 'send-invoices');

  expect(JSON.stringify(logs)).toContain('Verbindung zu München abgelehnt');
});

test.each([
  ['tags', () => getUserTags(serverId).get('send-invoices'), ['billing']],
  ['maximum runtime', () => maxRuntimesStore.getValue(serverId).get('reindex'), 600],
  ['critical job', () => getJobPaging(serverId, 'backup-db').isCritical, true],
  ['silence alert', () => getServerPaging(serverId).isSilenceAlertOn, true],
  ['unlock to approve', () => usePhonePagingStore.getState().requiresUnlockToApprove, true],
  ['Pro', () => useEntitlementStore.getState().pro, true],
])('the %s setting is restored', (_name, getSetting, expected) => {
  expect(getSetting()).toEqual(expected);
});
