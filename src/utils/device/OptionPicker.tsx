import React, { useState, type ReactElement, type ReactNode } from 'react';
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
  // An iPhone's wheel reports each option that it rests on, and only the last one is a choice.
  // Android's list reports once, and never calls `onOpen`.
  const [restingOn, setRestingOn] = useState<string | null>(null);
  const choose = (picked: string | null): void => {
    // The library also reports a change when its own props change.
    if (picked !== null && picked !== value && options.some(option => option.value === picked)) {
      onChange(picked);
    }
  };
  return (
    <PickerSelect
      value={restingOn ?? value ?? ''}
      items={options.map(option => ({ ...option, key: option.value }))}
      placeholder={chosen ? {} : NOTHING_CHOSEN}
      onOpen={() => setRestingOn(value ?? '')}
      onValueChange={restingOn === null ? choose : setRestingOn}
      onClose={() => {
        setRestingOn(null);
        choose(restingOn);
      }}
      darkTheme={useColorScheme() === 'dark'}
      fixAndroidTouchableBug
      pickerProps={{ accessibilityLabel: label, prompt: label }}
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
