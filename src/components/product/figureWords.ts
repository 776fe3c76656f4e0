import type { Typed } from '../../types/entry';
import { keyed } from '../../types/keyed';
import { MINOR_NUTRIENTS, NUTRIENTS } from '../../types/nutrients';
import type { LabelFigure, ProductDraft } from '../../types/productDraft';
import { dotted, listOf } from '../../utils/base/text';
import { isPesticide } from '../../utils/lawn/products';
import { withCarriedConfirmed, withoutCarried } from '../../utils/product/carryOver';
import { withControl, type ProductEdit } from '../../utils/product/editProduct';
import { densityOf, gradeOf, nameOf } from '../../utils/product/readProduct';
import { readAnalysis } from '../../utils/units/analysis';
import { textOf } from '../../utils/units/entries';
import type { Format } from '../../utils/units/format';
import { formatDensity } from '../../utils/units/measures';
import type { Worded } from '../calculator/Notices';
import { entryWords, packageOf } from './measureWords';
import { NUTRIENT_NAMES } from './nutrientWords';
import { FORMULATION_LABELS, INGREDIENT_LABELS } from './productWords';

const FIGURE_NAMES: Record<LabelFigure, string> = {
  ...keyed(NUTRIENTS, nutrient => `${NUTRIENT_NAMES[nutrient]} %`),
  name: 'name',
  bag: 'package size',
  covers: 'coverage',
  rate: 'rate',
  savedRate: 'label rate',
  density: 'density',
  price: 'price',
  slowN: 'slow-release N',
  cce: 'CCE',
  yearlyMax: 'yearly maximum',
  formulation: 'formulation',
  ingredients: 'ingredients',
};

/** Every figure that is set inside the fold, so that nothing feeds the answer unseen. */
export function foldedFigures(draft: ProductDraft, format: Format): string {
  const typed = (value: Typed, wording: (text: string) => string): string | false =>
    value !== '' && wording(textOf(value, format.locale));
  const { formulation, ingredients, yearlyMax } = draft;
  return dotted([
    draft.name.trim(),
    typed(draft.price, text => `$${text}`),
    typed(draft.slowN, text => `${text}% slow-release N`),
    ...MINOR_NUTRIENTS.map(nutrient =>
      typed(draft[nutrient], text => `${text}% ${NUTRIENT_NAMES[nutrient]}`),
    ),
    typed(draft.cce, text => `${text}% CCE`),
    yearlyMax.typed !== '' && `at most ${entryWords(yearlyMax, format)} a year`,
    formulation && FORMULATION_LABELS[formulation],
    ingredients &&
      `holds ${listOf(ingredients.map(one => INGREDIENT_LABELS[one].toLowerCase())) || 'nothing known to clash'}`,
  ]);
}

/** All that is set for a product whose name stands above. */
export function labelSummary(draft: ProductDraft, format: Format): string {
  const { rate, bag, covers } = draft;
  const lbPerGal = densityOf(draft);
  return dotted([
    !nameOf(draft).includes(gradeOf(draft)) && gradeOf(draft),
    entryWords(rate, format),
    bag.typed !== '' && `${entryWords(bag, format)} ${packageOf(draft)}`,
    covers.typed !== '' && `covers ${entryWords(covers, format)}`,
    lbPerGal ? formatDensity(lbPerGal, format) : '',
    foldedFigures({ ...draft, name: '', formulation: null, ingredients: null }, format),
  ]);
}

/** What is in doubt about the product itself, with the taps that settle it. */
export function productNotices(
  draft: ProductDraft,
  edit: (change: ProductEdit) => void,
  format: Format,
): Worded[] {
  const notices: Worded[] = [];
  if (draft.carried.length > 0) {
    const names = draft.carried.map(figure => FIGURE_NAMES[figure]);
    notices.push({
      tone: 'caution',
      flag: `Carried over: ${names[0]}${names.length > 1 ? ' and more' : ''}`,
      text: `Carried over from the last product: its ${listOf(names)}. Is this a new product?`,
      actions: [
        { label: 'New product', onPress: () => edit(withoutCarried) },
        { label: 'Keep these figures', onPress: () => edit(withCarriedConfirmed) },
      ],
    });
  }
  const category = !isPesticide(draft) && !draft.productId && readAnalysis(draft.name).control;
  if (category) {
    notices.push({
      tone: 'caution',
      flag: 'Is it a pesticide?',
      text: `“${draft.name.trim()}” sounds as if it contains weed, insect or disease control. If so, it takes only its label’s rate.`,
      actions: [
        {
          label: 'Yes, it does',
          onPress: () =>
            edit(old => withControl(old, { category, pesticide: false }, format.system)),
        },
      ],
    });
  }
  return notices;
}
