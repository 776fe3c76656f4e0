import type * as Native from './shareText';

export const shareText: typeof Native.shareText = async text => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
  return 'offered';
};
