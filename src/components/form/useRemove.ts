import type { RecordChange } from '../../types/records';
import { useWrite } from '../../utils/store/records/write';
import { useConfirm } from '../ui/Confirm';

/** Asks, and then deletes the records. Resolves to whether it did. */
export function useRemove(): (
  what: string,
  text: string,
  ...records: RecordChange[]
) => Promise<boolean> {
  const confirm = useConfirm();
  const write = useWrite();
  return async (what, text, ...records) => {
    const yes = await confirm({
      title: `Delete ${what}?`,
      text,
      confirm: 'Delete',
      destructive: true,
    });
    if (yes) {
      await write(...records.map(record => ({ ...record, deleted: true })));
    }
    return yes;
  };
}

/** A product or zone that records refer to is archived instead, so that they keep its name. */
export function useRemoveOrArchive(): (
  record: RecordChange & { type: 'product' | 'zone' },
  used: boolean,
) => Promise<boolean> {
  const confirm = useConfirm();
  const write = useWrite();
  const remove = useRemove();
  return async (record, used) => {
    const { name } = record.data;
    if (!used) {
      return remove(name, 'No records use it.', record);
    }
    const text = `Your records use ${name}, so it can’t be deleted. Archiving hides it from pickers and ends its reminders.`;
    const yes = await confirm({ title: 'Archive it instead?', text, confirm: 'Archive' });
    if (yes) {
      await write({ ...record, data: { ...record.data, archived: true } } as RecordChange);
    }
    return yes;
  };
}
