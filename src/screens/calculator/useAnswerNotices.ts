import type { Worded } from '../../components/calculator/Notices';
import { useLawnNotices } from '../../components/calculator/useLawnNotices';
import { packageOf } from '../../components/product/measureWords';
import {
  selectForm,
  selectSingleLog,
  useCalculation,
} from '../../utils/store/calculator/calculation';
import { selectOpened, shownSingles } from '../../utils/store/calculator/worksheets';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { answerNotices } from './answerWords';

export function useAnswerNotices(): Worded[] {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { draft, outcome, question } = useCalculation();
  const reopened = useAppSelector(state => {
    const opened = selectOpened(state, selectForm(state));
    return opened?.source === 'log' && !opened.touched;
  });
  const lawnNotices = useLawnNotices(useAppSelector(selectSingleLog));
  if (outcome.kind === 'blocked') {
    return [];
  }
  const takeBagRate = {
    label: `Use the ${packageOf(draft)}’s rate`,
    onPress: () => dispatch(shownSingles[draft.form].update(old => ({ ...old, start: 'covers' }))),
  };
  const applied = reopened || question.start.by === 'amount';
  const notices = answerNotices(outcome, draft, applied, format).map((notice, index) =>
    outcome.warnings[index]?.kind === 'bagRateUnused'
      ? { ...notice, actions: [takeBagRate] }
      : notice,
  );
  return [...notices, ...lawnNotices];
}
