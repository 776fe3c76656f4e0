import { solve, type Constraint } from 'yalps';

/** A sum of variables, each with its factor. */
export type Terms = readonly (readonly [variable: number, factor: number])[];

export function minus(terms: Terms): Terms {
  return terms.map(([variable, factor]) => [variable, -factor]);
}

/** A linear program written one constraint at a time. yalps takes it one variable at a time. */
export class Model {
  private readonly columns: Map<number | 'cost', number>[] = [];
  private readonly constraints: Constraint[] = [];
  private readonly integers: number[] = [];

  /** A variable of 0 or more, each unit of which costs that much. */
  amount(cost: number): number {
    return this.columns.push(new Map([['cost', cost]])) - 1;
  }

  /** The same, in whole numbers. */
  count(cost: number): number {
    const variable = this.amount(cost);
    this.integers.push(variable);
    return variable;
  }

  require(terms: Terms, bounds: Constraint): void {
    const constraint = this.constraints.push(bounds) - 1;
    for (const [variable, factor] of terms) {
      const column = this.columns[variable]!;
      column.set(constraint, (column.get(constraint) ?? 0) + factor);
    }
  }

  /** Each unit by which the terms pass `most` costs that much. */
  discourageOver(terms: Terms, most: number, cost: number): void {
    this.require([...terms, [this.amount(cost), -1]], { max: most });
  }

  discourageUnder(terms: Terms, least: number, cost: number): void {
    this.discourageOver(minus(terms), -least, cost);
  }

  aimAt(terms: Terms, target: number, cost: number): void {
    this.discourageOver(terms, target, cost);
    this.discourageUnder(terms, target, cost);
  }

  /** Each variable's value at the least cost. All are 0 if no values meet the constraints. */
  solve(): number[] {
    const { variables } = solve<number, number | 'cost'>(
      {
        direction: 'minimize',
        objective: 'cost',
        constraints: this.constraints.entries(),
        variables: this.columns.entries(),
        integers: this.integers,
      },
      { precision: 1e-10 },
    );
    const found = new Map(variables);
    return this.columns.map((_, variable) => {
      const value = found.get(variable) ?? 0;
      return this.integers.includes(variable) ? Math.round(value) : value;
    });
  }
}
