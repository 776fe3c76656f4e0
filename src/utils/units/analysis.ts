import type { Category } from '../../types/records/product';

/** The three percentages of a grade, as they were written. */
export interface TypedGrade {
  n: string;
  p: string;
  k: string;
}

export interface GradeCandidate extends TypedGrade {
  /** The text without this grade. */
  name: string;
}

export interface AnalysisReading {
  /** None where the text has no grade. With more than one, ask. */
  candidates: GradeCandidate[];
  /** The kind of pesticide that the text speaks of. */
  control: Category | null;
}

interface Found extends TypedGrade {
  start: number;
  end: number;
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)*|(?<![a-z\d])[.,]\d+)`;
const DASH = '[-‐-―−－]';
const GAP = String.raw`%?(?:\s*(?:${DASH}|[:/])\s*|\s+)`;

const SEPARATOR = new RegExp(String.raw`^(?:\s*(${DASH}|[:/])\s*|(,)\s+|\s+)$`);
const PARTIAL = new RegExp(String.raw`^\s*${NUMBER}${GAP}(?:(\d*[.,]?\d*)(?:${GAP})?)$`);
const COUNTED = /(?:\bstep|\bno\.?|#|\$)\s*$/i;
const MEASURED =
  /^[\s-]*(?:%|#|(?:lbs?|pounds?|oz|ounces?|fl|kg|g|gal|gallons?|qt|quarts?|ml|l|sq|m|pack|pk|bags?)\b)/i;

const LABELS = [
  String.raw`(?:(?:total )?nitrogen(?: \(N\))?|N)`,
  String.raw`(?:(?:available )?phosph(?:ate|orus)(?: \(P(?:[2₂]O[5₅])?\))?|P[2₂]O[5₅]|P)`,
  String.raw`(?:(?:soluble )?potas(?:h|sium)(?: \(K(?:[2₂]O)?\))?|K[2₂]O|K(?![2₂]O))`,
];
const labeled = (part: (label: string) => string): RegExp =>
  new RegExp(
    String.raw`(?<![a-z\d.])${LABELS.map(part).join(String.raw`(?:[\s,;/]|${DASH})*`)}(?![a-z\d])`,
    'gi',
  );
const LABEL_FIRST = labeled(label => String.raw`${label}[\s:=-]*(?:\.{2,}\s*)?${NUMBER}(?:\s*%)?`);
const NUMBER_FIRST = labeled(label => String.raw`${NUMBER}\s*%?\s*${label}`);

/** The first that matches names the kind, so "weed preventer" is a pre-emergent. */
const CONTROLS: [Category, RegExp][] = [
  [
    'preEmergent',
    /\b(pre-?\s?emergen|pre-m\b|crab ?grass(?! killer)|weed prevent|prodiamine|dithiopyr|pendimethalin|isoxaben|barricade|dimension|halts|preen)/i,
  ],
  [
    'herbicide',
    /\b(weed|herbicid|(crab ?grass|grass|moss|sedge) (killer|control|out)|2,4-D|dicamba|mecoprop|trimec|atrazine|triclopyr|quinclorac|mesotrione|glyphosate|triple action)/i,
  ],
  [
    'insecticide',
    /\b(insect|grub|bugs?\b|ants?\b|pests?\b|pesticid|bifenthrin|imidacloprid|chlorantraniliprole|trichlorfon|acelepryn|dylox|merit\b)/i,
  ],
  ['fungicide', /\b(fungicid|fungus|disease|azoxystrobin|propiconazole)/i],
];

const percentOf = (number: string): number => Number(number.replace(',', '.'));

/** "5,000" is an area, and a grade's three shares can't pass the whole. */
function isPossible({ n, p, k }: TypedGrade): boolean {
  const hasThousands = [n, p, k].some(number => /^[1-9]\d*,\d{3}$/.test(number));
  return !hasThousands && percentOf(n) + percentOf(p) + percentOf(k) <= 100;
}

function kindOf(separator: string): string | null {
  const match = SEPARATOR.exec(separator);
  return match && (match[1] ?? match[2] ?? ' ').replace(new RegExp(DASH), '-');
}

interface Token {
  number: string;
  start: number;
  /** After its percent sign, if it has one. */
  end: number;
  percent: boolean;
}

function tokensOf(text: string): Token[] {
  return [...text.matchAll(new RegExp(`${NUMBER}( ?%)?`, 'gi'))].map(match => ({
    number: match[1]!,
    start: match.index,
    end: match.index + match[0].length,
    percent: match[2] !== undefined,
  }));
}

/** `doubt` counts the signs that the three belong to something else. Null where they plainly do. */
function joined(text: string, n: Token, p: Token, k: Token): (Found & { doubt: number }) | null {
  const [left, right] = [text.slice(n.end, p.start), text.slice(p.end, k.start)];
  const after = text.slice(k.end);
  const counted = COUNTED.test(text.slice(0, n.start));
  const measured = k.percent ? !p.percent : MEASURED.test(after);
  // A comma can set a weight apart too: "10-10-10,40 lb" has no K of 10.4.
  const standsApart = (counted && /\s/.test(left)) || (measured && /[\s,]/.test(right + k.number));
  if (!kindOf(left) || kindOf(left) !== kindOf(right) || n.percent !== p.percent || standsApart) {
    return null;
  }
  const signs = [counted, measured, /^[a-z]/i.test(after), /\s/.test(left), /\s/.test(right)];
  const doubt = signs.filter(Boolean).length;
  return { n: n.number, p: p.number, k: k.number, start: n.start, end: k.end, doubt };
}

/** Where two triples share a number, the less doubtful one has it. */
function joinedGrades(text: string): Found[] {
  const tokens = tokensOf(text);
  const triples = tokens
    .slice(2)
    .flatMap((k, index) => joined(text, tokens[index]!, tokens[index + 1]!, k) ?? []);
  // An impossible grade that stands alone is still read, so that its fields can say what is wrong.
  const possible = triples.length === 1 ? triples : triples.filter(isPossible);
  return possible.filter(
    one =>
      !possible.some(
        other => other.doubt < one.doubt && other.start < one.end && one.start < other.end,
      ),
  );
}

function labeledGrades(text: string): Found[] {
  const labelFirst = [...text.matchAll(LABEL_FIRST)];
  return [...labelFirst, ...text.matchAll(NUMBER_FIRST)]
    .map(({ 0: whole, 1: n = '', 2: p = '', 3: k = '', index: start }) => {
      return { n, p, k, start, end: start + whole.length };
    })
    .filter(
      ({ start, end }) => !COUNTED.test(text.slice(0, start)) && !MEASURED.test(text.slice(end)),
    );
}

function nameWithout(text: string, { start, end }: Found): string {
  return `${text.slice(0, start)} ${text.slice(end)}`
    .replace(/\bN-?P-?K\b:?/gi, '')
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/,? ,/g, ',')
    .replace(new RegExp(`^(?:[ ,;:|]|${DASH})+|(?:[ ,;:|]|${DASH})+$`, 'g'), '');
}

/** Finds the grade in a product's name, such as `Crabgrass Stop 0.21% 18-0-10`. */
export function readAnalysis(text: string): AnalysisReading {
  const found = [...joinedGrades(text), ...labeledGrades(text)];
  const keyOf = ({ n, p, k }: TypedGrade): string => [n, p, k].map(percentOf).join();
  return {
    candidates: found
      .filter(one => one === found.find(other => keyOf(other) === keyOf(one)))
      .map(one => ({ n: one.n, p: one.p, k: one.k, name: nameWithout(text, one) })),
    control: CONTROLS.find(([, words]) => words.test(text))?.[0] ?? null,
  };
}

/** A grade that is still being typed, such as `24-` or `24-0`. */
export function readPartialGrade(text: string): TypedGrade | null {
  const match = PARTIAL.exec(text);
  return match && { n: match[1]!, p: match[2] ?? '', k: '' };
}
