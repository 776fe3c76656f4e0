import React, { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import DatePicker from 'react-native-date-picker';
import type { Day } from '../../types/records/fields';
import { deviceDay, deviceTime, NOON } from '../base/dates';

export interface DayPickerProps {
  label: string;
  value: Day | null;
  latest?: Day;
  onChange(day: Day): void;
  /** What is drawn; a tap on it opens the platform's own calendar. */
  children: ReactNode;
}

export function DayPicker({
  label,
  value,
  latest,
  onChange,
  children,
}: DayPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ?? ''}
        onPress={() => setOpen(true)}
      >
        {children}
      </Pressable>
      {/* On Android a picker that renders takes away the listeners of every other mounted one. */}
      {open && (
        <DatePicker
          modal
          open
          mode="date"
          title={label}
          date={value ? deviceTime(value, NOON) : new Date()}
          maximumDate={latest ? deviceTime(latest, 23) : undefined}
          onCancel={() => setOpen(false)}
          onConfirm={date => {
            setOpen(false);
            onChange(deviceDay(date));
          }}
        />
      )}
    </>
  );
}
