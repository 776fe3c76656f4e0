import type { Day } from '../../src/types/records/fields';

type LocalClock = (at: number) => { date: Day; hour: number };

const clocks = new Map<string, LocalClock>();

/** Reads instants as the clocks of an IANA time zone show them. Throws on an unknown zone. */
export function localClock(timeZone: string): LocalClock {
  let clock = clocks.get(timeZone);
  if (!clock) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      hourCycle: 'h23',
    });
    clock = at => {
      const { year, month, day, hour } = Object.fromEntries(
        format.formatToParts(at).map(({ type, value }) => [type, value]),
      );
      return { date: `${year}-${month}-${day}`, hour: Number(hour) };
    };
    clocks.set(timeZone, clock);
  }
  return clock;
}
