import type { Day } from '../../types/records/fields';
import { groupBy } from '../../utils/base/lists';
import { capital } from '../../utils/base/text';
import { isPoor, type JudgedSpray } from '../../utils/lawn/spray/plannedSprays';
import { newGrassStage } from '../../utils/lawn/watering/newGrass';
import { allSteps } from '../../utils/lawn/watering/nextSteps';
import type { WateringPlan } from '../../utils/lawn/watering/planWatering';
import type { ZonePlan } from '../../utils/lawn/watering/planZone';
import type { Pause } from '../../utils/lawn/watering/step';
import { WATER_IN_LEAST_IN, type WaterInReport } from '../../utils/lawn/watering/waterIn';
import type { Format } from '../../utils/units/format';
import { JOB_NAMES, jobsWord, verdictSentences } from './sprayWords';
import { dayWord, onDay, timeWord } from './timeWords';
import { instruction, zonesWord } from './wateringWords';

/** News that the answer alone would hide: advice that has changed, or that can't be followed. */
export interface Alert {
  tone: 'water' | 'caution';
  text: string;
}

function waterInAlert(
  { job, appliedOn, dueOn, met, late }: WaterInReport,
  where: string,
  rainFailed: boolean,
  today: Day,
  format: Format,
): Alert[] {
  const product = `${dayWord(appliedOn, today)}’s ${JOB_NAMES[job]}${where}`;
  const depth = format.depthInWords(WATER_IN_LEAST_IN);
  const due = dayWord(dueOn, today);
  if (met?.by === 'rain' && !late) {
    const rain = `${capital(dayWord(met.on, today))}’s forecast rain`;
    const text = `${rain} should water in ${product}. If it doesn’t come, water ${depth} by the end of ${due}.`;
    return [{ tone: 'water', text }];
  }
  const news = [
    ...(rainFailed ? [`The rain that was to water in ${product} fell through.`] : []),
    ...(late && dueOn < today ? [`${capital(product)} is overdue for its ${depth} of water.`] : []),
    ...(late && dueOn >= today
      ? [
          `${capital(product)} needs ${depth} of water by ${due}, and there’s no rain or day that you can water by then.`,
        ]
      : []),
  ];
  const next = met?.by === 'watering' ? [`Water it in ${onDay(met.on, today)}.`] : [];
  return news.length > 0 ? [{ tone: 'caution', text: [...news, ...next].join(' ') }] : [];
}

const UNWATERED: Partial<Record<Pause, string>> = {
  notAllowed: 'Most towns let you water new grass on any day. If yours does, say so in the zone.',
  away: 'Set a timer, or ask a neighbor.',
  held: 'Leave it out of the spray, or water it as soon as the label allows.',
};

function newGrassAlert({ zone, days }: ZonePlan, today: Day): Alert[] {
  const [first] = days.flatMap(day => {
    const advice = day.action === 'none' && UNWATERED[day.why];
    return advice && newGrassStage(zone, day.date) ? [{ date: day.date, advice }] : [];
  });
  if (!first) {
    return [];
  }
  const text = `The new ${zone.planting!.kind} in ${zone.name} dies if it dries out, and you can’t water ${onDay(first.date, today)}. ${first.advice}`;
  return [{ tone: 'caution', text }];
}

/** `leftToRain` holds the water-ins that the user was told to leave to the rain. */
export function wateringAlerts(
  plan: WateringPlan,
  leftToRain: readonly string[],
  format: Format,
): Alert[] {
  const changed = allSteps(plan).filter(({ day }) => day.changed);
  const reports = plan.zones.flatMap(zone => zone.waterIns.map(report => ({ zone, report })));
  const alike = groupBy(
    reports,
    ({ report }) => `${report.key} ${report.met?.by} ${report.met?.on}`,
  );
  return [
    ...[...groupBy(changed, ({ day }) => `${day.date} ${day.action}`).values()].map(
      (steps): Alert => ({
        tone: 'caution',
        text: `The advice has changed since you set the timer. ${instruction(steps, plan, format)}.`,
      }),
    ),
    ...plan.zones.flatMap(zone => newGrassAlert(zone, plan.today)),
    ...[...alike.values()].flatMap(group => {
      const { report } = group[0]!;
      const zones = zonesWord(
        group.map(({ zone }) => zone),
        plan,
      );
      const rainFailed = leftToRain.includes(report.key) && !report.rainWillDo;
      return waterInAlert(report, zones ? ` on ${zones}` : '', rainFailed, plan.today, format);
    }),
  ];
}

export function sprayAlerts(sprays: readonly JudgedSpray[], today: Day, format: Format): Alert[] {
  return sprays.filter(isPoor).map(({ spray, verdict }) => ({
    tone: 'caution',
    text: `Now poor: move the ${jobsWord(spray.jobs)} planned for ${timeWord(spray, today)}. ${verdictSentences(verdict, format).join(' ')}`,
  }));
}
