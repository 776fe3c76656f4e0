import * as z from 'zod';
import {
  startSchema,
  type SingleDraft,
  type SprayerDraft,
  type Start,
  type Worksheet,
} from '../../../types/calculatorDraft';
import { TARGETS } from '../../../types/nutrients';
import type { LinkParams } from '../../../types/routes/calculator';
import { isSpotSpray } from '../../lawn/calculator/calculate';
import type { Given } from '../../lawn/calculator/problems';
import { productFromLink, productToLink } from '../../product/convert';
import { usualAmountUnit } from '../../product/fieldUnits';
import { inLabelUnit } from '../../product/labelRate';
import { linkNumber, linkValue, numberParam } from '../../product/linkValues';
import { measureOf } from '../../product/readProduct';
import { entryOf } from '../../units/entries';
import { areaFromLink } from '../area';
import { FIRST_SPRAYER, sprayerFromLink, sprayerKindOf, sprayerToLink } from '../sprayer';
import { blankSingle, singleOf, withTarget } from './editSingle';
import { productInUse, questionOf, startOf, startsFor } from './readSingle';

const bySchema = z.enum(startSchema.options, 'is not a starting point');

/** `value` is the figure that `by` names. With `by=amount`, a lone `label` is the label's rate. */
function productParams(params: LinkParams, by: Start | null): LinkParams {
  switch (by) {
    case 'rate':
      return { ...params, rate: params.value };
    case 'spot':
      return { ...params, rate: params.value, perGal: '1' };
    case 'covers':
      return { covers: params.value, ...params };
    case 'amount':
      return params.rate ? params : { ...params, rate: params.label, label: undefined };
    default:
      return params;
  }
}

export function singleFromLink(
  params: LinkParams,
  own: Omit<Worksheet, 'draft'>,
): Worksheet & { draft: SingleDraft } {
  const value = linkNumber(params, 'value') ?? null;
  const by = linkValue(params, 'by', bySchema) ?? (value === null ? null : 'n');
  const blank = singleOf(productFromLink(productParams(params, by)));
  const target = TARGETS.find(one => one === by);
  const draft: SingleDraft = {
    ...(target && value !== null ? withTarget(blank, target, entryOf(value, 'lb_1k')) : blank),
    ...(by === 'amount' && {
      amount: { ...entryOf(null, usualAmountUnit(measureOf(blank))), typed: value ?? '' },
    }),
    // A link that asks for a nutrient the product lacks must not be answered with another one.
    start: by === null || startsFor(blank).includes(by) ? by : 'rate',
  };
  return {
    draft,
    area: areaFromLink(params, own.area),
    sprayer: sprayerFromLink(params, own.sprayer, by === 'spot' ? 'spot' : undefined),
  };
}

export function singleToLink(
  draft: SingleDraft,
  areaSqFt: Given,
  sprayer: SprayerDraft,
): LinkParams {
  const question = questionOf(draft, areaSqFt, sprayer);
  const { start } = question;
  const product = productInUse(draft);
  const { mode, rate, ...rest } = productToLink(product);
  const figure =
    start.by === 'amount'
      ? inLabelUnit(measureOf(product), start.amount)
      : 'lbPer1k' in start
        ? start.lbPer1k
        : null;
  return {
    mode,
    area: numberParam(question.areaSqFt),
    ...rest,
    by: isSpotSpray(question) ? 'spot' : startOf(draft),
    value: start.by === 'rate' ? rate : numberParam(figure),
    rate: start.by === 'rate' ? undefined : rate,
    ...sprayerToLink(
      sprayer,
      draft.form === 'liquid' ? sprayerKindOf(sprayer, startOf(draft) === 'spot') : null,
    ),
  };
}

/** False for a query of other keys alone, such as a newsletter's `utm_source`. */
export function isSingleLink(params: LinkParams): boolean {
  return Object.keys(singleToLink(blankSingle('liquid'), null, FIRST_SPRAYER)).some(
    key => key in params,
  );
}
