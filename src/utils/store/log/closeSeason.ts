import type { Application } from '../../../types/records/application';
import { closing } from '../../lawn/log/closeSeason';
import { writeRecords } from '../records/write';
import type { AppThunk } from '../store';
import { selectCurrentNames, selectSeasons } from './seasons';

/** Closes the season as it stands now, with whatever synced in while the user was asked. Resolves to its logs. */
export function closeSeason(year: number): AppThunk<Promise<readonly Application[]>> {
  return async (dispatch, getState) => {
    const season = selectSeasons(getState(), year).find(one => one.year === year)!;
    if (!season.closed) {
      const closedAt = new Date().toISOString();
      await dispatch(writeRecords(closing(season, selectCurrentNames(getState()), closedAt)));
    }
    return season.logs;
  };
}
