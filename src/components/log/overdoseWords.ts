import type { Product } from '../../types/records/product';
import { unique } from '../../utils/base/lists';
import type { Limit, LimitPassed } from '../../utils/lawn/limits';
import { isPesticide } from '../../utils/lawn/products';

type Applied = Pick<Product, 'form' | 'category' | 'pesticide'>;

const SOAK =
  'Water right away, 3 to 5 times as long as usual, pausing if it runs off. Keep the lawn wet for a few days, and skip the next feed.';
const RETEST = 'Water as usual, and test the soil before you add any more.';

/** Only salts are flushed: soaking would carry phosphate off to the nearest stream. */
const REMEDIES: Record<Limit, string> = {
  n: SOAK,
  k: SOAK,
  p: 'Keep water from running off the lawn, and add no more phosphate until a soil test asks for it.',
  lime: RETEST,
  elementalSulfur: RETEST,
  sprayedIron: 'Blackened leaves look bad, but they seldom kill the grass and will grow out.',
};

const WITH_PESTICIDE =
  'Water won’t flush out a weed, insect or disease control, so call the number on its label before you soak the lawn. Keep children and pets off it, and apply no more.';

/** What to do once too much is already on the lawn. docs/tracker.md gives the sources. */
export function overdoseAdvice(
  products: readonly Applied[],
  passed: readonly LimitPassed[],
): string {
  const soak = passed.some(({ limit }) => REMEDIES[limit] === SOAK);
  const remedies = unique(passed.map(({ limit }) => REMEDIES[limit]));
  return [
    'Already put down?',
    ...(products.some(({ form }) => form === 'granular')
      ? ['Sweep or vacuum up any granules you can see, before you water.']
      : []),
    ...(products.some(isPesticide) ? [WITH_PESTICIDE] : soak ? [SOAK] : remedies),
  ].join(' ');
}
