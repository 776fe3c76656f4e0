import React, { type ReactElement } from 'react';
import type { Job } from '../../types/job';
import type { Day } from '../../types/records/fields';
import { newGrassRisks } from '../../utils/lawn/watering/newGrassRisks';
import { useActiveZones } from '../../utils/store/records/productsAndZones';
import { Notice } from '../ui/Notice';
import { riskOfTreating } from './newGrassWords';

interface Props {
  /** With none, as when an area is typed, every zone with new grass is named. */
  zoneIds: readonly string[];
  jobs: readonly Job[];
  date: Day;
}

/** Warns where a weed killer or a pre-emergent on that day could harm new seed or sod. */
export function NewGrassNotice({ zoneIds, jobs, date }: Props): ReactElement[] {
  return useActiveZones()
    .filter(({ id }) => zoneIds.length === 0 || zoneIds.includes(id))
    .flatMap(({ id, name, planting }) =>
      newGrassRisks(planting, jobs, date).map(risk => (
        <Notice key={`${id}.${risk.control}`} tone="danger" text={riskOfTreating(risk, name)} />
      )),
    );
}
