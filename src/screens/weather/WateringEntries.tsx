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
  /** Saves the edit and says so, with an Undo. Resolves to whether it worked. */
  edit(edit: EntryEdit, done: string): Promise<boolean>;
  /** An edit has just moved the plan on, so a second tap would land on some other step's button. */
  settling: boolean;
}

const EntriesContext = createContext<WateringEntries | null>(null);

export function WateringEntriesProvider({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const [unsettled, setUnsettled] = useState(0);
  const edit: WateringEntries['edit'] = async (change, done) => {
    setUnsettled(count => count + 1);
    const saved = await attempt(async () => {
      const undo = await dispatch(editEntries(change));
      toast(done, { label: 'Undo', onPress: () => attempt(() => dispatch(editEntries(undo))) });
    });
    setTimeout(() => setUnsettled(count => count - 1), SETTLE_MS);
    return saved;
  };
  return <EntriesContext value={{ edit, settling: unsettled > 0 }}>{children}</EntriesContext>;
}

export function useWateringEntries(): WateringEntries {
  return useContext(EntriesContext)!;
}
