import type { Job } from '../../../types/job';
import type { Day } from '../../../types/records/fields';
import { sum } from '../../base/numbers';
import { hundredths } from '../weather/readings';
import { LAST_PLANNED, span, TODAY, WEEK } from './calendar';
import { inchesAfter, inchesIn, type RainHour } from './rain';
import type { Treatment } from './treatments';
import { ZoneWater } from './zoneWater';

export const WATER_IN_DAYS = 3;
export const WATER_IN_LEAST_IN = 0.25;

/** How a product that is still to be watered in will get its water. */
export interface WaterInReport {
  /** The same in every zone and from one day to the next. */
  key: string;
  job: Job;
  appliedOn: Day;
  dueOn: Day;
  /** What completes it, and when. Absent if nothing does in the next two weeks. */
  met?: { by: 'rain' | 'watering'; on: Day };
  late: boolean;
  /** The forecast's rain would do it in time, even with no watering. */
  rainWillDo: boolean;
  /** Enough water came that day, but nobody knows whether it came after the product. */
  orderUnknown: boolean;
}

const saidSince = (loggedAt: string | undefined, saidAt: string | undefined): boolean =>
  saidAt !== undefined && (!loggedAt || Date.parse(saidAt) >= Date.parse(loggedAt));

/** One product's need for water in one zone. Only water that comes after the product counts. */
export class WaterIn {
  readonly dueDay: number;
  /** What it is sure to have had. */
  private readonly hadIn: number;
  private readonly orderUnknown: boolean;
  private readonly likelyRain: readonly RainHour[];

  constructor(
    private readonly water: ZoneWater,
    readonly treatment: Treatment,
  ) {
    const { day, downBy, loggedAt } = treatment;
    const rain = water.outlook.wetHours.filter(hour => hour.day >= day);
    const fallen = rain.filter(hour => hour.fallen);
    const sameDay = water.entriesOn(day, 'watered');
    const total = (entries: typeof sameDay): number => sum(entries.map(({ inches }) => inches));
    const sureIn =
      sum(fallen.map(hour => inchesAfter(hour, downBy))) +
      total(sameDay.filter(({ wateredInAt }) => saidSince(loggedAt, wateredInAt)));
    const laterIn = sum(water.givenIn.slice(day + 1));
    const isDown = downBy <= water.outlook.calendar.now;
    const allIn = isDown ? inchesIn(fallen) + total(sameDay) : sureIn;
    const answer = water
      .entriesOn(day, 'waterOrder')
      .find(({ answeredAt }) => saidSince(loggedAt, answeredAt));

    this.dueDay = day + WATER_IN_DAYS;
    this.hadIn = laterIn + (answer?.cameAfter ? allIn : sureIn);
    this.orderUnknown = !answer && hundredths(laterIn + allIn) >= WATER_IN_LEAST_IN;
    this.likelyRain = rain.filter(hour => !hour.fallen && hour.time > downBy);
  }

  get isDone(): boolean {
    return hundredths(this.hadIn) >= WATER_IN_LEAST_IN;
  }

  /** What is left after the planned water through one day and the likely rain through another. */
  private leftIn(plannedThrough: number, rainThrough: number): number {
    const { day } = this.treatment;
    // On the product's own day, any other step comes at dawn, before it is down.
    const first = this.water.steps[day]?.action === 'waterIn' ? day : day + 1;
    const plannedIn = sum(span(first, plannedThrough).map(one => this.water.plannedIn(one)));
    const rainIn = inchesIn(this.likelyRain.filter(hour => hour.day <= rainThrough));
    return Math.max(0, hundredths(WATER_IN_LEAST_IN - this.hadIn - plannedIn - rainIn));
  }

  /** What it asks of that day. It waits for rain only while it could still be watered in time. */
  owedOn(day: number): number {
    const open = span(day, this.dueDay).filter(later => !this.water.obstacleOn(later));
    return day < this.treatment.day ? 0 : this.leftIn(day - 1, open.at(-1) ?? day);
  }

  /** Once every day is planned. */
  report(): WaterInReport {
    const { day, job } = this.treatment;
    const dateOf = (one: number): Day => this.water.days[one]!.date;
    const metDay = span(day, LAST_PLANNED).find(one => this.leftIn(one, one) === 0);
    return {
      key: `${dateOf(day)}.${job}`,
      job,
      appliedOn: dateOf(day),
      dueOn: dateOf(this.dueDay),
      met:
        metDay === undefined
          ? undefined
          : { by: this.leftIn(0, metDay) === 0 ? 'rain' : 'watering', on: dateOf(metDay) },
      late: (metDay ?? Infinity) > this.dueDay,
      rainWillDo: this.leftIn(0, this.dueDay) === 0,
      orderUnknown: this.orderUnknown,
    };
  }
}

/** The zone's products, put down or planned for this week, that have yet to get their water. */
export function waterInsOf(water: ZoneWater): WaterIn[] {
  return water.facts.treatments
    .filter(({ aftercare, day }) => aftercare === 'waterIn' && day < TODAY + WEEK)
    .sort((a, b) => a.downBy - b.downBy)
    .map(treatment => new WaterIn(water, treatment))
    .filter(({ isDone }) => !isDone);
}
