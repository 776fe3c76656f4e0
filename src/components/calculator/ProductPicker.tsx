import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductDraft } from '../../types/calculatorDraft';
import type { Form, Product } from '../../types/records/product';
import { OptionPicker } from '../../utils/device/OptionPicker';
import { genericsFor, type Generic } from '../../utils/lawn/calculator/generics';
import { fromGeneric, fromLibrary } from '../../utils/product/editProduct';
import { analysisText } from '../../utils/product/readProduct';
import { byName } from '../../utils/base/search';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { useRecords } from '../../utils/store/records/selectors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { shape, space } from '../ui/theme';
import { useAfterPaint } from '../afterPaint';

interface Props {
  form: Form;
  /** The id of the product now picked, if any. */
  picked: string | null;
  onPick(product: ProductDraft): void;
}

const NONE: readonly Product[] = [];

function genericLabel(generic: Generic): string {
  return `${generic.name} ${analysisText(generic)}`.trim();
}

/** Fills the fields from the user's library or from a built-in product. */
export const ProductPicker = memo(({ form, picked, onPick }: Props) => {
  // Hundreds of options would hold up the first answer.
  const products = useAfterPaint(useRecords('product'), NONE);
  const library =
    useProAccess() === 'locked'
      ? []
      : products.filter(product => product.form === form && !product.archived);
  const choices = [
    ...library.sort(byName).map(product => ({
      value: product.id,
      label: product.name,
      draft: () => fromLibrary(product),
    })),
    ...genericsFor(form).map(generic => ({
      value: generic.id,
      label: `${genericLabel(generic)}${library.length > 0 ? ' (built-in)' : ''}`,
      draft: () => fromGeneric(generic, form),
    })),
  ];
  const pick = (id: string): void => onPick(choices.find(choice => choice.value === id)!.draft());
  return (
    choices.length > 0 && (
      <View style={styles.shrink}>
        <OptionPicker label="Pick a product" value={picked} options={choices} onChange={pick}>
          <View style={styles.face}>
            <Text variant="strong" tone="action" style={styles.shrink}>
              {choices.find(choice => choice.value === picked)?.label ?? 'Pick from a list'}
            </Text>
            <Icon name="menu-down" tone="action" />
          </View>
        </OptionPicker>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  face: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: shape.target },
});
