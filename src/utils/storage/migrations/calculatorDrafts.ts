import type { MixDraft, SprayerDraft, Start } from '../../../types/calculatorDraft';
import type { Entry, Typed } from '../../../types/entry';
import { NPK, type MajorNutrient } from '../../../types/nutrients';
import type { LabelFigure, ProductDraft, ProductKind } from '../../../types/productDraft';
import type { Ingredient } from '../../../types/records/product';
import { locale } from '../../device/locale';
import { BLANK_MIX } from '../../drafts/mix/editMix';
import { singleOf } from '../../drafts/single/editSingle';
import { FIRST_SPRAYER } from '../../drafts/sprayer';
import { genericWithId } from '../../lawn/calculator/generics';
import { densityFromLabel } from '../../lawn/calculator/material';
import { ifGiven } from '../../lawn/calculator/problems';
import { isDry } from '../../lawn/products';
import { blankProduct, LABEL_FIGURES, minorNutrientsOf } from '../../product/convert';
import { entryOf, storedOf, typedIn } from '../../units/entries';

// The calculator's fields as version 1 saved them, in today's shape. Each function passes a later
// version through, and whatever it gives is then checked by the draft's own schema.

interface ProductV1 extends Pick<
  ProductDraft,
  keyof ProductKind | MajorNutrient | 'genericId' | 'productId' | 'bag' | 'rate' | 'price' | 'slowN'
> {
  densityFrom: 'typed' | 'netContents' | 'weightPerVolume';
  density: Entry;
  netWeight: Entry;
  netVolume: Entry;
  ingredients: Ingredient[];
  covers?: Entry;
}

function isV1<Old>(saved: unknown, key: keyof Old): saved is Old {
  return typeof saved === 'object' && saved !== null && key in saved;
}

const TYPED_KEYS: readonly string[] = ['typed', ...NPK, 'price', 'slowN'];

/** Version 1 left text such as `1,250` for the device's locale to settle each time. */
function settled<Saved>(saved: Saved): Saved {
  return JSON.parse(JSON.stringify(saved), (key, value) =>
    TYPED_KEYS.includes(key) && typeof value === 'string' ? typedIn(value, locale) : value,
  );
}

const wasTyped = (typed: Typed | undefined): boolean => typeof typed !== 'number' && Boolean(typed);

/** Version 1 asked for a bottle's volume twice. Where the two differ, the density that they gave stands. */
function bottleOf(old: ProductV1): Pick<ProductDraft, 'bag' | 'density'> {
  const { densityFrom, density, netWeight, netVolume } = old;
  if (densityFrom !== 'netContents' || isDry(old)) {
    return {
      bag: old.bag,
      density: {
        from: densityFrom === 'weightPerVolume' ? densityFrom : 'typed',
        typed: density,
        netWeight,
      },
    };
  }
  const bag = old.bag.typed === '' ? netVolume : old.bag;
  const typed = entryOf(
    ifGiven(densityFromLabel(storedOf(netWeight), storedOf(netVolume))),
    'lb_gal',
  );
  return {
    bag,
    density: {
      from: storedOf(bag) === storedOf(netVolume) ? 'netWeight' : 'typed',
      typed,
      netWeight,
    },
  };
}

function productOf(old: ProductV1): ProductDraft {
  const blank = blankProduct(old);
  const typedOver: Partial<Record<LabelFigure, boolean>> = {
    rate: old.rate.typed !== '',
    bag: wasTyped(old.bag.typed),
    covers: wasTyped(old.covers?.typed),
    price: wasTyped(old.price),
    slowN: wasTyped(old.slowN),
    density: old.densityFrom !== 'typed' || wasTyped(old.density.typed),
  };
  return {
    ...blank,
    ...old,
    ...bottleOf(old),
    ...minorNutrientsOf(genericWithId(old.genericId), blank),
    // An empty list meant "not said", except for a built-in.
    ingredients:
      old.ingredients.length > 0 || (old.genericId && old.form === 'liquid')
        ? old.ingredients
        : null,
    overridden: LABEL_FIGURES.filter(figure => old.productId && typedOver[figure]),
  };
}

export function migrateSingle(saved: unknown): unknown {
  if (!isV1<ProductV1 & { start: Start | null; target: Entry }>(saved, 'target')) {
    return saved;
  }
  const old = settled(saved);
  const product = productOf(old);
  const target = NPK.find(nutrient => nutrient === old.start) ?? 'n';
  return {
    ...product,
    targets: { ...singleOf(product).targets, [target]: old.target },
    start: old.start ?? (wasTyped(old.target.typed) ? 'n' : null),
  };
}

export function migrateMix(saved: unknown): unknown {
  if (
    !isV1<Pick<MixDraft, 'goal' | 'solving'> & { rows: (ProductV1 & { locked: boolean })[] }>(
      saved,
      'rows',
    ) ||
    'goalFor' in saved
  ) {
    return saved;
  }
  const { rows, solving, goal } = settled(saved);
  return {
    ...BLANK_MIX,
    solving,
    goal: { ...BLANK_MIX.goal, ...goal },
    rows: rows.map(row => {
      // A mix that is being solved keeps its answer, unless that was dosing iron.
      const free = solving && !row.ingredients.includes('iron');
      return { ...productOf(row), locked: row.locked || (free ? false : null), logged: false };
    }),
  };
}

export function migrateArea(saved: unknown): unknown {
  return settled(saved);
}

/** Version 1 had one carrier and one tank for every kind of sprayer. */
export function migrateSprayer(saved: unknown): unknown {
  if (!isV1<Omit<SprayerDraft, 'hoseCarrier' | 'spotTank'>>(saved, 'tank') || 'spotTank' in saved) {
    return saved;
  }
  const old = settled(saved);
  const hose = old.hoseEnd && {
    hoseCarrier: old.carrier,
    carrier: entryOf(old.calibratedGalPer1k ?? 1, 'gal_1k'),
  };
  return { ...FIRST_SPRAYER, ...old, spotTank: old.tank, ...hose };
}
