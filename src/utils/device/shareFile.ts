import Share from 'react-native-share';
import { writeTemporary } from './files';

/** Offers a text file through the share sheet. Cancelling it is no error. */
export async function shareFile(name: string, type: string, text: string): Promise<void> {
  await Share.open({ url: await writeTemporary(name, text, 'utf8'), type, failOnCancel: false });
}
