import fc from 'fast-check';
import { applied, at, gauge, later, on, plannedSpray, planWith } from '../../../../test/watering';
import { addDays, daysBetween, weekdayOf } from '../../base/dates';
import { sum } from '../../base/numbers';
import { entriesFor } from './entries';
import { allSteps, canConfirm } from './nextSteps';
import { isTimerStep } from './step';

// Two weeks are lived, morning and evening, beside a plain model of what really happened.

const DAYS = 14;
const WEEKDAYS_ALL = [0, 1, 2, 3, 4, 5, 6];
const [MORNING, LOG_HOUR, EVENING] = [6, 17, 19];

const inches = fc.constantFrom(0, 0, 0, 0, 0.1, 0.3, 1.2);
const rarely = fc.nat(7).map(roll => roll === 7);
const story = fc.record({
  profile: fc.record({
    wateringMethod: fc.constantFrom('weeklyInch', 'followWeather'),
    wateringDays: fc.oneof(fc.constant(WEEKDAYS_ALL), fc.subarray(WEEKDAYS_ALL)),
    wateringDates: fc.constantFrom(undefined, undefined, 'odd', 'even'),
  }),
  zone: fc.record({
    soil: fc.constantFrom('sand', 'loam', 'clay'),
    timer: fc.constantFrom(undefined, { weekdays: [1, 3, 5], minutes: 24 }),
    planting: fc.constantFrom(undefined, undefined, { kind: 'sod', date: on(-15) }),
  }),
  days: fc.array(
    fc.record({
      rainIn: inches,
      forecastIn: inches,
      /** The share of the true rain that the weather service reports afterwards. */
      seen: fc.constantFrom(0, 0.5, 1),
      frost: rarely,
      readsGauge: fc.boolean(),
      logs: fc.constantFrom(null, null, null, null, 'weeds', 'barrier'),
      plansSpray: rarely,
      obeys: fc.boolean(),
    }),
    { minLength: DAYS, maxLength: DAYS },
  ),
});

const DRY = Array.from({ length: DAYS }, (_, offset) => later(offset, MORNING).weather);
const offsetOf = date => daysBetween(on(0), date);

/** Rain comes from 2 to 3 pm, and frost from 7 to 8 am. */
function weatherAt(days, offset, hour) {
  const now = at(offset, hour);
  const hourly = DRY[offset].hourly.map(one => {
    const day = (one.hour === 7 || one.hour === 14) && days[offsetOf(one.date)];
    if (!day) {
      return one;
    }
    return one.hour === 7
      ? { ...one, tempF: day.frost ? 30 : 60 }
      : { ...one, rainProb: 80, rainIn: one.at < now ? day.rainIn * day.seen : day.forecastIn };
  });
  return { now, weather: { ...DRY[offset], hourly, fetchedAt: new Date(now).toISOString() } };
}

class Lawn {
  entries = new Map();
  applications = [];
  held = new Set();
  /** The water that each pre-emergent has really had, by the day it went down. */
  wateredIn = new Map();
  gauge = { since: 0, holdsIn: 0, readIn: 0 };

  constructor(given) {
    Object.assign(this, given);
  }

  save(entries) {
    entries.forEach(entry => this.entries.set(entry.id, entry));
  }

  wet(depthIn) {
    this.wateredIn.forEach((hadIn, date) => this.wateredIn.set(date, hadIn + depthIn));
  }

  isClosed(date) {
    const offset = offsetOf(date);
    const { wateringDays, wateringDates } = this.profile;
    const barredDates = { odd: 0, even: 1 }[wateringDates];
    return (
      this.held.has(offset) ||
      [offset, offset + 1].some(one => this.days[one]?.frost) ||
      !wateringDays.includes(weekdayOf(date)) ||
      new Date(date).getUTCDate() % 2 === barredDates
    );
  }

  checkedPlan(offset, hour) {
    const { profile, zone, applications, days } = this;
    const waterings = [...this.entries.values()];
    const plan = planWith({
      ...weatherAt(days, offset, hour),
      profile,
      zone,
      applications,
      waterings,
    });
    const [{ days: steps, waterIns }] = plan.zones;

    const wet = steps.filter(step => step.inches > 0).map(({ date }) => date);
    expect(wet.filter(date => this.isClosed(date))).toEqual([]);

    for (const [appliedOn, hadIn] of this.wateredIn) {
      const report = waterIns.find(one => one.appliedOn === appliedOn);
      const dueOn = addDays(appliedOn, 3);
      const comingIn = sum([
        ...steps.filter(({ date }) => date <= dueOn).map(step => step.inches),
        ...days.slice(offset + Number(hour > 14), offsetOf(dueOn) + 1).map(day => day.forecastIn),
      ]);
      const isMet = hadIn > 0.245 || (report !== undefined && hadIn + comingIn > 0.245);
      expect({ appliedOn, fine: isMet || report?.late }).toEqual({ appliedOn, fine: true });
    }
    return plan;
  }

  obey(plan, now) {
    const steps = allSteps(plan).filter(step => canConfirm(step, plan.today));
    const entries = steps
      .filter(({ day }) => isTimerStep(day) || day.date === plan.today)
      .flatMap(step => entriesFor(plan, step, new Date(now).toISOString()));
    this.save(entries);
    this.wet(sum(entries.map(entry => (entry.kind === 'watered' ? entry.inches : 0))));
  }

  runTimer(date) {
    const change = [...this.entries.values()].find(
      one => one.kind === 'timerRun' && one.date === date,
    );
    if (this.zone.timer?.weekdays.includes(weekdayOf(date))) {
      this.wet(change?.inches ?? 0.32);
    }
  }

  readGauge(offset) {
    const { since, holdsIn, readIn } = this.gauge;
    this.save([gauge(since, offset, holdsIn, EVENING)]);
    this.gauge = { since: offset, holdsIn: 0, readIn: readIn + holdsIn };
  }

  live(offset) {
    const { rainIn, obeys, logs, plansSpray, readsGauge } = this.days[offset];
    const morning = this.checkedPlan(offset, MORNING);
    if (obeys) {
      this.obey(morning, at(offset, MORNING));
    }
    this.runTimer(on(offset));
    this.days = this.days.with(offset, { ...this.days[offset], frost: false });
    this.wet(rainIn);
    this.gauge.holdsIn += rainIn;

    if (logs) {
      this.applications.push(applied(logs, offset, LOG_HOUR));
    }
    if (logs === 'barrier') {
      this.wateredIn.set(on(offset), 0);
    } else if (logs === 'weeds') {
      this.held.add(offset).add(offset + 1);
    }
    if (plansSpray) {
      this.save([plannedSpray(offset + 2, 'anySpray')]);
      this.held.add(offset + 2).add(offset + 3);
    }
    if (readsGauge) {
      this.readGauge(offset);
    }

    const evening = this.checkedPlan(offset, EVENING);
    const read = evening.outlook.days.filter(({ date }) => date <= on(this.gauge.since));
    if (this.gauge.readIn > 0) {
      expect(sum(read.map(day => day.fallenIn))).toBeCloseTo(this.gauge.readIn, 6);
    }
    if (obeys) {
      this.obey(evening, at(offset, EVENING));
    }
  }
}

test('no water is planned on a closed day, no reading is lost, and each water-in is met or reported', () => {
  fc.assert(
    fc.property(story, given => {
      const lawn = new Lawn(given);
      given.days.forEach((_, offset) => lawn.live(offset));
    }),
    { seed: 2027, numRuns: 25 },
  );
});
