import React, { type ReactElement } from 'react';
import { formatDay } from '../../utils/base/dates';
import { DayPicker, type DayPickerProps } from '../../utils/device/DayPicker';
import { FieldFrame, PickerFace, type FieldWords } from './FieldFrame';

export type DayFieldProps = FieldWords & Omit<DayPickerProps, 'children'>;

export function DayField({ value, latest, onChange, ...words }: DayFieldProps): ReactElement {
  return (
    <FieldFrame {...words}>
      <DayPicker label={words.label} value={value} latest={latest} onChange={onChange}>
        <PickerFace
          text={value ? formatDay(value, 'ddd, MMM D, YYYY') : undefined}
          prompt="Choose a date…"
          icon="calendar"
        />
      </DayPicker>
    </FieldFrame>
  );
}
