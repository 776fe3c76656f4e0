#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { buildApp } from './app';
import { openDatabase } from './database/open';
import { readSettings } from './settings';
import { serveWebBuild } from './webBuild';

const HELP = `Usage: lawn-calculator [--demo] [--help]

Serves the Lawn Calculator app and its backend at one address.

  --demo   Use sample weather and tree identification, and a data folder of its own.

Settings, as environment variables:
  HOST, PORT                 Where to listen (127.0.0.1 and 8080).
  PUBLIC_URL                 The address at which users reach this server.
  DATA_DIR                   The embedded database's folder (the user's data folder).
  DATABASE_URL               A PostgreSQL server to use instead.
  SMTP_URL, MAIL_FROM        The mail server that sends sign-in links, and their sender.
  TRUST_PROXY                Proxies whose X-Forwarded-For is believed (loopback).
  OPEN_METEO_URL, OPEN_METEO_ARCHIVE_URL, OPEN_METEO_KEY
                             The weather provider's addresses and paid key.
  PLANTNET_URL, PLANTNET_KEY The tree identification provider's address and key.`;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { demo: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) {
    console.log(HELP);
    return;
  }
  const settings = readSettings(process.env, values.demo);
  const app = await buildApp(settings, await openDatabase(settings));
  await serveWebBuild(app);
  const address = await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close());
  }
  console.log(`Lawn Calculator is running at ${address}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
