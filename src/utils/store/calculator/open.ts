import type { Mode, Opened, Worksheet } from '../../../types/calculatorDraft';
import type { Application } from '../../../types/records/application';
import { readArea } from '../../drafts/area';
import { worksheetOfLogs } from '../../drafts/fromLog';
import { BLANK_MIX } from '../../drafts/mix/editMix';
import type { Persisted } from '../persisted';
import { selectActiveZones } from '../records/productsAndZones';
import type { AppState, AppThunk } from '../store';
import {
  BLANK_SINGLES,
  persistedArea,
  persistedMix,
  persistedMode,
  persistedOpened,
  persistedSingles,
  persistedSprayer,
} from './drafts';
import { modeOf, selectLibrary, selectOpened } from './worksheets';

/** A user who keeps editing links has this many to go back through. */
const MOST_OPENED = 8;

const selectOwn = (state: AppState): Omit<Worksheet, 'draft'> => ({
  area: persistedArea.select(state),
  sprayer: persistedSprayer.select(state),
});

/** Shows a calculation in front of the user's own. Returns the mode that holds it. */
export function openWorksheet(
  source: Opened['source'],
  given: Pick<Worksheet, 'draft'> & Partial<Worksheet>,
): AppThunk<Mode> {
  return (dispatch, getState) => {
    const worksheet = { ...selectOwn(getState()), ...given };
    const all = persistedOpened.select(getState());
    // A feed leaves the year that it came from behind it, edited or not.
    const kept = all.filter(one => one.touched || (source === 'feed' && one.source !== 'feed'));
    const backTo = all.find(one => !kept.includes(one))?.backTo ?? persistedMode.select(getState());
    dispatch(
      persistedOpened.update(() =>
        [...kept, { ...worksheet, source, backTo, touched: false }].slice(-MOST_OPENED),
      ),
    );
    dispatch(persistedMode.update(() => modeOf(worksheet)));
    return modeOf(worksheet);
  };
}

/** Throws a BadLink, and changes nothing, if the link can't be read. */
export function openLink(
  read: (own: Omit<Worksheet, 'draft'>) => Worksheet,
  source: Opened['source'] = 'link',
): AppThunk<Mode> {
  return (dispatch, getState) => dispatch(openWorksheet(source, read(selectOwn(getState()))));
}

export function openApplications(logs: readonly Application[]): AppThunk<Mode> {
  return (dispatch, getState) =>
    dispatch(
      openWorksheet(
        'log',
        worksheetOfLogs(logs, selectLibrary(getState()), selectActiveZones(getState())),
      ),
    );
}

/** Returns the mode that was showing before it. */
export function closeOpened(mode: Mode): AppThunk<Mode> {
  return (dispatch, getState) => {
    const opened = selectOpened(getState(), mode);
    dispatch(persistedOpened.update(all => all.filter(one => one !== opened)));
    return opened?.backTo ?? mode;
  };
}

/** Replaces the user's own draft, and closes what stood in front of it. Returns the way to undo that. */
function replaceOwn(draft: Worksheet['draft']): AppThunk<() => void> {
  return (dispatch, getState) => {
    const mode = modeOf({ draft });
    const own = (mode === 'combined' ? persistedMix : persistedSingles[mode]) as Persisted<
      Worksheet['draft']
    >;
    const [oldDraft, oldOpened] = [own.select(getState()), persistedOpened.select(getState())];
    dispatch(own.update(() => draft));
    dispatch(persistedOpened.update(all => all.filter(one => modeOf(one) !== mode)));
    return () => {
      dispatch(own.update(() => oldDraft));
      dispatch(persistedOpened.update(() => oldOpened));
    };
  };
}

/** Its products become the user's own, for their own lawn and sprayer. Returns the way to undo that. */
export function adoptOpened(mode: Mode): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { draft, area } = selectOpened(getState(), mode)!;
    if (readArea(persistedArea.select(getState()), selectActiveZones(getState())).sqFt === null) {
      dispatch(persistedArea.update(() => area));
    }
    return dispatch(replaceOwn(draft));
  };
}

/** Returns the way to undo it, or null where there was nothing to clear, as on a double tap. */
export function startOver(mode: Mode): AppThunk<(() => void) | null> {
  return (dispatch, getState) => {
    const [own, blank] =
      mode === 'combined'
        ? [persistedMix, BLANK_MIX]
        : [persistedSingles[mode], BLANK_SINGLES[mode]];
    const clear = own.select(getState()) === blank && !selectOpened(getState(), mode);
    return clear ? null : dispatch(replaceOwn(blank));
  };
}
