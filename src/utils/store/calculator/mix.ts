import { createSelector } from '@reduxjs/toolkit';
import type { AreaDraft, MixDraft, Mode } from '../../../types/calculatorDraft';
import type { Area } from '../../drafts/area';
import {
  BLANK_MIX,
  hasRoom,
  withLock,
  withoutRow,
  withProductAdded,
  withRow,
  withRowAt,
} from '../../drafts/mix/editMix';
import { readMix, type Mix } from '../../drafts/mix/readMix';
import { singleOf } from '../../drafts/single/editSingle';
import { readSprayer } from '../../drafts/sprayer';
import { mixToLog } from '../../drafts/toLog';
import type { Generic } from '../../lawn/calculator/generics';
import { totalsOf, type Totals } from '../../lawn/mix/totals';
import { productFromGeneric } from '../../product/convert';
import { withFigure } from '../../product/editProduct';
import { rateEntry } from '../../product/fieldUnits';
import { entryOf } from '../../units/entries';
import { useAppSelector } from '../hooks';
import type { AppThunk } from '../store';
import { openWorksheet } from './open';
import { selectArea, shownMix, shownSprayers } from './worksheets';

export interface LiveMix extends Mix {
  draft: MixDraft;
  area: Area;
  totals: Totals;
}

const selectTankSprayer = createSelector([shownSprayers.combined.select], sprayer =>
  readSprayer(sprayer, 'tank'),
);

/** Rates don't depend on the area, so typing an area solves nothing again. */
export const selectRates = createSelector(
  [shownMix.select, state => selectTankSprayer(state).carrierGalPer1k],
  readMix,
);

/** Worked out once for each change, however many parts of the screen show it. */
export const selectMix = createSelector(
  [shownMix.select, selectRates, selectTankSprayer, state => selectArea(state, 'combined')],
  (draft, mix, { carrierGalPer1k, tankGal }, area): LiveMix => {
    const totals = totalsOf(mix.rows, { areaSqFt: area.sqFt, carrierGalPer1k }, tankGal);
    // Without its goal, the rates in the fields are not the mix that was asked for.
    const amounts = mix.goalBlocker
      ? { kind: 'blocked' as const, blocker: mix.goalBlocker }
      : totals.amounts;
    return { ...mix, draft, area, totals: { ...totals, amounts } };
  },
);

export function useMix(): LiveMix {
  return useAppSelector(selectMix);
}

/** What "Log this" would log. Null while there are no amounts. */
export const selectMixLog = createSelector([selectMix], ({ draft, totals, area }) =>
  totals.amounts.kind === 'blocked'
    ? null
    : mixToLog(draft, totals.amounts, totals.incomplete, area.zones),
);

export function lockRow(id: string, locked: boolean): AppThunk<void> {
  return (dispatch, getState) => {
    const { rate } = selectRates(getState()).rows.find(row => row.id === id)!;
    dispatch(shownMix.update(mix => withRow(mix, id, row => withLock(row, locked, rate))));
  };
}

/** Returns the way to put the row back, which says whether the mix still had room for it. */
export function removeRow(id: string): AppThunk<() => boolean> {
  return (dispatch, getState) => {
    const { rows } = shownMix.select(getState());
    const index = rows.findIndex(row => row.id === id);
    dispatch(shownMix.update(mix => withoutRow(mix, id)));
    return () => {
      const fits = hasRoom(shownMix.select(getState()));
      dispatch(shownMix.update(mix => withRowAt(mix, rows[index]!, index)));
      return fits;
    };
  };
}

export function addBuiltIn(generic: Generic): AppThunk<void> {
  return shownMix.update(mix => withProductAdded(mix, productFromGeneric(generic, 'granular')));
}

/** Opens some of a year's products at one feed's rates. Returns the mode that holds them. */
export function openFeed(
  { draft, area }: { draft: MixDraft; area: AreaDraft },
  rates: readonly { rowId: string; per1k: number }[],
): AppThunk<Mode> {
  const rows = rates.map(({ rowId, per1k }) => {
    const row = draft.rows.find(({ id }) => id === rowId)!;
    // The plan sets this rate, so what the bag says it covers is nothing to disagree with.
    const planned = withFigure(
      withFigure(row, 'rate', rateEntry(row, per1k)),
      'covers',
      entryOf(null, 'sqft'),
    );
    return { ...planned, locked: null, steps: [] };
  });
  const feed = rows.length === 1 ? singleOf(rows[0]!) : { ...BLANK_MIX, rows };
  return openWorksheet('feed', { draft: feed, area });
}
