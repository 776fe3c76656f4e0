import * as z from 'zod';
import type { LinkParams } from '../../types/routes/calculator';
import type { Given } from '../lawn/calculator/problems';

// How values stand in a link. docs/links.md is the format.

/** A link's numbers are the same in every locale. */
export const linkNumber = z
  .string()
  .trim()
  .regex(/^(\d{1,12}(\.\d{0,20})?|\.\d{1,20})?$/, 'is not a plain number')
  .transform(text => (text === '' ? undefined : Number(text)))
  .optional();

export const linkFlag = z
  .enum(['0', '1'], 'is neither 0 nor 1')
  .transform(flag => flag === '1')
  .optional();

export function numberParam(value: Given | undefined): string | undefined {
  // Twelve figures, and never an exponent.
  const plain = new Intl.NumberFormat('en-US', {
    maximumSignificantDigits: 12,
    useGrouping: false,
  });
  return value == null || Number.isNaN(value) ? undefined : plain.format(value);
}

export function flagParam(on: boolean): string | undefined {
  return on ? '1' : undefined;
}

export const placeLinkSchema = z.object({
  area: linkNumber,
  carrier: linkNumber,
  tank: linkNumber,
  hose: linkFlag,
});
/** The area and the sprayer, which both modes share. What a link leaves out stays as it is. */
export type LinkedGround = z.infer<typeof placeLinkSchema>;

export class BadLink extends Error {}

export function parseLink<Link>(schema: z.ZodType<Link>, params: object): Link {
  const parsed = schema.safeParse(params);
  if (!parsed.success) {
    const { path, message } = parsed.error.issues[0]!;
    throw new BadLink(`Its “${String(path[0])}” ${message}.`);
  }
  return parsed.data;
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
