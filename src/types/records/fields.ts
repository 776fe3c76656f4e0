import * as z from 'zod';

/** A calendar day, `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string;

export const id = z.string('Choose one.').regex(/^[\w.:-]{1,128}$/, 'Choose one.');
export const day = z.iso.date('Enter a date.');
export const instant = z.iso.datetime({ offset: true });

// PostgreSQL's jsonb refuses NUL and half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(maxLength: number): z.ZodString {
  return z
    .string('Enter some text.')
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(value => !UNSTORABLE.test(value), 'Remove the broken character.');
}

export function name(maxLength: number): z.ZodString {
  return text(maxLength).trim().min(1, 'Enter a name.');
}

export const notes = text(5000).default('');

export function between(min: number, max: number): z.ZodNumber {
  const message = `Enter a number from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message);
}

/** Its message names no figure, since the user may be typing in another unit. */
export function positive(max: number): z.ZodNumber {
  return z
    .number('Enter a number.')
    .positive('Enter a number above 0.')
    .max(max, 'That is too large. Check the number and its unit.');
}

export const intervalDays = between(1, 730).int('Enter whole days.');
export const ph = between(3, 10);
