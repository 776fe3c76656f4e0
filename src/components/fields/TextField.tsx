import React, { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { space, themedStyles, useColors } from '../ui/theme';
import { FieldFrame, useBoxStyles, type FieldWords } from './FieldFrame';
import { useReturnKey } from './FieldOrder';
import { ReadOnlyFields } from './ReadOnlyFields';

export interface TextFieldProps extends FieldWords, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange(text: string): void;
  /** Stands inside the box, after the text: a unit, or a button. */
  suffix?: ReactNode;
  /** Stands beside the box. */
  beside?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  suffix,
  beside,
  ...input
}: TextFieldProps): ReactElement {
  const box = useBoxStyles();
  const styles = useStyles();
  const colors = useColors();
  const readOnly = useContext(ReadOnlyFields);
  const returnKey = useReturnKey(label);
  const [focused, setFocused] = useState(false);
  const field = (
    <View
      style={[
        box.box,
        beside !== undefined && styles.grow,
        focused && box.focused,
        error !== undefined && box.wrong,
      ]}
    >
      <View style={[styles.row, styles.grow]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          editable={!readOnly}
          {...input}
          {...returnKey}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
      </View>
      {suffix}
    </View>
  );
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {beside === undefined ? (
        field
      ) : (
        <View style={[styles.row, styles.centered]}>
          {field}
          {beside}
        </View>
      )}
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', gap: space.xs },
  centered: { alignItems: 'center' },
  grow: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingVertical: space.s,
    fontSize: 18,
    color: colors.text,
  },
  multiline: { minHeight: 88, fontSize: 16, textAlignVertical: 'top' },
}));
