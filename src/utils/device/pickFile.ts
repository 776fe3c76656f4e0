import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { PickedFile } from '../../types/file';
import { explainFailedWrite, openIncoming } from './files';

async function open(uri: string): Promise<PickedFile> {
  // Android hands over a content:// address, which only a copy makes readable at any position.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  return copy.status === 'success'
    ? openIncoming(copy.localUri)
    : explainFailedWrite(new Error(`That file couldn’t be opened (${copy.copyError}).`));
}

/** Null when it is canceled. Any type is offered, since cloud drives mislabel files. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri }] = await pick();
    return await open(uri);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
