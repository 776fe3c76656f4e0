import type { SpreaderSetting } from '../../../types/records/spreaderSetting';
import { knownSettings } from '../../lawn/calculator/spreader';
import { selectRecords } from '../records/selectors';
import { writeRecords } from '../records/write';
import type { AppThunk } from '../store';

/** It takes the place of the same product's setting for the same rate. */
export function saveSpreaderSetting(setting: SpreaderSetting): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const all = selectRecords(getState(), 'spreaderSetting');
    const { id } = knownSettings(all, setting, setting.lbPer1k).match ?? setting;
    await dispatch(writeRecords([{ type: 'spreaderSetting', data: { ...setting, id } }]));
  };
}
