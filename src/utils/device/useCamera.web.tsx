import { askForFile } from './askForFile.web';
import { photoFrom } from './choosePhoto.web';
import type * as Native from './useCamera';

// A phone's browser opens its camera for this, and a desktop's opens the file picker.
export const useCamera: typeof Native.useCamera = () => ({
  take: async () => photoFrom(await askForFile({ accept: 'image/*', capture: 'environment' })),
  viewfinder: null,
});
