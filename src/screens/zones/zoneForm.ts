import type { Entry, Typed } from '../../types/entry';
import type { Day } from '../../types/records/fields';
import type { Parity, Planting, Soil, Sprinkler, Zone } from '../../types/records/zone';
import { WEEKDAYS } from '../../utils/base/dates';
import { entryOf, numberOf, storedOf } from '../../utils/units/entries';

export const UNKNOWN = 'unknown';

/** A zone as it is typed. */
export interface ZoneValues {
  name: string;
  areaSqFt: Entry;
  grassType: string;
  soil: Soil | typeof UNKNOWN;
  sprinkler: Sprinkler | typeof UNKNOWN;
  timer: { weekdays: string[]; dates: Parity | 'any'; minutes: Typed };
  planting: { kind: Planting['kind'] | 'none'; date: Day; anyDay: boolean };
  archived: boolean;
}

export function zoneValues(zone: Zone | undefined, today: Day): ZoneValues {
  const { timer, planting } = zone ?? {};
  return {
    name: zone?.name ?? '',
    areaSqFt: entryOf(zone?.areaSqFt, 'sqft'),
    grassType: zone?.grassType ?? UNKNOWN,
    soil: zone?.soil ?? UNKNOWN,
    sprinkler: zone?.sprinkler ?? UNKNOWN,
    timer: {
      weekdays: timer?.weekdays.map(String) ?? [],
      dates: timer?.dates ?? 'any',
      minutes: timer?.minutes ?? '',
    },
    planting: { kind: 'none', date: today, anyDay: false, ...planting },
    archived: zone?.archived ?? false,
  };
}

/** Any part of a timer makes one, so that the schema asks for the rest. */
function timerOf({ weekdays, dates, minutes }: ZoneValues['timer']): unknown {
  if (weekdays.length === 0 && dates === 'any' && numberOf(minutes) === null) {
    return undefined;
  }
  const datesAlone = weekdays.length === 0 && dates !== 'any';
  return {
    weekdays: datesAlone ? [...WEEKDAYS.keys()] : weekdays.map(Number).sort(),
    dates: dates === 'any' ? undefined : dates,
    minutes: numberOf(minutes),
  };
}

export function plantingOf({ kind, ...rest }: ZoneValues['planting']): Planting | undefined {
  return kind === 'none' ? undefined : { kind, ...rest };
}

export function zoneOf(id: string, values: ZoneValues): unknown {
  const { name, areaSqFt, grassType, soil, sprinkler, timer, planting, archived } = values;
  return {
    id,
    name,
    archived,
    areaSqFt: storedOf(areaSqFt),
    grassType: grassType === UNKNOWN ? null : grassType,
    soil: soil === UNKNOWN ? undefined : soil,
    sprinkler: sprinkler === UNKNOWN ? undefined : sprinkler,
    timer: timerOf(timer),
    planting: plantingOf(planting),
  };
}
