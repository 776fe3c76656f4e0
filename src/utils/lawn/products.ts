import type { Job } from '../../types/job';
import type { Aftercare, Category, Product } from '../../types/records/product';

type Kind = Pick<Product, 'category' | 'form' | 'pesticide' | 'aftercare'>;

const PESTICIDES: readonly Category[] = ['fungicide', 'herbicide', 'preEmergent', 'insecticide'];

export function isPesticide(product: Pick<Product, 'category' | 'pesticide'>): boolean {
  return PESTICIDES.includes(product.category) || product.pesticide === true;
}

/** A dry product is measured by weight, any other by volume. */
export function isDry(product: Pick<Product, 'form' | 'dry'>): boolean {
  return product.form === 'granular' || (product.form === 'liquid' && product.dry === true);
}

/** A control of unnamed kind counts as a weed killer, whose weather rules are the strictest. */
export function jobOf(product: Kind): Job {
  const spread = product.form === 'granular';
  if (product.category === 'preEmergent') {
    return spread ? 'preEmergent' : 'preEmergentSpray';
  }
  if (
    product.category === 'herbicide' ||
    (product.pesticide && !PESTICIDES.includes(product.category))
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
