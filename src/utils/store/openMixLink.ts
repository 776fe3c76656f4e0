import type { LinkParams } from '../../types/routes/calculator';
import { mixFromLink } from '../services/calculator/mixLink';
import { keptMix, setPlace } from './calculator';
import type { AppThunk } from './store';

export function openMixLink(params: LinkParams): AppThunk<void> {
  return dispatch => {
    const { draft, place } = mixFromLink(params);
    dispatch(keptMix.update(() => draft));
    dispatch(setPlace(place));
  };
}
