import { statfsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { zone } from '../../test/records';
import { buildApp } from '../app';
import { readSettings } from '../settings';
import { clientOf } from '../testing/backend';
import { lockFolder } from './lockFolder';
import { openDatabase } from './open';

vi.mock('node:fs', async original => ({ ...(await original()), statfsSync: vi.fn() }));
const leaveFree = megabytes => statfsSync.mockReturnValue({ bsize: 4096, bavail: megabytes * 256 });

let DATA_DIR;
beforeEach(async () => void (DATA_DIR = await mkdtemp(join(tmpdir(), 'lawn-'))));
afterEach(async () => {
  vi.useRealTimers();
  await rm(DATA_DIR, { recursive: true, force: true });
});

test('on a nearly full disk, writes are refused with the cause and reads go on', async () => {
  leaveFree(1000);
  const app = await buildApp(readSettings({}), await openDatabase({ DATA_DIR }));
  const user = await clientOf(app).signUp();
  await user.put('zone', 'front', zone('front').data);

  leaveFree(40);
  // A token's first use in a day is written down, and must not fail a read.
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 2 * 86_400_000 });
  expect(await user.put('zone', 'back', zone('back').data)).toMatchObject({
    status: 507,
    body: { message: expect.stringContaining('disk is full') },
  });
  expect(await user.records()).toMatchObject([{ id: 'front' }]);

  leaveFree(1000);
  expect((await user.put('zone', 'back', zone('back').data)).status).toBe(200);
  await app.close();
});

test('on a full disk, the server says why it won’t start', async () => {
  leaveFree(1);
  await expect(openDatabase({ DATA_DIR })).rejects.toThrow(`${DATA_DIR} is full`);
});

test('version 1.0’s lock holds while its server runs, and not after it has died', async () => {
  const lock = join(DATA_DIR, 'lock');
  await mkdir(lock);
  vi.useFakeTimers({ toFake: ['Date'] });
  await expect(lockFolder(DATA_DIR)).rejects.toThrow('Another server is using');
  const died = new Date(Date.now() - 6000);
  await utimes(lock, died, died);
  const unlock = await lockFolder(DATA_DIR);
  await unlock();
});
