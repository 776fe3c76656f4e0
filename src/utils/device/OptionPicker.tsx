import React, { type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import PickerSelect from 'react-native-picker-select';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface OptionPickerProps {
  label: string;
  /** Null while nothing is chosen. */
  value: string | null;
  options: readonly Option[];
  onChange(value: string): void;
  /** What is drawn; a tap on it opens the platform's own list. */
  children: ReactNode;
}

const NOTHING_CHOSEN = { label: 'Choose…', value: '' };

export function OptionPicker({
  label,
  value,
  options,
  onChange,
  children,
}: OptionPickerProps): ReactElement {
  const chosen = options.find(option => option.value === value);
  return (
    <PickerSelect
      value={value ?? ''}
      items={[...options]}
      placeholder={chosen ? {} : NOTHING_CHOSEN}
      onValueChange={(picked: string) => {
        // The library also calls this when its `value` prop changes.
        if (picked !== value && options.some(option => option.value === picked)) {
          onChange(picked);
        }
      }}
      darkTheme={useColorScheme() === 'dark'}
      fixAndroidTouchableBug
      pickerProps={{ accessibilityLabel: label }}
      touchableWrapperProps={{
        accessibilityRole: 'combobox',
        accessibilityLabel: label,
        accessibilityValue: { text: chosen?.label ?? NOTHING_CHOSEN.label },
      }}
    >
      {children}
    </PickerSelect>
  );
}
