const DIGIT = String.raw`[\d¼-¾⅐-⅞]`;
const NUMBER = String.raw`\$?${DIGIT}+(?:[.,/:]\d+)*%?`;

// prettier-ignore
const UNIT = [
  'sq ft', 'm²', 'acres?', 'ha', 'ft', 'feet', 'm', 'in', 'inch(?:es)?', 'mm',
  'lb', 'oz', 'kg', 'g', 'fl oz', 'gal', 'gallons?', 'qt', 'pt', 'cups?', 'tbsp', 'tsp', 'L', 'mL', 'liters?',
  '°[FC]', 'mph', 'km/h', '[ap]m', 'min', 'minutes?', 'h', 'hours?', 'days?', 'weeks?', 'GDD',
  'bags?', 'bottles?',
].join('|');

const DAY = String.raw`\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d\d?(?:–\d\d?)?\b`;

const FIGURE = new RegExp(
  String.raw`(${NUMBER}(?:(?: [ap]m)?[-–]${NUMBER}){0,2}(?: (?:${UNIT})(?![A-Za-z]))?|fl oz|sq ft|N-P-K|${DAY})`,
);

export interface Run {
  text: string;
  /** A grade, a range, a day, or a number with its unit: no line may end inside it. */
  figure: boolean;
}

/** Cuts text at its figures. The runs, joined, are the text again. */
export function splitAtFigures(text: string): Run[] {
  return text
    .split(FIGURE)
    .map((run, index) => ({ text: run, figure: index % 2 === 1 && /[ –-]/.test(run) }))
    .filter(run => run.text !== '');
}
