import type { ProductDraft } from '../../types/calculatorDraft';
import type { LogDraft } from '../../types/logDraft';
import { NPK } from '../../types/nutrients';
import type { Product } from '../../types/records/product';
import { analysisOf, slowShareOfN } from '../lawn/calculator/material';
import { ifGiven } from '../lawn/calculator/problems';
import { recordedAmount } from '../lawn/log/amounts';
import { materialOf, nameOf } from '../product/readProduct';

export interface Applied {
  /** lb of a dry product, or gal of a liquid. */
  amount: number;
  /** The rate to save with a new product. */
  per1k: number | null;
}

export function logRowOf(
  draft: ProductDraft,
  { amount, per1k }: Applied,
  library: readonly Product[],
): LogDraft['rows'][number] {
  const material = materialOf(draft);
  const { dry } = material;
  const analysis = analysisOf(material);
  const densityLbPerGal = ifGiven(material.densityLbPerGal);
  // The library's product may have been edited since it was picked.
  const picked = library.find(
    product =>
      product.id === draft.productId &&
      product.form === draft.form &&
      NPK.every(nutrient => product[nutrient] === analysis[nutrient]),
  );
  const rate = recordedAmount(per1k ?? 0, dry);
  return {
    productId: picked?.id ?? null,
    ...recordedAmount(amount, dry),
    product: {
      name: nameOf(draft),
      category: draft.category,
      form: draft.form,
      ...analysis,
      bagSize: ifGiven(material.bag),
      bagUnit: dry ? 'lb' : 'gal',
      price: ifGiven(material.price),
      densityLbPerGal,
      defaultRatePer1k: rate.amount || null,
      rateUnit: rate.amountUnit,
      reapplyDays: null,
      notes: '',
      archived: false,
      ...(draft.pesticide && { pesticide: true }),
      ...(draft.form === 'liquid' && {
        dry,
        formulation: draft.formulation ?? undefined,
        ingredients: draft.ingredients,
      }),
      ...(slowShareOfN(material) > 0 && { slowNPct: material.slowNPct! }),
    },
  };
}
