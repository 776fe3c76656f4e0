import type { Profile } from '../../../types/records/profile';
import { createSync } from '../../api/sync/createSync';
import { storage } from '../../device/storage';
import { DeviceRecords } from '../../storage/DeviceRecords';
import { createAppAsyncThunk } from '../hooks';
import { loadPersisted, savePersisted } from '../persistedStorage';
import { accountClosed, recordsChanged } from './reducer';
import { syncStarted } from './sync';

interface Opening {
  userId: string;
  token: string;
  /** What the server said at a fresh sign-in: null before Onboarding. */
  profile?: Profile | null;
}

async function noteProfile(deviceRecords: DeviceRecords, profile: Profile | null): Promise<void> {
  await deviceRecords.setMeta({ isNew: profile === null });
  if (profile) {
    // It stands in until the first pull, and is never sent back.
    const standIn = { data: profile, deleted: false, version: 0, revision: 0 };
    await deviceRecords.update(() => [
      { type: 'profile', id: profile.id, change: old => old ?? standIn },
    ]);
  }
}

/** Loads the account's records and persisted values, with no network, and starts its sync. */
export const openAccount = createAppAsyncThunk(
  'account/open',
  async ({ userId, token, profile }: Opening, { dispatch, extra: running }) => {
    const [deviceRecords] = await Promise.all([
      DeviceRecords.open(storage, userId),
      dispatch(loadPersisted(userId)).unwrap(),
    ]);
    if (profile !== undefined) {
      await noteProfile(deviceRecords, profile);
    }
    deviceRecords.onChange = () => {
      const { tables, meta } = deviceRecords;
      const { undo, isNew, syncedAt } = meta;
      dispatch(recordsChanged({ tables, canUndoRestore: undo !== null, isNew, syncedAt }));
    };
    deviceRecords.onChange();
    running.account = { deviceRecords, sync: createSync(deviceRecords, token) };
    dispatch(syncStarted());
  },
);

/** A guest has persisted values and no records. */
export function openGuest(): ReturnType<typeof loadPersisted> {
  return loadPersisted('guest');
}

/** Resolves once nothing more will be written. It removes nothing, and is safe with nothing open. */
export const closeAccount = createAppAsyncThunk(
  'account/close',
  async (_, { dispatch, extra: running }) => {
    const { account } = running;
    running.account = null;
    await Promise.all([account?.deviceRecords.close(), dispatch(savePersisted())]);
    dispatch(accountClosed());
  },
);
