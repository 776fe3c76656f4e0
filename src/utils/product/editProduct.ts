import type { Typed } from '../../types/entry';
import { keyed } from '../../types/keyed';
import { NPK, type MajorNutrient } from '../../types/nutrients';
import type {
  LabelFigure,
  LabelFigures,
  ProductDraft,
  ProductKind,
} from '../../types/productDraft';
import type { UnitSystem } from '../../types/records/profile';
import { genericsFor } from '../lawn/calculator/generics';
import { isDry, isPesticide } from '../lawn/products';
import { numberOf, withoutUnit } from '../units/entries';
import { UNITS } from '../units/units';
import { asAnotherProduct, filledFigures, withBlank, withoutLibrary, withStep } from './carryOver';
import { hasUnitIn, rateUnits, usualRateUnit } from './fieldUnits';
import { gradeOf } from './readProduct';

// Every edit of a product, for the calculator, a row of a mix and the library alike.

export function withFigure<Draft extends ProductDraft, Key extends LabelFigure>(
  draft: Draft,
  figure: Key,
  value: LabelFigures[Key],
): Draft {
  // Under another name, the same grade is another brand.
  const held = figure === 'name' ? withoutLibrary(draft) : draft;
  const others = (figures: LabelFigure[]): LabelFigure[] =>
    figures.filter(other => other !== figure);
  return {
    ...withStep(held, figure),
    [figure]: value,
    carried: others(held.carried),
    overridden: held.productId ? [...others(held.overridden), figure] : [],
  };
}

export function withGrade<Draft extends ProductDraft>(
  draft: Draft,
  grade: Partial<Record<MajorNutrient, Typed>>,
): Draft {
  const percent = (typed: Typed): number => numberOf(typed) ?? 0;
  const changed = NPK.filter(
    nutrient => percent(grade[nutrient] ?? draft[nutrient]) !== percent(draft[nutrient]),
  );
  const replaces = changed.some(nutrient => draft[nutrient] !== '');
  return { ...(changed.length > 0 ? asAnotherProduct(draft, 'grade', replaces) : draft), ...grade };
}

/** Marking it as a pesticide takes away a unit that the user may never have looked at. */
export function withControl<Draft extends ProductDraft>(
  draft: Draft,
  control: Pick<ProductKind, 'category' | 'pesticide'>,
  system: UnitSystem,
): Draft {
  if (control.category === draft.category && control.pesticide === draft.pesticide) {
    return draft;
  }
  const next = { ...asAnotherProduct(draft, 'kind', isPesticide(draft)), ...control };
  const usual = usualRateUnit(draft);
  const { unit, typed } = draft.rate;
  if (isPesticide(next) && !isPesticide(draft) && (unit === usual || unit === UNITS[usual].twin)) {
    return { ...next, rate: withoutUnit(draft.rate, system) };
  }
  return unit === null && typed === '' ? withBlank(next, ['rate']) : next;
}

/** A bottle's figures mean nothing for a bag. */
const BY_MEASURE: readonly LabelFigure[] = [
  'bag',
  'covers',
  'rate',
  'density',
  'price',
  'yearlyMax',
  'formulation',
];

export function withForm<Draft extends ProductDraft>(
  draft: Draft,
  way: Pick<ProductKind, 'form' | 'dry'>,
): Draft {
  if (way.form === draft.form && way.dry === draft.dry) {
    return draft;
  }
  const sameMeasure = isDry(way) === isDry(draft);
  // Urea is still urea when it is dissolved.
  const stillGeneric =
    sameMeasure && genericsFor(way.form).some(({ id }) => id === draft.genericId);
  const next = { ...(stillGeneric ? draft : asAnotherProduct(draft, 'kind', false)), ...way };
  const keepsRate = draft.rate.typed !== '' && hasUnitIn(draft.rate, rateUnits(way));
  return withBlank(next, !sameMeasure ? BY_MEASURE : keepsRate ? [] : ['rate']);
}

/**
 * The picked product takes the place of the one here, but a typed rate stays where the pick has none.
 * Whatever was typed before there was any other product stays too.
 */
export function withPicked<Draft extends ProductDraft>(
  draft: Draft,
  picked: ProductDraft,
  system: UnitSystem,
): Draft {
  const typed = filledFigures(draft).filter(
    figure => !draft.productId || draft.overridden.includes(figure),
  );
  const sameOrNoGrade = [gradeOf(picked), ''].includes(gradeOf(draft));
  const forThisOne = (figure: LabelFigure): boolean =>
    !draft.productId &&
    !draft.genericId &&
    !isPesticide(draft) &&
    sameOrNoGrade &&
    draft.steps.includes(figure);
  const sameMeasure = isDry(draft) === isDry(picked);
  const kept = typed.filter(figure =>
    figure === 'rate'
      ? picked.savedRate.typed === '' || (forThisOne(figure) && !isPesticide(picked))
      : forThisOne(figure) && sameMeasure && !filledFigures(picked).includes(figure),
  );
  const next = {
    ...draft,
    ...picked,
    ...keyed(kept, figure => draft[figure]),
    overridden: picked.productId ? kept : [],
    carried: kept.filter(figure => !forThisOne(figure)),
  };
  const unitHolds = sameMeasure && (isPesticide(draft) || !isPesticide(picked));
  return kept.includes('rate') && !unitHolds
    ? { ...next, rate: withoutUnit(draft.rate, system) }
    : next;
}

/** Any of the edits above, ready to apply to whatever holds the product. */
export type ProductEdit = <Draft extends ProductDraft>(draft: Draft) => Draft;

export function figureEdit<Key extends LabelFigure>(
  figure: Key,
  value: LabelFigures[Key],
): ProductEdit {
  return draft => withFigure(draft, figure, value);
}
