import React, { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN_GAP } from '../../components/calculator/NutrientTracks';
import { PanelText } from '../../components/ui/PanelText';
import { space } from '../../components/ui/theme';
import { useFormat } from '../../utils/store/records/profile';
import { formatMeasure } from '../../utils/units/measures';
import { RowBadge } from './RowBadge';
import type { LiveMix } from '../../utils/store/calculator/mix';

/** More lines than this would push the rows off a small screen. */
const MOST_NAMED = 3;

const Numbered = memo(({ index, measure }: { index: number; measure: string }) => (
  <View style={styles.cell}>
    <RowBadge index={index} />
    <PanelText variant="label">{` ${measure}`}</PanelText>
  </View>
));

/** Each product's amount by name. A long mix has them by row number, and only while they are solved for. */
export function Amounts({ mix: { rows, totals, solution } }: { mix: LiveMix }): ReactNode {
  const format = useFormat();
  const portions = totals.amounts.kind === 'amounts' ? totals.amounts.portions : [];
  const lines0 = portions.map(({ id, name, amount, material }) => ({
    name,
    index: rows.findIndex(row => row.id === id),
    measure: formatMeasure(amount, material.dry, format),
  }));
  if (lines0.length === 0) {
    return null;
  }
  if (rows.length <= MOST_NAMED) {
    const lines = lines0.map(({ name, measure }) => `${measure} of ${name}`);
    return <PanelText variant="label">{lines.join('\n')}</PanelText>;
  }
  return (
    solution && (
      <View style={styles.grid}>
        {lines0.map(({ index, measure }) => (
          <Numbered key={index} index={index} measure={measure} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP },
  cell: { flexDirection: 'row', alignItems: 'center', minWidth: '31%', paddingBottom: space.xs },
});
