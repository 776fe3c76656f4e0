import type { Parity, Sprinkler } from '../../types/records/zone';
import { WEEKDAYS } from '../../utils/base/dates';
import type { Schedule } from '../../utils/lawn/watering/calendar';
import { optionsOf } from '../fields/options';

export const SPRINKLER_NAMES: Record<Sprinkler, string> = {
  spray: 'Pop-up, fixed spray',
  rotor: 'Pop-up, one turning stream',
  rotaryNozzle: 'Pop-up, many thin streams',
  impact: 'Pop-up, clicking impact',
  hoseOscillating: 'On a hose, back and forth',
  hoseImpact: 'On a hose, clicking impact',
};

export const DATE_OPTIONS = optionsOf<Parity | 'any'>({ any: 'Any', odd: 'Odd', even: 'Even' });

/** "any day", "Tue, Sat", "odd dates" or "Mon, Wed, odd dates only". */
export function scheduleWord({ weekdays = [...WEEKDAYS.keys()], dates }: Schedule): string {
  if (weekdays.length === WEEKDAYS.length) {
    return dates ? `${dates} dates` : 'any day';
  }
  const names = WEEKDAYS.filter((_, weekday) => weekdays.includes(weekday)).join(', ');
  return names ? `${names}${dates ? `, ${dates} dates only` : ''}` : 'no day';
}
