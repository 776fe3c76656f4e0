import type { Soil, Zone } from '../../../types/records/zone';
import { grassNamed } from '../grasses';
import { clamp } from '../weather/readings';
import { WEEK } from './calendar';
import { laterRainOn, type OutlookDay } from './outlook';
import { WEEKLY_TARGET_IN } from './weeklySum';

/** The water that ten inches of roots can draw on (Minnesota Extension; NRCS for clay). */
const HOLDS_IN: Record<Soil, number> = { sand: 0.8, sandyLoam: 1.25, loam: 1.5, clay: 1.7 };

/** Grass suffers once this share of the soil's water is gone. */
export const DRY_SHARE = 0.5;
/** Watering is due sooner, since the rain, the grass's use and the soil are all estimates. */
const DUE_SHARE = 0.4;

/** Cool-season grass, the thirstier kind. */
const DEFAULT_CROP_COEFFICIENT = 0.8;

/** How full the soil is, from 0 to 1, at three moments of a day. */
export interface SoilLevels {
  atMidnight: number;
  afterWatering: number;
  atEnd: number;
}

/** FAO-56's balance: the water missing from a zone's roots, carried from each day to the next. */
export class SoilBalance {
  readonly holdsIn: number;
  /** With this much missing, it is time to water. */
  readonly dueIn: number;
  /** Of each day lived so far. Days before the first have none. */
  readonly levels: SoilLevels[] = [];
  private readonly cropCoefficient: number;
  private missingAtMidnightIn = 0;

  /** The soil starts full on `day`. */
  constructor(
    private readonly days: readonly OutlookDay[],
    zone: Pick<Zone, 'soil' | 'grassType'>,
    private day: number,
  ) {
    this.holdsIn = HOLDS_IN[zone.soil ?? 'loam'];
    this.dueIn = this.holdsIn * DUE_SHARE;
    this.cropCoefficient = grassNamed(zone.grassType)?.cropCoefficient ?? DEFAULT_CROP_COEFFICIENT;
  }

  /** ET0 × the crop coefficient. With no ET0 at all, a day takes its share of the week's inch. */
  useOn(day: number): number {
    const { et0In } = this.days[day]!;
    return et0In === null ? WEEKLY_TARGET_IN / WEEK : et0In * this.cropCoefficient;
  }

  /** What is missing on the morning of the next day to be lived, once it has had that water. */
  missingAfter(wateredIn: number): number {
    return Math.max(0, this.missingAtMidnightIn - this.days[this.day]!.earlyRainIn - wateredIn);
  }

  /** Moves on by a day. Water that the soil can't hold is lost. */
  liveDay(wateredIn: number): void {
    const morningIn = this.missingAfter(wateredIn);
    const changeIn = this.useOn(this.day) - laterRainOn(this.days[this.day]!);
    const endIn = clamp(morningIn + changeIn, 0, this.holdsIn);
    const level = (missingIn: number): number => 1 - missingIn / this.holdsIn;
    this.levels[this.day] = {
      atMidnight: level(this.missingAtMidnightIn),
      afterWatering: level(morningIn),
      atEnd: level(endIn),
    };
    this.missingAtMidnightIn = endIn;
    this.day += 1;
  }
}
