import { readFile } from 'node:fs/promises';
import { plantNet } from '../trees/plantNet';

/** `path` is a JPEG or PNG photo of a plant. This uses up one identification of the day's quota. */
export async function checkIdentification(
  origin: string,
  key: string,
  path: string,
): Promise<string[]> {
  const type = /\.png$/i.test(path) ? 'image/png' : 'image/jpeg';
  const photo = new Blob([await readFile(path)], { type });
  // The adapter tells its log what went wrong, and its caller only that something did.
  const logged: string[] = [];
  const identify = plantNet(origin, key, problem => logged.push(`${problem}.`));
  const suggestions = await identify(photo).catch(() => null);
  if (!suggestions) {
    return logged;
  }
  const confidences = suggestions.map(({ confidence }) => confidence);
  if (confidences.length === 0) {
    return [`It found no plant in ${path}.`];
  }
  return confidences[0] === Math.max(...confidences)
    ? []
    : [`The surest suggestion is not the first: ${confidences.join(', ')}.`];
}
