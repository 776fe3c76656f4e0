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
  OPEN_METEO_URL: origin.optional(),
  OPEN_METEO_ARCHIVE_URL: origin.optional(),
  OPEN_METEO_KEY: z.string().optional(),
  PLANTNET_URL: origin.optional(),
  PLANTNET_KEY: z.string().optional(),
});

export type Settings = z.infer<typeof environment> & { DATA_DIR: string; demo: boolean };

export function readSettings(env: NodeJS.ProcessEnv, demo = false): Settings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(`A setting is wrong.\n${z.prettifyError(parsed.error)}`);
  }
  const name = demo ? 'lawn-calculator-demo' : 'lawn-calculator';
  const DATA_DIR = parsed.data.DATA_DIR ?? envPaths(name, { suffix: '' }).data;
  return { ...parsed.data, DATA_DIR, demo };
}
