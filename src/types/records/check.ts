import type * as z from 'zod';
import { MAX_RECORD_CHARACTERS, MAX_RECORD_DEPTH, type Data } from '../sync';
import { descriptionOf, RECORDS, type RecordType } from '.';

/** The first thing wrong with each field. */
export function fieldsOf(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(
    [...error.issues].reverse().map(({ path, message }) => [path.join('.') || 'data', message]),
  );
}

export function sentenceOf(
  fields: Record<string, string>,
  labelOf: (field: string) => string = String,
): string {
  const sentences = Object.entries(fields).map(([field, text]) => `${labelOf(field)}: ${text}`);
  return [...new Set(sentences)].join(' ');
}

/** `fields` is for programs, and `message` says the same in the user's words. */
interface Refusal {
  fields: Record<string, string>;
  message: string;
}
type Checked = { data: Data; fields?: undefined } | Refusal;

function refusal(type: RecordType, fields: Refusal['fields']): Refusal {
  const { label, fieldLabels } = descriptionOf(type);
  return {
    fields,
    message: sentenceOf(fields, path => fieldLabels[path.split('.')[0]!] ?? `This ${label.one}`),
  };
}

/** For the checks that have no message of their own, since zod's are meant for programmers. */
const PLAIN_WORDS = { error: () => 'A value is missing or can’t be read.' };

/** The record with its defaults filled in. Fields from a newer app are kept as they are. */
export function checkRecord(type: RecordType, data: Data): Checked {
  const { schema } = RECORDS[type];
  const parsed = schema.safeParse(data);
  // Options make a parse several times slower, so only a failed one is run again with them.
  return parsed.success
    ? { data: { ...data, ...parsed.data } }
    : refusal(type, fieldsOf(schema.safeParse(data, PLAIN_WORDS).error!));
}

/** Deep nesting overflows the stack, and Fastify refuses a whole body that has such keys. */
function isPlain(value: unknown, depthLeft: number): boolean {
  return (
    typeof value !== 'object' ||
    value === null ||
    (depthLeft > 0 &&
      !Object.hasOwn(value, '__proto__') &&
      !Object.hasOwn(value, 'constructor') &&
      Object.values(value).every(part => isPlain(part, depthLeft - 1)))
  );
}

/** As `checkRecord`, for a record that has yet to fit through the server. */
export function checkNewRecord(type: RecordType, data: Data): Checked {
  if (!isPlain(data, MAX_RECORD_DEPTH)) {
    return refusal(type, {
      data: `It is nested more than ${MAX_RECORD_DEPTH} levels deep, or uses a reserved name.`,
    });
  }
  return JSON.stringify(data).length > MAX_RECORD_CHARACTERS
    ? refusal(type, { data: `It can hold at most ${MAX_RECORD_CHARACTERS} characters.` })
    : checkRecord(type, data);
}

export function unknownFieldsOf(type: RecordType, data: Data): Data {
  const known = RECORDS[type].schema.safeParse(data).data ?? data;
  return Object.fromEntries(Object.entries(data).filter(([field]) => !(field in known)));
}
