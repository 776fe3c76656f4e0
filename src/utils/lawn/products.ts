import type { Category, Product } from '../../types/records/product';

const PESTICIDES: readonly Category[] = ['fungicide', 'herbicide', 'preEmergent', 'insecticide'];

export function isPesticide(product: Pick<Product, 'category' | 'pesticide'>): boolean {
  return PESTICIDES.includes(product.category) || product.pesticide === true;
}

/** A dry product is measured by weight, any other by volume. */
export function isDry(product: Pick<Product, 'form' | 'dry'>): boolean {
  return product.form === 'granular' || (product.form === 'liquid' && product.dry === true);
}
