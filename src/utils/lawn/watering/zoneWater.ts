import type { Day } from '../../../types/records/fields';
import type { Profile } from '../../../types/records/profile';
import type { Watering, WateringOf } from '../../../types/records/watering';
import type { Zone } from '../../../types/records/zone';
import { sum } from '../../base/numbers';
import { hundredths } from '../weather/readings';
import { isScheduled, span, TODAY, WEEK } from './calendar';
import { newGrassStage } from './newGrass';
import type { Outlook, OutlookDay } from './outlook';
import { depthOfTimerRun } from './runTime';
import { SoilBalance } from './soilBalance';
import type { SprinklerRate } from './sprinklers';
import type { WateringStep } from './step';
import { heldDays, type Treatment } from './treatments';

export type PlanZone = Pick<Zone, 'id' | 'name' | 'grassType'> &
  Partial<Pick<Zone, 'areaSqFt' | 'soil' | 'sprinkler' | 'timer' | 'planting'>>;

export type WateringMethod = NonNullable<Profile['wateringMethod']>;

export interface ZoneFacts {
  zone: PlanZone;
  method: WateringMethod;
  resting: boolean;
  rate: SprinklerRate | null;
  /** The first day of the soil balance. */
  firstDay: number;
  entries: readonly Watering[];
  treatments: readonly Treatment[];
}

/** Why a day can't be watered. A timer still runs while its owner is away. */
export type Obstacle = 'held' | 'freeze' | 'notAllowed' | 'away';

export interface NextChance {
  day: number;
  date: Day;
  /** What the soil loses before the last morning that has no chance to water. */
  lossIn: number;
  /** The weightiest reason for the wait. */
  obstacle?: Obstacle;
}

const OBSTACLES_BY_WEIGHT: readonly Obstacle[] = ['away', 'held', 'freeze', 'notAllowed'];
const LONGEST_WAIT = 2 * WEEK;

/** One zone's water: what it has had, and what the plan adds, one day after another. */
export class ZoneWater {
  readonly days: readonly OutlookDay[];
  readonly soil: SoilBalance;
  /** The depth of one standing run of the timer. */
  readonly timerRunIn: number;
  /** Each day's waterings that have happened, a timer's too. */
  readonly givenIn: readonly number[];
  /** Of the days planned so far. */
  readonly steps: (WateringStep | undefined)[] = [];
  /** What the grass uses in the seven days around today. */
  readonly weeklyUseIn: number;
  private readonly timerDays: readonly boolean[];
  private readonly heldDays: ReadonlySet<number>;

  constructor(
    readonly outlook: Outlook,
    readonly facts: ZoneFacts,
  ) {
    const { zone, rate, firstDay, treatments } = facts;
    const { timer } = zone;
    this.days = outlook.days;
    this.heldDays = heldDays(treatments);
    this.timerDays = this.days.map(({ date }) => timer !== undefined && isScheduled(timer, date));
    this.timerRunIn = timer ? depthOfTimerRun(timer, rate) : 0;
    this.givenIn = this.days.map((_, day) => {
      const timerRan = this.hasPassed(day) && this.timerDays[day];
      const timerIn = timerRan ? (this.confirmedRunIn(day) ?? this.timerRunIn) : 0;
      return timerIn + sum(this.entriesOn(day, 'watered').map(({ inches }) => inches));
    });
    this.soil = new SoilBalance(this.days, zone, firstDay);
    span(firstDay, TODAY - 1).forEach(day => this.soil.liveDay(this.wateredIn(day)));
    this.weeklyUseIn = hundredths(sum(span(TODAY - 3, TODAY + 3).map(day => this.soil.useOn(day))));
  }

  /** Days are planned in order, from today. */
  plan(day: number, step: WateringStep): void {
    this.steps[day] = step;
    this.soil.liveDay(this.wateredIn(day));
  }

  plannedIn(day: number): number {
    return this.steps[day]?.inches ?? 0;
  }

  wateredIn(day: number): number {
    return this.givenIn[day]! + this.plannedIn(day);
  }

  entriesOn<Kind extends Watering['kind']>(day: number, kind: Kind): WateringOf<Kind>[] {
    const { date } = this.days[day]!;
    return this.facts.entries.filter(
      (entry): entry is WateringOf<Kind> => entry.kind === kind && entry.date === date,
    );
  }

  /** Its morning has gone by. */
  hasPassed(day: number): boolean {
    return day < TODAY || (day === TODAY && this.outlook.morningOver);
  }

  timerWillRun(day: number): boolean {
    return this.timerDays[day]! && !this.hasPassed(day);
  }

  /** What the user said that the timer gives that day, in place of its standing run. */
  confirmedRunIn(day: number): number | undefined {
    return this.entriesOn(day, 'timerRun')[0]?.inches;
  }

  obstacleOn(day: number): Obstacle | undefined {
    const { date, allowed, freezing, away } = this.days[day]!;
    const { zone } = this.facts;
    if (this.heldDays.has(day)) {
      return 'held';
    }
    if (freezing) {
      return 'freeze';
    }
    const barred = !allowed && !(zone.planting?.anyDay && newGrassStage(zone, date));
    if (away && !(barred && zone.timer)) {
      return 'away';
    }
    return barred ? 'notAllowed' : undefined;
  }

  /** The next day on which the plan has a say: for a zone with a timer, one of the timer's own. */
  nextChance(after: number): NextChance {
    const obstacles = new Set<Obstacle | undefined>();
    let [day, lostIn, lossIn] = [after + 1, 0, 0];
    for (; day < after + LONGEST_WAIT; day += 1) {
      const obstacle = this.obstacleOn(day);
      if (!obstacle && (!this.facts.zone.timer || this.timerDays[day])) {
        break;
      }
      const unattendedIn = obstacle === 'away' && this.timerDays[day] ? this.timerRunIn : 0;
      lostIn += this.soil.useOn(day - 1) - unattendedIn;
      lossIn = Math.max(lossIn, lostIn);
      obstacles.add(obstacle);
    }
    const obstacle = OBSTACLES_BY_WEIGHT.find(one => obstacles.has(one));
    return { day, date: this.days[day]!.date, lossIn, obstacle };
  }
}
