import { once } from 'node:events';
import { createServer } from 'node:net';
import fastify from 'fastify';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { linkSender } from './linkSender';

test('a mail server that never finishes its answer is hung up on', async () => {
  const server = createServer(socket => {
    socket.resume().write('220 Ready\r\n');
    const drip = setInterval(() => socket.write('250-Nearly there\r\n'), 500);
    socket.on('error', () => {}).on('close', () => clearInterval(drip));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const settings = readSettings({
    SMTP_URL: `smtp://127.0.0.1:${server.address().port}`,
    PUBLIC_URL: 'https://lawn.example',
  });
  await expect(
    linkSender(fastify(), settings).send('a@example.com', 'token', 'signIn'),
  ).rejects.toMatchObject({ cause: { name: 'TimeoutError' } });
  // It closes only once its connection has.
  await once(server.close(), 'close');
});
