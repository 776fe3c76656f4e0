import { readFile } from 'node:fs/promises';
import { press } from './fields';

export const PHOTO = 'ios/LawnCalculator/Images.xcassets/AppIcon.appiconset/icon.png';

/** The bytes of the file that the button downloads. */
export async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return readFile(await file.path());
}

/** Answers the file picker that the button opens, with a path or with bytes. */
export async function choose(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'picked', mimeType: 'application/octet-stream', buffer: file },
  );
}
