import React from 'react';
import { isPesticide } from '../../utils/lawn/products';
import { asControl } from '../../utils/product/editProduct';
import { CheckField } from '../fields/CheckField';
import { optionsOf } from '../fields/options';
import { SelectField } from '../fields/SelectField';
import { Text } from '../ui/Text';
import { productFields } from './productFields';

const KINDS = optionsOf({
  herbicide: 'Weeds (weed killer, weed-and-feed)',
  preEmergent: 'Weed seeds (pre-emergent)',
  insecticide: 'Insects or grubs',
  fungicide: 'Disease (fungicide)',
});

export const ControlFields = productFields(
  ['category', 'pesticide', 'productId'],
  ({ draft, change }) => {
    const pesticide = isPesticide(draft);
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
          onChange={marked => change(old => asControl(old, marked ? 'herbicide' : 'fertilizer'))}
        />
        {pesticide && (
          <SelectField<typeof draft.category>
            label="It controls"
            hint="It takes only its label’s rate, never a nutrient target."
            options={KINDS}
            value={draft.category}
            onChange={category => change(old => asControl(old, category))}
          />
        )}
      </>
    );
  },
);
