import { overdoseAdvice } from './overdoseWords';

const GRANULES = { form: 'granular', category: 'fertilizer' };
const advice = (product, ...limits) =>
  overdoseAdvice(
    [{ ...GRANULES, ...product }],
    limits.map(limit => ({ limit })),
  );

test('granules are swept up before too much nitrogen is soaked away', () => {
  expect(advice({}, 'n', 'p')).toMatch(/Sweep.*Water right away/);
  expect(advice({ form: 'liquid' }, 'n')).not.toMatch(/Sweep/);
});

test.each([
  [{ pesticide: true }, 'n', /number on its label/],
  [{}, 'p', /running off/],
  [{}, 'lime', /test the soil/],
])('%j past the limit for %s isn’t soaked', (product, limit, expected) => {
  expect(advice(product, limit)).toMatch(expected);
  expect(advice(product, limit)).not.toMatch(/Water right away/);
});
