import React, { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Typed } from '../../types/entry';
import { textOf, typedIn } from '../../utils/units/entries';
import { readSigned, type SignedReading } from '../../utils/units/readQuantity';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useFieldFormat } from './FieldUnits';
import { NumberInput, type NumberInputOptions } from './NumberInput';

export interface NumberFieldProps extends NumberInputOptions {
  value: Typed;
  /** Gets the number without its sign, or all of the text if that can't be read. */
  onChange(typed: Typed): void;
  /** A fixed unit or sign. The user may type it too. */
  suffix?: string;
  /** Text to show while `value` is only a part of what was typed. */
  shown?: string;
}

export function NumberField(props: NumberFieldProps): ReactElement {
  const { value, onChange, onBlur, suffix, shown, ...rest } = props;
  const { locale } = useFieldFormat();
  // The sign stays on screen until the field is left.
  const [edit, setEdit] = useState<{ text: string; number: string }>();
  const read = (text: string): SignedReading => readSigned(text, suffix ?? '', locale.decimalMark);
  const type = (text: string): void => {
    const reading = read(text);
    const number = reading.kind === 'read' ? reading.number : text;
    setEdit({ text, number });
    onChange(typedIn(number, locale));
  };
  return (
    <NumberInput
      {...rest}
      value={value}
      shown={shown ?? (edit?.number === textOf(value, locale) ? edit.text : undefined)}
      read={read}
      onChange={type}
      onBlur={() => {
        setEdit(undefined);
        onBlur?.();
      }}
      wrongUnit={suffix ? `Type a number, in ${suffix}.` : 'Type a number, with no unit.'}
      suffix={
        suffix ? (
          <Text tone="muted" style={styles.unit}>
            {suffix}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ unit: { alignSelf: 'center', paddingRight: space.m } });
