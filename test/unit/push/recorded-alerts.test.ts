import recordedKey from '@/dev/recorded-device-key.json';
import { getAlerts } from '@/store/alerts-store';
import { updateConnection } from '@/store/connections-store';
import { getWorkflowOverview, setWorkflowOverview } from '@/store/workflow-overviews-store';
import { getDeviceIdentity } from '@/sync/device-identity';
import { drainPushBacklog } from '@/sync/push/push-lifecycle';
import { readRecordedAlert, RECORDED_ALERT_NAMES } from '@/test/support/recorded-alerts';
import { RECORDED_AT } from '@/test/support/recordings';
import { addTestServer } from '@/test/support/test-server';
import { createTestServices } from '@/test/support/test-services';

/** The inbox row that each recording adds, as its type and title. */
const EXPECTED_ROWS = {
  'approval_waiting-after-restart': ['gate_pending', 'deploy needs approval'],
  'approval_waiting-before-restart': ['gate_pending', 'deploy needs approval'],
  approval_waiting: ['gate_pending', 'deploy needs approval'],
  'dag_failure-gate-rejected': ['workflow_failed', 'Workflow deploy failed'],
  dag_failure: ['workflow_failed', 'Workflow broken failed'],
  'failure-dag-task': null,
  'failure-exit-zero': ['run_failed', 'stderr-exit-zero failed'],
  'failure-last-retry': ['run_failed', 'retry-exhausted failed'],
  'failure-max-size': ['run_failed', 'big-tail failed'],
  'failure-messy-tail': ['run_failed', 'messy-output failed'],
  'failure-missing-binary': ['run_failed', 'missing-binary failed'],
  'failure-permanent': ['run_failed', 'retry-exhausted failed'],
  'failure-sensor-poke': null,
  'failure-signal': ['run_failed', 'killed-by-signal failed'],
  'failure-stateless-1': ['run_failed', 'leader-fails failed'],
  'failure-stateless-2': ['run_failed', 'leader-fails failed'],
  'failure-timeout': ['run_failed', 'times-out failed'],
  failure: ['run_failed', 'send-invoices failed'],
  'leader_change-acquired': null,
  'leader_change-lost': null,
  quorum_loss: ['server_notice', 'Cluster lost its quorum'],
  'sla-lateAfter': ['sla_late', 'sla-late is late'],
  'sla-maxRuntime-second-breach': ['sla_long', 'sla-long is running long'],
  'sla-maxRuntime': ['sla_long', 'sla-long is running long'],
  'sla-maxTimeSinceSuccess-after-restart': ['sla_stale', 'sla-stale is stale'],
  'sla-maxTimeSinceSuccess': ['sla_stale', 'sla-stale is stale'],
  success: null,
  test: ['server_notice', 'Test alert'],
};

async function installRecordedKey({ secureStore, random }) {
  await getDeviceIdentity({ secureStore: { ...secureStore }, random });
  const identity = JSON.parse(secureStore.entries.get('device-identity.v1'));
  const x25519Seed = Buffer.from(recordedKey.privateKey, 'base64').toString('hex');
  secureStore.entries.set('device-identity.v1', JSON.stringify({ ...identity, x25519Seed }));
}

/** Delivers the sealed recordings at the time they were made, while the daemon is unreachable. */
async function receiveRecordings(...names) {
  const services = await createTestServices();
  await installRecordedKey(services);
  const daemon = { url: 'https://127.0.0.1:1', token: 'unused' };
  const server = await addTestServer(services, daemon, { pushEnabled: true });
  updateConnection(server.id, { clockOffsetMs: RECORDED_AT - Date.now() });
  setWorkflowOverview(server.id, {
    ...getWorkflowOverview(server.id),
    qualifiedTaskNames: ['broken.transform', 'sensor.wait-for-file'],
  });
  await drainPushBacklog(services);

  const device = services.relay.getHandle(server.id);
  for (const name of names) {
    services.relay.postAlert({ ...readRecordedAlert(name).request.body, device });
    await drainPushBacklog(services);
  }
  return { services, alerts: getAlerts(server.id) };
}

test.each(RECORDED_ALERT_NAMES)(
  '%s adds its row and notification, and is acknowledged',
  async (name) => {
    const expectedRows = EXPECTED_ROWS[name] === null ? [] : [EXPECTED_ROWS[name]];
    const { services, alerts } = await receiveRecordings(name);

    expect(alerts.map(({ type, title }) => [type, title])).toEqual(expectedRows);
    expect(services.notifications.getShown()).toHaveLength(expectedRows.length);
    expect(services.relay.backlog).toEqual([]);
  },
);

test.each([
  ['failure-last-retry', 'failure-permanent', 1],
  ['approval_waiting-before-restart', 'approval_waiting-after-restart', 1],
  ['sla-maxTimeSinceSuccess', 'sla-maxTimeSinceSuccess-after-restart', 1],
  ['failure-stateless-1', 'failure-stateless-2', 2],
  ['sla-maxRuntime', 'sla-maxRuntime-second-breach', 2],
])('%s then %s make %i inbox rows', async (firstName, secondName, expectedCount) => {
  const { alerts } = await receiveRecordings(firstName, secondName);
  expect(alerts).toHaveLength(expectedCount);
});
