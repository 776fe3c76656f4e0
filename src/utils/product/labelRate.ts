import type { Entry } from '../../types/entry';
import type { ProductDraft, ProductKind } from '../../types/productDraft';
import type { Product, ProductLabel } from '../../types/records/product';
import type { Given } from '../lawn/calculator/problems';
import { isPerGallon } from '../lawn/calculator/startingPoint';
import { isWeight, storedAmount } from '../lawn/log/amounts';
import { storedRatePer1k } from '../lawn/productRecord';
import { isDry, isPesticide } from '../lawn/products';
import { entryOf, requiredIn } from '../units/entries';
import { fromStored, toStored } from '../units/units';
import {
  isSpooned,
  measuredAs,
  rateEntry,
  rateUnits,
  usualAmountUnit,
  usualRateUnit,
} from './fieldUnits';
import type { Conversions } from './figures';
import { flagParam, linkFlag, linkNumber, numberParam } from './linkValues';
import { measureOf, rateOf } from './readProduct';

// A label's rate in a record and in a link. Both count a dry product in lb and a liquid in fl oz.

interface WrittenRate {
  amount: Given;
  perGallon: boolean;
  /** The amount is fl oz, although the product is a powder. */
  spooned: boolean;
}

export function inLabelUnit(product: Pick<Product, 'form' | 'dry'>, stored: Given): Given {
  return stored && fromStored(stored, usualAmountUnit(product));
}

/** A pesticide's rate has no default unit: lb read for oz is a sixteenfold dose. */
export function blankRate(kind: ProductKind): Entry {
  return entryOf(null, isPesticide(kind) ? null : usualRateUnit(kind));
}

export function labelRateEntry(kind: ProductKind, { amount, ...how }: WrittenRate): Entry {
  const unit = usualAmountUnit(measuredAs(kind, how.spooned));
  return amount === null ? blankRate(kind) : rateEntry(kind, toStored(amount, unit), how);
}

/** Its amount is NaN for a number with no unit. */
function written(kind: ProductKind, entry: Entry): WrittenRate {
  const spooned = isSpooned(kind, entry);
  return {
    amount: inLabelUnit(measuredAs(kind, spooned), requiredIn(entry, rateUnits(kind))),
    perGallon: entry.typed !== '' && isPerGallon(rateOf(kind, entry)),
    spooned,
  };
}

/** One of a record's rates. Null too where `rateUnit` measures the wrong thing, such as lb of a liquid. */
export function savedRateEntry(
  product: ProductLabel,
  amount: number | null | undefined,
  perGallon = false,
): Entry | null {
  const amountUnit = product.rateUnit;
  const spooned = product.form === 'liquid' && isDry(product) && !isWeight(amountUnit);
  return amount && (spooned || isWeight(amountUnit) === isDry(product))
    ? rateEntry(product, storedAmount({ amount, amountUnit }), { perGallon, spooned })
    : null;
}

export function rateFromRecord(product: ProductLabel & ProductKind): Entry {
  return (
    savedRateEntry(product, product.ratePerGal, true) ??
    savedRateEntry(product, product.defaultRatePer1k) ??
    blankRate(product)
  );
}

/** A label that gives no rate still caps the dose by what its bag covers. */
export function savedRateFromRecord(product: ProductLabel & ProductKind): Entry {
  const per1k = product.ratePerGal ? null : storedRatePer1k(product);
  return per1k ? rateEntry(product, per1k) : rateFromRecord(product);
}

export function rateToRecord(
  draft: ProductDraft,
): Pick<ProductLabel, 'defaultRatePer1k' | 'ratePerGal' | 'rateUnit'> {
  const { amount, perGallon } = written(draft, draft.rate);
  return {
    defaultRatePer1k: perGallon ? null : amount,
    ratePerGal: perGallon ? (amount ?? undefined) : undefined,
    rateUnit: isDry(measureOf(draft)) ? 'lb' : 'fl oz',
  };
}

export function rateInLink(
  figure: 'rate' | 'savedRate',
  keys: Record<keyof WrittenRate, string>,
): Pick<Conversions<Entry>, 'fromLink' | 'toLink'> {
  return {
    fromLink: (params, kind) =>
      labelRateEntry(kind, {
        amount: linkNumber(params, keys.amount) ?? null,
        perGallon: linkFlag(params, keys.perGallon) ?? false,
        spooned: linkFlag(params, keys.spooned) ?? false,
      }),
    toLink(draft) {
      const { amount, perGallon, spooned } = written(draft, draft[figure]);
      return {
        [keys.amount]: numberParam(amount),
        [keys.perGallon]: flagParam(perGallon),
        [keys.spooned]: flagParam(spooned),
      };
    },
  };
}
