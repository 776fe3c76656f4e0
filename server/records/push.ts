import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { ENTITLEMENT_ID } from '../../src/types/records/entitlement';
import type { Accepted, PushReply, Write } from '../../src/types/sync';
import { accountGone } from '../auth/sessions';
import type { Database } from '../database/tables';
import { checkWrite } from './checkWrite';
import { keyOf, type Row } from './rows';
import { WriteBatch } from './WriteBatch';

// Lists travel as one JSON parameter, and each item is looked up by key. The `limit 1` keeps the
// planner from scanning the account instead, as it would on a table that has grown since ANALYZE.

async function rowsTouched(
  tx: Database,
  userId: string,
  writes: Write[],
): Promise<Map<string, Row>> {
  const keys = [
    ...writes.map(({ type, id }) => ({ type, id })),
    { type: 'profile', id: userId },
    { type: 'entitlement', id: ENTITLEMENT_ID },
  ];
  const { rows } = await sql<Row>`
    select held.* from json_to_recordset(${JSON.stringify(keys)}::text::json) as wanted(type text, id text),
    lateral (
      select type, id, version, revision, deleted, data, stamps from records
      where user_id = ${userId} and type = wanted.type and id = wanted.id limit 1) as held`.execute(
    tx,
  );
  return new Map(rows.map(row => [keyOf(row), row]));
}

async function repeatsAmong(
  tx: Database,
  userId: string,
  writes: Write[],
): Promise<Map<string, Accepted>> {
  const { rows } = await sql<Accepted & { write_id: string }>`
    select held.* from json_array_elements_text(${JSON.stringify(writes.map(write => write.writeId))}::text::json) as wanted,
    lateral (
      select write_id, version, revision, coalesce(stamp, version) as stamp from writes
      where user_id = ${userId} and write_id = wanted limit 1) as held`.execute(tx);
  return new Map(rows.map(({ write_id, ...accepted }) => [write_id, accepted]));
}

async function save(
  tx: Database,
  { account, changed, taken }: WriteBatch,
  batch: string,
): Promise<void> {
  const { id: userId, ...counts } = account;
  const writes = [...taken].map(([writeId, accepted]) => ({ write_id: writeId, ...accepted }));
  await sql`
    insert into records (user_id, batch, type, id, version, revision, deleted, data, stamps)
    select ${userId}::uuid, ${batch}::text, * from json_to_recordset(${JSON.stringify([...changed.values()])}::text::json)
      as given(type text, id text, version integer, revision integer, deleted boolean, data text, stamps text)
    on conflict (user_id, type, id) do update set
      (batch, version, revision, deleted, data, stamps) =
      (excluded.batch, excluded.version, excluded.revision, excluded.deleted, excluded.data, excluded.stamps)`.execute(
    tx,
  );
  await sql`
    insert into writes (user_id, write_id, version, revision, stamp)
    select ${userId}::uuid, * from json_to_recordset(${JSON.stringify(writes)}::text::json)
      as given(write_id text, version integer, revision integer, stamp double precision)`.execute(
    tx,
  );
  await tx.insertInto('batches').values({ user_id: userId, batch }).execute();
  await tx.updateTable('users').set(counts).where('id', '=', userId).execute();
}

/** Takes the writes in one transaction. A refused write doesn't hold up the others. */
export function push(db: Database, userId: string, given: readonly unknown[]): Promise<PushReply> {
  const checked = given.map(write => checkWrite(write, userId));
  const writes = checked.filter(write => 'writeId' in write);
  return db.transaction().execute(async tx => {
    // The lock makes versions commit in their own order, so that a pull never skips one.
    const account = await tx
      .selectFrom('users')
      .select(['id', 'version', 'record_count'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow(accountGone);
    const batch = new WriteBatch(
      account,
      await rowsTouched(tx, userId, writes),
      await repeatsAmong(tx, userId, writes),
    );
    const results = checked.map(write => ('writeId' in write ? batch.apply(write) : write));
    const head = randomBytes(9).toString('base64url');
    await save(tx, batch, head);
    return { results, head };
  });
}
