import { memo, type ComponentType, type ReactNode } from 'react';
import type { ProductDraft } from '../../types/calculatorDraft';
import type { Edit } from '../../utils/store/calculator/drafts';

export interface ProductFieldsProps {
  draft: ProductDraft;
  change: Edit<ProductDraft>;
  error?: string;
}

type Props<Key extends keyof ProductDraft> = Omit<ProductFieldsProps, 'draft'> & {
  draft: Pick<ProductDraft, Key>;
};

/**
 * A group of fields that can read only the named parts of a product, and is redrawn only when one
 * of them changes. That is what keeps a keystroke within a frame.
 */
export function productFields<Key extends keyof ProductDraft>(
  keys: readonly Key[],
  Fields: (props: Props<Key>) => ReactNode,
): ComponentType<ProductFieldsProps> {
  return memo<ProductFieldsProps>(
    Fields,
    (a, b) =>
      a.change === b.change &&
      a.error === b.error &&
      keys.every(key => a.draft[key] === b.draft[key]),
  );
}
