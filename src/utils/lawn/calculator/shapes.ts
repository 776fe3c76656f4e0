import type { ShapeKind } from '../../../types/shape';
import { sum } from '../../base/numbers';
import { ifGiven, type Given } from './problems';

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

function hasTwoSides(kind: ShapeKind): boolean {
  return kind === 'rectangle' || kind === 'triangle';
}

/** Null until it is fully measured. */
export function shapeAreaSqFt({ kind, aFt, bFt }: Shape): number | null {
  const a = ifGiven(aFt);
  const b = hasTwoSides(kind) ? ifGiven(bFt) : 0;
  return a === null || b === null ? null : AREAS[kind](a, b);
}

/** Null until every shape is measured. Zero or less when too much is subtracted. */
export function totalAreaSqFt(shapes: readonly Shape[]): number | null {
  const total = sum(shapes.map(shape => (shapeAreaSqFt(shape) ?? NaN) * (shape.subtract ? -1 : 1)));
  return shapes.length === 0 || Number.isNaN(total) ? null : total;
}
