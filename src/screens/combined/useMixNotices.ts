import type { Worded } from '../../components/calculator/Notices';
import { useLawnNotices } from '../../components/calculator/useLawnNotices';
import { isOverdose, overdoseNotice } from '../../components/calculator/warningWords';
import { hasRoom, withRates } from '../../utils/drafts/mix/editMix';
import { STRAIGHTS } from '../../utils/lawn/calculator/generics';
import { scaledToLimits } from '../../utils/lawn/mix/overLimit';
import { addBuiltIn, selectMixLog, useMix } from '../../utils/store/calculator/mix';
import { shownMix } from '../../utils/store/calculator/worksheets';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { mixNotices, overLimitNotice, passedGoalNotice, shortNotice } from './mixWords';

/** Every warning about the mix as it stands, with the taps that fix them. */
export function useMixNotices(): Worded[] {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { draft, totals, solution } = useMix();
  const lawnNotices = useLawnNotices(useAppSelector(selectMixLog));
  if (totals.dosed.length === 0) {
    return [];
  }
  const applied = draft.rows.every(row => row.logged);
  const overdosed =
    totals.overLimits.length > 0 || totals.warnings.some(({ warning }) => isOverdose(warning));
  const scaleDown = {
    label: 'Scale down to the limit',
    onPress: () => dispatch(shownMix.update(mix => withRates(mix, scaledToLimits(totals.dosed)))),
  };
  const scalable = !applied && totals.overLimits.find(over => over.scale !== null);
  return [
    ...totals.overLimits.map(over => ({
      ...overLimitNotice(over, format),
      actions: over === scalable ? [scaleDown] : undefined,
    })),
    ...(applied && overdosed ? [overdoseNotice(draft.rows, totals.overLimits)] : []),
    ...(solution?.passedByFixed ?? []).map(passedGoalNotice),
    ...(solution?.short ?? []).map(short => {
      const straight = STRAIGHTS[short.target];
      const add = {
        label: `Add ${straight.name.toLowerCase()}`,
        onPress: () => dispatch(addBuiltIn(straight)),
      };
      return { ...shortNotice(short, format), actions: hasRoom(draft) ? [add] : undefined };
    }),
    ...mixNotices(totals, format),
    ...lawnNotices,
  ];
}
