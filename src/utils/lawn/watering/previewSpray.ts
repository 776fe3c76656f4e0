import type { Day } from '../../../types/records/fields';
import type { Watering, WateringOf } from '../../../types/records/watering';
import type { Weather } from '../../../types/weather';
import { addDays } from '../../base/dates';
import { aftercareOfJob } from '../jobs';
import { planWatering, type LawnRecords } from './planWatering';
import type { WaterInReport } from './waterIn';

export interface SprayPreview {
  dryThrough?: Day;
  /** In the zone where it fares worst. */
  waterIn?: WaterInReport;
}

/** What a spray would ask of the watering, told before it is planned. */
export function previewSpray(
  weather: Weather,
  now: number,
  records: LawnRecords,
  spray: WateringOf<'plannedSpray'>,
  replaces?: Watering,
): SprayPreview {
  const waterings = [...records.waterings.filter(({ id }) => id !== replaces?.id), spray];
  const waterIns = planWatering(weather, now, { ...records, waterings })
    .zones.flatMap(zone => zone.waterIns)
    .filter(({ appliedOn, job }) => appliedOn === spray.date && spray.jobs.includes(job));
  const keepDry = spray.jobs.some(job => aftercareOfJob(job) === 'keepDry');
  return {
    dryThrough: keepDry ? addDays(spray.date, 1) : undefined,
    waterIn: waterIns.find(({ late }) => late) ?? waterIns[0],
  };
}
