import type { Job } from '../../types/job';
import type { Aftercare, Product } from '../../types/records/product';
import { isPesticide } from './products';

type Kind = Pick<Product, 'category' | 'form' | 'pesticide' | 'aftercare' | 'fe'>;

/** A control of unnamed kind counts as a weed killer, whose weather rules are the strictest. */
export function jobOf(product: Kind): Job {
  const { category, form, pesticide, fe } = product;
  const spread = form === 'granular';
  if (category === 'preEmergent') {
    return spread ? 'preEmergent' : 'preEmergentSpray';
  }
  if (category === 'herbicide' || (pesticide && !isPesticide({ category }))) {
    return 'weedKiller';
  }
  if (isPesticide(product)) {
    return spread ? 'granularPestControl' : 'anySpray';
  }
  if (spread) {
    return category === 'fertilizer' ? 'granularFertilizer' : 'otherGranules';
  }
  return category === 'fertilizer' || fe ? 'leafFeed' : 'anySpray';
}

const ON_LEAVES: readonly Job[] = ['anySpray', 'weedKiller', 'leafFeed'];

export function isSpread(job: Job): boolean {
  return !ON_LEAVES.includes(job) && job !== 'preEmergentSpray';
}

export function aftercareOfJob(job: Job): Aftercare {
  return ON_LEAVES.includes(job) ? 'keepDry' : 'waterIn';
}

export function aftercareOf(product: Kind): Aftercare {
  return product.aftercare ?? aftercareOfJob(jobOf(product));
}
