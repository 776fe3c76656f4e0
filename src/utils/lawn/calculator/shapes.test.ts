import { measure } from './shapes';

const shape = (kind, aFt, bFt = null, subtract = false) => ({ kind, aFt, bFt, subtract });
const YARD = shape('rectangle', 100, 50);

test('a round bed is taken out of a yard and its corner', () => {
  const shapes = [YARD, shape('triangle', 30, 20), shape('circle', 20, 0, true)];
  expect(measure(shapes).sqFt).toBeCloseTo(5000 + 300 - 314.159, 3);
});

test.each([
  [[YARD, shape('rectangle', 0)], { kind: 'zero', shapeNumber: 2 }],
  [[shape('triangle', 30), YARD], { kind: 'missing', shapeNumber: 1 }],
  [[shape('circle', NaN)], { kind: 'unreadable', shapeNumber: 1 }],
  [[YARD, { ...YARD, subtract: true }], { kind: 'nothingLeft' }],
  [[shape('rectangle', 5000, 5000)], { kind: 'tooLarge' }],
  [[], { kind: 'noShapes' }],
])('shapes with no area say why (%#)', (shapes, why) => expect(measure(shapes)).toEqual(why));
