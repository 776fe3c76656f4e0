import React, { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Typed } from '../../types/entry';
import { useFormat } from '../../utils/store/records/profile';
import { readTyped, textOf, typedIn } from '../../utils/units/entries';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import type { FieldWords } from './FieldFrame';
import { TextField } from './TextField';

export interface NumberFieldProps extends FieldWords {
  value: Typed;
  onChange(typed: Typed): void;
  /** A fixed unit, or a picker of units. */
  suffix?: ReactNode;
  /** Stands beside the box. */
  beside?: ReactNode;
  placeholder?: string;
  /** Text to show while `value` is only a part of what was typed. */
  shown?: string;
  onBlur?(): void;
  /** Asks for a keypad with a slash, where people write fractions. */
  fractions?: boolean;
}

const UNREADABLE = 'Type a number, such as 12, 0.5 or 1 1/2.';

export const NumberField = memo(
  ({ value, error, hint, suffix, fractions, shown, onChange, ...rest }: NumberFieldProps) => {
    const format = useFormat();
    const reading = readTyped(value);
    const readAs =
      reading.kind === 'number' && reading.ambiguous && !Number.isInteger(reading.value)
        ? `Read as a decimal, between ${Math.floor(reading.value)} and ${format.number(Math.ceil(reading.value))}.`
        : undefined;
    return (
      <TextField
        {...rest}
        value={shown ?? textOf(value, format.locale)}
        onChange={text => onChange(typedIn(text, format.locale))}
        keyboardType={fractions ? 'numbers-and-punctuation' : 'decimal-pad'}
        returnKeyType="done"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={typeof value === 'number'}
        hint={readAs ?? hint}
        error={reading.kind === 'invalid' ? UNREADABLE : error}
        suffix={
          typeof suffix === 'string' ? (
            <Text tone="muted" style={styles.unit}>
              {suffix}
            </Text>
          ) : (
            suffix
          )
        }
      />
    );
  },
);

const styles = StyleSheet.create({ unit: { alignSelf: 'center', paddingRight: space.m } });
