import { test as baseTest, expect } from '@playwright/test';

import { startAppServer } from './app-server';

type Cleanup = () => unknown;

interface TestFixtures {
  /** The relay that the app is configured with. Null selects the in-memory channel. */
  relayUrl: string | null;
  /** Registers a function that runs after the test, in reverse order of registration. */
  addCleanup: (cleanup: Cleanup) => void;
}

interface WorkerFixtures {
  appServer: Awaited<ReturnType<typeof startAppServer>>;
}

/** A browser test on the exported dev entry. A console error or an uncaught exception fails it. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  appServer: [
    async ({}, provide) => {
      const appServer = await startAppServer();
      await provide(appServer);
      await appServer.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appServer }, provide) => provide(appServer.url),

  relayUrl: [null, { option: true }],

  addCleanup: async ({}, provide) => {
    const cleanups: Cleanup[] = [];
    await provide((cleanup) => cleanups.unshift(cleanup));
    for (const cleanup of cleanups) await cleanup();
  },

  page: async ({ page, appServer, relayUrl }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.addInitScript((settings) => (globalThis.nightjarSettings = settings), {
      proxyUrl: appServer.proxyUrl,
      relayUrl,
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
