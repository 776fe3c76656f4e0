import React from 'react';
import { View } from 'react-native';
import type * as Native from './DayPicker';

export const DayPicker: typeof Native.DayPicker = ({
  label,
  value,
  latest,
  onChange,
  children,
}) => (
  <View>
    <input
      className="cover"
      type="date"
      aria-label={label}
      value={value ?? ''}
      max={latest}
      onClick={event => event.currentTarget.showPicker()}
      onChange={event => event.target.value && onChange(event.target.value)}
    />
    <View aria-hidden>{children}</View>
  </View>
);
