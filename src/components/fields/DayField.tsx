import React, { useContext, type ReactElement } from 'react';
import { formatDay } from '../../utils/base/dates';
import { DayPicker, type DayPickerProps } from '../../utils/device/DayPicker';
import { FieldFrame, PickerFace, type FieldWords } from './FieldFrame';
import { ReadOnlyFields } from './ReadOnlyFields';

export type DayFieldProps = FieldWords & Omit<DayPickerProps, 'children'>;

/** The calendar offers no day after `latest`. A browser lets one be typed, so the form checks too. */
export function DayField({ value, latest, onChange, ...words }: DayFieldProps): ReactElement {
  const readOnly = useContext(ReadOnlyFields);
  const face = (
    <PickerFace
      text={value ? formatDay(value, 'ddd, MMM D, YYYY') : undefined}
      prompt="Choose a date…"
      icon="calendar"
    />
  );
  const tooLate = value && latest && value > latest && `Choose ${formatDay(latest)} or earlier.`;
  return (
    <FieldFrame {...words} error={words.error ?? (tooLate || undefined)}>
      {readOnly ? (
        face
      ) : (
        <DayPicker label={words.label} value={value} latest={latest} onChange={onChange}>
          {face}
        </DayPicker>
      )}
    </FieldFrame>
  );
}
