// Our side of the camera, picker, file and share libraries, against mocks built from their types.
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import Share from 'react-native-share';
import { useCameraPermission, usePhotoOutput } from 'react-native-vision-camera';
import { ONE_OF_EACH, tree } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { selectRecords } from '../../utils/store/records/selectors';

const SLOW = { timeout: 20_000 };
const find = text => screen.findByText(text, {}, SLOW);
const press = async text => fireEvent.press(await find(text));

function bigImage() {
  const saveToTemporaryFileAsync = async () =>
    RNFS.files.set('/tmp/small.jpg', '/9j/small') && '/tmp/small.jpg';
  return {
    width: 3000,
    height: 4000,
    resizeAsync: jest.fn(async () => ({ saveToTemporaryFileAsync })),
  };
}
beforeEach(() => RNFS.files.clear());

test('a denied camera opens the species list', async () => {
  await renderApp({ path: '/trees/add', pro: true });
  await press('Take a photo');
  expect(await find(/may not use the camera/)).toBeOnTheScreen();
});

test('a chosen photo is shrunk and identified, and the top three show their confidence', async () => {
  const image = bigImage();
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.png', type: 'image/png' }],
  });
  Images.loadFromFileAsync.mockResolvedValue(image);
  const suggestions = [0.5, 0.2, 0.1].map(confidence => ({
    species: `Acer ${confidence}`,
    commonName: 'Maple',
    confidence,
  }));
  await renderApp({
    path: '/trees/add',
    pro: true,
    replies: { '/trees/identify': () => ({ suggestions }) },
  });
  await press('Choose a photo');
  expect(await find('Acer 0.5 · 50% sure')).toBeOnTheScreen();
  expect([image.resizeAsync.mock.calls, screen.getAllByText('Maple').length]).toEqual([
    [[960, 1280]],
    3,
  ]);
});

test('a camera photo is kept in the app’s own storage, under a relative path', async () => {
  useCameraPermission.mockReturnValue({ hasPermission: true });
  usePhotoOutput.mockReturnValue({
    capturePhoto: async () => ({ toImageAsync: async () => bigImage(), dispose() {} }),
  });
  const { store } = await renderApp({ path: '/tree/maple', pro: true, records: [tree('maple')] });
  await press('Take a photo');
  await press(/take the photo/i);
  await find('Photo');
  const [{ storagePath }] = selectRecords(store.getState(), 'treePhoto');
  expect([...RNFS.files]).toEqual([[`/documents/user-1/${storagePath}`, '/9j/small']]);
});

test('a backup is shared from the cache folder, and restores from a picked copy with its photo', async () => {
  RNFS.files.set('/documents/user-1/photos/leaf.jpg', '/9j/leaf');
  await renderApp({ path: '/backup', pro: true, records: ONE_OF_EACH });
  await press('Create a backup');
  await waitFor(
    () =>
      expect(Share.open).toHaveBeenCalledWith({
        url: expect.stringMatching(/^file:\/\/\/caches\/.*\.json$/),
        type: 'application/json',
        failOnCancel: false,
      }),
    SLOW,
  );
  await find(/is ready/);

  const text = RNFS.files.get(Share.open.mock.calls[0][0].url.replace('file://', ''));
  RNFS.files.clear();
  RNFS.files.set('/caches/a b/picked.json', text);
  pick.mockResolvedValue([{ uri: 'content://drive/1', size: text.length }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///caches/a%20b/picked.json' },
  ]);
  await press('Restore from a file');
  await find(/Logs: 1 in the file, 1 now/);
  fireEvent.press(screen.getByRole('button', { name: 'Restore' }));
  await find('Restored.');
  expect([...RNFS.files]).toEqual([['/documents/user-1/photos/leaf.jpg', '/9j/leaf']]);
});
