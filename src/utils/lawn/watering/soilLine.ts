import { WEEK } from './calendar';
import type { ZonePlan } from './planZone';

/** Both run from 0 to 1: across the chart's days, and from empty to full. */
export interface SoilPoint {
  across: number;
  level: number;
}

/** The share of a day that has gone by when the morning's watering is in. */
const WATERED_AT = 0.3;

/** The soil's level as a line, parted at the present moment. */
export function soilLine({ chart, soil, days: steps }: ZonePlan): {
  past: SoilPoint[];
  now: SoilPoint;
  ahead: SoilPoint[];
} {
  const today = WEEK - 1;
  const point = (days: number, level: number): SoilPoint => ({
    across: days / chart.length,
    level,
  });
  const days = chart.map(({ levels }, day) => [
    ...(levels.afterWatering > levels.atMidnight
      ? [point(day + WATERED_AT, levels.afterWatering)]
      : []),
    point(day + 1, levels.atEnd),
  ]);
  const { afterWatering, atEnd } = chart[today]!.levels;
  return {
    past: [point(0, chart[0]!.levels.atMidnight), ...days.slice(0, today).flat()],
    now: point(today + WATERED_AT, soil.level),
    ahead: [
      ...(steps[0]!.inches > 0 ? [point(today + 2 * WATERED_AT, afterWatering)] : []),
      point(today + 1, atEnd),
      ...days.slice(today + 1).flat(),
    ],
  };
}
