import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type * as Native from './files';
import { explainFullStorage } from './fullStorage';

const photos = createAsyncStorage('lawn-photos');

const keysOf = async (accountId: string): Promise<string[]> =>
  (await photos.getAllKeys()).filter(key => key.startsWith(`${accountId}/`));

export const savePhoto: typeof Native.savePhoto = (accountId, path, jpeg) =>
  photos.setItem(`${accountId}/${path}`, jpeg).catch(explainFullStorage);

export const readPhoto: typeof Native.readPhoto = (accountId, path) =>
  photos.getItem(`${accountId}/${path}`);

export const listPhotos: typeof Native.listPhotos = async accountId =>
  new Set((await keysOf(accountId)).map(key => key.slice(`${accountId}/`.length)));

export const removePhoto: typeof Native.removePhoto = (accountId, path) =>
  photos.removeItem(`${accountId}/${path}`);

export const removeFilesOf: typeof Native.removeFilesOf = async accountId =>
  photos.removeMany(await keysOf(accountId));

export const photoForm: typeof Native.photoForm = async jpeg => {
  const form = new FormData();
  form.append(
    'photo',
    new Blob([Uint8Array.from(atob(jpeg), byte => byte.charCodeAt(0))], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return form;
};
