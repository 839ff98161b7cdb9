import { act, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import 'expo-router/testing-library';
import { Linking } from 'react-native';

import { AppRoot } from '@/app-root';
import { createQueryClient } from '@/contexts/query-client';
import { routeContext } from '@/route-context';
import { getAllAlerts } from '@/store/alerts-store';
import { getCluster } from '@/store/clusters-store';
import { useRequestedRouteStore } from '@/store/notification-responses-store';
import { addServer } from '@/store/servers-store';
import { enterDemo } from '@/sync/demo';
import { pollAllServers } from '@/sync/polling/poll-server';
import { getAlertDestination } from '@/utils/incidents/alert-destination';
import { getNodeRoute } from '@/utils/nodes/node-route';
import { getJobRoute, getServerRoute } from '@/utils/routes';
import { getRunRoute } from '@/utils/runs/run-route';
import { getTaskLogRoute } from '@/utils/workflows/routes';

import { buildServer } from '../support/builders';
import { createTestServices } from '../support/test-services';

jest.mock('@/route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }],
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}));

const SERVER_ID = 'demo-production';
const SERVER_PATH = '/servers/[serverId]';
const pairedServer = buildServer();
// Any other address would be a second server, and open the Paywall.
const pairingPayload = { v: 1, name: 'Home', url: pairedServer.baseUrl, token: 'secret' };
const PAIRING_FRAGMENT = Buffer.from(JSON.stringify(pairingPayload)).toString('base64url');

const findAlert = (type) => getAllAlerts().find((alert) => alert.type === type);

function getFailedRunUrl() {
  const { serverId, jobName, run } = findAlert('run_failed');
  return getRunRoute(serverId, jobName, run);
}

function getTaskLogUrl() {
  const alert = findAlert('gate_pending');
  return getTaskLogRoute(alert.serverId, { ...alert, taskKey: 'build' });
}

/** Route, a test ID or a text that the loaded screen has, and the URL if it has parameters. */
const ROUTE_CASES = [
  ['/(tabs)', 'server-card'],
  ['/(tabs)/alerts', 'alert-row'],
  ['/(tabs)/settings', 'server-row'],
  ['/+not-found', /Not found/, () => '/missing'],
  ['/pair', /Confirm pairing/, () => `/pair#${PAIRING_FRAGMENT}`],
  ['/pair/confirm', /Confirm pairing/],
  ['/pair/manual', /Enter details/],
  ['/pair/scan', /Pair a server/],
  ['/paywall', /Nightjar Pro/],
  ['/sandbox', /Cron sandbox/],
  [SERVER_PATH, 'job-row', () => getServerRoute(SERVER_ID, 'jobs')],
  [SERVER_PATH, 'workflow-run-row', () => getServerRoute(SERVER_ID, 'workflows')],
  [SERVER_PATH, 'node-card', () => getServerRoute(SERVER_ID, 'nodes')],
  [SERVER_PATH, 'heatmap-card', () => getServerRoute(SERVER_ID, 'schedule')],
  [`${SERVER_PATH}/address`, /^Save$/, () => `/servers/${pairedServer.id}/address`],
  [`${SERVER_PATH}/alert`, 'alert-summary', () => getAlertDestination(findAlert('run_failed'))],
  [`${SERVER_PATH}/job`, 'run-row', () => getJobRoute(SERVER_ID, 'backup-database')],
  [
    `${SERVER_PATH}/node`,
    'chart-card',
    () => getNodeRoute(SERVER_ID, getCluster(SERVER_ID).nodes[0]),
  ],
  [`${SERVER_PATH}/run`, 'run-headline', getFailedRunUrl],
  [`${SERVER_PATH}/settings`, /Refresh every/, () => `/servers/${pairedServer.id}/settings`],
  [`${SERVER_PATH}/start-workflow`, 'workflow-row', () => `/servers/${SERVER_ID}/start-workflow`],
  [`${SERVER_PATH}/task-log`, 'task-summary', getTaskLogUrl],
  [
    `${SERVER_PATH}/workflow-run`,
    'gate-card',
    () => getAlertDestination(findAlert('gate_pending')),
  ],
  ['/settings/quiet-hours', /Quiet hours/],
  ['/settings/readiness', 'delay-closed'],
  ['/settings/relay', /Relay/],
  ['/settings/widgets', /Widgets/],
].map(([route, marker, getUrl = () => route]) => ({ route, marker, getUrl }));

let services;
const consoleError = jest.spyOn(console, 'error');

/** Mounts the app as the OS does for a link, which each platform reports through its own API. */
async function launchApp(path) {
  const url = `nightjar:/${path}`;
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  render(<AppRoot services={services} queryClient={createQueryClient(services.lifecycle)} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** React Native reports a string outside `Text` as an error, but the test renderer does not. */
function listUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listUnwrappedStrings);
}

function findMarker(marker) {
  const findAll = typeof marker === 'string' ? screen.findAllByTestId : screen.findAllByText;
  return findAll(marker, {}, { timeout: 5000 });
}

beforeAll(async () => {
  services = await createTestServices();
  await enterDemo();
  await pollAllServers(services);
  // The demo's servers cannot be edited.
  await addServer(pairedServer);
  // With an empty cache, transforming every screen takes longer than one test may.
  routeContext.keys().forEach(routeContext);
  jest.useFakeTimers();
}, 300_000);

afterEach(() => consoleError.mockClear());

test('every route file has a case', () => {
  const routes = routeContext
    .keys()
    .filter((filePath) => !/_layout|native-intent/.test(filePath))
    .map((filePath) => filePath.replace(/^\.|(\/index)?\.tsx$/g, ''));
  expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(routes));
});

test.each(ROUTE_CASES)(
  'a launch at $route renders $marker without an error',
  async ({ marker, getUrl }) => {
    await launchApp(getUrl());
    expect(await findMarker(marker)).not.toHaveLength(0);
    expect([screen.toJSON()].flat().flatMap(listUnwrappedStrings)).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  },
  300_000,
);

test('a notification tap that launches the app opens its alert', async () => {
  useRequestedRouteStore.setState({ route: getAlertDestination(findAlert('run_failed')) });
  await launchApp('/');
  expect(await findMarker('alert-summary')).toHaveLength(1);
});

test('a link opens its screen in a runtime that has shown another screen before', async () => {
  await launchApp('/');
  await findMarker('server-card');
  screen.unmount();

  await launchApp(getJobRoute(SERVER_ID, 'backup-database'));
  expect(await findMarker('job-status')).toHaveLength(1);
});
