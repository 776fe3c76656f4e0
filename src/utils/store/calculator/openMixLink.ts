import type { LinkParams } from '../../../types/routes/calculator';
import { mixFromLink } from '../../drafts/mixLink';
import { persistedMix, setPlace } from './drafts';
import type { AppThunk } from '../store';

export function openMixLink(params: LinkParams): AppThunk<void> {
  return dispatch => {
    const { draft, place } = mixFromLink(params);
    dispatch(persistedMix.update(() => draft));
    dispatch(setPlace(place));
  };
}
