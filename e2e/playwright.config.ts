import { defineConfig } from '@playwright/test';
import { phoneBrowser } from './support/chromium';

export default defineConfig({
  outputDir: '../test-results/e2e',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  use: { ...phoneBrowser, actionTimeout: 15_000 },
});
