import type { ProductDraft } from '../../types/calculatorDraft';
import type { Form } from '../../types/records/product';
import { isDry } from '../lawn/products';
import { entryOf } from '../units/entries';
import { usualRateUnit } from './fieldUnits';

export function blankProduct(form: Form, dry = false): ProductDraft {
  return {
    form,
    dry,
    name: '',
    genericId: null,
    productId: null,
    category: 'fertilizer',
    pesticide: false,
    n: '',
    p: '',
    k: '',
    slowN: '',
    densityFrom: 'typed',
    density: entryOf(null, 'lb_gal'),
    netWeight: entryOf(null, 'lb'),
    netVolume: entryOf(null, 'gal'),
    bag: entryOf(null, isDry({ form, dry }) ? 'lb' : 'floz'),
    price: '',
    rate: entryOf(null, usualRateUnit({ form, dry })),
    formulation: null,
    ingredients: [],
  };
}
