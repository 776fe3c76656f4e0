import React, {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useAttempt, useToast } from '../../components/ui/Toast';
import { useAppDispatch } from '../../utils/store/hooks';
import { editEntries, type EntryEdit } from '../../utils/store/weather/watering';

/** Long enough for a double tap to end. */
const SETTLE_MS = 700;

interface WateringEntries {
  /** Saves the edit and says so, with an Undo. It rejects with a message fit to show. */
  save(edit: EntryEdit, done: string): Promise<void>;
  /** The same for a single tap, which has no form to show a failure in. */
  edit(edit: EntryEdit, done: string): void;
  /** An edit has just moved the plan on, so a second tap would land on some other step's button. */
  settling: boolean;
}

const EntriesContext = createContext<WateringEntries | null>(null);

export function WateringEntriesProvider({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const [unsettled, setUnsettled] = useState(0);
  const save: WateringEntries['save'] = async (change, done) => {
    setUnsettled(count => count + 1);
    const undo = await dispatch(editEntries(change)).finally(() =>
      setTimeout(() => setUnsettled(count => count - 1), SETTLE_MS),
    );
    toast(done, { label: 'Undo', onPress: () => attempt(() => dispatch(editEntries(undo))) });
  };
  const edit: WateringEntries['edit'] = (change, done) => attempt(() => save(change, done));
  return (
    <EntriesContext value={{ save, edit, settling: unsettled > 0 }}>{children}</EntriesContext>
  );
}

export function useWateringEntries(): WateringEntries {
  return useContext(EntriesContext)!;
}
