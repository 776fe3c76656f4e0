import * as z from 'zod';
import { shapeDraftSchema, type ShapeDraft } from '../../../types/shape';
import { entryOf } from '../../units/entries';
import { definePersisted } from '../persisted';

export function blankShape(id: string): ShapeDraft {
  return { id, kind: 'rectangle', subtract: false, a: entryOf(null, 'ft'), b: entryOf(null, 'ft') };
}

export const persistedShapes = definePersisted('calculator.shapes', z.array(shapeDraftSchema), [
  blankShape('1'),
]);
