import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  }
  return found;
}

export const phoneBrowser = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
  serviceWorkers: 'block',
  launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] },
};
