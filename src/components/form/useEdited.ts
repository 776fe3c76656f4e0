import { useState } from 'react';
import type { RecordChange, RecordOf, RecordType } from '../../types/records';
import { newId } from '../../utils/base/ids';
import { useAppSelector } from '../../utils/store/hooks';
import {
  selectProductsById,
  selectUsedProductIds,
  selectUsedZoneIds,
  selectZonesById,
} from '../../utils/store/records/productsAndZones';
import { useRecord, useRefusal } from '../../utils/store/records/selectors';
import { useWrite } from '../../utils/store/records/write';
import { useOpened } from './useOpened';
import { useRemove, useRemoveOrArchive } from './useRemove';

interface Edited<T extends RecordType> {
  id: string;
  /** As it was when the form opened. Undefined for a new record. */
  record: RecordOf<T> | undefined;
  /** What FormScreen needs to save it, delete it and show its refusal. */
  screen: {
    onSave(data: RecordOf<T>, untouched?: RecordOf<T>): Promise<void>;
    onDelete?(): Promise<boolean>;
    refusal?: string;
    missing: boolean;
  };
}

function useEditing<T extends RecordType>(
  type: T,
  givenId: string | undefined,
  held: RecordOf<T> | undefined,
  remove: (record: RecordChange & { type: T }) => Promise<boolean>,
): Edited<T> {
  const write = useWrite();
  const [id] = useState(() => givenId ?? newId());
  const record = useOpened(held);
  // Decided once: a form that opened blank must not be saved over a record that syncs in later.
  const [missing] = useState(givenId !== undefined && !record);
  // A deleted record that shows as archived is saved whole, which brings it back.
  const [from] = useState(useRecord(type, id));
  return {
    id,
    record,
    screen: {
      onSave: (data, untouched = from) =>
        write({ type, data, from: from && untouched } as RecordChange),
      onDelete:
        record && (() => remove({ type, data: record, from } as RecordChange & { type: T })),
      refusal: useRefusal(type, id),
      missing,
    },
  };
}

/** A new record, or the one with that id. `what` names it in the question before deleting. */
export function useEdited<T extends RecordType>(
  type: T,
  id: string | undefined,
  what: string,
): Edited<T> {
  const remove = useRemove();
  return useEditing(type, id, useRecord(type, id), record =>
    remove(what, 'This can’t be undone.', record),
  );
}

const NAMED = {
  product: { selectById: selectProductsById, selectUsed: selectUsedProductIds },
  zone: { selectById: selectZonesById, selectUsed: selectUsedZoneIds },
};

/** The same for a product or a zone, which lives on, archived, while other records use it. */
export function useEditedNamed<T extends keyof typeof NAMED>(
  type: T,
  id: string | undefined,
): Edited<T> {
  const { selectById, selectUsed } = NAMED[type];
  const removeOrArchive = useRemoveOrArchive();
  const held = useAppSelector(state => selectById(state).get(id ?? '')) as RecordOf<T> | undefined;
  const used = useAppSelector(state => selectUsed(state).has(id ?? ''));
  return useEditing(type, id, held, record => removeOrArchive(record, used));
}
