import RNFS from 'react-native-fs';
import type { PickedFile } from '../../types/file';
import { fromBase64, toBase64 } from '../base/base64';
import { FULL_STORAGE } from './fullStorage';

// The only importer of react-native-fs.

/** In the cache, which is the folder that Android's share sheet can reach. Each holds one file. */
const OUTGOING = `${RNFS.CachesDirectoryPath}/outgoing`;
const INCOMING = `${RNFS.CachesDirectoryPath}/incoming`;
const NEARLY_FULL_BYTES = 50 * 2 ** 20;

const folderOf = (accountId: string): string => `${RNFS.DocumentDirectoryPath}/${accountId}`;
const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** On iOS the library reports a full disk as "no such file", so the free space has to tell. */
export async function explainFailedWrite(error: Error): Promise<never> {
  const { freeSpace } = await RNFS.getFSInfo();
  throw freeSpace < NEARLY_FULL_BYTES ? new Error(FULL_STORAGE) : error;
}

async function removeIfThere(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function makeEmpty(folder: string): Promise<void> {
  await removeIfThere(folder);
  await RNFS.mkdir(folder).catch(explainFailedWrite);
}

/** Reads a temporary file, and removes it. */
export async function readOnce(uri: string, encoding: 'utf8' | 'base64'): Promise<string> {
  const content = await RNFS.readFile(pathOf(uri), encoding);
  await RNFS.unlink(pathOf(uri));
  return content;
}

/** Starts a file to hand to another app, in place of the last one. Returns its URI. */
export async function writeOutgoing(
  name: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<string> {
  await makeEmpty(OUTGOING);
  await RNFS.writeFile(`${OUTGOING}/${name}`, content, encoding).catch(explainFailedWrite);
  return `file://${OUTGOING}/${name}`;
}

export function appendTo(uri: string, piece: Uint8Array): Promise<void> {
  return RNFS.appendFile(pathOf(uri), toBase64(piece), 'base64').catch(explainFailedWrite);
}

export function removeOutgoing(): Promise<void> {
  return removeIfThere(OUTGOING);
}

/** Takes over the app's copy of a picked file. Closing it removes the copy. */
export async function openIncoming(uri: string): Promise<PickedFile> {
  const path = `${INCOMING}/picked`;
  await makeEmpty(INCOMING);
  await RNFS.moveFile(pathOf(uri), path);
  return {
    size: (await RNFS.stat(path)).size,
    // iOS takes a length of 0 to mean the rest of the file.
    read: async (start, length) =>
      fromBase64(length === 0 ? '' : await RNFS.read(path, length, start, 'base64')),
    close: () => removeIfThere(INCOMING),
  };
}

/** `path` is relative, since iOS moves the app's folder on each update. */
export async function savePhoto(accountId: string, path: string, jpeg: string): Promise<void> {
  const folder = folderOf(accountId);
  await RNFS.mkdir(`${folder}/photos`).catch(explainFailedWrite);
  // Moved into place once whole, so that an interruption never leaves half a photo.
  const unfinished = `${folder}/unfinished`;
  try {
    await RNFS.writeFile(unfinished, jpeg, 'base64').catch(explainFailedWrite);
    await RNFS.moveFile(unfinished, `${folder}/${path}`);
  } finally {
    await removeIfThere(unfinished);
  }
}

/** Null on a device that doesn't have the file. */
export async function readPhoto(accountId: string, path: string): Promise<string | null> {
  const file = `${folderOf(accountId)}/${path}`;
  return (await RNFS.exists(file)) ? RNFS.readFile(file, 'base64') : null;
}

/** The paths of the account's photos on this device. */
export async function listPhotos(accountId: string): Promise<Set<string>> {
  const folder = `${folderOf(accountId)}/photos`;
  const files = (await RNFS.exists(folder)) ? await RNFS.readDir(folder) : [];
  return new Set(files.map(({ name }) => `photos/${name}`));
}

export function removePhoto(accountId: string, path: string): Promise<void> {
  return removeIfThere(`${folderOf(accountId)}/${path}`);
}

/** Its photos, and the last files that were shared and picked. */
export async function removeFilesOf(accountId: string): Promise<void> {
  await Promise.all([folderOf(accountId), OUTGOING, INCOMING].map(removeIfThere));
}

export async function photoForm(jpeg: string): Promise<FormData> {
  const form = new FormData();
  form.append('photo', {
    uri: await writeOutgoing('photo.jpg', jpeg, 'base64'),
    name: 'photo.jpg',
    type: 'image/jpeg',
  } as never);
  return form;
}
