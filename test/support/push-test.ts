import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { parse } from 'yaml';

import { TEST_PURCHASE_SETTINGS } from '@/dev/purchases/test-proofs';

import { requestDaemon } from './daemon-request';
import { test as daemonTest, expect } from './fake-daemon-test';
import { openTab } from './navigation';
import { pairServer } from './pairing';
import { type RealRelay, startRelay } from './real-relay';

type Daemon = { url: string; token: string };

/** A browser test whose app is configured with a real relay on PostgreSQL. */
export const test = daemonTest.extend<{ relay: RealRelay }>({
  relay: async ({}, provide) => {
    const relay = await startRelay(TEST_PURCHASE_SETTINGS);
    await provide(relay);
    await relay.close();
  },

  relayUrl: ({ relay }, provide) => provide(relay.url),
});

export async function listPushDevices(daemon: Daemon) {
  return (await requestDaemon(daemon, 'GET', '/push/devices')).devices;
}

/** Pairs with push on and the longest poll interval, and waits for the registration. */
export async function pairWithPush(page: Page, daemon: Daemon, { pollSeconds = 300 } = {}) {
  await pairServer(page, daemon, { pollSeconds, isPushEnabled: true });
  await expect.poll(() => listPushDevices(daemon)).toHaveLength(1);
}

export async function openReadiness(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Will I be woken?' }).click();
}

/** The daemon config of docs/alerts.md with the test jobs, for `startRealDaemon`. */
export function createDocumentedConfig(relay: RealRelay) {
  const [, yamlText] = readFileSync('docs/alerts.md', 'utf8').split(/```(?:yaml)?/);
  const config = parse(yamlText);
  const { jobs, dags } = parse(readFileSync('dev/cronstable/push.yaml', 'utf8'));
  config.state.path = 'state';
  config.push.relay.url = relay.alertsUrl;
  return { ...config, jobs: [...config.jobs, ...jobs], dags };
}

export { expect };
