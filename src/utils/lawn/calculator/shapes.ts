import { MAX_AREA_SQ_FT } from '../../../types/records/zone';
import type { ShapeKind } from '../../../types/shape';
import { exceeds, sum } from '../../base/numbers';
import type { Given } from './problems';

export interface Shape {
  kind: ShapeKind;
  subtract: boolean;
  /** Length and width, base and height, or a circle's one measure. */
  aFt: Given;
  bFt: Given;
}

const circle = (radius: number): number => Math.PI * radius ** 2;

const AREAS: Record<ShapeKind, (a: number, b: number) => number> = {
  rectangle: (length, width) => length * width,
  triangle: (base, height) => (base * height) / 2,
  circle: diameter => circle(diameter / 2),
  halfCircle: diameter => circle(diameter / 2) / 2,
  quarterCircle: radius => circle(radius) / 4,
};

function sidesOf({ kind, aFt, bFt }: Shape): Given[] {
  return kind === 'rectangle' || kind === 'triangle' ? [aFt, bFt] : [aFt];
}

type Fault = 'missing' | 'zero' | 'unreadable';

function faultOf(shape: Shape): Fault | null {
  const sides = sidesOf(shape);
  if (sides.includes(NaN)) {
    return 'unreadable';
  }
  return sides.includes(0) ? 'zero' : sides.includes(null) ? 'missing' : null;
}

/** Null until it is fully measured. */
export function shapeAreaSqFt(shape: Shape): number | null {
  return faultOf(shape) ? null : AREAS[shape.kind](shape.aFt ?? 0, shape.bFt ?? 0);
}

/** Null until every shape is measured. Zero or less when too much is subtracted. */
export function totalAreaSqFt(shapes: readonly Shape[]): number | null {
  const total = sum(shapes.map(shape => (shapeAreaSqFt(shape) ?? NaN) * (shape.subtract ? -1 : 1)));
  return shapes.length === 0 || Number.isNaN(total) ? null : total;
}

/** The shapes' area, or why they have none. */
export type Measurement =
  | { kind: 'area'; sqFt: number }
  | { kind: Fault; shapeNumber: number }
  | { kind: 'noShapes' | 'nothingLeft' | 'tooLarge' };

export function measure(shapes: readonly Shape[]): Measurement {
  for (const [index, shape] of shapes.entries()) {
    const kind = faultOf(shape);
    if (kind) {
      return { kind, shapeNumber: index + 1 };
    }
  }
  const sqFt = totalAreaSqFt(shapes);
  if (sqFt === null) {
    return { kind: 'noShapes' };
  }
  if (!exceeds(sqFt, 0)) {
    return { kind: 'nothingLeft' };
  }
  return sqFt > MAX_AREA_SQ_FT ? { kind: 'tooLarge' } : { kind: 'area', sqFt };
}
