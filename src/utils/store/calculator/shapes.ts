import * as z from 'zod';
import { shapeDraftSchema, type ShapeDraft } from '../../../types/shape';
import { measure, type Measurement, type Shape } from '../../lawn/calculator/shapes';
import { entryOf, storedOf } from '../../units/entries';
import { definePersisted } from '../persisted';

export function blankShape(id: string): ShapeDraft {
  return { id, kind: 'rectangle', subtract: false, a: entryOf(null, 'ft'), b: entryOf(null, 'ft') };
}

export const persistedShapes = definePersisted(
  'calculator.shapes',
  z.array(shapeDraftSchema),
  [blankShape('1')],
  { label: 'lawn measurement' },
);

export function shapeOf({ kind, subtract, a, b }: ShapeDraft): Shape {
  return { kind, subtract, aFt: storedOf(a), bFt: storedOf(b) };
}

export function measureDrafts(drafts: readonly ShapeDraft[]): Measurement {
  return measure(drafts.map(shapeOf));
}
