import React, { type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Day } from '../../types/records/fields';
import { yearOf } from '../../utils/base/dates';
import { shareOfYear, unclosedPeriods, type Period } from '../../utils/lawn/year/calendar';
import { timelineOf } from '../../utils/lawn/year/timeline';
import type { LiveYear } from '../../utils/store/year/plan';
import { Text } from '../ui/Text';
import { PALETTES, shape, space, themedStyles } from '../ui/theme';
import { FeedBadge } from './FeedBadge';

const MONTHS = [...'JFMAMJJASOND'];
/** Four weeks of the strip on the narrowest phone. */
const BADGE = 22;
const BAND = 30;

/** The year at a glance: when the grass can be fed, what is closed, and each feed. The list under it says the same in words. */
export function SeasonStrip({
  plan,
  question: { rules, today },
}: Pick<LiveYear, 'plan' | 'question'>): ReactElement {
  const styles = useStyles();
  const at = (day: Day): number => 100 * shareOfYear(day, plan.year);
  const over = ({ first, last }: Period): ViewStyle => ({
    left: `${at(first)}%`,
    right: `${100 - at(last)}%`,
  });
  const closure = rules.find(({ kind }) => kind === 'closed' || kind === 'oftenClosed');
  const showsToday = yearOf(today) === plan.year;
  const legend = [
    { label: 'Feeding season', style: styles.feeding },
    ...(closure
      ? [{ label: closure.kind === 'closed' ? 'Local ban' : 'Often banned', style: styles.closed }]
      : []),
    ...(showsToday ? [{ label: 'Today', style: styles.todayKey }] : []),
  ];
  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.stage}>
        <View style={[styles.band, styles.closed]}>
          {unclosedPeriods(rules, plan.year).map(period => (
            <View key={period.first} style={[styles.span, styles.open, over(period)]} />
          ))}
          {plan.periods.map(period => (
            <View key={period.first} style={[styles.span, styles.feeding, over(period)]} />
          ))}
        </View>
        {showsToday && <View style={[styles.today, { left: `${at(today)}%` }]} />}
        {timelineOf(plan)
          .filter(stop => stop.number !== null)
          .map(stop => (
            <View key={stop.number} style={[styles.badge, { left: `${at(stop.feed.date)}%` }]}>
              <FeedBadge stop={stop} size={BADGE} />
            </View>
          ))}
      </View>
      <View style={styles.months}>
        {MONTHS.map((month, index) => (
          <Text
            key={index}
            variant="small"
            tone="muted"
            maxFontSizeMultiplier={1.5}
            style={styles.month}
          >
            {month}
          </Text>
        ))}
      </View>
      <View style={styles.legend}>
        {legend.map(({ label, style }) => (
          <View key={label} style={styles.key}>
            <View style={[styles.swatch, style]} />
            <Text variant="small" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { gap: space.xs },
  stage: { justifyContent: 'center' },
  band: { height: BAND, borderRadius: shape.radius / 2, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0 },
  closed: { backgroundColor: colors.edge },
  open: { backgroundColor: colors.rule },
  feeding: { backgroundColor: PALETTES.dark.series[0] },
  today: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 3,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
  badge: { position: 'absolute', marginLeft: -BADGE / 2 },
  months: { flexDirection: 'row' },
  month: { flex: 1, textAlign: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 12, height: 12, borderRadius: 2 },
  todayKey: { width: 3, backgroundColor: colors.text },
}));
