import { test as base, expect } from '@playwright/test';
import { startServer } from './server';

export { expect };

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  app: ({ page }, provide) => provide({ open: path => page.goto(path) }),
});
