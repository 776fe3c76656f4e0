import { entry } from '../../../../test/questions';
import { blankProduct } from '../../product/convert';
import { withFigure } from '../../product/editProduct';
import { FIRST_SPRAYER } from '../sprayer';
import { BLANK_MIX, rowOf, withLock, withRow, withRowAt } from './editMix';
import { mixFromLink } from './mixLink';
import { readMix } from './readMix';

const row = (id, name) => rowOf({ ...blankProduct({ form: 'granular' }), name }, String(id));
const putBack = (rows, removed, index) =>
  withRowAt({ ...BLANK_MIX, rows }, removed, index)
    .rows.map(({ id, name }) => id + name)
    .join(' ');

test('a removed row returns to its place among rows that have changed since', () =>
  expect(putBack([row(1, 'x'), row(3, 'y')], row(2, 'b'), 1)).toBe('1x 2b 3y'));

test('it takes a new id where a later row has taken its own', () =>
  expect(putBack([row(1, 'a'), row(2, 'new')], row(2, 'b'), 1)).toBe('1a 3b 2new'));

test('it never displaces a newer row', () => {
  const full = [...'abcde', 'new'].map((name, index) => row(index + 1, name));
  expect(putBack(full, row(6, 'f'), 5)).toBe('1a 2b 3c 4d 5e 6new');
});

describe('with urea and a 0-0-2 liquid iron, for 0.5 N and 0.25 K₂O', () => {
  const mixOf = iron =>
    mixFromLink(
      { rows: `46-0-0::mode=liquid:dry=1,0-0-2:${iron}:mode=liquid:density=10`, goal: '0.5--0.25' },
      { sprayer: FIRST_SPRAYER },
    ).draft;
  const flOzOfIron = mix => readMix(mix, 2).rows[1].rate.value * 128;
  test('a typed rate stays, and K₂O falls short', () => {
    expect(flOzOfIron(mixOf('4'))).toBe(4);
    expect(readMix(mixOf('4'), 2).solution.short).toEqual([
      { target: 'k', lbPer1k: expect.closeTo(0.25 - 0.00625, 6) },
    ]);
  });
  test('an iron product starts locked with no rate too', () =>
    expect(readMix(mixOf(':fe=6'), 2).solvedIds).toEqual(['1']));
  test('unlocking it lets the solver in, and locking it again brings the typed rate back', () => {
    const typed = withRow(mixOf(''), '2', one => withFigure(one, 'rate', entry('4', 'floz_1k')));
    const free = withRow(typed, '2', one => withLock(one, false));
    const locked = withRow(free, '2', one => withLock(one, true, readMix(free, 2).rows[1].rate));
    expect([typed, free, locked].map(flOzOfIron)).toEqual([4, expect.closeTo(160, 5), 4]);
  });
});
