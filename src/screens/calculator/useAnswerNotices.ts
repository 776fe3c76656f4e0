import type { Worded } from '../../components/calculator/Notices';
import { packageOf } from '../../components/product/measureWords';
import { selectForm, useCalculation } from '../../utils/store/calculator/calculation';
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
  if (outcome.kind === 'blocked') {
    return [];
  }
  const takeBagRate = {
    label: `Use the ${packageOf(draft)}’s rate`,
    onPress: () => dispatch(shownSingles[draft.form].update(old => ({ ...old, start: 'covers' }))),
  };
  return answerNotices(outcome, draft, reopened || question.start.by === 'amount', format).map(
    (notice, index) =>
      outcome.warnings[index]?.kind === 'bagRateUnused'
        ? { ...notice, actions: [takeBagRate] }
        : notice,
  );
}
