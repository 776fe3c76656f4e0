import React, { useState, type ReactElement, type ReactNode } from 'react';
import type { Typed } from '../../types/entry';
import { KEYBOARDS, type Keys } from '../../utils/device/keyboards';
import { readTyped, textOf } from '../../utils/units/entries';
import type { Format } from '../../utils/units/format';
import type { SignedReading, Unreadable } from '../../utils/units/readQuantity';
import type { FieldWords } from './FieldFrame';
import { useFieldFormat } from './FieldUnits';
import { TextField } from './TextField';

export interface NumberInputOptions extends FieldWords {
  /** Stands beside the box. */
  beside?: ReactNode;
  placeholder?: string;
  onBlur?(): void;
  /** Asks for a keyboard with a slash, where people write fractions. */
  fractions?: boolean;
  /** `grade` asks for a keyboard with a dash. */
  keys?: Keys;
}

interface Props extends NumberInputOptions {
  value: Typed;
  /** Text to show while `value` is only a part of what was typed. */
  shown?: string;
  read(text: string): SignedReading;
  onChange(text: string): void;
  suffix: ReactNode;
  /** What to say of a unit that the field can't hold. */
  wrongUnit: string;
}

const EXAMPLES: Record<Keys, string> = {
  decimal: '12 or 0.5',
  fraction: '12, 0.5 or 1 1/2',
  grade: '24, or all of 24-0-6',
};

/** Repeats what was read where the device's locale had to decide, as for "1,250". */
function readAs(value: Typed, format: Format): string | undefined {
  const reading = readTyped(value);
  return reading.kind === 'number' && reading.ambiguous && !Number.isInteger(reading.value)
    ? `Read as a decimal, between ${Math.floor(reading.value)} and ${format.number(Math.ceil(reading.value))}.`
    : undefined;
}

/** What NumberField and QuantityField share: the box, its keyboard, and why its text can't be read. */
export function NumberInput(props: Props): ReactElement {
  const { value, shown, read, onChange, onBlur, wrongUnit, error, hint, ...options } = props;
  const { fractions, keys: asked, ...rest } = options;
  const keys = asked ?? (fractions ? 'fraction' : 'decimal');
  const format = useFieldFormat();
  const text = shown ?? textOf(value, format.locale);
  // "2.5 g" is on its way to "2.5 gal", so a problem is only a hint until the typing stops.
  const [midWord, setMidWord] = useState(false);

  const problems: Record<Unreadable['why'], string> = {
    number: `Type a number, such as ${EXAMPLES[keys]}.`,
    range: 'That is a range. Type the one figure that you’ll use.',
    unit: wrongUnit,
    per: 'Per what? Pick its unit.',
  };
  const reading = readTyped(value).kind === 'invalid' && read(text);
  const problem =
    reading && problems[reading.kind === 'unreadable' && keys !== 'grade' ? reading.why : 'number'];

  return (
    <TextField
      {...rest}
      value={text}
      onChange={next => {
        setMidWord(next.length > 1 && Math.abs(next.length - text.length) === 1);
        onChange(next);
      }}
      onBlur={() => {
        setMidWord(false);
        onBlur?.();
      }}
      keyboardType={KEYBOARDS[keys]}
      returnKeyType="done"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus={typeof value === 'number'}
      hint={problem || (readAs(value, format) ?? hint)}
      error={problem ? (midWord ? undefined : problem) : error}
    />
  );
}
