import { useState } from 'react';
import type { Change, RecordOf, RecordType } from '../../types/records';
import { newId } from '../../utils/services/ids';
import { useRecord, useRefusal } from '../../utils/store/records';
import { useWrite } from '../../utils/store/write';
import { useOpened } from './useOpened';
import { useRemove } from './useRemove';

interface Edited<T extends RecordType> {
  id: string;
  /** Undefined for a new record. */
  record: RecordOf<T> | undefined;
  /** What FormScreen needs to save it, delete it and show its refusal. */
  screen: {
    onSave(data: RecordOf<T>): Promise<void>;
    onDelete?(): Promise<boolean>;
    refusal?: string;
    missing: boolean;
  };
}

/** A new record, or the one with that id. `what` names it in the question before deleting. */
export function useEdited<T extends RecordType>(
  type: T,
  givenId: string | undefined,
  what: string,
): Edited<T> {
  const write = useWrite();
  const remove = useRemove();
  const [id] = useState(() => givenId ?? newId());
  const record = useOpened(useRecord(type, givenId));
  // Decided once: a form that opened blank must not be saved over a record that syncs in later.
  const [missing] = useState(givenId !== undefined && !record);
  return {
    id,
    record,
    screen: {
      onSave: data => write({ type, data } as Change),
      onDelete:
        record && (() => remove(what, 'This can’t be undone.', { type, data: record } as Change)),
      refusal: useRefusal(type, id),
      missing,
    },
  };
}
