import React, { useContext, type ReactNode } from 'react';
import { OptionPicker, type Option } from '../../utils/device/OptionPicker';
import { ReadOnlyFields } from './ReadOnlyFields';

interface Props<Value extends string> {
  label: string;
  value: Value | null;
  options: readonly Option<Value>[];
  onChange(value: Value): void;
  children: ReactNode;
}

/** A tap on its children opens the platform's list, unless the field is read-only. */
export function Picker<Value extends string>(props: Props<Value>): ReactNode {
  return useContext(ReadOnlyFields) ? props.children : <OptionPicker {...props} />;
}
