import * as z from 'zod';
import { keyed } from '../../types/keyed';
import { MINOR_NUTRIENTS, NPK } from '../../types/nutrients';
import {
  labelFigureSchema,
  type LabelFigure,
  type LabelFigures,
  type ProductDraft,
  type ProductKind,
} from '../../types/productDraft';
import {
  categorySchema,
  formSchema,
  type Form,
  type Product,
  type ProductLabel,
} from '../../types/records/product';
import type { LinkParams } from '../../types/routes/calculator';
import { genericWithId, type Generic } from '../lawn/calculator/generics';
import { isPesticide } from '../lawn/products';
import { FIGURES, type Conversions } from './figures';
import { flagParam, linkFlag, linkList, linkText, linkValue } from './linkValues';

// Whole products, converted figure by figure as figures.ts describes them.

export const LABEL_FIGURES = labelFigureSchema.options;

type AnyConversions = Conversions<LabelFigures[LabelFigure]>;

function draftOf(
  kind: ProductKind,
  valueOf: (figure: AnyConversions) => LabelFigures[LabelFigure],
): ProductDraft {
  const { form, dry, category, pesticide } = kind;
  const figures = keyed(LABEL_FIGURES, figure => valueOf(FIGURES[figure])) as LabelFigures;
  return {
    form,
    dry,
    category,
    pesticide,
    ...figures,
    genericId: null,
    productId: null,
    overridden: [],
    carried: [],
    steps: [],
  };
}

export function blankProduct(kind: Pick<ProductKind, 'form'> & Partial<ProductKind>): ProductDraft {
  const whole: ProductKind = { dry: false, category: 'fertilizer', pesticide: false, ...kind };
  return draftOf(whole, figure => figure.blank(whole));
}

export function productFromRecord(label: ProductLabel): ProductDraft {
  const product = { ...label, dry: label.dry ?? false, pesticide: label.pesticide ?? false };
  return draftOf(product, figure => figure.fromRecord(product));
}

export function productFromLibrary(product: Product): ProductDraft {
  return { ...productFromRecord(product), productId: product.id };
}

export function productFromGeneric(generic: Generic, form: Form): ProductDraft {
  const inTank = form === 'liquid';
  const blank = blankProduct({ form, dry: inTank && !generic.densityLbPerGal });
  const feeds = generic.n + generic.p + generic.k > 0 || generic.fe;
  return {
    ...productFromRecord({
      ...productToRecord(blank),
      ...generic,
      category: feeds ? 'fertilizer' : 'other',
    }),
    genericId: generic.id,
    formulation: inTank ? (blank.dry ? 'conditioner' : 'liquidFertilizer') : null,
    ingredients: generic.ingredients ?? (inTank ? [] : null),
  };
}

type KeysOfEach<Union> = Union extends unknown ? keyof Union : never;
type SavedField =
  keyof ProductKind | KeysOfEach<ReturnType<(typeof FIGURES)[LabelFigure]['toRecord']>>;

/** It is not checked here: an unreadable figure is NaN, which the record's schema refuses. */
export function productToRecord(draft: ProductDraft): ProductLabel {
  const { form, dry, category, pesticide } = draft;
  const saved: Required<Pick<ProductLabel, SavedField>> = Object.assign(
    { form, dry, category, pesticide },
    ...LABEL_FIGURES.map(figure => FIGURES[figure].toRecord(draft)),
  );
  // `Required` is what makes an optional field fail to compile until a figure saves it.
  return {
    ...saved,
    ...keyed(NPK, nutrient => saved[nutrient] ?? 0),
    price: saved.price ?? null,
  } satisfies Required<ProductLabel>;
}

function kindFromLink(params: LinkParams): ProductKind {
  const mode = z.enum(formSchema.options, 'is not granular, liquid or readyToSpray');
  const control =
    linkValue(
      params,
      'pesticide',
      z.enum(['1', '0', ...categorySchema.options], 'is not a category'),
    ) ?? '0';
  const category = control === '0' ? 'fertilizer' : control === '1' ? 'herbicide' : control;
  return {
    form: linkValue(params, 'mode', mode) ?? 'granular',
    dry: linkFlag(params, 'dry') ?? false,
    category,
    pesticide: control !== '0' && !isPesticide({ category }),
  };
}

export function productFromLink(params: LinkParams): ProductDraft {
  const kind = kindFromLink(params);
  const draft = draftOf(kind, figure => figure.fromLink(params, kind));
  const generic = genericWithId(linkValue(params, 'generic', linkText) ?? null);
  // Once any of the three is given, the others are 0.
  const unstated = NPK.every(nutrient => draft[nutrient] === '') ? '' : 0;
  return {
    ...draft,
    ...keyed(NPK, nutrient => draft[nutrient] || unstated),
    ...minorNutrientsOf(generic, draft),
    name: draft.name || (generic?.name ?? ''),
    genericId: generic?.id ?? null,
    productId: linkValue(params, 'product', linkText) ?? null,
    overridden: linkList(params, 'own', LABEL_FIGURES) ?? [],
  };
}

/** A built-in brings its iron and sulfur where they aren't given. */
export function minorNutrientsOf(
  generic: Generic | undefined,
  draft: ProductDraft,
): Partial<ProductDraft> {
  return keyed(MINOR_NUTRIENTS, nutrient =>
    draft[nutrient] === '' ? (generic?.[nutrient] ?? '') : draft[nutrient],
  );
}

export function productToLink(draft: ProductDraft): LinkParams {
  return Object.assign(
    { mode: draft.form, dry: flagParam(draft.form === 'liquid' && draft.dry) },
    ...LABEL_FIGURES.map(figure => FIGURES[figure].toLink(draft)),
    {
      pesticide: isPesticide(draft) ? draft.category : undefined,
      generic: draft.genericId ?? undefined,
      product: draft.productId ?? undefined,
      own: draft.overridden.join('.') || undefined,
    },
  );
}
