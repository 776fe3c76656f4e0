import { defineConfig } from '@playwright/test';
import { phoneBrowser } from './support/chromium';

export default defineConfig({
  outputDir: '../test-results/e2e',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: { ...phoneBrowser, actionTimeout: 15_000 },
});
