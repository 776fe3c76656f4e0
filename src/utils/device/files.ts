import RNFS from 'react-native-fs';

// The only importer of react-native-fs.

const photosOf = (accountId: string): string => `${RNFS.DocumentDirectoryPath}/${accountId}`;
const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Reads a temporary file, and removes it. */
export async function readOnce(uri: string, encoding: 'utf8' | 'base64'): Promise<string> {
  const content = await RNFS.readFile(pathOf(uri), encoding);
  await RNFS.unlink(pathOf(uri));
  return content;
}

/** In the cache folder, which is the one that Android's share sheet can reach. Returns its URI. */
export async function writeTemporary(
  name: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<string> {
  const folder = `${RNFS.CachesDirectoryPath}/outgoing`;
  await removeIfThere(folder);
  await RNFS.mkdir(folder);
  await RNFS.writeFile(`${folder}/${name}`, content, encoding);
  return `file://${folder}/${name}`;
}

async function removeIfThere(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** `path` is relative, since iOS moves the app's folder on each update. */
export async function savePhoto(accountId: string, path: string, jpeg: string): Promise<void> {
  await RNFS.mkdir(`${photosOf(accountId)}/photos`);
  await RNFS.writeFile(`${photosOf(accountId)}/${path}`, jpeg, 'base64');
}

/** Null on a device that doesn't have the file. */
export async function readPhoto(accountId: string, path: string): Promise<string | null> {
  const file = `${photosOf(accountId)}/${path}`;
  return (await RNFS.exists(file)) ? RNFS.readFile(file, 'base64') : null;
}

export function removePhoto(accountId: string, path: string): Promise<void> {
  return removeIfThere(`${photosOf(accountId)}/${path}`);
}

/** Its photos, and the last file that was shared. */
export async function removeFilesOf(accountId: string): Promise<void> {
  await removeIfThere(photosOf(accountId));
  await removeIfThere(`${RNFS.CachesDirectoryPath}/outgoing`);
}

export async function photoForm(jpeg: string): Promise<FormData> {
  const form = new FormData();
  form.append('photo', {
    uri: await writeTemporary('photo.jpg', jpeg, 'base64'),
    name: 'photo.jpg',
    type: 'image/jpeg',
  } as never);
  return form;
}
