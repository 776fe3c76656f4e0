import type { LoggedProduct } from '../../../types/logDraft';
import { NUTRIENTS } from '../../../types/nutrients';
import type { Product } from '../../../types/records/product';
import { materialOfProduct, storedRatePer1k } from '../productRecord';
import { isDry, isPesticide } from '../products';
import { isWeight, storedAmount } from './amounts';
import { asMeasured } from './asMeasured';

/** What a product typed without a name is called. Many products share one. */
const ONLY_A_GRADE = /^[\d\s.,\u2010-\u2015\u2060-]*$/;

export function isNamed({ name }: LoggedProduct): boolean {
  return !ONLY_A_GRADE.test(name);
}

export function isSameName(a: string, b: string): boolean {
  return a.trim().toLowerCase() === b.trim().toLowerCase();
}

/** The same form and N-P-K, which never makes two products one. */
export function isSameGrade(a: LoggedProduct, b: LoggedProduct): boolean {
  return a.form === b.form && isDry(a) === isDry(b) && a.n === b.n && a.p === b.p && a.k === b.k;
}

/** A typed product may leave out that it holds a control, but it can't hold another kind. */
function couldBe(typed: LoggedProduct, saved: Product): boolean {
  const namesItsKind = isPesticide({ category: typed.category });
  const sameKind = namesItsKind
    ? typed.category === saved.category
    : !isPesticide(typed) || isPesticide(saved);
  return !saved.archived && isSameGrade(typed, saved) && sameKind;
}

/** The library's product that the user meant by typing its name. */
export function namedInLibrary(
  typed: LoggedProduct,
  library: readonly Product[],
): Product | undefined {
  return isNamed(typed)
    ? library.find(saved => isSameName(saved.name, typed.name) && couldBe(typed, saved))
    : undefined;
}

/** What a product typed without a name might be. Only the user can say. */
export function lookalikes(typed: LoggedProduct, library: readonly Product[]): Product[] {
  return isNamed(typed) ? [] : library.filter(saved => couldBe(typed, saved));
}

/** A library product with what the calculator had for it. Its own label rate still caps it. */
export function asCalculated(saved: Product, typed: LoggedProduct): LoggedProduct {
  const given = NUTRIENTS.filter(nutrient => typed[nutrient] !== undefined);
  const label = asMeasured(typed);
  const inSavedUnit = (stored: number | null): number | undefined =>
    stored && isDry(label) === isWeight(saved.rateUnit)
      ? stored / storedAmount({ amount: 1, amountUnit: saved.rateUnit })
      : undefined;
  const hasRate = storedRatePer1k(asMeasured(saved)) !== null;
  return {
    ...saved,
    ...Object.fromEntries(given.map(nutrient => [nutrient, typed[nutrient]])),
    pesticide: isPesticide(saved) ? saved.pesticide : isPesticide(typed),
    densityLbPerGal: typed.densityLbPerGal ?? saved.densityLbPerGal,
    defaultRatePer1k: hasRate
      ? saved.defaultRatePer1k
      : (inSavedUnit(storedRatePer1k(label)) ?? null),
    yearlyMaxPer1k: inSavedUnit(materialOfProduct(label).yearlyMaxPer1k) ?? saved.yearlyMaxPer1k,
  };
}
