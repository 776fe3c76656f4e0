import { createSelector } from '@reduxjs/toolkit';
import { modeSchema, type Mode, type Opened, type Worksheet } from '../../../types/calculatorDraft';
import { keyed } from '../../../types/keyed';
import { formSchema } from '../../../types/records/product';
import { readArea } from '../../drafts/area';
import { mixFollowing } from '../../drafts/mix/readRows';
import { blankSingle } from '../../drafts/single/editSingle';
import { following, type Library } from '../../product/library';
import type { Persisted } from '../persisted';
import { selectActiveZones } from '../records/productsAndZones';
import { selectDeleted, selectRecords } from '../records/selectors';
import type { AppState } from '../store';
import {
  persistedArea,
  persistedMix,
  persistedOpened,
  persistedSingles,
  persistedSprayer,
} from './drafts';

export function modeOf({ draft }: Pick<Worksheet, 'draft'>): Mode {
  return 'rows' in draft ? 'combined' : draft.form;
}

/** What stands in front of the user's own work in this mode, if anything. */
export function selectOpened(state: AppState, mode: Mode): Opened | undefined {
  return persistedOpened
    .select(state)
    .filter(opened => modeOf(opened) === mode)
    .at(-1);
}

/** One part of what a mode shows. While something is opened there, reads and edits go to its copy. */
function shown<Value>(mode: Mode, part: keyof Worksheet, own: Persisted<Value>): Persisted<Value> {
  const select = (state: AppState): Value =>
    (selectOpened(state, mode)?.[part] as Value | undefined) ?? own.select(state);
  return {
    select,
    update: change => (dispatch, getState) => {
      const front = selectOpened(getState(), mode);
      const edited = front && { ...front, [part]: change(select(getState())), touched: true };
      dispatch(
        edited
          ? persistedOpened.update(all => all.map(one => (one === front ? edited : one)))
          : own.update(change),
      );
    },
  };
}

export const selectLibrary = createSelector(
  [(state: AppState) => selectRecords(state, 'product'), state => selectDeleted(state, 'product')],
  (live, deleted): Library =>
    new Map(
      [...deleted, ...live].map((product, index) => [
        product.id,
        { product, deleted: index < deleted.length },
      ]),
    ),
);

/** A draft whose picked products are always read, and edited, as the library now has them. */
function withLibrary<Draft>(
  saved: Persisted<Draft>,
  follow: (draft: Draft, library: Library) => Draft,
): Persisted<Draft> {
  const select = createSelector([saved.select, selectLibrary], follow, {
    devModeChecks: { identityFunctionCheck: 'never' },
  });
  return {
    select,
    update: change => (dispatch, getState) =>
      dispatch(saved.update(() => change(select(getState())))),
  };
}

export const shownSingles = keyed(formSchema.options, form =>
  withLibrary(shown(form, 'draft', persistedSingles[form]), (draft, library) => {
    const current = following(draft, library);
    // A product that the library has since made a liquid can't stay among the granules.
    return current.form === form ? current : { ...blankSingle(form), targets: draft.targets };
  }),
);
export const shownMix = withLibrary(shown('combined', 'draft', persistedMix), mixFollowing);
export const shownAreas = keyed(modeSchema.options, mode => shown(mode, 'area', persistedArea));
export const shownSprayers = keyed(modeSchema.options, mode =>
  shown(mode, 'sprayer', persistedSprayer),
);

export const selectArea = createSelector(
  [(state: AppState, mode: Mode) => shownAreas[mode].select(state), selectActiveZones],
  readArea,
);
