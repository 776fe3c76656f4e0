import React, { type ReactElement } from 'react';
import { useController, type UseFormSetError } from 'react-hook-form';
import type { Place } from '../../types/place';
import type { UnitSystem } from '../../types/records/profile';
import { findPlace } from '../../utils/api/auth';
import type { ApiFailure } from '../../utils/api/client';
import type { FieldWords } from '../fields/FieldFrame';
import { FieldUnits } from '../fields/FieldUnits';
import { optionsOf } from '../fields/options';
import { MeasuredAreaField } from '../measure/MeasuredAreaField';
import { FormText } from './FormFields';

export const UNIT_OPTIONS = optionsOf<UnitSystem>({
  imperial: 'Imperial (lb, sq ft)',
  metric: 'Metric (kg, m²)',
});

export function ZipField(): ReactElement {
  return (
    <FormText
      name="zip"
      label="ZIP code"
      hint="For weather, spray days and watering."
      inputMode="numeric"
      returnKeyType="done"
      autoComplete="postal-code"
    />
  );
}

interface FormAreaProps extends FieldWords {
  name: string;
  /** For a form that asks for the unit system itself. */
  system?: UnitSystem;
}

/** An area, typed or measured by shapes. */
export function FormArea({ name, system, error, ...words }: FormAreaProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <FieldUnits value={system}>
      <MeasuredAreaField
        {...words}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message ?? error}
      />
    </FieldUnits>
  );
}

/** People paste all nine digits, with a dash, a space or neither. */
export function tidyZip(typed: string): string {
  return typed.replace(/\s/g, '').replace(/^(\d{5})[-‐-―]?\d{4}$/, '$1');
}

/** Null, with the error under the field, for a ZIP code that doesn't exist. */
export async function placeOrAskAgain(
  zip: string,
  setError: UseFormSetError<{ zip: string }>,
): Promise<Place | null> {
  try {
    return await findPlace(zip);
  } catch (error) {
    if ((error as ApiFailure).status !== 404) {
      throw error;
    }
    setError('zip', { message: (error as Error).message });
    return null;
  }
}
