import { PHOTO_PIXELS, type Taken } from '../../types/photo';
import { askForFile } from './askForFile.web';
import type * as Native from './choosePhoto';

/** Drawing the pixels again leaves the location, and all other metadata, behind. */
export async function photoFrom(file: File | null): Promise<Taken> {
  if (!file) {
    return { kind: 'cancelled' };
  }
  const image = await createImageBitmap(file).catch(() => {
    throw new Error('That file isn’t a photo that this browser can open. Try a JPEG or PNG.');
  });
  const scale = Math.min(1, PHOTO_PIXELS / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return { kind: 'photo', jpeg: canvas.toDataURL('image/jpeg', 0.85).split(',')[1]! };
}

export const choosePhoto: typeof Native.choosePhoto = async () =>
  photoFrom(await askForFile({ accept: 'image/*' }));
