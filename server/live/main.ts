// Calls the real providers through the server's own adapters, and says what disagrees.
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { findPlace } from '../places/findPlace';
import { readSettings } from '../settings';
import { openMeteo } from '../weather/openMeteo/openMeteo';
import { checkIdentification } from './identification';
import { checkMail } from './mail';
import { checkArchive, checkForecast } from './weather';

function explain(error: Error): string {
  if (error instanceof z.ZodError) {
    return `The reply has an unexpected shape.\n${z.prettifyError(error)}`;
  }
  return error.cause instanceof Error ? `${error.message}: ${error.cause.message}` : error.message;
}

async function report(service: string, check: Promise<string[]>): Promise<void> {
  const problems = await check.catch((error: Error) => [explain(error)]);
  console.log(`${service}: ${problems.length > 0 ? 'DISAGREES' : 'agrees'}`);
  for (const problem of problems) {
    console.log(problem.replace(/^/gm, '  '));
    process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  if (process.env.CI) {
    throw new Error('This check calls outside services, so it never runs in CI.');
  }
  const { values } = parseArgs({
    options: {
      zip: { type: 'string', default: '11772' },
      photo: { type: 'string' },
      'mail-to': { type: 'string' },
    },
  });
  const { zip, photo, 'mail-to': address } = values;
  const settings = readSettings(process.env);
  const { PLANTNET_URL, PLANTNET_KEY, SMTP_URL } = settings;

  const place = await findPlace(zip);
  const weather = openMeteo(settings);
  await report('Open-Meteo forecast', checkForecast(weather, place));
  await report('Open-Meteo archive', checkArchive(weather, place));
  if (PLANTNET_KEY && photo) {
    await report('Pl@ntNet', checkIdentification(PLANTNET_URL, PLANTNET_KEY, photo));
  } else {
    console.log('Pl@ntNet: not checked. It needs PLANTNET_KEY and --photo <a photo of a leaf>.');
  }
  if (SMTP_URL && address) {
    await report('Mail', checkMail(settings, address));
  } else {
    console.log('Mail: not checked. It needs SMTP_URL and --mail-to <your address>.');
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
