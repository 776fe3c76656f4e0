import { FORMATS } from '../../../test/formats';
import { entry } from '../../../test/questions';
import { productSchema } from '../../types/records/product';
import { blankProduct } from '../../utils/product/convert';
import { labelErrors, recordOf, valuesOf } from './productForm';

const weedKiller = {
  ...blankProduct({ form: 'liquid', dry: true, category: 'herbicide' }),
  name: 'Powder',
};
const saved = label =>
  recordOf({ ...valuesOf(undefined), label: { ...weedKiller, ...label } }, 'id');

test.each([
  [{ rate: entry('4', 'oz_1k') }, { defaultRatePer1k: 0.25, rateUnit: 'lb' }],
  [
    { dry: false, rate: entry('3', 'tbsp_1k') },
    { defaultRatePer1k: 1.5, rateUnit: 'fl oz' },
  ],
  [
    { dry: false, rate: entry('2', 'floz_gal') },
    { defaultRatePer1k: null, ratePerGal: 2, rateUnit: 'fl oz' },
  ],
  [{ rate: entry('1', 'tbsp_gal') }, { dry: true, ratePerGal: 0.5, rateUnit: 'fl oz' }],
  [{ yearlyMax: entry('0.8', 'oz_1k') }, { yearlyMaxPer1k: 0.05, rateUnit: 'lb' }],
])('%j is saved as %j, and again after it is reopened', (label, record) => {
  expect(saved(label)).toMatchObject(record);
  expect(recordOf(valuesOf(productSchema.parse(saved(label))), 'id')).toMatchObject(record);
});

test.each([
  ['oz', true, 2 / 16],
  ['gal', false, 2 * 128],
])('rates that were saved in %s keep their size', (rateUnit, dry, amount) => {
  const record = { ...saved({ dry }), rateUnit, defaultRatePer1k: 2, yearlyMaxPer1k: 2 };
  expect(recordOf(valuesOf(record), 'id')).toMatchObject({
    defaultRatePer1k: amount,
    yearlyMaxPer1k: amount,
  });
});

test.each([
  ['rate', { rate: entry('4', null) }],
  ['name', { name: ' ' }],
  ['analysis', { category: 'fertilizer' }],
  ['analysis', { n: '60', s: '50' }],
  ['density', { dry: false, density: { from: 'typed', typed: entry('1.2', 'lb_gal') } }],
  ['price', { price: 'free' }],
])('the error stands under %s for %j', (field, label) =>
  expect(Object.keys(labelErrors({ ...weedKiller, ...label }, FORMATS.imperial))).toEqual([field]),
);
