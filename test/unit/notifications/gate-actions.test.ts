import { MINUTE_MS } from '@/constants/time';
import { startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { registerNotificationHandlers } from '@/sync/notifications/notification-lifecycle';
import { pollAllServers } from '@/sync/polling/poll-server';
import { addTestServer } from '@/test/support/test-server';
import { createTestServices, reloadStores } from '@/test/support/test-services';

let daemon, services, gate, gateNotification;

beforeEach(async () => {
  daemon = await startFakeDaemon();
  services = await createTestServices({ transport: nodeTransport });
  registerNotificationHandlers(services);
  await addTestServer(services, daemon);
  await pollAllServers(services);
  gate = daemon.openGate();
  await pollAllServers(services);
  [gateNotification] = services.notifications.getShown();
});

afterEach(() => daemon.close());

const pressButton = (action, overrides?) =>
  services.notifications.pressAction(gateNotification, action, overrides);
const listTitles = () => services.notifications.getShown().map(({ title }) => title);
const countDecisions = () => daemon.listRequests('POST', /decision/).length;

test.each([
  ['approve', 'approved', 'Approved'],
  ['reject', 'rejected', 'Rejected'],
])('%s decides the gate and leaves only its result', async (action, state, title) => {
  await pressButton(action);
  await pollAllServers(services);
  expect(daemon.getGateState(gate)).toBe(state);
  expect(listTitles()).toEqual([title]);
});

test('a tap on a gate decided elsewhere says who decided', async () => {
  daemon.decideGate(gate, 'reject', 'release-bot');
  await pressButton('approve');
  expect(services.notifications.getShown()).toMatchObject([
    { title: 'Already decided', body: expect.stringContaining('Rejected by release-bot') },
  ]);
});

test('a gate decided elsewhere loses its notification', async () => {
  daemon.decideGate(gate, 'approve');
  await pollAllServers(services);
  expect(listTitles()).toEqual([]);
});

test('an unsent decision sounds, brings the gate back and is never sent later', async () => {
  await daemon.stop();
  await pollAllServers(services);
  await pressButton('approve');
  expect(services.notifications.getShown()).toMatchObject([
    { title: 'deploy needs approval', category: 'gate', hasSound: false },
    { title: 'Not sent', hasSound: true },
  ]);

  await daemon.start();
  await reloadStores(services);
  await pollAllServers(services);
  expect(daemon.getGateState(gate)).toBe('pending');
});

test.each([
  ['of unknown age', () => null],
  ['from a minute ago', () => Date.now() - MINUTE_MS],
])('a tap %s sends nothing, and says so', async (_, getTappedAt) => {
  await pressButton('approve', { tappedAt: getTappedAt() });
  expect(countDecisions()).toBe(0);
  expect(listTitles()).toContain('Not sent');
});

test('a tap that is delivered again after a restart is ignored', async () => {
  await pressButton('approve', { id: 'tap-1' });
  await reloadStores(services);
  await pressButton('approve', { id: 'tap-1' });
  expect(countDecisions()).toBe(1);
  expect(listTitles()).toEqual(['Approved']);
});
