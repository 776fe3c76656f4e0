import type { Image } from 'react-native-nitro-image';
import { PHOTO_PIXELS } from '../../types/photo';
import { readOnce } from './files';

/** Drawing the pixels again leaves the location, and all other metadata, behind. */
export async function shrinkToJpeg(image: Image): Promise<string> {
  const scale = Math.min(1, PHOTO_PIXELS / Math.max(image.width, image.height));
  const small = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return readOnce(await small.saveToTemporaryFileAsync('jpg', 85), 'base64');
}
