import React, { type ReactElement } from 'react';
import type { Job } from '../../types/job';
import type { Day } from '../../types/records/fields';
import { useActiveZones } from '../../utils/store/records/productsAndZones';
import { Notices } from '../calculator/Notices';
import { newGrassNotices } from './newGrassWords';

interface Props {
  zoneIds: readonly string[];
  jobs: readonly Job[];
  date: Day;
}

/** Warns where a weed killer or a pre-emergent on that day could harm new seed or sod. */
export function NewGrassNotice({ zoneIds, jobs, date }: Props): ReactElement {
  return <Notices notices={newGrassNotices(useActiveZones(), zoneIds, jobs, date)} />;
}
