import type { Entry, Typed } from '../../types/entry';
import type { Locale } from '../../types/locale';
import type { UnitSystem } from '../../types/records/profile';
import { formatNumber } from './formatNumber';
import { readNumber, type Reading } from './readNumber';
import { fromStored, toStored, UNITS, type UnitId } from './units';

/** What a field holds once this is typed in it. */
export function typedIn(text: string, { decimalMark }: Locale): Typed {
  const reading = readNumber(text, decimalMark);
  return reading.kind === 'number' && reading.ambiguous ? { text, value: reading.value } : text;
}

export function readTyped(typed: Typed): Reading {
  if (typeof typed === 'object') {
    return { kind: 'number', value: typed.value, ambiguous: true };
  }
  return typeof typed === 'number' ? { kind: 'number', value: typed } : readNumber(typed, '.');
}

/** Null when blank, NaN when unreadable. */
export function numberOf(typed: Typed): number | null {
  const reading = readTyped(typed);
  return reading.kind === 'number' ? reading.value : reading.kind === 'blank' ? null : NaN;
}

/** The text for a field. An exact number is rounded here only; calculations keep all of it. */
export function textOf(typed: Typed, locale: Locale): string {
  if (typeof typed === 'object') {
    return typed.text;
  }
  return typeof typed === 'number'
    ? formatNumber(typed, locale, { digits: 4, grouped: false })
    : typed;
}

export function unitOf(entry: Entry): UnitId | null {
  return entry.unit !== null && Object.hasOwn(UNITS, entry.unit) ? (entry.unit as UnitId) : null;
}

/** The entry's value in stored units: null when it is blank or has no unit, NaN when unreadable. */
export function storedOf(entry: Entry): number | null {
  const value = numberOf(entry.typed);
  const unit = unitOf(entry);
  return value === null || unit === null ? null : toStored(value, unit);
}

/** For a record: a number with no unit, or with one that its field doesn't offer, is NaN and not dropped. */
export function requiredIn(entry: Entry, units: readonly UnitId[]): number | null {
  const value = numberOf(entry.typed);
  return value === null ? null : units.some(unit => unit === entry.unit) ? storedOf(entry) : NaN;
}

/** An entry for a stored value. A metric user sees it converted. */
export function entryOf(stored: number | null | undefined, unit: UnitId | null): Entry {
  const typed = stored == null || unit === null ? '' : fromStored(stored, unit);
  return { typed, unit, system: 'imperial' };
}

/** The entry as it is shown after a change of unit system. Its stored value stays the same. */
export function inSystem(entry: Entry, system: UnitSystem): Entry {
  const unit = unitOf(entry);
  const stored = storedOf(entry);
  const fits = unit === null || UNITS[unit].metric === (system === 'metric');
  if (entry.system === system || fits || Number.isNaN(stored)) {
    return entry;
  }
  return { ...entryOf(stored, UNITS[unit].twin as UnitId), system };
}

/** Makes the user pick the unit again. The figure stays the one that they see in their system. */
export function withoutUnit(entry: Entry, system: UnitSystem): Entry {
  return { typed: inSystem(entry, system).typed, unit: null, system };
}
