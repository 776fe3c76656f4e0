import React, { useState, type ReactElement } from 'react';
import type { Entry } from '../../types/entry';
import { inSystem, textOf, typedIn } from '../../utils/units/entries';
import { readQuantity, type QuantityReading } from '../../utils/units/readQuantity';
import { UNITS, type UnitId } from '../../utils/units/units';
import { useFieldFormat } from './FieldUnits';
import { NumberInput, type NumberInputOptions } from './NumberInput';
import { UnitPicker } from './UnitPicker';

export interface QuantityFieldProps extends NumberInputOptions {
  value: Entry;
  onChange(entry: Entry): void;
  units: readonly UnitId[];
}

/** What is being typed. Its unit stays on screen until the field is left. */
interface Edit {
  text: string;
  entry: Entry;
  /** Comes back once the text names no unit, so that "2 l" on the way to "2 lb" leaves no liters. */
  picked: UnitId | null;
}

/**
 * A number with its unit picker beside it. A unit typed with the number sets the picker, whose
 * accessible name is "<label> unit".
 */
export function QuantityField(props: QuantityFieldProps): ReactElement {
  const { value, onChange, onBlur, units, error, ...rest } = props;
  const { system, locale } = useFieldFormat();
  const [lastEdit, setEdit] = useState<Edit>();

  const offered = (entry: Entry): UnitId | null => units.find(id => id === entry.unit) ?? null;
  const converted = inSystem(value, system);
  const shown = offered(converted) ? converted : value;
  const unit = offered(shown);
  const isCurrent =
    lastEdit?.entry.unit === shown.unit &&
    textOf(lastEdit.entry.typed, locale) === textOf(shown.typed, locale);
  const edit = isCurrent ? lastEdit : undefined;

  const read = (text: string, picked: UnitId | null): QuantityReading =>
    readQuantity(text, { units, picked }, locale.decimalMark);
  const entryFor = (text: string, picked: UnitId | null): Entry => {
    const reading = read(text, picked);
    return reading.kind === 'read'
      ? { typed: typedIn(reading.number, locale), unit: reading.unit, system }
      : { typed: text, unit: picked, system };
  };
  const type = (text: string): void => {
    const picked = edit ? edit.picked : unit;
    const entry = entryFor(text, picked);
    setEdit({ text, entry, picked });
    onChange(entry);
  };
  const pick = (picked: UnitId): void => {
    const { typed } = shown;
    setEdit(undefined);
    onChange(typeof typed === 'string' ? entryFor(typed, picked) : { typed, unit: picked, system });
  };

  return (
    <NumberInput
      {...rest}
      value={shown.typed}
      shown={edit?.text}
      read={text => read(text, unit)}
      onChange={type}
      onBlur={() => {
        setEdit(undefined);
        onBlur?.();
      }}
      error={error && unit === null && shown.typed !== '' ? 'Pick its unit.' : error}
      wrongUnit={`Type a number, such as 12 or 12 ${UNITS[unit ?? units[0]!].label}. Its unit must be one from the list.`}
      suffix={<UnitPicker label={`${rest.label} unit`} unit={unit} units={units} onChange={pick} />}
    />
  );
}
