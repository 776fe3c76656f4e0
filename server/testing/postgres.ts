import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** The folder that holds initdb and pg_ctl. */
export const POSTGRES_BIN = process.env.TEST_POSTGRES_BIN;

async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function ownerOfPostgres() {
  const idOf = flag => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid() === 0
    ? { uid: idOf('-u'), gid: idOf('-g') }
    : { uid: process.getuid(), gid: process.getgid() };
}

/** A PostgreSQL on loopback that belongs to one test, which may stop and start it. */
export async function startPostgres() {
  const owner = ownerOfPostgres();
  const folder = await mkdtemp('/tmp/lawn-postgres-');
  await chown(folder, owner.uid, owner.gid);
  const port = await freePort();
  const run = (program, ...args) =>
    promisify(execFile)(join(POSTGRES_BIN, program), ['-D', folder, ...args], {
      cwd: folder,
      ...owner,
    });
  const start = () =>
    run('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
  const stop = mode => run('pg_ctl', 'stop', '-m', mode);

  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      // A test that failed may have left it stopped.
      await stop('immediate').catch(() => {});
      await rm(folder, { recursive: true, force: true });
    },
  };
}
