import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { NPK, type MajorNutrient, type Nutrient, type Nutrients } from '../../types/nutrients';
import { LIMIT_LB_PER_1K } from '../../utils/lawn/limits';
import { useFormat } from '../../utils/store/records/profile';
import { digitsPastLimit } from '../product/limitWords';
import { NUTRIENT_NAMES, shownNutrients } from '../product/nutrientWords';
import { PanelText } from '../ui/PanelText';
import { PALETTES, space, themedStyles } from '../ui/theme';

export interface Delivered {
  total: Nutrients;
  /** Each row's part, or null for one that has none. A year has no parts, since no limit applies to it. */
  parts: readonly (Nutrients | null)[];
  /** Left blank on the label, so shown as unknown and not as 0. */
  unstated?: readonly Nutrient[];
}

/** Leaves room past the limit's mark, so that a bar over it looks over it. */
const MARK_AT_PCT = 80;

// The panel is dark in both themes.
const SERIES = PALETTES.dark.series;

function Gauge({
  nutrient,
  parts,
}: {
  nutrient: MajorNutrient;
  parts: Delivered['parts'];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {parts.map((part, index) => {
        const width =
          `${(MARK_AT_PCT * (part?.[nutrient] ?? 0)) / LIMIT_LB_PER_1K[nutrient]}%` as const;
        return (
          width !== '0%' && <View key={index} style={{ width, backgroundColor: SERIES[index] }} />
        );
      })}
      <View style={styles.mark} />
    </View>
  );
}

/** What goes on each 1,000 sq ft. Under N, P₂O₅ and K₂O, a bar runs toward the mark of its limit. */
export function NutrientGauges({ total, parts, unstated }: Delivered): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.row}>
      {shownNutrients(total).map(nutrient => {
        const major = NPK.find(one => one === nutrient);
        const digits = major && digitsPastLimit(major, total[major], format);
        return (
          <View key={nutrient} style={styles.cell}>
            <PanelText variant="heading" style={styles.figure}>
              {unstated?.includes(nutrient) ? '–' : format.nutrient(total[nutrient], digits)}
              <PanelText variant="small" tone="onEnamelMuted" style={styles.name}>
                {` ${NUTRIENT_NAMES[nutrient]} `}
              </PanelText>
            </PanelText>
            {major && parts.length > 0 && <Gauge nutrient={major} parts={parts} />}
          </View>
        );
      })}
      <PanelText tone="onEnamelMuted" style={styles.basis}>
        {`per\n${format.nutrientBasis}`}
      </PanelText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs + 2, paddingTop: 2 },
  cell: { flexGrow: 1 },
  figure: { fontSize: 18, lineHeight: 22 },
  name: { fontSize: 13, lineHeight: 16 },
  basis: { fontSize: 11, lineHeight: 13, textAlign: 'right', paddingTop: 2, marginLeft: 'auto' },
  track: {
    flexDirection: 'row',
    height: 5,
    overflow: 'hidden',
    backgroundColor: colors.enamelInset,
  },
  mark: {
    position: 'absolute',
    left: `${MARK_AT_PCT}%`,
    height: 5,
    width: 2,
    backgroundColor: colors.marking,
  },
}));
