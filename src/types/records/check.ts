import type * as z from 'zod';
import { MAX_RECORD_CHARACTERS, type Data } from '../sync';
import { recordSchemas, type RecordType } from '.';

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordSchemas, type);
}

/** The first thing wrong with each field. */
export function fieldsOf(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(
    [...error.issues].reverse().map(({ path, message }) => [path.join('.') || 'data', message]),
  );
}

export function sentenceOf(fields: Record<string, string>): string {
  return Object.entries(fields)
    .map(([field, message]) => `${field}: ${message}`)
    .join(' ');
}

export type Checked = { data: Data; fields?: undefined } | { fields: Record<string, string> };

/** The record with its defaults filled in. Fields from a newer app are kept as they are. */
export function checkRecord(type: RecordType, data: Data): Checked {
  const parsed = recordSchemas[type].safeParse(data);
  return parsed.success
    ? { data: { ...data, ...parsed.data } }
    : { fields: fieldsOf(parsed.error) };
}

/** As `checkRecord`, for a record that has yet to fit through the server. */
export function checkNewRecord(type: RecordType, data: Data): Checked {
  return JSON.stringify(data).length > MAX_RECORD_CHARACTERS
    ? { fields: { data: `A record holds at most ${MAX_RECORD_CHARACTERS} characters.` } }
    : checkRecord(type, data);
}

export function unknownFieldsOf(type: RecordType, data: Data): Data {
  const known = recordSchemas[type].safeParse(data).data ?? data;
  return Object.fromEntries(Object.entries(data).filter(([field]) => !(field in known)));
}
