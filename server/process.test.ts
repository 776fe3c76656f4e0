import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { newAccount } from '../e2e/support/account';
import { zone } from '../test/records';

let folder;
const children = [];
beforeEach(async () => void (folder = await mkdtemp(join(tmpdir(), 'lawn-'))));
afterEach(async () => {
  await Promise.all(children.splice(0).map(child => child.kill('SIGKILL') && once(child, 'exit')));
  await rm(folder, { recursive: true, force: true });
});

/** Resolves once it listens, or with its complaint if it stops first. */
function start(PORT = '0') {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', '--demo'], {
    env: { PORT, DATA_DIR: folder },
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

  await start(new URL(url).port);
  expect(acknowledged.length).toBeGreaterThanOrEqual(60);
  expect((await account.held('zone')).map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledged),
  );
}, 120_000);

test('a second server on the same data folder is refused', async () => {
  await start();
  expect(await start()).toEqual({
    code: 1,
    complaint: expect.stringContaining('Another server is using'),
  });
}, 120_000);
