import { setTimeout as sleep } from 'node:timers/promises';

import { RELAY_PATHS } from '@/protocol/constants';
import concurrently from 'concurrently';
import { attemptAsync } from 'es-toolkit';
import QRCode from 'qrcode';

import { findPort } from './find-port';
import { type FakeDaemon, startFakeDaemon } from '../fake-daemon';
import { enablePush } from '../fake-daemon/push';
import { startSampleFleet } from '../fake-daemon/sample-fleet';
import { startProxy } from '../proxy/proxy-server';

// The browser keeps its paired servers per origin, so the ports are the same on every run if free.
const PREFERRED_PORTS = { app: 8081, daemon: 8090, relay: 8787 };
const READY_CHECK_INTERVAL_MS = 250;

async function choosePort(name: keyof typeof PREFERRED_PORTS, host?: string): Promise<number> {
  const preferredPort = PREFERRED_PORTS[name];
  const port = await findPort(preferredPort, host);
  if (port !== preferredPort)
    console.log(`Port ${preferredPort} is busy: the ${name} uses ${port}.`);
  return port;
}

function createAppCommand(port: number, proxyUrl: string, relayUrl: string | undefined) {
  return {
    name: 'app',
    command: `expo start --web --localhost --port ${port} dev`,
    env: {
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_PROXY_URL: proxyUrl,
      EXPO_PUBLIC_RELAY_URL: relayUrl,
    },
  };
}

async function prepareRelay() {
  if (!process.env.DATABASE_URL) {
    console.log('DATABASE_URL is not set, so the relay is off and alerts arrive by polling only.');
    return null;
  }
  const port = await choosePort('relay');
  const env = { HOST: '127.0.0.1', PORT: String(port) };
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    alertsUrl: url + RELAY_PATHS.alerts,
    command: { name: 'relay', command: 'npm run --silent relay', env },
  };
}

async function printPairingCode(daemon: FakeDaemon): Promise<void> {
  const code = daemon.createPairingCode();
  const pairingText = JSON.stringify({ v: 1, url: daemon.url, code });
  console.log(`\n${await QRCode.toString(pairingText, { type: 'terminal', small: true })}`);
  console.log(`Server address: ${daemon.url}`);
  console.log(`Pairing code:   ${code}`);
  console.log(`Pairing text:   ${pairingText}`);
  console.log(`Or this token, which outlasts a restart: ${daemon.token}\n`);
}

/** Waits for Metro first, so that the printed address works at once. */
async function printInstructions(
  appUrl: string,
  daemon: FakeDaemon,
  alertsUrl: string | undefined,
): Promise<void> {
  const isMetroReady = () =>
    fetch(`${appUrl}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  // An unreferenced timer lets the process exit if Metro fails to start.
  while (!(await isMetroReady())) await sleep(READY_CHECK_INTERVAL_MS, null, { ref: false });
  await printPairingCode(daemon);
  if (alertsUrl) console.log(`For push from your own daemon, set push.relay.url to ${alertsUrl}\n`);
  console.log(`Open the app at ${appUrl}. The first load builds it. Press Ctrl-C to stop.\n`);
}

async function startDevelopment(): Promise<void> {
  const appPort = await choosePort('app', 'localhost');
  const appUrl = `http://localhost:${appPort}`;
  const relay = await prepareRelay();
  const proxy = await startProxy({ port: 0, allowedOrigin: appUrl });
  const port = await choosePort('daemon');
  const daemon = await startFakeDaemon({ name: 'Sample fleet', port, jobs: [], workflows: [] });
  const stopSampleFleet = startSampleFleet(daemon);
  if (relay) enablePush(daemon, { alertsUrl: relay.alertsUrl });
  daemon.onEvent(({ type }) => {
    if (type === 'device_paired') void printPairingCode(daemon);
  });

  const appCommand = createAppCommand(appPort, proxy.url, relay?.url);
  const { result } = concurrently(relay ? [appCommand, relay.command] : [appCommand], {
    killOthersOn: ['success', 'failure'],
  });
  void printInstructions(appUrl, daemon, relay?.alertsUrl);
  const [failure] = await attemptAsync(() => result);
  stopSampleFleet();
  await Promise.all([daemon.close(), proxy.close()]);
  process.exitCode = failure ? 1 : 0;
}

void startDevelopment();
