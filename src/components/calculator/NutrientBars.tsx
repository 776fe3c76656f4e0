import React, { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { N_LIMIT_LB_PER_1K, NUTRIENTS, type Npk, type Nutrient } from '../../utils/lawn/nutrients';
import { useFormat } from '../../utils/store/profile';
import { PanelText } from '../PanelText';
import { PALETTES, space, themedStyles } from '../theme';
import { NUTRIENT_NAMES } from './problemWords';

export interface Segment {
  /** Which of the theme's series colours it takes. */
  series: number;
  nutrients: Npk;
}

interface Props {
  /** Null while there is nothing to show. */
  total: Npk | null;
  /** One per product, stacked. */
  segments: readonly Segment[];
  /** Left blank on the label, so shown as unknown and not as 0. */
  unstated?: readonly Nutrient[];
  /** Where the nutrients are the screen's answer. */
  large?: boolean;
}

/** Leaves room past the limit line, so that a bar over it looks over it. */
const LEAST_SCALE = 1.25 * N_LIMIT_LB_PER_1K;

// The panel is dark in both themes.
const SERIES = PALETTES.dark.series;

const Basis = memo(({ text }: { text: string }) => (
  <PanelText variant="small" tone="onEnamelMuted">
    {text}
  </PanelText>
));

/** N, P₂O₅ and K₂O on one scale, with the nitrogen limit marked. */
export function NutrientBars({
  total,
  segments,
  unstated = [],
  large = false,
}: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const scale = total ? Math.max(LEAST_SCALE, total.n, total.p, total.k) : LEAST_SCALE;
  const share = (lbPer1k: number): `${number}%` => `${(100 * lbPer1k) / scale}%`;
  return (
    <View>
      <View style={styles.cells}>
        {NUTRIENTS.map(nutrient => (
          <View key={nutrient} style={styles.cell}>
            <PanelText variant={large ? 'title' : 'heading'} tone={large ? 'marking' : 'onEnamel'}>
              {total && !unstated.includes(nutrient) ? format.nutrient(total[nutrient]) : '–'}
              <PanelText variant="small" tone="onEnamelMuted" style={styles.name}>
                {` ${NUTRIENT_NAMES[nutrient]}`}
              </PanelText>
            </PanelText>
            <View style={styles.track}>
              {segments.map(
                ({ series, nutrients }) =>
                  nutrients[nutrient] > 0 && (
                    <View
                      key={series}
                      style={[
                        styles.segment,
                        { width: share(nutrients[nutrient]), backgroundColor: SERIES[series] },
                      ]}
                    />
                  ),
              )}
              {nutrient === 'n' && (
                <View style={[styles.limit, { left: share(N_LIMIT_LB_PER_1K) }]} />
              )}
            </View>
          </View>
        ))}
      </View>
      <Basis
        text={`per ${format.nutrientBasis} · the mark is ${format.nutrient(N_LIMIT_LB_PER_1K)} N`}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  cells: { flexDirection: 'row', gap: space.s + 2, marginBottom: space.xs },
  cell: { flex: 1, justifyContent: 'space-between', gap: 2 },
  name: { fontSize: 14 },
  track: { flexDirection: 'row', height: 8, borderRadius: 2, backgroundColor: colors.enamelInset },
  segment: { borderRightWidth: 1, borderColor: colors.enamelInset },
  limit: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 3,
    marginLeft: -1,
    backgroundColor: colors.marking,
  },
}));
