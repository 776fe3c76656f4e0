import type { Job } from '../../types/job';
import type { Day } from '../../types/records/fields';
import type { Planting, Zone } from '../../types/records/zone';
import { formatDay } from '../../utils/base/dates';
import type { NewGrassPace, NewGrassStage } from '../../utils/lawn/watering/newGrass';
import {
  newGrassRisks,
  type NewGrassRisk,
  type WeedControl,
} from '../../utils/lawn/watering/newGrassRisks';
import type { Worded } from '../calculator/Notices';
import { JOB_NAMES } from './sprayWords';

const HARMS: Record<WeedControl, Record<Planting['kind'], string>> = {
  preEmergent: { seed: 'stops grass seed too', sod: 'can keep sod from rooting' },
  weedKiller: { seed: 'can kill seedlings', sod: 'can harm new sod' },
};
const LABEL_WINS = 'unless its label says otherwise';

const shortDay = (date: Day): string => formatDay(date, 'MMM D');

/** "Seeded Sep 3" */
export function plantingWord({ kind, date }: Planting): string {
  return `${kind === 'seed' ? 'Seeded' : 'Sodded'} ${shortDay(date)}`;
}

function riskOfTreating(risk: NewGrassRisk, zoneName: string): string {
  const { control, planting, first, safeFrom } = risk;
  const advice =
    first === 'planting'
      ? `Skip it there until ${shortDay(safeFrom)}, and until it has been mowed three times`
      : `Skip it there, or put off planting until ${shortDay(safeFrom)}`;
  return `${zoneName} has new ${planting.kind} as of ${shortDay(planting.date)}, and ${JOB_NAMES[control]} ${HARMS[control][planting.kind]}. ${advice}, ${LABEL_WINS}.`;
}

/** For someone about to put weed control down. With no `zoneIds`, every zone with new grass is named. */
export function newGrassNotices(
  zones: readonly Zone[],
  zoneIds: readonly string[],
  jobs: readonly Job[],
  date: Day,
): Worded[] {
  return zones
    .filter(({ id }) => zoneIds.length === 0 || zoneIds.includes(id))
    .flatMap(({ name, planting }) =>
      newGrassRisks(planting, jobs, date).map(risk => ({
        tone: 'danger',
        flag: `This can harm new ${risk.planting.kind}`,
        text: riskOfTreating(risk, name),
      })),
    );
}

/** For someone planting where it is already down. */
export function riskOfPlanting({ control, appliedOn, planting, safeFrom }: NewGrassRisk): string {
  return `You logged ${JOB_NAMES[control]} here on ${shortDay(appliedOn)}, and it ${HARMS[control][planting.kind]}. Plant after ${shortDay(safeFrom)}, ${LABEL_WINS}.`;
}

const PACES: Record<NewGrassPace, string> = {
  keepMoist: 'Keep the top inch moist with short runs, the last by mid-afternoon,',
  daily: 'The roots are still short, so water once a day',
  everyOtherDay: 'To send the roots down, water every other day',
};

export function stageAdvice({ pace, through }: NewGrassStage): string {
  return `${PACES[pace]} through ${shortDay(through)}.`;
}
