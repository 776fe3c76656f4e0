import type { MixDraft } from '../../../types/calculatorDraft';
import { productDraftSchema, type ProductDraft } from '../../../types/productDraft';
import type { Product } from '../../../types/records/product';
import type { Zone } from '../../../types/records/zone';
import type { YearDraft } from '../../../types/year';
import { genericWithId } from '../../lawn/calculator/generics';
import { orBlocked } from '../../lawn/calculator/problems';
import { grassOfZones, grassWithId, type Grass } from '../../lawn/grasses';
import { nutrientsPerUnit, type Row } from '../../lawn/mix/rows';
import { isPesticide } from '../../lawn/products';
import { poundsOf } from '../../lawn/year/npk';
import type { YearQuestion } from '../../lawn/year/planYear';
import { blankProduct, productFromGeneric, productFromLibrary } from '../../product/convert';
import { storedOf } from '../../units/entries';
import { BLANK_MIX, rowOf, withProductAdded } from '../mix/editMix';
import { goalOf, readRows } from '../mix/readRows';

/** What the user has yet to give before there is a plan. */
export type Lacking = 'grass' | 'goal' | 'product';

export function grassFor(draft: MixDraft, zones: readonly Zone[]): Grass | undefined {
  return grassWithId(draft.grass) ?? grassOfZones(zones);
}

export function hasProduct(rows: readonly Row[]): boolean {
  return rows.some(row => !('kind' in orBlocked(() => nutrientsPerUnit(row))));
}

export function readYear(
  draft: MixDraft,
  zones: readonly Zone[],
): Pick<YearQuestion, 'rows' | 'goal' | 'grass'> | Lacking {
  const [rows, goal, grass] = [readRows(draft), goalOf(draft), grassFor(draft, zones)];
  if (!hasProduct(rows)) {
    return 'product';
  }
  if (Object.values(goal).some(Number.isNaN)) {
    return 'goal';
  }
  return grass ? { rows, goal, grass } : 'grass';
}

/** A new year starts from the fertilizers and lime in the library, or else from the calculator's bag. */
export function newYearMix(library: readonly Product[], inCalculator: ProductDraft): MixDraft {
  const owned = library
    .filter(product => !product.archived && !isPesticide(product))
    .filter(product => product.ccePct || poundsOf(product) > 0)
    .sort((a, b) => Number(b.form === 'granular') - Number(a.form === 'granular'))
    .map(productFromLibrary);
  const blank = blankProduct({ form: 'granular' });
  // A rate that was typed for one feed would lock the row for the whole year.
  const bag = isPesticide(inCalculator)
    ? blank
    : { ...productDraftSchema.parse(inCalculator), rate: blank.rate };
  const empty: MixDraft = { ...BLANK_MIX, rows: [], solving: true, goalFor: 'year' };
  return (owned.length > 0 ? owned : [bag]).reduce(withProductAdded, empty);
}

/** Whether two drafts ask for the same plan, however their fields were filled in. */
export function isSameYear(a: YearDraft, b: YearDraft): boolean {
  const asked = ({ draft, area }: YearDraft): string =>
    JSON.stringify([
      readRows(draft),
      goalOf(draft),
      draft.grass,
      area.zoneIds,
      storedOf(area.typed),
    ]);
  return asked(a) === asked(b);
}

/** A built-in product as a row to try a plan with. The row's id is the product's. */
export function builtInRow(genericId: string): Row {
  const product = productFromGeneric(genericWithId(genericId)!, 'granular');
  return readRows({ ...BLANK_MIX, rows: [rowOf(product, genericId)] })[0]!;
}
