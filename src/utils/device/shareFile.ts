import Share from 'react-native-share';
import type { Append } from '../../types/file';
import { appendTo, removeOutgoing, writeOutgoing } from './files';

async function offer(url: string, type: string): Promise<boolean> {
  const { success } = await Share.open({ url, type, failOnCancel: false });
  return success;
}

/** Offers a text file through the share sheet. Resolves to false if the user canceled. */
export async function shareTextFile(name: string, type: string, text: string): Promise<boolean> {
  return offer(await writeOutgoing(name, text, 'utf8'), type);
}

/** The same for a file that `write` makes a piece at a time. */
export async function shareLargeFile(
  name: string,
  type: string,
  write: (append: Append) => Promise<void>,
): Promise<boolean> {
  const uri = await writeOutgoing(name, '', 'utf8');
  let shared = false;
  try {
    await write(piece => appendTo(uri, piece));
    shared = await offer(uri, type);
    return shared;
  } finally {
    // A shared file stays, since Android answers before the chosen app has read it.
    if (!shared) {
      await removeOutgoing();
    }
  }
}
