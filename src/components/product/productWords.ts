import type {
  Aftercare,
  Category,
  Formulation,
  Ingredient,
  Product,
} from '../../types/records/product';
import type { Application } from '../../types/records/application';
import { isWeight, storedAmount } from '../../utils/lawn/log/amounts';
import type { Format } from '../../utils/units/format';
import { formatMeasure } from '../../utils/units/measures';

export const CATEGORY_LABELS: Record<Category, string> = {
  fertilizer: 'Fertilizer',
  fungicide: 'Fungicide',
  herbicide: 'Herbicide',
  preEmergent: 'Pre-emergent',
  insecticide: 'Insecticide',
  other: 'Other',
};

/** A form, with the powder that is dissolved told apart from a liquid. */
export const WAY_LABELS = {
  granular: 'Granular, spread',
  liquid: 'Liquid, in the tank',
  dry: 'Dry, in the tank',
  readyToSpray: 'Ready-to-spray',
};
export type Way = keyof typeof WAY_LABELS;

export function wayOf({ form, dry }: Pick<Product, 'form' | 'dry'>): Way {
  return form === 'liquid' && dry ? 'dry' : form;
}

export function formOf(way: Way): { form: Product['form']; dry: boolean } {
  return way === 'dry' ? { form: 'liquid', dry: true } : { form: way, dry: false };
}

export const FORMULATION_LABELS: Record<Formulation, string> = {
  conditioner: 'Dry fertilizer or water conditioner',
  powder: 'Powder or dry granules (WP, WDG, DF)',
  flowable: 'Flowable (F, SC)',
  emulsifiable: 'Emulsifiable concentrate (EC)',
  solubleLiquid: 'Soluble liquid (SL)',
  surfactant: 'Surfactant',
  liquidFertilizer: 'Liquid fertilizer',
};

export const INGREDIENT_LABELS: Record<Ingredient, string> = {
  iron: 'Iron',
  calcium: 'Calcium',
  phosphate: 'Phosphate',
  sulfate: 'Sulfate',
  amine: 'Amine herbicide',
};

export const AFTERCARE_LABELS: Record<Aftercare, string> = {
  keepDry: 'Keep it dry',
  waterIn: 'Water it in',
  none: 'Neither',
};

export function loggedAmount(log: Application, format: Format): string {
  return formatMeasure(storedAmount(log), isWeight(log.amountUnit), format);
}
