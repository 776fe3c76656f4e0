import React, { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { NPK } from '../../types/nutrients';
import { sum } from '../../utils/base/numbers';
import { N_LIMIT_LB_PER_1K, type Npk } from '../../utils/lawn/nutrients';
import { useAfterPaint } from '../afterPaint';
import { PALETTES, space, themedStyles } from '../ui/theme';

export interface Segment {
  /** Which of the theme's series colours it takes. */
  series: number;
  nutrients: Npk;
}

interface Props {
  segments: readonly Segment[];
}

export const COLUMN_GAP = space.s + 2;

/** Leaves room past the limit line, so that a bar over it looks over it. */
const LEAST_SCALE = 1.25 * N_LIMIT_LB_PER_1K;

// The panel is dark in both themes.
const SERIES = PALETTES.dark.series;

const Tracks = memo(({ segments }: Props) => {
  const styles = useStyles();
  const scale = Math.max(
    LEAST_SCALE,
    ...NPK.map(nutrient => sum(segments.map(({ nutrients }) => nutrients[nutrient]))),
  );
  const share = (lbPer1k: number): `${number}%` => `${(100 * lbPer1k) / scale}%`;
  return (
    <View style={styles.tracks}>
      {NPK.map(nutrient => (
        <View key={nutrient} style={styles.track}>
          {segments
            .filter(({ nutrients }) => nutrients[nutrient] > 0)
            .map(({ series, nutrients }) => (
              <View
                key={series}
                style={[
                  styles.segment,
                  { width: share(nutrients[nutrient]), backgroundColor: SERIES[series] },
                ]}
              />
            ))}
          {nutrient === 'n' && <View style={[styles.limit, { left: share(N_LIMIT_LB_PER_1K) }]} />}
        </View>
      ))}
    </View>
  );
});

/** A bar for each nutrient, with the nitrogen limit marked. They follow their figures by a frame. */
export function NutrientTracks({ segments }: Props): ReactElement {
  return <Tracks segments={useAfterPaint(segments)} />;
}

const useStyles = themedStyles(colors => ({
  tracks: { flexDirection: 'row', gap: COLUMN_GAP, marginTop: 2, marginBottom: space.xs },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 8,
    borderRadius: 2,
    backgroundColor: colors.enamelInset,
  },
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
