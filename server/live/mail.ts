import fastify from 'fastify';
import { linkSender } from '../auth/linkSender';
import type { Settings } from '../settings';

/** Sends a real sign-in message, whose link signs nobody in. A refusal is thrown. */
export async function checkMail(settings: Settings, address: string): Promise<string[]> {
  const { PUBLIC_URL = `http://127.0.0.1:${settings.PORT}` } = settings;
  await linkSender(fastify(), { ...settings, PUBLIC_URL })!.send(address, 'only-a-test', 'signIn');
  return [];
}
