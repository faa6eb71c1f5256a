import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/stack/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Number(process.env.E2E_WORKER_COUNT ?? 1),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 20_000 },
});
