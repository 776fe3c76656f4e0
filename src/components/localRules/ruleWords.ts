import { formatDay } from '../../utils/base/dates';
import type { Closure } from '../../utils/lawn/localRules/closures';
import type { LocalRule } from '../../utils/lawn/localRules/regions';
import { END_OF_FEBRUARY, type Regulated, type Span } from '../../utils/lawn/localRules/table';
import type { Format } from '../../utils/units/format';

function spanWords({ from, to }: Span): string {
  const date = (monthAndDay: string): string => formatDay(`2000-${monthAndDay}`, 'MMM\u00a0D');
  return `from ${date(from)} through ${to === END_OF_FEBRUARY ? 'February' : date(to)}`;
}

function barredWords(bars: readonly Regulated[]): string {
  return bars.includes('k') ? 'lawn fertilizer' : 'nitrogen and phosphorus on lawns';
}

export function closureWords(closure: Closure): string {
  return `${closure.place} bans ${barredWords(closure.bars)} ${spanWords(closure)}.`;
}

/** The rule in one sentence. It says what is barred, and never that anything is legal. */
export function ruleWords(rule: LocalRule, format: Format): string {
  const rate = (lbPer1k: number, what: string): string =>
    `${format.nutrient(lbPer1k)} of ${what} per ${format.nutrientBasis}`;
  switch (rule.kind) {
    case 'closed':
      return closureWords(rule);
    case 'oftenClosed':
      return `Many ${rule.place} counties and cities ban ${barredWords(rule.bars)} in summer, often ${spanWords(rule)}. Check with yours.`;
    case 'nitrogenCap':
      return `${rule.place} caps one feed at ${rate(rule.lbPer1k, 'nitrogen')}${rule.during ? ` ${spanWords(rule.during)}` : ''}.`;
    case 'quickNitrogenCap':
      return `${rule.place} caps one feed at ${rate(rule.lbPer1k, 'quick-release nitrogen')}.`;
    case 'slowShare':
      return `${rule.place} requires at least ${Math.round(rule.leastShare * 100)}% of a lawn fertilizer’s nitrogen to be slow-release.`;
    case 'phosphorus':
      return `${rule.place} bans phosphorus on lawns unless a soil test calls for it or the lawn is new.`;
  }
}

/** The small print. */
export function ruleDetails(rule: LocalRule): string {
  const details = [
    rule.kind === 'quickNitrogenCap' &&
      'Nitrogen counts as quick-release unless you enter the label’s slow-release figure.',
    rule.kind === 'phosphorus' &&
      rule.abovePct > 0 &&
      `It covers products with more than ${rule.abovePct}% phosphate, the middle number on the bag.`,
    rule.kind === 'phosphorus' &&
      rule.testWithinMonths &&
      `The test must be from the last ${rule.testWithinMonths} months.`,
    rule.note,
  ];
  return details.filter(Boolean).join(' ');
}

export function sourceWords({ citation, sourceYears }: LocalRule): string {
  const age = sourceYears
    ? `Our sources date from ${[...new Set(sourceYears)].join(' to ')}.`
    : 'Our source has no date.';
  return `${citation}. ${age}`;
}

export const RULES_CHANGE =
  'Rules change, and your town may have stricter ones. This isn’t legal advice: ask your county extension office what applies today.';

/** What the user can say that sets a rule aside. */
export const ANSWERS: Partial<Record<LocalRule['kind'], string>> = {
  phosphorus: 'I have a soil test',
  oftenClosed: 'My town has no summer ban',
};
