import { FULL_STORAGE } from './fullStorage';
import type * as Native from './shareFile';

/** A page can't tell what became of a download, so it counts as done. */
function download(name: string, file: Blob): boolean {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The download reads it after this returns.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return true;
}

export const shareTextFile: typeof Native.shareTextFile = async (name, type, text) =>
  download(name, new Blob([text], { type }));

export const shareLargeFile: typeof Native.shareLargeFile = async (name, type, write) => {
  // A blob's bytes leave the page's memory, and the browser moves them to disk as it needs to.
  const blobs: Blob[] = [];
  await write(async piece => {
    const blob = new Blob([piece as BlobPart]);
    blobs.push(blob);
    // Only reading a blob shows whether the browser found room for it.
    await blob
      .slice(-1)
      .arrayBuffer()
      .catch(() => Promise.reject(new Error(FULL_STORAGE)));
  });
  return download(name, new Blob(blobs, { type }));
};
