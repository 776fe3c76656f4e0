import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { camera, photoPicker } from '../../../test/mocks/camera';
import { tree } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { selectRecords } from '../store/records/selectors';

const { files } = NativeModules.RNFSManager;

async function press(text) {
  const button = await screen.findByText(text);
  await act(async () => void fireEvent.press(button));
}

function pickerGivesJpeg() {
  files.set('/tmp/a b.jpg', Buffer.from('as picked'));
  const type = Platform.select({ ios: 'image/jpg', android: 'image/jpeg' });
  photoPicker.reply = { assets: [{ uri: 'file:///tmp/a%20b.jpg', type }] };
}

const openTree = () => renderApp({ path: '/tree/maple', pro: true, records: [tree('maple')] });

/** The journal has one photo, under a relative path, and no temporary file is left. */
async function expectOnlyPhoto(store, content) {
  const photos = () => selectRecords(store.getState(), 'treePhoto');
  await waitFor(() => expect(photos()).toHaveLength(1));
  expect([...files].map(([path, bytes]) => [path, String(bytes)])).toEqual([
    [`/documents/user-1/${photos()[0].storagePath}`, content],
  ]);
}

beforeEach(() => {
  files.clear();
  camera.reset();
});

test.each(['Take a photo', 'Choose a photo'])('“%s”, denied, opens the species list', async way => {
  camera.reset({ userAllows: false });
  photoPicker.reply = { errorCode: 'permission' };
  await renderApp({ path: '/trees/add', pro: true });
  await press(way);
  expect(await screen.findByText(/camera or photos/)).toBeOnTheScreen();
});

test('a camera photo is shrunk to 1,280 pixels and kept in the app’s own storage', async () => {
  const { store } = await openTree();
  await press('Take a photo');
  await press(/take the photo/i);
  await expectOnlyPhoto(store, '960x1280 jpg');
});

test('a camera that can’t start says so, and can be closed', async () => {
  camera.reset({ inUse: true });
  await openTree();
  await press('Take a photo');
  await screen.findByText(/camera isn’t working/);
  await press(/^cancel$/i);
  expect(screen.queryByText(/take the photo/i)).toBeNull();
});

test('a canceled picker adds nothing, and a JPEG is drawn again only on iOS', async () => {
  const { store } = await openTree();
  photoPicker.reply = { didCancel: true };
  await press('Choose a photo');
  pickerGivesJpeg();
  await press('Choose a photo');
  await expectOnlyPhoto(store, Platform.select({ ios: '1280x720 jpg', android: 'as picked' }));
});

test('a chosen photo is identified, and the top three show their confidence', async () => {
  const suggestions = [0.5, 0.2, 0.1].map(confidence => ({
    species: `Acer ${confidence}`,
    commonName: 'Maple',
    confidence,
  }));
  pickerGivesJpeg();
  await renderApp({
    path: '/trees/add',
    pro: true,
    replies: { '/trees/identify': () => ({ suggestions }) },
  });
  await press('Choose a photo');
  await screen.findByText('Acer 0.5 · 50% sure');
  expect(screen.getAllByText('Maple')).toHaveLength(3);
});
