import React, { type ReactElement } from 'react';
import type { Category } from '../../types/records/product';
import type { Option } from '../../utils/device/OptionPicker';
import { isPesticide } from '../../utils/lawn/products';
import { withControl } from '../../utils/product/editProduct';
import { useFormat } from '../../utils/store/records/profile';
import { CheckField } from '../fields/CheckField';
import { SelectField } from '../fields/SelectField';
import { Text } from '../ui/Text';
import type { ProductFieldsProps } from './figureFields';

const KINDS: Option<Category>[] = [
  { value: 'herbicide', label: 'Weeds (weed killer, weed-and-feed)' },
  { value: 'preEmergent', label: 'Weed seeds (pre-emergent)' },
  { value: 'insecticide', label: 'Insects or grubs' },
  { value: 'fungicide', label: 'Disease (fungicide)' },
];

export function ControlFields({ draft, edit }: Omit<ProductFieldsProps, 'errors'>): ReactElement {
  const { system } = useFormat();
  const pesticide = isPesticide(draft);
  const choose = (category: Category): void =>
    edit(old => withControl(old, { category, pesticide: false }, system));
  if (pesticide && draft.productId) {
    return (
      <Text variant="small" tone="muted">
        It contains weed, insect or disease control, so it takes only its label’s rate.
      </Text>
    );
  }
  return (
    <>
      <CheckField
        label="Contains weed, insect or disease control"
        value={pesticide}
        onChange={marked => choose(marked ? 'herbicide' : 'fertilizer')}
      />
      {pesticide && (
        <SelectField
          label="It controls"
          hint="It takes only its label’s rate, never a nutrient target."
          options={KINDS}
          value={draft.category}
          onChange={choose}
        />
      )}
    </>
  );
}
