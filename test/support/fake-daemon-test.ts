import { type FakeDaemon, type FakeDaemonOptions, startFakeDaemon } from '@/dev/fake-daemon';

import { test as browserTest, expect } from './browser-test';

interface DaemonFixtures {
  /** Starts a fake daemon that is closed after the test. */
  startDaemon: (options?: FakeDaemonOptions) => Promise<FakeDaemon>;
  /** A fake daemon with the default scenario. */
  daemon: FakeDaemon;
}

export const test = browserTest.extend<DaemonFixtures>({
  startDaemon: ({ addCleanup }, provide) =>
    provide(async (options) => {
      const daemon = await startFakeDaemon(options);
      addCleanup(daemon.close);
      return daemon;
    }),

  daemon: async ({ startDaemon }, provide) => provide(await startDaemon()),
});

export { expect };
