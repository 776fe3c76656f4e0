import { createContext, useContext } from 'react';
import type { UnitSystem } from '../../types/records/profile';
import { useFormat } from '../../utils/store/records/profile';
import { formatFor, type Format } from '../../utils/units/format';

/** The unit system of the fields inside, for a form that asks for it before there is a profile. */
export const FieldUnits = createContext<UnitSystem | undefined>(undefined);

export function useFieldFormat(): Format {
  const format = useFormat();
  const system = useContext(FieldUnits);
  return system ? formatFor(system, format.locale) : format;
}
