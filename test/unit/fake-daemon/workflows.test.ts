import { generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import {
  fetchRecoveryPlan,
  sendGateDecision,
  sendRecovery,
} from '@/services/daemon/workflow-actions';
import { fetchWorkflowRun } from '@/services/daemon/workflow-run';
import { createLoopbackClient, setUpFakeDaemons } from '@/test/support/daemon-clients';
import { requestDaemon } from '@/test/support/daemon-request';

const startDaemon = setUpFakeDaemons();
const deviceKeys = generateKeyPairSync('ed25519');

function exchangeCode(daemon, code = daemon.code) {
  const { x } = deviceKeys.publicKey.export({ format: 'jwk' });
  return requestDaemon({ url: daemon.url, token: '' }, 'POST', '/pair', {
    code,
    deviceId: 'device-1',
    name: 'Test phone',
    publicKey: randomBytes(32).toString('base64'),
    signingKey: Buffer.from(x, 'base64url').toString('base64'),
  });
}

function signDecision(gate, decision, nonce) {
  const gateId = [gate.workflowName, gate.runKey, gate.taskKey].join('/');
  const message = Buffer.from(JSON.stringify({ gateId, decision, nonce }));
  const signature = sign(null, message, deviceKeys.privateKey).toString('base64');
  return { decision, by: 'Test phone', gateId, nonce, deviceId: 'device-1', signature };
}

async function startWithWaitingGate() {
  const { daemon } = await startDaemon();
  const { token } = await exchangeCode(daemon);
  return { daemon, client: createLoopbackClient({ ...daemon, token }), gate: daemon.openGate() };
}

test('a pairing code works once', async () => {
  const { daemon } = await startDaemon();

  await expect(exchangeCode(daemon, '0000-00')).rejects.toThrow('returned 400');
  await expect(exchangeCode(daemon)).resolves.toMatchObject({ name: 'Test scheduler' });
  await expect(exchangeCode(daemon)).rejects.toThrow('returned 410');
});

test('a signed approval finishes the run, and a second one answers 409', async () => {
  const { client, gate } = await startWithWaitingGate();

  await sendGateDecision(client, gate, signDecision(gate, 'approve', 'nonce-1'));

  expect((await fetchWorkflowRun(client, gate)).summary.state).toBe('succeeded');
  await expect(
    sendGateDecision(client, gate, signDecision(gate, 'approve', 'nonce-2')),
  ).rejects.toMatchObject({ problem: { status: 409 } });
});

test('a decision that differs from the signed one is refused', async () => {
  const { daemon, client, gate } = await startWithWaitingGate();
  const altered = { ...signDecision(gate, 'reject', 'nonce-1'), decision: 'approve' as const };

  await expect(sendGateDecision(client, gate, altered)).rejects.toMatchObject({
    problem: { status: 400, detail: 'signature is invalid' },
  });
  expect(daemon.getGateState(gate)).toBe('pending');
});

test('a decision signed for another gate is refused', async () => {
  const { daemon, client, gate } = await startWithWaitingGate();
  const otherDecision = signDecision(daemon.openGate(), 'approve', 'nonce-1');

  await expect(sendGateDecision(client, gate, otherDecision)).rejects.toMatchObject({
    problem: { status: 400 },
  });
  expect(daemon.getGateState(gate)).toBe('pending');
});

test('a repeated nonce is refused', async () => {
  const { daemon, client, gate } = await startWithWaitingGate();
  await sendGateDecision(client, gate, signDecision(gate, 'approve', 'nonce-1'));
  const nextGate = daemon.openGate();

  await expect(
    sendGateDecision(client, nextGate, signDecision(nextGate, 'approve', 'nonce-1')),
  ).rejects.toMatchObject({ problem: { detail: 'nonce was already used' } });
  expect(daemon.getGateState(nextGate)).toBe('pending');
});

test('the control scope does not permit a decision', async () => {
  const { daemon, gate } = await startWithWaitingGate();
  const client = createLoopbackClient({ ...daemon, token: daemon.createToken(['control']) });

  await expect(
    sendGateDecision(client, gate, signDecision(gate, 'approve', 'nonce-1')),
  ).rejects.toMatchObject({ problem: { kind: 'scope_missing' } });
});

test('a waiting gate and its rejection each emit one event', async () => {
  const { daemon } = await startDaemon();
  const eventTypes = [];
  daemon.onEvent((event) => eventTypes.push(event.type));

  daemon.decideGate(daemon.openGate(), 'reject');

  expect(eventTypes).toEqual(['gate_waiting', 'workflow_failed']);
});

test('a recovery repeats the failed tasks and reuses the others', async () => {
  const tasks = [
    { id: 'extract' },
    { id: 'transform', dependsOn: ['extract'], exitCode: 4 },
    { id: 'write', dependsOn: ['transform'] },
  ];
  const { daemon, client } = await startDaemon({ workflows: [{ name: 'etl', tasks }] });
  const source = { workflowName: 'etl', runKey: daemon.triggerWorkflow('etl') };

  const runKey = await sendRecovery(client, source, await fetchRecoveryPlan(client, source));

  expect(await fetchWorkflowRun(client, { ...source, runKey })).toMatchObject({
    summary: { state: 'succeeded' },
    sourceRunKey: source.runKey,
    tasks: [{ isReused: true }, { isReused: false }, { isReused: false }],
  });
});
