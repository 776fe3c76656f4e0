import * as z from 'zod';
import type { MixDraft, RowDraft } from '../../types/calculatorDraft';
import type { LinkParams } from '../../types/routes/calculator';
import type { Ground } from '../lawn/calculator/dose';
import type { Given } from '../lawn/calculator/problems';
import { MAX_ROWS } from '../lawn/mix/rows';
import { entryOf } from '../units/entries';
import { BLANK_MIX } from './blankDrafts';
import {
  BadLink,
  flagParam,
  givenParams,
  linkFlag,
  linkNumber,
  numberParam,
  parseLink,
  placeLinkSchema,
  type LinkedGround,
} from '../product/linkValues';
import {
  productFromLink,
  productLinkSchema,
  productParams,
  rateFromLink,
  rateParam,
} from '../product/productLink';
import { goalOf } from './readMix';
import { rateOf } from '../product/readProduct';

const rowLinkSchema = z.object({ rate: linkNumber, perGal: linkFlag, locked: linkFlag });
const listsSchema = z.object({
  rows: z.string('is given twice').optional(),
  goal: z.string('is given twice').optional(),
});
const goalLinkSchema = z.object({
  goal: z.array(linkNumber).length(3, 'is not three numbers, such as 1-0.5-1'),
});

// A name may hold the marks that part rows and options, so inside a row they are written as ~xx.
const escape = (text: string): string =>
  text.replace(/[~,:=]/g, mark => `~${mark.charCodeAt(0).toString(16)}`);
const unescape = (text: string): string =>
  text.replace(/~(7e|2c|3a|3d)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** `24-0-6:2.5`, then any `:key=value` options. */
function rowFromLink(text: string, index: number): RowDraft {
  const [analysis = '', rate, ...options] = text.split(':');
  const [n, p, k, extra] = analysis.split('-');
  if (analysis !== '' && (k === undefined || extra !== undefined)) {
    throw new BadLink(`Its row ${index + 1} doesn’t start with N-P-K.`);
  }
  const params = {
    ...Object.fromEntries(options.map(option => option.split('=').map(unescape))),
    n,
    p,
    k,
    rate,
  };
  const product = productFromLink(parseLink(productLinkSchema, params));
  const row = parseLink(rowLinkSchema, params);
  return {
    ...product,
    id: String(index + 1),
    locked: row.locked ?? false,
    rate: rateFromLink(product, row.rate, row.perGal),
  };
}

export function mixFromLink(params: LinkParams): { draft: MixDraft; place: LinkedGround } {
  const lists = parseLink(listsSchema, params);
  const rows = lists.rows?.split(',').filter(Boolean) ?? [];
  if (rows.length > MAX_ROWS) {
    throw new BadLink(`A mix holds at most ${MAX_ROWS} products.`);
  }
  const [n, p, k] = lists.goal
    ? parseLink(goalLinkSchema, { goal: lists.goal.split('-') }).goal
    : [];
  const draft: MixDraft = {
    rows: rows.length > 0 ? rows.map(rowFromLink) : BLANK_MIX.rows,
    solving: Boolean(lists.goal),
    goal: { n: entryOf(n, 'lb_1k'), p: entryOf(p, 'lb_1k'), k: entryOf(k, 'lb_1k') },
  };
  return { draft, place: parseLink(placeLinkSchema, params) };
}

function rowText(draft: RowDraft): string {
  const { n, p, k, mode, ...rest } = productParams(draft);
  const rate = rateOf(draft);
  const options = givenParams({
    mode: mode === 'granular' ? undefined : mode,
    ...rest,
    perGal: flagParam(rate.per === 'spray'),
    locked: flagParam(draft.locked),
  });
  const parts = [
    [n, p, k].join('-'),
    rateParam(draft, rate) ?? '',
    ...options.map(([key, value]) => `${key}=${escape(value)}`),
  ];
  return parts.join(':').replace(/:$/, '');
}

export function mixParams(draft: MixDraft, ground: Ground, tankGal: Given): LinkParams {
  const sprayed = draft.rows.some(row => row.form === 'liquid');
  return {
    area: numberParam(ground.areaSqFt),
    rows: draft.rows.map(rowText).join(','),
    goal: draft.solving ? Object.values(goalOf(draft)).map(numberParam).join('-') : undefined,
    carrier: sprayed ? numberParam(ground.carrierGalPer1k) : undefined,
    tank: sprayed ? numberParam(tankGal) : undefined,
  };
}
