import React, { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NPK, type MajorNutrient } from '../../types/nutrients';
import { N_LIMIT_LB_PER_1K, type Npk } from '../../utils/lawn/nutrients';
import { useFormat } from '../../utils/store/records/profile';
import { NUTRIENT_NAMES } from '../product/nutrientWords';
import { PanelText } from '../ui/PanelText';
import { COLUMN_GAP, NutrientTracks, type Segment } from './NutrientTracks';
import { nitrogenDigits } from './problemWords';

interface Props {
  /** Null while there is nothing to show. */
  total: Npk | null;
  /** One per product, stacked. */
  segments: readonly Segment[];
  /** Left blank on the label, so shown as unknown and not as 0. */
  unstated?: readonly MajorNutrient[];
  /** Where the nutrients are the screen's answer. */
  large?: boolean;
}

/** The characters that fit a third of a narrow phone in the larger type. */
const ROOM_FOR = 6;

interface TotalProps {
  name: string;
  figure: string;
  large: boolean;
  roomy: boolean;
}

const Total = memo(({ name, figure, large, roomy }: TotalProps) => (
  <PanelText
    variant={large && roomy ? 'title' : 'heading'}
    tone={large ? 'marking' : 'onEnamel'}
    style={styles.total}
  >
    {figure}
    <PanelText variant="small" tone="onEnamelMuted">{` ${name}`}</PanelText>
  </PanelText>
));

/** N, P₂O₅ and K₂O as figures, over bars on one scale. */
export function NutrientBars({
  total,
  segments,
  unstated = [],
  large = false,
}: Props): ReactElement {
  const format = useFormat();
  const figures = NPK.map(nutrient => {
    const digits = total && nutrient === 'n' ? nitrogenDigits(total.n, format) : undefined;
    return total && !unstated.includes(nutrient) ? format.nutrient(total[nutrient], digits) : '–';
  });
  const roomy = figures.every(figure => figure.length <= ROOM_FOR);
  return (
    <View>
      <View style={styles.totals}>
        {NPK.map((nutrient, index) => (
          <Total
            key={nutrient}
            name={NUTRIENT_NAMES[nutrient]}
            figure={figures[index]!}
            large={large}
            roomy={roomy}
          />
        ))}
      </View>
      <NutrientTracks segments={segments} />
      <PanelText variant="small" tone="onEnamelMuted">
        {`per ${format.nutrientBasis} · the mark is ${format.nutrient(N_LIMIT_LB_PER_1K)} N`}
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: COLUMN_GAP },
  total: { flex: 1 },
});
