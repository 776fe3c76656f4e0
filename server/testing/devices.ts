import { syncOnce } from '../../src/utils/api/sync/syncOnce';
import { DeviceRecords } from '../../src/utils/storage/DeviceRecords';
import { editUpdates } from '../../src/utils/storage/updates';
import { memoryStorage } from '../../test/memoryStorage';

/** The app's own storage and sync, against the real routes. `accepted` collects what it pushed. */
export async function deviceOf(user, { storage = memoryStorage(), accepted = [] } = {}) {
  const call = async (...request) => {
    const { status, body } = await user.call(...request);
    return status === 200
      ? body
      : Promise.reject(Object.assign(new Error(body.message), { status }));
  };
  const device = {
    storage,
    restart: async () => (device.records = await DeviceRecords.open(storage, user.userId)),
    get: (type, id) => device.records.tables[type].get(id).data,
    write: (...changes) => device.records.update(() => editUpdates(changes)),
    edit: (type, id, patch) => device.write({ type, data: { ...device.get(type, id), ...patch } }),
    /** Returns the form's Save. */
    openForm(type, id) {
      const from = device.get(type, id);
      return patch => device.write({ type, from, data: { ...from, ...patch } });
    },
    held: () =>
      Object.fromEntries(
        Object.values(device.records.tables).flatMap(table =>
          [...table].map(([id, { data, deleted, unsent }]) => [id, { ...data, deleted, unsent }]),
        ),
      ),
    /** `trouble` strikes between the server taking a push and the device hearing so. */
    sync: (trouble = () => {}) =>
      syncOnce(device.records, {
        pull: (since, head) => call('GET', `/sync?since=${since}${head ? `&head=${head}` : ''}`),
        async push(writes) {
          const send = () => call('PUT', '/records', { writes });
          const reply = await send();
          accepted.push(...writes.map((write, index) => ({ ...write, ...reply.results[index] })));
          await trouble(send);
          return reply;
        },
      }),
  };
  await device.restart();
  return device;
}

/** What the server holds, in the shape of a device's `held()`. */
export async function heldBy(user) {
  const records = await user.records();
  return Object.fromEntries(records.map(({ id, data, deleted }) => [id, { ...data, deleted }]));
}

export async function settle(devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
}

/** A new account whose devices all hold these records. */
export async function accountOn(backend, count, recordsOf = () => [], accepted = []) {
  const user = await backend.signUp();
  const devices = await Promise.all(
    Array.from({ length: count }, () => deviceOf(user, { accepted })),
  );
  await devices[0].write(...recordsOf(user));
  await settle(devices);
  return { user, devices };
}

/** Backs up the account's part of the database, and returns the function that restores it. */
export async function backUp({ db }, { userId }) {
  const tables = ['records', 'writes', 'batches'];
  const [user] = await db.selectFrom('users').selectAll().where('id', '=', userId).execute();
  const rows = await Promise.all(
    tables.map(table => db.selectFrom(table).selectAll().where('user_id', '=', userId).execute()),
  );
  return async () => {
    await db.updateTable('users').set(user).where('id', '=', userId).execute();
    for (const [index, table] of tables.entries()) {
      await db.deleteFrom(table).where('user_id', '=', userId).execute();
      if (rows[index].length > 0) {
        await db.insertInto(table).values(rows[index]).execute();
      }
    }
  };
}
