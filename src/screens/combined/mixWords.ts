import {
  blockerHeadline,
  blockerReason,
  overLimitWords,
  warningWords,
  type Worded,
} from '../../components/calculator/problemWords';
import { NUTRIENT_NAMES } from '../../components/product/nutrientWords';
import { dotted, listOf, saidOnce } from '../../utils/base/text';
import { STRAIGHTS } from '../../utils/lawn/calculator/generics';
import { isFixed, type BlockedRow, type DosedRow, type Row } from '../../utils/lawn/mix/rows';
import type { Solution } from '../../utils/lawn/mix/solve';
import type { MixAmounts, OverLimit, Totals } from '../../utils/lawn/mix/totals';
import { analysisText } from '../../utils/product/readProduct';
import type { LiveMix } from '../../utils/store/calculator/mix';
import type { Format } from '../../utils/units/format';
import { formatMeasure, formatRate } from '../../utils/units/measures';

export const namesOf = (rows: readonly Row[]): string => listOf(rows.map(row => row.name));

export interface RowWords {
  name: string;
  /** Its amount, or what it still needs. */
  status: string;
  complete: boolean;
  fixed: boolean;
}

function statusOf(row: DosedRow | BlockedRow, { amounts }: Totals, format: Format): string {
  if (row.kind === 'blocked') {
    return blockerHeadline(row.blocker);
  }
  const portion = amounts.kind === 'amounts' && amounts.portions.find(({ id }) => id === row.id);
  if (portion) {
    return formatMeasure(portion.amount, row.material.dry, format);
  }
  return row.per1k > 0 ? formatRate(row.per1k, row.material, format) : 'None';
}

export function rowWords(
  id: string,
  { draft, totals }: LiveMix,
  format: Format,
): RowWords | undefined {
  const row = [...totals.dosed, ...totals.incomplete].find(other => other.id === id);
  return (
    row && {
      name: row.name,
      status: statusOf(row, totals, format),
      complete: row.kind === 'dosed',
      fixed: draft.solving && isFixed(row),
    }
  );
}

export function overLimitNotice({ lbPer1k, causes, scale }: OverLimit, format: Format): Worded {
  const pesticides = causes.filter(row => row.material.pesticide);
  const cause =
    scale === null
      ? `The pesticide alone (${namesOf(pesticides)}) reaches it, and its rate is the label’s. Apply the others another day, or choose a product with less N.`
      : `It comes from ${namesOf(causes)}.`;
  return { tone: 'danger', text: `${overLimitWords(lbPer1k, format)} ${cause}` };
}

export function amountsLine(amounts: MixAmounts, format: Format): string {
  const unpriced = amounts.portions.some(({ cost }) => cost === null);
  return dotted([
    `On ${format.area(amounts.areaSqFt)}`,
    amounts.sprayGal !== null && `${format.water(amounts.sprayGal)} of spray`,
    amounts.cost !== null &&
      `${format.money(amounts.cost)}${unpriced ? ' for those with a price' : ''}`,
  ]);
}

function warningNotices(warnings: Totals['warnings'], format: Format): Worded[] {
  const worded = warnings.map(({ row, warning }) => ({
    name: row?.name ?? '',
    ...warningWords(warning, row?.material ?? { dry: false, form: 'liquid' }, format),
  }));
  return saidOnce(worded).map(({ name, tone, text }) => ({
    tone,
    text: name ? `${name}: ${text}` : text,
  }));
}

/** Everything but the nitrogen limit, which has a button of its own. */
export function mixNotices(
  { incomplete, understated, amounts, warnings }: Totals,
  format: Format,
): Worded[] {
  const blocked = amounts.kind === 'blocked' && blockerReason(amounts.blocker, format);
  const caution = (text: string): Worded => ({ tone: 'caution', text });
  return [
    ...(incomplete.length > 0
      ? [
          caution(
            `Partial total: ${namesOf(incomplete)} ${incomplete.length > 1 ? 'are' : 'is'} not complete.`,
          ),
        ]
      : []),
    ...(blocked
      ? [{ tone: 'danger' as const, text: `${blockerHeadline(amounts.blocker)}. ${blocked}` }]
      : []),
    ...warningNotices(warnings, format),
    ...(understated.length > 0
      ? [caution(`A blank N, P or K is counted as none: ${namesOf(understated)}.`)]
      : []),
  ];
}

export function solutionNotices({ short, passedByFixed }: Solution, format: Format): Worded[] {
  return [
    ...passedByFixed.map(
      ({ nutrient, rows }) =>
        `The fixed ${rows.length > 1 ? 'rows' : 'row'} ${namesOf(rows)} already ${rows.length > 1 ? 'pass' : 'passes'} the ${NUTRIENT_NAMES[nutrient]} goal.`,
    ),
    ...short.map(({ nutrient, lbPer1k }) => {
      const straight = STRAIGHTS[nutrient];
      return `${NUTRIENT_NAMES[nutrient]} falls short by ${format.nutrient(lbPer1k)} per ${format.nutrientBasis}. ${straight.name} ${analysisText(straight)} would close the gap.`;
    }),
  ].map(text => ({ tone: 'caution', text }));
}
