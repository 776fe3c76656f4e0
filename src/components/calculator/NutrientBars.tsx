import React, { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { N_LIMIT_LB_PER_1K, NUTRIENTS, type Npk, type Nutrient } from '../../utils/lawn/nutrients';
import { useFormat } from '../../utils/store/profile';
import { PanelText } from '../PanelText';
import { PALETTES, space, themedStyles } from '../theme';
import { nitrogenDigits, NUTRIENT_NAMES } from './problemWords';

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

/** The characters that fit a third of a narrow phone in the larger type. */
const ROOM_FOR = 6;

// The panel is dark in both themes.
const SERIES = PALETTES.dark.series;

interface BarProps {
  name: string;
  figure: string;
  large: boolean;
  roomy: boolean;
  /** Each part's series and width, and the limit's place, in percent of the bar. */
  parts: [series: number, pct: number][];
  limitPct: number | null;
}

const Bar = memo(
  ({ name, figure, large, roomy, parts, limitPct }: BarProps) => {
    const styles = useStyles();
    return (
      <View style={styles.cell}>
        <PanelText
          variant={large && roomy ? 'title' : 'heading'}
          tone={large ? 'marking' : 'onEnamel'}
        >
          {figure}
          <PanelText variant="small" tone="onEnamelMuted">{` ${name}`}</PanelText>
        </PanelText>
        <View style={styles.track}>
          {parts.map(([series, pct]) => (
            <View
              key={series}
              style={[styles.segment, { width: `${pct}%`, backgroundColor: SERIES[series] }]}
            />
          ))}
          {limitPct !== null && <View style={[styles.limit, { left: `${limitPct}%` }]} />}
        </View>
      </View>
    );
  },
  (a, b) => JSON.stringify(a) === JSON.stringify(b),
);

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
  const pct = (lbPer1k: number): number => Math.round((1000 * lbPer1k) / scale) / 10;
  const roomy =
    !total || NUTRIENTS.every(nutrient => format.nutrient(total[nutrient]).length <= ROOM_FOR);
  return (
    <View>
      <View style={styles.cells}>
        {NUTRIENTS.map(nutrient => (
          <Bar
            key={nutrient}
            name={NUTRIENT_NAMES[nutrient]}
            figure={
              total && !unstated.includes(nutrient)
                ? format.nutrient(
                    total[nutrient],
                    nutrient === 'n' ? nitrogenDigits(total.n, format) : undefined,
                  )
                : '–'
            }
            large={large}
            roomy={roomy}
            parts={segments
              .filter(({ nutrients }) => nutrients[nutrient] > 0)
              .map(({ series, nutrients }) => [series, pct(nutrients[nutrient])])}
            limitPct={nutrient === 'n' ? pct(N_LIMIT_LB_PER_1K) : null}
          />
        ))}
      </View>
      <PanelText
        variant="small"
        tone="onEnamelMuted"
      >{`per ${format.nutrientBasis} · the mark is ${format.nutrient(N_LIMIT_LB_PER_1K)} N`}</PanelText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  cells: { flexDirection: 'row', gap: space.s + 2, marginBottom: space.xs },
  cell: { flex: 1, justifyContent: 'space-between', gap: 2 },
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
