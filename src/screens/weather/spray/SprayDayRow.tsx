import React, { type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { space, themedStyles } from '../../../components/ui/theme';
import { RatingBadge } from '../../../components/weather/RatingBadge';
import { degrees, skyOf } from '../../../components/weather/skyWords';
import { daySentences, windowFigures } from '../../../components/weather/sprayWords';
import { dayWord, hoursWord } from '../../../components/weather/timeWords';
import type { Day } from '../../../types/records/fields';
import { capital } from '../../../utils/base/text';
import type { SprayDay } from '../../../utils/lawn/spray/sprayDays';
import { useFormat } from '../../../utils/store/records/profile';
import { HourStrip } from './HourStrip';

interface Props {
  day: SprayDay;
  today: Day;
  axis: readonly [first: number, last: number];
  best: boolean;
  open: boolean;
  onToggle(): void;
  /** Shown while it is open. */
  children: ReactNode;
}

/** Room for "Wednesday". With less, the rating moves to the next line. */
const NAME_WIDTH = 90;

export function SprayDayRow(props: Props): ReactElement {
  const { day, today, axis, best, open, onToggle, children } = props;
  const { forecast, hours, window } = day;
  const styles = useStyles();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const name = (
    <>
      <Icon name={skyOf(forecast.weatherCode).icon} tone="muted" size={24} />
      <View style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>
        <Text variant="heading">{capital(dayWord(forecast.date, today))}</Text>
        <Text variant="small" tone="muted">
          {degrees(forecast.tmaxF, format)} / {degrees(forecast.tminF, format)}
        </Text>
      </View>
    </>
  );
  if (!window) {
    return (
      <View testID="spray-day" style={[styles.row, styles.summary]}>
        <View style={styles.head}>{name}</View>
        <Text variant="small" tone="muted">
          Too little daylight is left.
        </Text>
      </View>
    );
  }
  const { rating } = window.verdict;
  const usable = rating === 'good' || rating === 'marginal';
  const lead = [
    ...(best ? ['Best of the week'] : []),
    ...(usable && window.hours ? [hoursWord(window.hours)] : []),
  ].join(': ');
  const reason = daySentences(window, format).join(' ');
  return (
    <View testID="spray-day" style={styles.row}>
      <Tappable aria-expanded={open} onPress={onToggle} style={styles.summary}>
        <View style={styles.head}>
          {name}
          <RatingBadge rating={rating} />
          <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="action" size={24} />
        </View>
        {hours.length > 0 && <HourStrip hours={hours} axis={axis} />}
        <Text variant="small">
          {lead ? <Text variant="label">{capital(lead)}. </Text> : null}
          {reason && `${reason} `}
          {rating !== 'poor' && (
            <Text variant="small" tone="muted">
              {windowFigures(window, format)}
            </Text>
          )}
        </Text>
      </Tappable>
      {open && children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  summary: { gap: space.xs + 2, paddingVertical: space.m },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs + 2 },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
  },
}));
