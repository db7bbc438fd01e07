import { defineConfig } from '@playwright/test';
import {
  getChromiumLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
} from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
