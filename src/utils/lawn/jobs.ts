import type { Job } from '../../types/job';
import type { Aftercare, Product } from '../../types/records/product';
import { isPesticide } from './products';

type Kind = Pick<Product, 'category' | 'form' | 'pesticide' | 'aftercare'>;

/** A control of unnamed kind counts as a weed killer, whose weather rules are the strictest. */
export function jobOf(product: Kind): Job {
  const spread = product.form === 'granular';
  if (product.category === 'preEmergent') {
    return spread ? 'preEmergent' : 'preEmergentSpray';
  }
  if (
    product.category === 'herbicide' ||
    (product.pesticide && !isPesticide({ category: product.category }))
  ) {
    return 'weedKiller';
  }
  return spread ? 'granularFertilizer' : 'anySpray';
}

export function aftercareOfJob(job: Job): Aftercare {
  return job === 'weedKiller' || job === 'anySpray' ? 'keepDry' : 'waterIn';
}

export function aftercareOf(product: Kind): Aftercare {
  return product.aftercare ?? aftercareOfJob(jobOf(product));
}
