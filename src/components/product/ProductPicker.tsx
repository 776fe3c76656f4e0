import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductDraft } from '../../types/productDraft';
import type { Form, Product } from '../../types/records/product';
import { byName } from '../../utils/base/search';
import { OptionPicker, type Option } from '../../utils/device/OptionPicker';
import { genericsFor } from '../../utils/lawn/calculator/generics';
import { productFromGeneric, productFromLibrary } from '../../utils/product/convert';
import { withPicked } from '../../utils/product/editProduct';
import { analysisText } from '../../utils/product/readProduct';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { useFormat } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { shape, space } from '../ui/theme';
import type { ProductFieldsProps } from './figureFields';

interface Choice extends Option {
  product(): ProductDraft;
}

function choicesFor(form: Form, library: readonly Product[]): Choice[] {
  const own = library.filter(product => product.form === form && !product.archived).sort(byName);
  return [
    ...own.map(product => ({
      value: product.id,
      label: product.name,
      product: () => productFromLibrary(product),
    })),
    ...genericsFor(form).map(generic => ({
      value: generic.id,
      label: `${`${generic.name} ${analysisText(generic)}`.trim()}${own.length > 0 ? ' (built-in)' : ''}`,
      product: () => productFromGeneric(generic, form),
    })),
  ];
}

/** Fills the fields from the user's library or from a built-in product. */
export function ProductPicker({ draft, edit }: Omit<ProductFieldsProps, 'errors'>): ReactNode {
  const { system } = useFormat();
  const library = useRecords('product');
  const locked = useProAccess() === 'locked';
  const choices = choicesFor(draft.form, locked ? [] : library);
  const picked = choices.find(({ value }) => value === (draft.productId ?? draft.genericId));
  const pick = (id: string): void =>
    edit(old => withPicked(old, choices.find(({ value }) => value === id)!.product(), system));
  return (
    choices.length > 0 && (
      <View style={styles.shrink}>
        <OptionPicker
          label="Pick a product"
          value={picked?.value ?? null}
          options={choices}
          onChange={pick}
        >
          <View style={styles.face}>
            <Text variant="strong" tone="action" style={styles.shrink}>
              {picked?.label ?? 'Pick from a list'}
            </Text>
            <Icon name="menu-down" tone="action" />
          </View>
        </OptionPicker>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  face: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: shape.target },
});
