import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod';

export interface RecordForm<Values extends FieldValues, Saved> extends UseFormReturn<
  Values,
  unknown,
  Saved
> {
  /** What it would save with nothing typed, if that is valid. The rest is the user's own change. */
  untouched(): Saved | undefined;
}

/**
 * A form checked by the record's own schema. `toRecord` turns what is typed into the record, and
 * an error lands on the form field that has the same name as the record's.
 */
export function useRecordForm<Values extends FieldValues, Saved>(
  schema: z.ZodType<Saved>,
  defaultValues: Values,
  toRecord: (values: Values) => unknown,
): RecordForm<Values, Saved> {
  const [opening] = useState(defaultValues);
  const checked = z.preprocess(values => toRecord(values as Values), schema) as z.ZodType<
    Saved,
    Values
  >;
  const form = useForm<Values, unknown, Saved>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(checked) as Resolver<Values, unknown, Saved>,
  });
  return { ...form, untouched: () => checked.safeParse(opening).data };
}
