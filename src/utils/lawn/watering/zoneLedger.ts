import type { WateringOf } from '../../../types/records/watering';
import type { Zone } from '../../../types/records/zone';
import { grassNamed } from '../grasses';
import { sum } from '../../base/numbers';
import { hundredths } from '../weather/readings';
import { unusualUseOf, type WaterLedger, type UnusualUse } from './methods';
import { TODAY, WEEK, type Outlook } from './outlook';
import { depthOfRun } from './runTime';
import { heldDays, rainAfter, WATER_IN_DAYS, type Treatment } from './treatments';

/** Cool-season grass, the thirstier kind. */
const DEFAULT_CROP_COEFFICIENT = 0.8;

export type PlanZone = Pick<Zone, 'id' | 'name' | 'grassType' | 'soil' | 'timer'>;

export interface ZoneFacts {
  zone: PlanZone;
  rateInPerHr: number | null;
  entries: readonly WateringOf<'watered' | 'timerRun'>[];
  treatments: readonly Treatment[];
}

/** One zone's water, day by day, which the plan adds to as it goes. */
export class ZoneLedger implements WaterLedger {
  readonly days: Outlook['days'];
  readonly cropCoefficient: number;
  readonly wateredIn: number[];
  /** The depth of one timer run. Null without a timer, or a test to say what it puts down. */
  readonly timerRunIn: number | null;
  readonly unusualUse: UnusualUse | undefined;
  private readonly assumedIn: number[];
  private readonly held: Set<number>;
  private readonly toWaterIn: (Treatment & { rainIn: number })[];

  constructor(
    readonly outlook: Outlook,
    readonly facts: ZoneFacts,
  ) {
    const { zone, rateInPerHr, entries, treatments } = facts;
    this.days = outlook.days;
    this.cropCoefficient = grassNamed(zone.grassType)?.cropCoefficient ?? DEFAULT_CROP_COEFFICIENT;
    this.timerRunIn =
      zone.timer && rateInPerHr ? depthOfRun(zone.timer.minutes, rateInPerHr) : null;
    this.unusualUse = unusualUseOf(this);
    this.held = heldDays(treatments);
    this.assumedIn = this.days.map((_, day) =>
      this.hasPassed(day) && this.isTimerDay(day) && !this.timerChange(day)
        ? (this.timerRunIn ?? 0)
        : 0,
    );
    this.wateredIn = this.days.map(({ date }, day) =>
      sum([this.assumedIn[day]!, ...entries.map(one => (one.date === date ? one.inches : 0))]),
    );
    this.toWaterIn = treatments
      .filter(({ aftercare }) => aftercare === 'waterIn')
      .filter(({ day }) => day + WATER_IN_DAYS >= TODAY && day < TODAY + WEEK)
      .map(treatment => ({ ...treatment, rainIn: rainAfter(outlook, treatment) }));
  }

  /** Its morning has gone by. */
  hasPassed(day: number): boolean {
    return day < TODAY || (day === TODAY && this.outlook.morningOver);
  }

  isHeld(day: number): boolean {
    return this.held.has(day);
  }

  isTimerDay(day: number): boolean {
    return this.facts.zone.timer?.weekdays.includes(this.days[day]!.weekday) ?? false;
  }

  /** What the user said of the timer's run on that day. */
  timerChange(day: number): { inches: number } | undefined {
    const { date } = this.days[day]!;
    return this.facts.entries.find(entry => entry.kind === 'timerRun' && entry.date === date);
  }

  canWater(day: number): boolean {
    return this.days[day]!.allowed && !this.isHeld(day);
  }

  /** A day that the plan can use: for a zone with a timer, only the timer's own. */
  isOpen(day: number): boolean {
    return this.canWater(day) && (!this.facts.zone.timer || this.isTimerDay(day));
  }

  /** Days from `day` to the next open one, or a week if none comes sooner. */
  gapAfter(day: number): number {
    let gap = 1;
    while (gap < WEEK && !this.isOpen(day + gap)) {
      gap += 1;
    }
    return gap;
  }

  /** Each water-in product, with the water that reaches it in time. */
  waterIns(): { day: number; receivedIn: number }[] {
    return this.toWaterIn.map(({ day, rainIn }) => {
      const watered = sum(this.wateredIn.slice(day, day + WATER_IN_DAYS + 1));
      // That morning's timer ran before it went down, as did any watering before a keep-dry mix.
      const tooEarly = this.isHeld(day) ? this.wateredIn[day]! : this.assumedIn[day]!;
      return { day, receivedIn: hundredths(rainIn + watered - tooEarly) };
    });
  }
}
