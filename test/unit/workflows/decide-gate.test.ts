import { createPublicKey, verify } from 'node:crypto';

import { RequestError } from '@/services/transport/request-error';
import { removeServer, useServersStore } from '@/store/servers-store';
import { useStorageStatusStore } from '@/store/storage-status-store';
import { getWorkflowOverview } from '@/store/workflow-overviews-store';
import { getDeviceIdentity } from '@/sync/device-identity';
import { decideGate } from '@/sync/gates/decide-gate';
import { wasRejectedByThisPhone } from '@/sync/gates/own-rejections';

import { pairWithFakeDaemon } from './paired-daemon';
import { readRecording } from '../../support/recordings';
import { reloadStores } from '../../support/test-services';

// Leaves `isNotificationPending` as the poll set it.
jest.mock('@/sync/notifications/sync-notifications');

async function openPolledGate() {
  const context = await pairWithFakeDaemon();
  const { daemon, services, server, listAlerts } = context;
  const gate = daemon.openGate();
  await context.runPoll();
  return {
    ...context,
    gate,
    sendDecision: (decision, target = gate) => decideGate(services, server.id, target, decision),
    listSentBodies: () =>
      daemon.listRequests('POST').map(({ body }) => body as Record<string, string>),
    findFailureAlert: () => listAlerts().find((alert) => alert.type === 'workflow_failed'),
  };
}

function failWith(kind) {
  return Promise.reject(new RequestError({ kind }));
}

describe('a decision that the daemon answers', () => {
  test.each([
    ['approve', 'approved', 'Approved'],
    ['reject', 'rejected', 'Rejected'],
  ])('%s makes the gate %s', async (decision, expectedState, title) => {
    const { daemon, gate, sendDecision } = await openPolledGate();

    expect(await sendDecision(decision)).toMatchObject({ outcome: 'done', title });
    expect(daemon.getGateState(gate)).toBe(expectedState);
  });

  test('is signed with the device key over gateId, decision and nonce', async () => {
    const { daemon, services, sendDecision, listSentBodies } = await openPolledGate();
    daemon.addWorkflow({ name: 'ship it', tasks: [{ id: 'a/b', type: 'approval' }] });
    const gate = daemon.openGate('ship it');

    await sendDecision('approve', gate);

    const [{ nonce, signature }] = listSentBodies();
    const gateId = `ship%20it/${gate.runKey}/a%2Fb`;
    const message = Buffer.from(JSON.stringify({ gateId, decision: 'approve', nonce }));
    const x = Buffer.from((await getDeviceIdentity(services)).signingPublicKey).toString(
      'base64url',
    );
    const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
    expect(verify(null, message, publicKey, Buffer.from(signature, 'base64'))).toBe(true);
  });

  test('closes the gate on the phone without a poll', async () => {
    const { server, sendDecision, listAlerts } = await openPolledGate();

    await sendDecision('approve');

    expect(listAlerts()).toMatchObject([{ resolvedAt: expect.any(Number) }]);
    expect(getWorkflowOverview(server.id).pendingGates).toEqual([]);
  });

  test('loads the stores itself in a headless launch', async () => {
    const { services, sendDecision } = await openPolledGate();
    await reloadStores(services);
    useServersStore.setState({ servers: [] });
    useStorageStatusStore.setState({ loadState: 'loading' });

    expect((await sendDecision('approve')).outcome).toBe('done');
  });

  test('two simultaneous taps send one request', async () => {
    const { sendDecision, listSentBodies } = await openPolledGate();

    const results = await Promise.all([sendDecision('approve'), sendDecision('approve')]);

    expect(results).toMatchObject([{ outcome: 'done' }, { outcome: 'done' }]);
    expect(listSentBodies()).toHaveLength(1);
  });
});

describe('a gate that no longer waits', () => {
  test('a repeated approval uses a new nonce and says "Already decided"', async () => {
    const { sendDecision, listSentBodies } = await openPolledGate();
    await sendDecision('approve');

    expect((await sendDecision('approve')).title).toBe('Already decided');
    expect(new Set(listSentBodies().map((body) => body.nonce)).size).toBe(2);
  });

  test('names the state and who decided', async () => {
    const { daemon, gate, sendDecision } = await openPolledGate();
    daemon.decideGate(gate, 'reject', 'ops-laptop');

    expect(await sendDecision('approve')).toMatchObject({
      outcome: 'already_decided',
      message: expect.stringMatching(/^Rejected by ops-laptop /),
    });
  });

  test('says that it expired', async () => {
    const { daemon, sendDecision } = await openPolledGate();
    daemon.addWorkflow({
      name: 'timed',
      tasks: [{ id: 'gate', type: 'approval', timeoutMs: 60_000 }],
    });
    const gate = daemon.openGate('timed');
    daemon.setClockOffset(120_000);

    expect((await sendDecision('approve', gate)).message).toMatch(/^Expired without a decision/);
  });

  test('says that the server no longer has an unknown run', async () => {
    const { gate, sendDecision } = await openPolledGate();

    const { message } = await sendDecision('approve', { ...gate, runKey: 'pruned' });

    expect(message).toBe('The server no longer has this gate.');
  });
});

describe('a decision that cannot be sent', () => {
  test('is not sent when the daemon returns', async () => {
    const { daemon, services, runPoll, sendDecision, listSentBodies } = await openPolledGate();
    await daemon.stop();
    await runPoll();
    expect(await sendDecision('approve')).toMatchObject({ outcome: 'not_sent', title: 'Not sent' });

    await daemon.start();
    await reloadStores(services);
    await runPoll();

    expect(listSentBodies()).toEqual([]);
  });

  test('a token known to lack the approve scope sends nothing', async () => {
    const { daemon, services, server, runPoll } = await pairWithFakeDaemon();
    await services.secureStore.setSecret(server.tokenRef, daemon.viewToken);
    await runPoll();

    const result = await decideGate(services, server.id, daemon.openGate(), 'approve');

    expect(result).toMatchObject({
      outcome: 'not_sent',
      message: expect.stringContaining('“approve”'),
    });
    expect(daemon.listRequests('POST')).toEqual([]);
  });

  test.each(['decision-400', 'decision-403-control', 'decision-403-view', 'decision-409-repeat'])(
    'the refusal %s of a waiting gate leaves its alert open',
    async (name) => {
      const { sendDecision, interceptPosts, listAlerts } = await openPolledGate();
      const { status, body } = readRecording(name).response;
      const headers = { 'content-type': 'application/json' };
      interceptPosts(async () => ({
        status,
        headers,
        readBody: async (onText) => onText(JSON.stringify(body)),
      }));

      expect((await sendDecision('approve')).outcome).toBe('not_sent');
      expect(listAlerts()).toMatchObject([{ resolvedAt: null }]);
    },
  );

  test('a deleted server is named as the cause', async () => {
    const { server, sendDecision } = await openPolledGate();
    await removeServer(server.id);

    expect((await sendDecision('approve')).message).toBe('This server is no longer paired.');
  });

  test('an unavailable device key sends nothing', async () => {
    const { services, sendDecision, listSentBodies } = await openPolledGate();
    services.secureStore.getSecret = () => Promise.reject(new Error('Keychain is locked'));

    expect((await sendDecision('approve')).outcome).toBe('not_sent');
    expect(listSentBodies()).toEqual([]);
  });
});

describe('a lost reply', () => {
  test('is done if the run shows this decision, without a second request', async () => {
    const { sendDecision, interceptPosts, listSentBodies } = await openPolledGate();
    interceptPosts((sendRequest) => sendRequest().then(() => failWith('connection_lost')));

    expect((await sendDecision('approve')).outcome).toBe('done');
    expect(listSentBodies()).toHaveLength(1);
  });

  test('is already decided if the run shows the decision of someone else', async () => {
    const { daemon, gate, sendDecision, interceptPosts } = await openPolledGate();
    daemon.decideGate(gate, 'approve', 'ops-laptop');
    interceptPosts(() => failWith('timeout'));

    expect((await sendDecision('approve')).outcome).toBe('already_decided');
  });

  test.each([
    ['connection_lost', 'not_sent'],
    ['timeout', 'unconfirmed'],
  ])('after %s with the gate still waiting is %s', async (kind, expectedOutcome) => {
    const { sendDecision, interceptPosts } = await openPolledGate();
    interceptPosts(() => failWith(kind));

    expect((await sendDecision('approve')).outcome).toBe(expectedOutcome);
  });

  test('is unconfirmed if the run cannot be read', async () => {
    const { daemon, sendDecision } = await openPolledGate();
    daemon.setFault('reset', /^\/dags/);

    expect((await sendDecision('approve')).outcome).toBe('unconfirmed');
  });
});

describe('the failure that follows a rejection', () => {
  test('is silent if this phone rejected, also after a restart', async () => {
    const { services, runPoll, sendDecision, findFailureAlert } = await openPolledGate();
    await sendDecision('reject');

    await reloadStores(services);
    await runPoll();

    expect(findFailureAlert().isNotificationPending).toBe(false);
  });

  test('is silent if it arrives before the reply', async () => {
    const { runPoll, sendDecision, interceptPosts, findFailureAlert } = await openPolledGate();
    interceptPosts((sendRequest) => sendRequest().finally(runPoll));

    await sendDecision('reject');

    expect(findFailureAlert().isNotificationPending).toBe(false);
  });

  test('notifies if someone else rejected while this rejection was in flight', async () => {
    const { daemon, gate, runPoll, sendDecision, interceptPosts, findFailureAlert } =
      await openPolledGate();
    daemon.decideGate(gate, 'reject', 'ops-laptop');
    interceptPosts((sendRequest) => runPoll().then(sendRequest));

    await sendDecision('reject');

    expect(findFailureAlert().isNotificationPending).toBe(true);
  });

  test('is not silenced by an unconfirmed rejection', async () => {
    const { server, gate, sendDecision, interceptPosts } = await openPolledGate();
    interceptPosts(() => failWith('timeout'));

    await sendDecision('reject');

    expect(wasRejectedByThisPhone(server.id, gate)).toBe(false);
  });

  test('is not silenced by a rejection that only skips the gate', async () => {
    const { daemon, server, gate, sendDecision } = await openPolledGate();
    const { body } = readRecording('decision-200-reject-skip').response;
    daemon.overrideReply('POST', /decision$/, { body });

    await sendDecision('reject');

    expect(wasRejectedByThisPhone(server.id, gate)).toBe(false);
  });
});
