import { blockerHeadline } from '../../components/calculator/blockerWords';
import type { Worded } from '../../components/calculator/Notices';
import { warningWords } from '../../components/calculator/warningWords';
import { limitWords } from '../../components/product/limitWords';
import { measureWords, rateWords } from '../../components/product/measureWords';
import { TARGET_NAMES } from '../../components/product/nutrientWords';
import { INGREDIENT_LABELS } from '../../components/product/productWords';
import { dotted, listOf, plural, saidOnce } from '../../utils/base/text';
import { fillCount } from '../../utils/lawn/calculator/fills';
import { STRAIGHTS } from '../../utils/lawn/calculator/generics';
import type { Clash } from '../../utils/lawn/mix/clashes';
import type { OverLimit } from '../../utils/lawn/mix/overLimit';
import type { BlockedRow, DosedRow, Row } from '../../utils/lawn/mix/rows';
import type { Solution } from '../../utils/lawn/mix/solve';
import type { MixAmounts, Totals } from '../../utils/lawn/mix/totals';
import { analysisText } from '../../utils/product/readProduct';
import type { Format } from '../../utils/units/format';

const namesOf = (rows: readonly Row[]): string => listOf(rows.map(row => row.name));
const caution = (flag: string, text: string): Worded => ({ tone: 'caution', flag, text });

/** A row's amount, or what it still needs. */
export function rowStatus(row: DosedRow | BlockedRow, { amounts }: Totals, format: Format): string {
  if (row.kind === 'blocked') {
    return blockerHeadline(row.blocker);
  }
  const portion = amounts.kind === 'amounts' && amounts.portions.find(({ id }) => id === row.id);
  if (portion) {
    return measureWords(portion.amount, row.material, format);
  }
  return row.per1k > 0 ? rateWords(row.per1k, row.material, format) : 'None';
}

export function amountsLine({ areaSqFt, sprayGal, fills }: MixAmounts, format: Format): string {
  const count = fillCount(fills);
  return dotted([
    `In all, on ${format.area(areaSqFt)}`,
    sprayGal !== null &&
      (count > 1 ? `split over ${plural(count, 'fill')}` : `${format.water(sprayGal)} of spray`),
  ]);
}

export function overLimitNotice(over: OverLimit, format: Format): Worded {
  const { flag, text } = limitWords(over, format);
  const pesticides = over.causes.filter(row => row.material.pesticide);
  const cause =
    over.scale === null
      ? `The pesticide alone (${namesOf(pesticides)}) reaches it, and its rate is the label’s. Apply the others another day, or choose a product with less of it.`
      : `It comes from ${namesOf(over.causes)}.`;
  return { tone: 'danger', flag, text: `${text} ${cause}` };
}

function warningNotices({ warnings, dosed }: Totals, format: Format): Worded[] {
  const worded = warnings.map(({ rows, warning }) => ({
    name: namesOf(rows),
    ...warningWords(warning, (rows[0] ?? dosed[0]!).material, format),
  }));
  return saidOnce(worded).map(({ name, ...words }) => ({
    ...words,
    text: name ? `${name}: ${words.text}` : words.text,
  }));
}

function clashNotice({ rows: [first, second], ingredients }: Clash): Worded {
  const [a, b] = ingredients.map(ingredient => INGREDIENT_LABELS[ingredient].toLowerCase());
  return {
    tone: 'danger',
    flag: 'Two products clash in the tank',
    text: `The ${a} in ${first.name} is known to clash with the ${b} in ${second.name}. Spray them separately.`,
  };
}

/** Everything but the limits, which have a button of their own. */
export function mixNotices(totals: Totals, format: Format): Worded[] {
  const { incomplete, understated, unchecked, clashes } = totals;
  const about = (rows: readonly Row[], notice: Worded): Worded[] =>
    rows.length > 0 ? [notice] : [];
  return [
    ...about(
      incomplete,
      caution(
        'Partial total: a row is left out',
        `Partial total: ${namesOf(incomplete)} ${incomplete.length > 1 ? 'are' : 'is'} not complete.`,
      ),
    ),
    ...warningNotices(totals, format),
    ...clashes.map(clashNotice),
    ...about(
      unchecked,
      caution(
        'Clashes weren’t checked',
        `Clashes weren’t checked for ${namesOf(unchecked)}. To check them, fill in “It holds” under “Price and more”.`,
      ),
    ),
    ...about(
      understated,
      caution(
        'A blank counts as none',
        `A blank N, P or K is counted as none: ${namesOf(understated)}.`,
      ),
    ),
  ];
}

export function passedGoalNotice({ target, rows }: Solution['passedByFixed'][number]): Worded {
  const goal = `${target === 'lime' ? 'lime' : TARGET_NAMES[target]} goal`;
  const many = rows.length > 1;
  return caution(
    `Already past the ${goal}`,
    `The locked ${many ? 'rows' : 'row'} ${namesOf(rows)} already ${many ? 'pass' : 'passes'} the ${goal}.`,
  );
}

export function shortNotice(
  { target, lbPer1k }: Solution['short'][number],
  format: Format,
): Worded {
  const straight = STRAIGHTS[target];
  const flag = `${TARGET_NAMES[target]} falls short by ${format.nutrient(lbPer1k)}`;
  return caution(
    flag,
    `${flag} per ${format.nutrientBasis}. ${`${straight.name} ${analysisText(straight)}`.trim()} would close the gap.`,
  );
}
