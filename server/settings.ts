import { join } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';

const origin = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''));

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  PUBLIC_URL: origin.optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.string().default('loopback'),
  OPEN_METEO_URL: origin.optional(),
  OPEN_METEO_ARCHIVE_URL: origin.optional(),
  OPEN_METEO_KEY: z.string().optional(),
  PLANTNET_URL: origin.default('https://my-api.plantnet.org'),
  PLANTNET_KEY: z.string().optional(),
});

export type Settings = z.infer<typeof environment> & { DATA_DIR: string; demo: boolean };

export function isLoopback(host: string): boolean {
  return /^(localhost|::1|(::ffff:)?127(\.\d+){3})$/.test(host);
}

export function readSettings(env: NodeJS.ProcessEnv, demo = false): Settings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(`A setting is wrong.\n${z.prettifyError(parsed.error)}`);
  }
  const {
    HOST,
    SMTP_URL,
    PUBLIC_URL,
    DATA_DIR = envPaths('lawn-calculator', { suffix: '' }).data,
  } = parsed.data;
  if (SMTP_URL && !PUBLIC_URL && !isLoopback(HOST)) {
    throw new Error('Set PUBLIC_URL too: the links in e-mails have to name this server’s address.');
  }
  // The demo never touches real accounts.
  return demo
    ? { ...parsed.data, DATA_DIR: join(DATA_DIR, 'demo'), DATABASE_URL: undefined, demo }
    : { ...parsed.data, DATA_DIR, demo };
}
