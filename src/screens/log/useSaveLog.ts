import { useConfirm } from '../../components/ui/Confirm';
import { useToast } from '../../components/ui/Toast';
import type { LogDraft } from '../../types/logDraft';
import { yearOf } from '../../utils/base/dates';
import { logChanges } from '../../utils/drafts/log/logChanges';
import { logQuestions } from '../../utils/drafts/log/logQuestions';
import type { LogContext, LogValues } from '../../utils/drafts/log/logValues';
import { readLog } from '../../utils/drafts/log/readLog';
import { firstOpenYear } from '../../utils/lawn/seasons';
import { useAppDispatch } from '../../utils/store/hooks';
import { draftLogged } from '../../utils/store/log/logDraft';
import { useFormat } from '../../utils/store/records/profile';
import { useWrite } from '../../utils/store/records/write';
import { questionWords } from './logFormWords';

/** Asks about anything doubtful, and then saves. Resolves to whether it did. */
export function useSaveLog(
  context: LogContext,
  draft?: LogDraft,
): (values: LogValues) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const write = useWrite();
  const confirm = useConfirm();
  const toast = useToast();

  return async values => {
    const reading = readLog(values, context);
    const questions = logQuestions(reading, context, draft);
    if (
      questions.length > 0 &&
      !(await confirm({ ...questionWords(questions, format), confirm: 'Log anyway' }))
    ) {
      return false;
    }
    const { changes, identified } = logChanges(reading, context, new Date().toISOString());
    await write(...changes);
    if (draft) {
      dispatch(draftLogged(identified));
    }
    const done = values.rows[0]!.saved ? 'Saved.' : 'Logged.';
    const [year, thisYear] = [values.date, context.today].map(day =>
      firstOpenYear(yearOf(day), context.closed),
    );
    // History opens on this season, where another's entry would seem to be missing.
    toast(year === thisYear ? done : `${done} It’s in the ${year} season.`);
    return true;
  };
}
