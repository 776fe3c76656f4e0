import { askForFile } from './askForFile.web';
import type * as Native from './pickFile';

export const pickFile: typeof Native.pickFile = async () => {
  const file = await askForFile({});
  return file && { bytes: file.size, text: () => file.text() };
};
