import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/stack/chromium';

export default defineConfig({
  // `npm run test:samples` sets SAMPLE_DIRECTORY, and runs only the tests that need it.
  ...(process.env.SAMPLE_DIRECTORY
    ? { testDir: 'e2e/samples' }
    : { testDir: 'e2e', testIgnore: 'samples/**' }),
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: process.env.E2E_WORKER_COUNT ? Number(process.env.E2E_WORKER_COUNT) : '75%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 20_000 },
});
