import type { Ingredient } from '../../../types/records/product';
import { hasElementalSulfur } from '../calculator/material';
import type { Given } from '../calculator/problems';
import type { Row } from './rows';

/** Pairs known to drop out of solution (Haifa; Grounds Maintenance for iron sulfate with 2,4-D). */
const CLASHES: readonly [Ingredient, Ingredient][] = [
  ['calcium', 'sulfate'],
  ['calcium', 'phosphate'],
  ['iron', 'phosphate'],
  ['iron', 'amine'],
];

export interface Clash {
  rows: [Row, Row];
  ingredients: [Ingredient, Ingredient];
}

/** As the user has said, or as the label's figures show. */
function holds({ ingredients, material }: Row, ingredient: Ingredient): boolean {
  const { p, fe, s } = material.analysis;
  const shown: Record<Ingredient, Given> = {
    phosphate: p,
    iron: fe,
    sulfate: hasElementalSulfur(material) ? null : s,
    calcium: material.ccePct,
    amine: null,
  };
  return Boolean(shown[ingredient] || ingredients?.includes(ingredient));
}

export function clashesIn(tank: readonly Row[]): Clash[] {
  return CLASHES.flatMap(ingredients =>
    tank
      .filter(first => holds(first, ingredients[0]))
      .flatMap(first =>
        tank
          .filter(second => second !== first && holds(second, ingredients[1]))
          .map((second): Clash => ({ rows: [first, second], ingredients })),
      ),
  );
}

/** Rows that share a tank although nobody has said what they hold. */
export function uncheckedIn(tank: readonly Row[]): Row[] {
  return tank.length > 1 ? tank.filter(row => row.ingredients === null) : [];
}
