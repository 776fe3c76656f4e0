import * as z from 'zod';
import type { SingleDraft, Start } from '../../types/calculatorDraft';
import type { LinkParams } from '../../types/routes/calculator';
import type { Question } from '../lawn/calculator/calculate';
import { entryOf, storedOf } from '../units/entries';
import { blankSingle } from './blankDrafts';
import {
  flagParam,
  linkFlag,
  linkNumber,
  numberParam,
  parseLink,
  placeLinkSchema,
  type LinkedGround,
} from '../product/linkValues';
import {
  amountFromLink,
  amountParam,
  productFromLink,
  productLinkSchema,
  productParams,
  rateFromLink,
  rateParam,
} from '../product/productLink';
import { rateOf } from '../product/readProduct';
import { startOf, startsFor } from './readSingle';

const doseLinkSchema = z.object({
  by: z
    .enum(['n', 'p', 'k', 'rate', 'covers', 'amount', 'spot'], 'is not a starting point')
    .optional(),
  value: linkNumber,
  perGal: linkFlag,
  covers: linkNumber,
  label: linkNumber,
});

export function singleFromLink(params: LinkParams): { draft: SingleDraft; place: LinkedGround } {
  const product = productFromLink(parseLink(productLinkSchema, params));
  const { by, value, perGal, covers, label } = parseLink(doseLinkSchema, params);
  const blank = blankSingle(product.form, product.dry);
  const start: Start | null = by ?? (value === undefined ? null : 'n');
  const isRate = start === 'rate' || start === 'spot';
  const isTarget = start === 'n' || start === 'p' || start === 'k';
  const draft: SingleDraft = {
    ...blank,
    ...product,
    start,
    target: isTarget && value !== undefined ? entryOf(value, 'lb_1k') : blank.target,
    rate: rateFromLink(product, isRate ? value : label, perGal || start === 'spot'),
    covers: entryOf(covers ?? (start === 'covers' ? value : null), 'sqft'),
    amount: start === 'amount' ? amountFromLink(product, value) : blank.amount,
  };
  // A link that asks for a nutrient the product lacks must not be answered with another one.
  const refused = start !== null && !startsFor(draft).includes(start);
  return {
    draft: refused ? { ...draft, start: 'rate' } : draft,
    place: parseLink(placeLinkSchema, params),
  };
}

function doseParams(draft: SingleDraft, { dose, material }: Question): LinkParams {
  switch (dose.by) {
    case 'target':
      return { value: numberParam(dose.lbPer1k) };
    case 'rate':
      return { value: rateParam(draft, dose), perGal: flagParam(dose.per === 'spray') };
    case 'covers':
      return {};
    case 'amount': {
      const label = rateOf(draft);
      const checked = material.pesticide && {
        label: rateParam(draft, label),
        perGal: flagParam(label.per === 'spray'),
      };
      return { value: amountParam(draft, dose.amount), ...checked };
    }
  }
}

export function singleParams(draft: SingleDraft, question: Question): LinkParams {
  const sprayer = draft.form === 'liquid' && {
    carrier: numberParam(question.carrierGalPer1k),
    tank: numberParam(question.tankGal),
    hose: flagParam(question.hoseEnd),
  };
  return {
    mode: draft.form,
    area: numberParam(question.areaSqFt),
    ...productParams(draft),
    by: startOf(draft),
    ...doseParams(draft, question),
    covers: numberParam(storedOf(draft.covers)),
    ...sprayer,
  };
}
