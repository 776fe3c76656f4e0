import React, { type ReactElement } from 'react';
import type { Option } from '../../utils/device/OptionPicker';
import { FieldFrame, PickerFace, type FieldWords } from './FieldFrame';
import { Picker } from './Picker';

export interface SelectFieldProps<Value extends string> extends FieldWords {
  value: Value | null;
  options: readonly Option<Value>[];
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  ...words
}: SelectFieldProps<Value>): ReactElement {
  const chosen = options.find(option => option.value === value);
  return (
    <FieldFrame {...words}>
      <Picker
        label={words.label}
        value={chosen?.value ?? null}
        options={options}
        onChange={onChange}
      >
        <PickerFace text={chosen?.label} prompt="Choose…" icon="menu-down" />
      </Picker>
    </FieldFrame>
  );
}
