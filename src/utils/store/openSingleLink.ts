import type { LinkParams } from '../../types/routes/calculator';
import { singleFromLink } from '../services/calculator/singleLink';
import { keptMode, keptSingles, setPlace } from './calculator';
import type { AppThunk } from './store';

export function openSingleLink(params: LinkParams): AppThunk<void> {
  return dispatch => {
    const { draft, place } = singleFromLink(params);
    dispatch(keptSingles[draft.form].update(() => draft));
    dispatch(keptMode.update(() => draft.form));
    dispatch(setPlace(place));
  };
}
