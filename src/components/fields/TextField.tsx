import React, { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { space, themedStyles, useColors } from '../theme';
import { FieldFrame, useBoxStyles, type FieldWords } from './FieldFrame';

export interface TextFieldProps extends FieldWords, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange(text: string): void;
  /** Stands inside the box, after the text: a unit, or a button. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  suffix,
  ...input
}: TextFieldProps): ReactElement {
  const box = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[box.box, focused && box.focused, error !== undefined && box.wrong]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={useColors().muted}
          {...input}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {suffix}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    fontSize: 18,
    color: colors.text,
  },
  multiline: { minHeight: 88, fontSize: 16, textAlignVertical: 'top' },
}));
