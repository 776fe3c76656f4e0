import { RECORDS, type RecordChange } from '../../types/records';
import { checkNewRecord, checkRecord, unknownFieldsOf } from '../../types/records/check';
import { changedFields, withEdit, type Contents } from '../../types/records/merge';
import type { Data, Pulled } from '../../types/sync';
import { newId } from '../base/ids';
import {
  afterEdit,
  afterPull,
  readable,
  type Stored,
  type Tables,
  type Update,
} from './storedRecord';

export function pullUpdates(records: readonly Pulled[]): Update[] {
  // A record that was deleted before the server ever had its data is nothing to keep.
  return records.flatMap(({ type, id, data, ...rest }) =>
    data
      ? { type, id, change: old => afterPull(type, old, readable(type, { data, ...rest })) }
      : [],
  );
}

/** The record as the change leaves it. What a newer app wrote in it stays. */
function contentsAfter(old: Stored, { type, from, deleted }: RecordChange, data: Data): Contents {
  const whole = (known: Data): Contents => ({
    data: { ...unknownFieldsOf(type, old.data), ...known },
    deleted: deleted ?? false,
  });
  if (deleted && !old.unreadable) {
    return { data: old.data, deleted };
  }
  if (!from) {
    return whole(data);
  }
  if (old.deleted) {
    throw new Error(`This ${RECORDS[type].label.one} was deleted while you were editing it.`);
  }
  const edit = whole(data);
  const merged = withEdit(type, old, edit, changedFields(type, whole(from), edit));
  return checkRecord(type, merged.data).fields ? edit : merged;
}

function edited(old: Stored | undefined, change: RecordChange, data: Data): Stored {
  if (!old) {
    const { deleted = false, ifAbsent } = change;
    return afterEdit(old, { data, deleted }, { writeId: newId(), changed: ifAbsent && [] });
  }
  const contents = change.ifAbsent ? old : contentsAfter(old, change, data);
  const changed = changedFields(change.type, old, contents);
  return changed.length > 0 || old.refusal
    ? afterEdit(old, contents, { writeId: newId(), changed })
    : old;
}

export function editUpdates(changes: readonly RecordChange[]): Update[] {
  return changes.map(change => {
    const { type, data } = change;
    const checked = checkNewRecord(type, data);
    if (checked.fields) {
      throw new Error(checked.message);
    }
    return { type, id: data.id, change: old => edited(old, change, checked.data) };
  });
}

export function changesIn(tables: Tables): RecordChange[] {
  return Object.entries(tables).flatMap(([type, table]) =>
    [...table!.values()]
      .filter(stored => !stored.unreadable)
      .map(({ data, deleted }) => ({ type, data, deleted }) as RecordChange),
  );
}

/** What makes the account hold `records` and nothing else. Its id and its entitlement stay its own. */
export function restoreUpdates(tables: Tables, records: readonly RecordChange[]): Update[] {
  const held = changesIn(tables);
  const profile = held.find(change => change.type === 'profile')?.data;
  const wanted = records.flatMap((change): RecordChange[] => {
    if (change.type === 'profile') {
      return profile
        ? [
            {
              type: 'profile',
              data: { ...change.data, id: profile.id, proUntil: profile.proUntil },
            },
          ]
        : [];
    }
    return RECORDS[change.type].sinceBackup === null ? [] : [change];
  });
  const keys = new Set(wanted.map(({ type, data }) => `${type}/${data.id}`));
  const gone = held.filter(
    ({ type, data, deleted }) =>
      !deleted && !RECORDS[type].onlyId && !keys.has(`${type}/${data.id}`),
  );
  return editUpdates([...wanted, ...gone.map(change => ({ ...change, deleted: true }))]);
}
