import { knownSettings } from './spreader';

const product = more => ({ productId: null, genericId: null, name: '', grade: '32-0-4', ...more });
const saved = (setting, lbPer1k, more) => ({ ...product(more), id: setting, setting, lbPer1k });

const ALL = [
  saved('3½', 2.5, { productId: 'food', name: 'Turf Food' }),
  saved('5', 4, { productId: 'food', name: 'Turf Food' }),
  saved('K', 2.5, { name: 'Store Brand' }),
  saved('2', 1.5, { genericId: 'urea', name: 'Urea', grade: '46-0-0' }),
];

test.each([
  ['a library product that was renamed', { productId: 'food', name: 'Green Max' }, 2.5, '3½'],
  ['a rate within 5%', { productId: 'food', name: 'Turf Food' }, 4.1, '5'],
  ['a built-in', { genericId: 'urea', name: 'Urea', grade: '46-0-0' }, 1.5, '2'],
  ['a typed name and grade', { name: ' store  brand' }, 2.5, 'K'],
  ['a typed product since put in the library', { productId: 'new', name: 'Store Brand' }, 2.5, 'K'],
  ['another library product of that name', { productId: 'b', name: 'Turf Food' }, 2.5, undefined],
  ['another brand of that grade', { name: 'Other' }, 2.5, undefined],
  ['that name with another grade', { name: 'Store Brand', grade: '24-0-6' }, 2.5, undefined],
  ['the grade alone', {}, 2.5, undefined],
])('the setting for %s', (_, given, lbPer1k, setting) => {
  expect(knownSettings(ALL, product(given), lbPer1k).match?.setting).toBe(setting);
});

test('a rate between two saved ones gets no setting, only which way to go from each', () => {
  const { match, others } = knownSettings(ALL, product({ productId: 'food' }), 3);
  expect(match).toBeNull();
  expect(others.map(one => [one.saved.setting, one.turn])).toEqual([
    ['3½', 'open'],
    ['5', 'close'],
  ]);
});

test('only a product with no name is shown the others of its grade', () => {
  const namesFor = given =>
    knownSettings(ALL, product(given), 2.5).sameGrade.map(one => one.saved.name);
  expect(namesFor({})).toEqual(['Store Brand', 'Turf Food', 'Turf Food']);
  expect(namesFor({ name: 'Other' })).toEqual([]);
});
