// The share sheet and the file picker, down to the replies of their native modules.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { backupOf, contentsOf, jpegOf, treePhoto, VERSION_1 } from '../../../test/backups';
import { ONE_OF_EACH } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { readPhoto, savePhoto } from '../../utils/device/files';

const { RNFSManager: disk, RNShare, RNDocumentPicker } = NativeModules;
const ios = Platform.OS === 'ios';
const LEAF = { 'photos/leaf.jpg': jpegOf('leaf') };

const open = records => renderApp({ path: '/backup', pro: true, records });

async function press(name) {
  const button = await screen.findByRole('button', { name }, { timeout: 20_000 });
  await act(async () => fireEvent.press(button));
}

function userPicks(content) {
  const uri = ios ? 'file:///tmp/Inbox/lawn.zip' : 'content://documents/document/7';
  // A document provider on Android need not tell the size.
  RNDocumentPicker.pick.mockResolvedValueOnce([
    { uri, name: 'lawn.zip', type: 'application/zip', size: ios ? content.length : null },
  ]);
  RNDocumentPicker.keepLocalCopy.mockImplementationOnce(async ({ files: [file] }) => {
    if (!ios && content.length === 0) {
      return [
        {
          status: 'error',
          sourceUri: file.uri,
          copyError: 'No data was copied to the destination file',
        },
      ];
    }
    disk.files.set(`/caches/a b/${file.fileName}`, Buffer.from(content));
    return [
      { status: 'success', sourceUri: file.uri, localUri: `file:///caches/a%20b/${file.fileName}` },
    ];
  });
}

beforeEach(() => {
  disk.files.clear();
  disk.capacity = Infinity;
  RNShare.open.mockClear();
});

test('a shared backup holds this device’s photos, and the screen names those that it lacks', async () => {
  await savePhoto('user-1', 'photos/leaf.jpg', LEAF['photos/leaf.jpg']);
  await open([...ONE_OF_EACH, treePhoto('a', '2026-07-04'), treePhoto('b', '2025-05-02')]);
  await press('Create a backup');
  await screen.findByText(/\.zip is ready/);
  expect(screen.getByText(/Red maple: 2 photos, May 2, 2025 to Jul 4, 2026/)).toBeOnTheScreen();

  const [{ url, urls, type }] = RNShare.open.mock.lastCall;
  const shared = ios ? urls[0] : url;
  expect([shared, type]).toEqual([
    expect.stringMatching(/^file:\/\/\/caches\/.*\.zip$/),
    'application/zip',
  ]);
  expect((await contentsOf(disk.files.get(shared.replace('file://', '')))).photos).toEqual(LEAF);
});

test('canceling the share sheet says that no backup was saved, and leaves no file behind', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false, message: ios ? '' : 'CANCELED' });
  await open(ONE_OF_EACH);
  await press('Create a backup');
  await screen.findByText(/The backup wasn’t saved/);
  expect([screen.queryByText(/is ready/), disk.files.size]).toEqual([null, 0]);
});

test('a disk too full for the backup is named, and half a file is never offered', async () => {
  disk.capacity = 500;
  await open(ONE_OF_EACH);
  await press('Create a backup');
  await screen.findByText(/out of storage space/);
  expect([RNShare.open.mock.calls, disk.files.size]).toEqual([[], 0]);
});

test('a picked backup is previewed, restored and undone, and its copy is removed', async () => {
  userPicks((await backupOf(ONE_OF_EACH, LEAF)).bytes);
  await open([]);
  await press('Restore from a file');
  await screen.findByText(/pH readings: 1 in the file, 0 now.*Tree photos: 1 in the file, 0 now/);
  await press('Restore');
  await screen.findByText('Restored.');
  expect([...disk.files.keys()]).toEqual(['/documents/user-1/photos/leaf.jpg']);

  await press('Undo restore');
  await screen.findByText(/Trees: 0 then, 1 now/);
  await press('Undo it');
  await screen.findByText('The restore is undone.');
  expect(disk.files.size).toBe(0);
});

test('the preview says what is wrong with a version 1 file, whose photos can be added alone', async () => {
  userPicks(VERSION_1.replace('"id":"maple"', '"id":"mapel"'));
  await open(ONE_OF_EACH);
  await press('Restore from a file');
  await screen.findByText('The file is missing the tree for 1 tree care entry.');
  await press('Add missing photos only');
  await screen.findByText('Added 1 photo.');
  expect(await readPhoto('user-1', 'photos/leaf.jpg')).toBe(
    JSON.parse(VERSION_1).photos['photos/leaf.jpg'],
  );
  expect(screen.queryByText('Undo restore')).toBeNull();
});

test('canceling the picker says nothing, and an empty file is refused', async () => {
  RNDocumentPicker.pick.mockRejectedValueOnce(
    Object.assign(new Error('user canceled the document picker'), { code: 'OPERATION_CANCELED' }),
  );
  await open([]);
  await press('Restore from a file');
  expect(screen.queryByText(/Opening the file|weren’t changed/)).toBeNull();

  userPicks('');
  await press('Restore from a file');
  await screen.findByText(ios ? /isn’t a Lawn Calculator backup/ : /couldn’t be opened/);
  expect(disk.files.size).toBe(0);
});
