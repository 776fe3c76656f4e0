import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod';

/**
 * A form checked by the record's own schema. `toRecord` turns what is typed into the record, and
 * an error lands on the form field that has the same name as the record's.
 */
export function useRecordForm<Values extends FieldValues, Saved>(
  schema: z.ZodType<Saved>,
  defaultValues: Values,
  toRecord: (values: Values) => unknown,
): UseFormReturn<Values, unknown, Saved> {
  const checked = z.preprocess(values => toRecord(values as Values), schema) as z.ZodType<
    Saved,
    Values
  >;
  return useForm<Values, unknown, Saved>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(checked) as Resolver<Values, unknown, Saved>,
  });
}
