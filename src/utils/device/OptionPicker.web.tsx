import React from 'react';
import { View } from 'react-native';
import type * as Native from './OptionPicker';

export const OptionPicker: typeof Native.OptionPicker = ({
  label,
  value,
  options,
  onChange,
  children,
}) => (
  <View>
    <select
      className="cover"
      aria-label={label}
      value={value ?? ''}
      onChange={event => onChange(event.target.value)}
    >
      {!options.some(option => option.value === value) && (
        <option value="" disabled>
          Choose…
        </option>
      )}
      {options.map(option => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
    <View aria-hidden>{children}</View>
  </View>
);
