import React, { memo } from 'react';
import { View } from 'react-native';
import type * as Native from './OptionPicker';

// A library can hold hundreds of products.
const Options = memo(({ options }: { options: readonly Native.Option[] }) =>
  options.map(option => (
    <option key={option.value} value={option.value}>
      {option.label}
    </option>
  )),
);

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
      <Options options={options} />
    </select>
    <View aria-hidden>{children}</View>
  </View>
);
