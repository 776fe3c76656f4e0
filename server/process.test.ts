import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { newAccount } from '../e2e/support/account';
import { zone } from '../test/records';
import { POSTGRES_BIN, startPostgres } from './testing/postgres';

let folder;
const children = [];
beforeEach(async () => void (folder = await mkdtemp(join(tmpdir(), 'lawn-'))));
afterEach(async () => {
  await Promise.all(children.splice(0).map(child => child.kill('SIGKILL') && once(child, 'exit')));
  await rm(folder, { recursive: true, force: true });
});

/** Resolves once it listens, or with its complaint if it stops first. */
function start(env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { PORT: '0', DATA_DIR: folder, ...env },
  });
  children.push(child);
  let complaint = '';
  child.stderr.on('data', text => (complaint += text));
  return new Promise(resolve => {
    child.stdout.on(
      'data',
      text => /running at/.test(text) && resolve({ child, url: /http\S+/.exec(text)[0] }),
    );
    child.on('close', code => resolve({ code, complaint }));
  });
}

test('kill -9 during writes loses nothing acknowledged', async () => {
  const { child, url } = await start();
  const account = await newAccount(url);
  const acknowledged = [];
  const writeUntilKilled = async name => {
    for (let count = 0; ; count += 1) {
      await account.seed([zone(`${name}${count}`)]);
      if (acknowledged.push(`${name}${count}`) === 60) {
        child.kill('SIGKILL');
      }
    }
  };
  await Promise.allSettled([...'abcd'].map(writeUntilKilled));

  await start({ PORT: new URL(url).port });
  expect(acknowledged.length).toBeGreaterThanOrEqual(60);
  expect((await account.held('zone')).map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledged),
  );
}, 120_000);

// Windows can't suspend a process with a signal.
test.skipIf(process.platform === 'win32')(
  'a second server is refused the data folder, even while the first is suspended',
  async () => {
    const { child, url } = await start();
    const account = await newAccount(url);
    await account.seed([zone('before')]);
    child.kill('SIGSTOP');
    expect(await start()).toEqual({
      code: 1,
      complaint: expect.stringContaining('Another server is using'),
    });
    child.kill('SIGCONT');
    await account.seed([zone('after')]);
    expect(await account.held('zone')).toMatchObject([{ id: 'before' }, { id: 'after' }]);
  },
  120_000,
);

test.runIf(POSTGRES_BIN)(
  'while PostgreSQL restarts under writes the server answers 503, and then goes on',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const { url } = await start({ DATABASE_URL: postgres.url });
    const account = await newAccount(url);
    const health = async () => (await fetch(`${url}/health`)).status;

    const acknowledged = [];
    const failures = new Set();
    let writing = true;
    onTestFinished(() => void (writing = false));
    const writers = [...'abcdef'].map(async name => {
      for (let count = 0; writing; count += 1) {
        await account.seed([zone(`${name}${count}`)]).then(
          () => acknowledged.push(`${name}${count}`),
          error => failures.add(/: (\d+) /.exec(error.message)?.[1] ?? error.message) && sleep(50),
        );
      }
    });
    const moreWrites = (goal = acknowledged.length + 20) =>
      vi.waitUntil(() => acknowledged.length >= goal, { timeout: 30_000 });

    for (const mode of ['fast', 'immediate', 'fast']) {
      await moreWrites();
      await postgres.stop(mode);
      expect(await health()).toBe(503);
      await postgres.start();
      expect(await health()).toBe(200);
    }
    await moreWrites();
    writing = false;
    await Promise.all(writers);

    expect([...failures]).toEqual(['503']);
    expect((await account.held('zone')).map(({ id }) => id)).toEqual(
      expect.arrayContaining(acknowledged),
    );
  },
  120_000,
);
