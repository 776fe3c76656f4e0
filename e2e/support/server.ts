import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Starts the built product on a free port and a data folder of its own. */
export async function startServer({ env = {}, demo = true } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'lawn-'));
  const child = spawn(process.execPath, ['dist/server/main.mjs', ...(demo ? ['--demo'] : [])], {
    env: { PORT: '0', DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', chunk => {
      output += chunk;
      const address = /running at (\S+)/.exec(output);
      if (address) {
        resolve(address[1]);
      }
    });
    exited.then(() => reject(new Error(`The server stopped: ${output}`)));
  });
  return {
    url,
    output: () => output,
    async stop() {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
