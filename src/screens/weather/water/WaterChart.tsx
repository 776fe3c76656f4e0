import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { shape, space, themedStyles } from '../../../components/ui/theme';
import type { Day } from '../../../types/records/fields';
import { formatDay } from '../../../utils/base/dates';
import { sum } from '../../../utils/base/numbers';
import type { ChartDay } from '../../../utils/lawn/watering/planZone';
import { useFormat } from '../../../utils/store/records/profile';

const TALLEST = 72;
/** The scale never shrinks below this, so that a drizzle doesn't look like a storm. */
const LEAST_SCALE_IN = 0.75;
const LEAST_SHOWN_IN = 0.01;

type Series = Exclude<keyof ChartDay, 'date'>;

const NAMES: Record<Series, string> = {
  fallenIn: 'Rain fallen',
  forecastIn: 'Rain forecast',
  wateredIn: 'Watered',
  plannedIn: 'Watering planned',
};
const SERIES = Object.keys(NAMES) as Series[];
/** Each from the axis outwards. */
const RAIN: readonly Series[] = ['fallenIn', 'forecastIn'];
const WATERING: readonly Series[] = ['wateredIn', 'plannedIn'];

const totalOf = (day: ChartDay, half: readonly Series[]): number =>
  sum(half.map(series => day[series]));

/** Rain stands above the days and watering hangs below. What is still to come is hollow. */
export function WaterChart({
  days,
  today,
}: {
  days: readonly ChartDay[];
  today: Day;
}): ReactElement {
  const styles = useStyles();
  const { depth, system } = useFormat();
  const scaleIn = Math.max(
    LEAST_SCALE_IN,
    ...days.flatMap(day => [totalOf(day, RAIN), totalOf(day, WATERING)]),
  );
  const shownOf = (day: ChartDay, among: readonly Series[]): Series[] =>
    among.filter(series => day[series] >= LEAST_SHOWN_IN);
  const inWords = days.flatMap(day =>
    shownOf(day, SERIES).map(
      series => `${formatDay(day.date, 'dddd MMM D')}: ${NAMES[series]} ${depth(day[series])}.`,
    ),
  );
  /** Short enough for its column: ".25" or "13". */
  const figure = (inches: number): string =>
    depth(inches)
      .split(' ')[0]!
      .replace(/^0(?=\D)/, '');

  const half = (of: readonly Series[]): ReactElement => (
    <View style={styles.columns}>
      {days.map(day => (
        <View key={day.date} style={[styles.column, of === RAIN && styles.rising]}>
          {shownOf(day, of).map(series => (
            <View
              key={series}
              style={[styles.bar, styles[series], { height: (day[series] / scaleIn) * TALLEST }]}
            />
          ))}
          {shownOf(day, of).length > 0 && (
            <Text allowFontScaling={false} style={styles.figure}>
              {figure(totalOf(day, of))}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
  const caption = (words: string): ReactElement => (
    <Text variant="small" tone="muted">
      {words}, {system === 'metric' ? 'mm' : 'inches'}
    </Text>
  );

  return (
    <>
      <View
        role="img"
        aria-label={inWords.join(' ') || 'No rain or watering.'}
        style={styles.chart}
      >
        {caption('Rain')}
        {half(RAIN)}
        <View style={styles.axis}>
          {days.map(({ date }) => (
            <View key={date} style={[styles.day, date === today && styles.today]}>
              {['dd', 'D'].map(pattern => (
                <Text
                  key={pattern}
                  allowFontScaling={false}
                  tone={date === today ? 'onAction' : 'muted'}
                  style={styles.figure}
                >
                  {formatDay(date, pattern)}
                </Text>
              ))}
            </View>
          ))}
        </View>
        {half(WATERING)}
        {caption('Watering')}
      </View>
      <View aria-hidden style={styles.legend}>
        {SERIES.map(series => (
          <View key={series} style={styles.key}>
            <View style={[styles.swatch, styles[series]]} />
            <Text variant="small">{NAMES[series]}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  chart: { gap: 2 },
  columns: { flexDirection: 'row', minHeight: space.l },
  column: { flex: 1, alignItems: 'center' },
  rising: { flexDirection: 'column-reverse' },
  bar: { width: '72%', minHeight: 2 * shape.edge + 1, borderWidth: shape.edge, borderRadius: 3 },
  fallenIn: { borderColor: colors.water, backgroundColor: colors.water },
  forecastIn: { borderColor: colors.water, backgroundColor: colors.waterGround },
  wateredIn: { borderColor: colors.good, backgroundColor: colors.good },
  plannedIn: { borderColor: colors.good, backgroundColor: colors.goodGround },
  figure: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  axis: { flexDirection: 'row', borderRadius: 4, backgroundColor: colors.surface },
  day: { flex: 1, alignItems: 'center', paddingVertical: 2, borderRadius: 4 },
  today: { backgroundColor: colors.action },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2, minWidth: '50%' },
  swatch: { width: 14, height: 14, borderWidth: shape.edge, borderRadius: 3 },
}));
