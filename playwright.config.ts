import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/scripts/chromium-options';

export default defineConfig({
  tsconfig: './tsconfig.json',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'daemon', testDir: 'test/daemon', timeout: 180_000 },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
