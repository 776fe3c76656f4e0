import React, { type ReactElement } from 'react';
import type { UseFormSetError } from 'react-hook-form';
import type { Place } from '../../types/place';
import type { UnitSystem } from '../../types/records/profile';
import type { ApiFailure } from '../../utils/api/client';
import { findPlace } from '../../utils/api/auth';
import { optionsOf } from '../fields/options';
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
      autoComplete="postal-code"
    />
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
