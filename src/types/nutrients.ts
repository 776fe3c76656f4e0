/** The three of a grade, such as 24-0-6. */
export const NPK = ['n', 'p', 'k'] as const;
/** A label may leave these out, and they are shown only when given. */
export const MINOR_NUTRIENTS = ['fe', 's'] as const;

/** Records, fields, links and totals are all derived from this list. */
export const NUTRIENTS = [...NPK, ...MINOR_NUTRIENTS] as const;

export type MajorNutrient = (typeof NPK)[number];
export type Nutrient = (typeof NUTRIENTS)[number];

/** Percent by weight for a product, and lb per 1,000 sq ft for an application. */
export type Nutrients = Record<Nutrient, number>;

/** What a soil test can ask for. */
export const TARGETS = [...NPK, 'lime'] as const;
export type Target = (typeof TARGETS)[number];
