import * as z from 'zod';
import {
  descriptionOf,
  isRecordType,
  RECORDS,
  referencesOf,
  type RecordChange,
  type RecordType,
} from '../../../types/records';
import { checkNewRecord } from '../../../types/records/check';
import { day, name } from '../../../types/records/fields';
import type { TreePhoto } from '../../../types/records/tree';
import type { Data } from '../../../types/sync';
import { formatDay } from '../../base/dates';
import { groupBy } from '../../base/lists';
import { damaged, fromNewerApp } from './format';

const listSchema = z.array(z.looseObject({}));

const keyOf = (type: string, id: string): string => `${type}/${id}`;

/** What a user knows a record by, even a damaged one: "the pH reading of Mar 10, 2026". */
export function wordsFor(type: RecordType, data: Data): string {
  const { one } = RECORDS[type].label;
  const called = name(120).safeParse(data.name ?? data.commonName).data;
  const date = day.safeParse(data.date ?? data.takenOn).data;
  if (called) {
    return `the ${one} “${called}”`;
  }
  return date
    ? `the ${one} of ${formatDay(date)}`
    : `${RECORDS[type].onlyId ? 'the' : 'one'} ${one}`;
}

/** A list from a backup file as records of that type. Throws at the first that isn't one. */
export function checkRecords(type: string, json: unknown): RecordChange[] {
  if (!isRecordType(type)) {
    throw fromNewerApp();
  }
  const list = listSchema.safeParse(json).data;
  if (!list) {
    throw damaged(`its list of ${RECORDS[type].label.many} can’t be read`);
  }
  return list.map(data => {
    const checked = checkNewRecord(type, type === 'profile' ? { ...data, id: 'owner' } : data);
    if (checked.fields) {
      const [field = ''] = Object.keys(checked.fields)[0]!.split('.');
      const label = descriptionOf(type).fieldLabels[field];
      throw damaged(
        `${label ? `“${label}”` : 'a value'} is missing or wrong in ${wordsFor(type, data)}`,
      );
    }
    return { type, data: checked.data } as RecordChange;
  });
}

/** Of two records with one id, a restore would keep only the last. */
export function assertNoRepeats(records: readonly RecordChange[]): void {
  const seen = new Set<string>();
  for (const { type, data } of records) {
    if (seen.has(keyOf(type, data.id))) {
      throw damaged(`${wordsFor(type, data)} repeats another`);
    }
    seen.add(keyOf(type, data.id));
  }
}

/** Records of `type` that belong to a `target`, such as a tree, that isn't there. */
export interface Orphans {
  type: RecordType;
  target: RecordType;
  count: number;
}

/** They may be damage, or one device may have deleted a tree while another logged its care. */
export function orphansIn(records: readonly RecordChange[]): Orphans[] {
  const present = new Set(records.map(({ type, data }) => keyOf(type, data.id)));
  const orphans = records.flatMap(record =>
    referencesOf(record)
      .filter(({ type, id }) => !present.has(keyOf(type, id)))
      .slice(0, 1)
      .map(target => ({ type: record.type, target: target.type })),
  );
  return [...groupBy(orphans, ({ type, target }) => keyOf(type, target)).values()].map(alike => ({
    ...alike[0]!,
    count: alike.length,
  }));
}

export function photosIn(records: readonly RecordChange[]): TreePhoto[] {
  return records.flatMap(record =>
    record.type === 'treePhoto' && !record.deleted ? record.data : [],
  );
}

export function photoPathsIn(records: readonly RecordChange[]): string[] {
  return photosIn(records).map(photo => photo.storagePath);
}
