import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { readOnce } from './files';

export interface PickedFile {
  /** Known before it is read, so that an oversized file never is. */
  bytes: number;
  text(): Promise<string>;
}

async function textAt(uri: string): Promise<string> {
  // Android hands over a content:// address, which only a copy makes readable.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return readOnce(copy.localUri, 'utf8');
}

/** Null when it is cancelled. Any type is offered, since cloud drives mislabel JSON. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, size }] = await pick();
    return { bytes: size ?? 0, text: () => textAt(uri) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
