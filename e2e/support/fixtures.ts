import { test as base, expect } from '@playwright/test';
import { newAccount } from './account';
import { startServer } from './server';

export { expect };

/** Signs the page in, and waits for the account's records to be on the device. */
export async function signIn(page, { token, userId, email }) {
  await page.goto('/health');
  await page.evaluate(
    session => localStorage.setItem('lawn.session', session),
    JSON.stringify({ token, userId, email }),
  );
  await page.goto('/settings');
  await expect(page.getByText('Everything is synced.')).toBeVisible();
}

/** Runs in the page. A draft is written just after its frame, and a read queues behind that write. */
async function writesFinished() {
  const done = (target, event) => new Promise(resolve => target.addEventListener(event, resolve));
  await new Promise(resolve => setTimeout(resolve));
  for (const { name } of await indexedDB.databases()) {
    const opening = indexedDB.open(name);
    await done(opening, 'success');
    const reading = opening.result.transaction([...opening.result.objectStoreNames]);
    await done(reading, 'complete');
    opening.result.close();
  }
}

export const test = base.extend({
  units: ['imperial', { option: true }],
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),

  /** No test may leave an error on the console. A refused or cut request is logged by the browser itself. */
  async page({ page }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on(
      'console',
      message =>
        message.type() === 'error' &&
        !/^Failed to load resource/.test(message.text()) &&
        errors.push(message.text()),
    );
    // A test can reload within milliseconds of a keystroke, as no person does.
    const reload = page.reload.bind(page);
    page.reload = options => page.evaluate(writesFinished).then(() => reload(options));
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** A new account. Seed it, and then open a link as its signed-in owner. */
  async app({ page, server, units }, provide) {
    const account = await newAccount(server.url, { units });
    await provide({
      ...account,
      async open(path) {
        await signIn(page, account);
        await page.goto(path);
      },
    });
  },
});
