import { dry, liquid } from '../../../test/questions';
import { compareBags } from './compareBags';

const named = materials =>
  Object.entries(materials).map(([name, material]) => ({ name, material }));

test('the cheaper bag has the dearer nitrogen (USGA Green Section Record, 60:5)', () => {
  const [first, second] = compareBags(
    named({
      blend: dry(23, 0, 6, { bag: 50, price: 39 }),
      urea: dry(46, 0, 0, { bag: 50, price: 50 }),
    }),
    43_560,
  );
  expect([first.name, second.name]).toEqual(['urea', 'blend']);
  expect(first.pricePerLbN).toBeCloseTo(2.173913, 6);
  expect(first.feedCost).toBeCloseTo(94.695652, 6);
  expect(second.pricePerLbN).toBeCloseTo(3.391304, 6);
  expect(second.feedCost).toBeCloseTo(147.725217, 6);
});

test('a liquid is priced by its weight, and a feed has no cost without an area', () => {
  const [jug] = compareBags(named({ jug: liquid(20, 0, 0, 10, { bag: 2.5, price: 60 }) }), null);
  expect(jug).toMatchObject({ pricePerLbN: 12, feedCost: null });
});

test('a blank slow-release figure is unknown, not none', () => {
  const bag = (price, slowNPct) => dry(30, 5, 10, { bag: 10, price, slowNPct });
  const ranked = compareBags(named({ a: bag(1, 15), b: bag(2, 0), c: bag(3, null) }), 1000);
  expect(ranked.map(({ slowShare }) => slowShare)).toEqual([0.5, 0, null]);
});

test('what can’t be bought for its nitrogen is left out', () => {
  const sold = { bag: 10, price: 20 };
  const products = named({
    potash: dry(0, 0, 50, sold),
    unpriced: dry(24, 0, 6, { bag: 10 }),
    noDensity: liquid(20, 0, 0, null, sold),
    weedAndFeed: dry(28, 0, 3, { ...sold, pesticide: true }),
    food: dry(24, 0, 6, sold),
  });
  expect(compareBags(products, 1000).map(({ name }) => name)).toEqual(['food']);
});
