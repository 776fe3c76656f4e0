import { isRecordType, RECORDS, type RecordChange } from '../../types/records';
import { checkNewRecord, checkRecord, unknownFieldsOf } from '../../types/records/check';
import type { Pulled } from '../../types/sync';
import { newId } from '../base/ids';
import {
  afterPull,
  edited,
  isSameRecord,
  type Copy,
  type Tables,
  type Update,
} from './storedRecord';

/** The copy checked against this release's schema, and marked if it doesn't fit. */
export function readable<Held extends Copy>(type: string, copy: Held): Held {
  const checked = isRecordType(type) ? checkRecord(type, copy.data) : null;
  return checked && !checked.fields
    ? { ...copy, data: checked.data, unreadable: undefined }
    : { ...copy, unreadable: true };
}

export function pullUpdates(records: readonly Pulled[]): Update[] {
  // A record that was deleted before the server ever had its data is nothing to keep.
  return records.flatMap(({ type, id, data, deleted, version, revision }) =>
    data
      ? {
          type,
          id,
          change: old => afterPull(old, readable(type, { data, deleted, version, revision })),
        }
      : [],
  );
}

export function editUpdates(changes: readonly RecordChange[]): Update[] {
  return changes.map(({ type, data, deleted = false }) => {
    const checked = checkNewRecord(type, data);
    if (checked.fields) {
      throw new Error(checked.message);
    }
    return {
      type,
      id: data.id,
      change(old) {
        const record = {
          data: { ...(old && unknownFieldsOf(type, old.data)), ...checked.data },
          deleted,
        };
        // Saving a record as it stands must not overwrite another device's edit.
        return old && !old.refusal && isSameRecord(old, record)
          ? old
          : edited(old, record.data, deleted, newId());
      },
    };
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
