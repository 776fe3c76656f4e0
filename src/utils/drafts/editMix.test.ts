import { blankProduct } from '../product/blankProduct';
import { rowOf } from './blankDrafts';
import { withRowBack } from './editMix';

const row = (id, name) => rowOf({ ...blankProduct('granular'), name }, String(id));
const listed = rows => rows.map(({ id, name }) => id + name).join(' ');

test('a removed row returns to its place among rows that have changed since', () => {
  expect(listed(withRowBack([row(1, 'x'), row(3, 'y')], row(2, 'b'), 1))).toBe('1x 2b 3y');
});

test('it takes a new id where a later row has taken its own', () => {
  expect(listed(withRowBack([row(1, 'a'), row(2, 'new')], row(2, 'b'), 1))).toBe('1a 3b 2new');
});

test('it never makes a seventh row', () => {
  const full = [...'abcde', 'new'].map((name, index) => row(index + 1, name));
  expect(listed(withRowBack(full, row(6, 'f'), 5))).toBe('1a 2b 3c 4d 5e 6f');
});
