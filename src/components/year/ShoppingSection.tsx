import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { YearPlan } from '../../utils/lawn/year/planYear';
import { shoppingListFor } from '../../utils/lawn/year/shopping';
import { useFormat } from '../../utils/store/records/profile';
import { formatMeasure } from '../../utils/units/measures';
import { Figure, Section, Stack } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { purchaseWords } from './feedWords';

/** Each product's total for the feeds to come, in whole bags, and what they cost. */
export function ShoppingSection({
  plan,
  areaSqFt,
}: {
  plan: YearPlan;
  areaSqFt: number;
}): ReactElement {
  const format = useFormat();
  const { items, cost } = shoppingListFor(plan.feeds, areaSqFt);
  return (
    <Section title="Shopping list">
      <View>
        {items.map(item => {
          const { row, amount, buying } = item;
          const measure = (quantity: number): string =>
            formatMeasure(quantity, row.material.dry, format);
          return (
            <ListRow
              key={row.id}
              title={row.name}
              detail={`${measure(amount)} needed${buying?.leftOver ? `\n${measure(buying.leftOver)} left over` : ''}`}
              trailing={<Text variant="heading">{purchaseWords(item, format)}</Text>}
            />
          );
        })}
      </View>
      {cost && (
        <Stack gap="xs">
          <Figure
            label={cost.ofEveryItem ? 'Total to buy' : 'Total of those with a price'}
            value={format.money(cost.purchase)}
          />
          <Figure label="Of that, the plan uses" value={format.money(cost.used)} />
        </Stack>
      )}
      {!cost?.ofEveryItem && (
        <Text variant="small" tone="muted">
          Enter each product’s size and price to see the bags to buy and their cost.
        </Text>
      )}
    </Section>
  );
}
