import type { LinkParams } from '../../../types/routes/calculator';
import { singleFromLink } from '../../drafts/singleLink';
import { persistedMode, persistedSingles, setPlace } from './drafts';
import type { AppThunk } from '../store';

export function openSingleLink(params: LinkParams): AppThunk<void> {
  return dispatch => {
    const { draft, place } = singleFromLink(params);
    dispatch(persistedSingles[draft.form].update(() => draft));
    dispatch(persistedMode.update(() => draft.form));
    dispatch(setPlace(place));
  };
}
