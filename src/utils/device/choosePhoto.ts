import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { PHOTO_PIXELS, type Taken } from '../../types/photo';
import { readOnce } from './files';
import { shrinkToJpeg } from './shrink';

export async function choosePhoto(): Promise<Taken> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: PHOTO_PIXELS,
    maxHeight: PHOTO_PIXELS,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  const { uri, type } = assets?.[0] ?? {};
  if (errorCode && errorCode !== 'permission') {
    throw new Error(`The photo could not be opened. ${errorMessage ?? ''}`);
  }
  if (!uri) {
    return { kind: errorCode ? 'denied' : 'cancelled' };
  }
  // Below full quality, Android's picker has already redrawn it, keeping only the orientation,
  // which nitro-image would lose there.
  const ready = Platform.OS === 'android' && type === 'image/jpeg';
  const redrawn = ready ? null : await shrinkToJpeg(await Images.loadFromFileAsync(uri));
  // This also removes the picker's copy.
  const asPicked = await readOnce(uri, 'base64');
  return { kind: 'photo', jpeg: redrawn ?? asPicked };
}
