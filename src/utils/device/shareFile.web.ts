import type * as Native from './shareFile';

export const shareFile: typeof Native.shareFile = async (name, type, text) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The download reads it after this returns.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};
