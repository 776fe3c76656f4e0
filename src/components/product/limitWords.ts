import { exceeds } from '../../utils/base/numbers';
import { LIMIT_LB_PER_1K, type Limit, type LimitPassed } from '../../utils/lawn/limits';
import type { Format } from '../../utils/units/format';
import { digitsToDiffer } from '../../utils/units/formatNumber';
import { fromStored } from '../../utils/units/units';

const LIMIT_WORDS: Record<Limit, { name: string; harm: string }> = {
  n: { name: 'N', harm: 'can burn the lawn' },
  p: { name: 'P₂O₅', harm: 'can wash into ponds and streams' },
  k: { name: 'K₂O', harm: 'can burn the lawn' },
  lime: { name: 'of lime', harm: 'is more than a lawn can take at once' },
  elementalSulfur: { name: 'of sulfur', harm: 'can burn the lawn' },
  sprayedIron: { name: 'of iron', harm: 'can blacken the leaves' },
};

/** Over its limit, a figure prints with enough digits to differ from it. */
export function digitsPastLimit(limit: Limit, lbPer1k: number, format: Format): number | undefined {
  const unit = format.system === 'metric' ? 'g_m2' : 'lb_1k';
  return exceeds(lbPer1k, LIMIT_LB_PER_1K[limit])
    ? digitsToDiffer(fromStored(lbPer1k, unit), fromStored(LIMIT_LB_PER_1K[limit], unit))
    : undefined;
}

/** `flag` fits one line of a small phone, and `text` is a whole sentence. */
export function limitWords(
  { limit, lbPer1k }: LimitPassed,
  format: Format,
): { flag: string; text: string } {
  const { name, harm } = LIMIT_WORDS[limit];
  const digits = digitsPastLimit(limit, lbPer1k, format);
  const amount = `${format.nutrient(lbPer1k, digits)} ${name}`;
  const most = format
    .nutrient(LIMIT_LB_PER_1K[limit], digits)
    .replace(/^1 lb/, `${format.fixed(1, 1)} lb`);
  return {
    flag: `${amount} is over the limit`,
    text: `${amount} per ${format.nutrientBasis} is over the ${most} limit and ${harm}.`,
  };
}
