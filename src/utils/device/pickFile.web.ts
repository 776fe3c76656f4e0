import { askForFile } from './askForFile.web';
import type * as Native from './pickFile';

export const pickFile: typeof Native.pickFile = async () => {
  const file = await askForFile({});
  return (
    file && {
      size: file.size,
      read: async (start, length) =>
        new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
      close: async () => {},
    }
  );
};
