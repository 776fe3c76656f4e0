import * as z from 'zod';
import type { LinkParams } from '../../types/routes/calculator';
import type { Given } from '../lawn/calculator/problems';

// How values stand in a link. docs/links.md is the format.

export class BadLink extends Error {}

/** Undefined where the link leaves the key out. A bad value is refused by its key's name. */
export function linkValue<Value>(
  params: LinkParams,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const parsed = schema.optional().safeParse(params[key]);
  if (!parsed.success) {
    throw new BadLink(`Its “${key}” ${parsed.error.issues[0]!.message}.`);
  }
  return parsed.data;
}

export const linkText = z.string('is given twice');

/** A link's numbers are the same in every locale. */
const numberSchema = linkText
  .trim()
  .regex(/^(\d{1,12}(\.\d{0,20})?|\.\d{1,20})?$/, 'is not a plain number')
  .transform(text => (text === '' ? null : Number(text)));

const flagSchema = z.enum(['0', '1'], 'is neither 0 nor 1').transform(flag => flag === '1');

/** Null where the key is there with no value. */
export function linkNumber(params: LinkParams, key: string): number | null | undefined {
  return linkValue(params, key, numberSchema);
}

export function linkFlag(params: LinkParams, key: string): boolean | undefined {
  return linkValue(params, key, flagSchema);
}

/** Words joined by dots. */
export function linkList<Word extends string>(
  params: LinkParams,
  key: string,
  words: readonly Word[],
): Word[] | undefined {
  const word = z.enum(words, 'holds a word that isn’t known');
  return linkValue(params, key, linkText.transform(list => list.split('.')).pipe(z.array(word)));
}

export function numberParam(value: Given): string | undefined {
  // Twelve figures, and never an exponent.
  return value === null || Number.isNaN(value)
    ? undefined
    : value.toLocaleString('en-US', { maximumSignificantDigits: 12, useGrouping: false });
}

export function flagParam(on: boolean): string | undefined {
  return on ? '1' : undefined;
}

export function givenParams(params: LinkParams): [string, string][] {
  return Object.entries(params).filter(
    (param): param is [string, string] => param[1] !== undefined,
  );
}

export function queryOf(params: LinkParams): string {
  // A mix's commas and colons are legal in a query, and easier to read left as they are.
  const encode = (value: string): string =>
    encodeURIComponent(value).replace(/%2C/g, ',').replace(/%3A/g, ':');
  return givenParams(params)
    .map(([key, value]) => `${key}=${encode(value)}`)
    .join('&');
}

export function paramsOf(query: string): LinkParams {
  return Object.fromEntries(new URLSearchParams(query));
}
