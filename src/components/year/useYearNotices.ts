import { hasRoom } from '../../utils/drafts/mix/editMix';
import { genericWithId } from '../../utils/lawn/calculator/generics';
import type { Row } from '../../utils/lawn/mix/rows';
import { lockedRowsIn } from '../../utils/lawn/year/feeds';
import { addBuiltIn } from '../../utils/store/calculator/mix';
import { useAppDispatch } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { openMyYear } from '../../utils/store/year/myYear';
import { gapsOf, type LiveYear } from '../../utils/store/year/plan';
import type { Worded } from '../calculator/Notices';
import { GOAL_NAMES } from './feedWords';
import { gapWords, goalCaution, UNUSED } from './planWords';

/** What the user should know before following a plan, each with its remedy. */
export function useYearNotices(year: LiveYear): Worded[] {
  const format = useFormat();
  const dispatch = useAppDispatch();
  const caution = goalCaution(year, format);
  const add = ({ id, name }: Row): NonNullable<Worded['actions']>[number] => ({
    label: `Add ${name}`,
    onPress() {
      if (year.isMine) {
        dispatch(openMyYear());
      }
      dispatch(addBuiltIn(genericWithId(id)!));
    },
  });
  return [
    ...(caution ? [{ tone: 'caution', flag: 'Check the goals', text: caution } as const] : []),
    ...gapsOf(year).map((gap): Worded => ({
      tone: gap.why === 'tooLittle' ? 'water' : 'caution',
      flag: `Short of the ${GOAL_NAMES[gap.target]} goal`,
      text: gapWords(gap, format),
      actions:
        gap.why === 'products' && hasRoom(year.source.draft) ? [add(gap.builtIn)] : undefined,
    })),
    ...lockedRowsIn(year.plan.feeds).map((row): Worded => ({
      tone: 'water',
      flag: '',
      text: `${row.name} keeps its own rate. Unlock its row to let the plan choose one.`,
    })),
    ...year.plan.unused
      .filter(({ why }) => why !== 'notNeeded')
      .map(({ row, why }): Worded => ({
        tone: 'water',
        flag: '',
        text: `${row.name} is left out. ${UNUSED[why]}`,
      })),
  ];
}
