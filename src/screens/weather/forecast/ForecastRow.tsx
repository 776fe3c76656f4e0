import React, { type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { space, themedStyles } from '../../../components/ui/theme';
import { degrees, orUnknown, skyOf } from '../../../components/weather/skyWords';
import { percent } from '../../../components/weather/sprayWords';
import { dayWord } from '../../../components/weather/timeWords';
import type { Day } from '../../../types/records/fields';
import type { ForecastDay } from '../../../types/weather';
import { useFormat } from '../../../utils/store/records/profile';
import { capital } from '../../../utils/base/text';

interface Props {
  day: ForecastDay;
  today: Day;
  /** The week's lowest and highest temperature, which every row's bar shares. */
  scaleF: readonly [number, number];
}

export function ForecastRow({ day, today, scaleF: [coldest, warmest] }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { tminF, tmaxF, rainProb, rainIn, windMph } = day;
  const sky = skyOf(day.weatherCode);
  const share = (degreesF: number): DimensionValue =>
    `${(degreesF / (warmest - coldest || 1)) * 100}%`;
  const amount = rainIn ? `, ${format.depth(rainIn)}` : '';
  return (
    <View style={styles.row}>
      <Icon name={sky.icon} tone={rainIn ? 'water' : 'muted'} size={28} />
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="strong" style={styles.day}>
            {capital(dayWord(day.date, today))}
          </Text>
          <View style={styles.range}>
            <Text tone="muted">{degrees(tminF, format)}</Text>
            <View style={styles.track}>
              {tminF !== null && tmaxF !== null && (
                <View
                  style={[
                    styles.bar,
                    { left: share(tminF - coldest), width: share(tmaxF - tminF) },
                  ]}
                />
              )}
            </View>
            <Text variant="strong">{degrees(tmaxF, format)}</Text>
          </View>
        </View>
        <Text variant="small" tone="muted">
          {sky.words} · Rain {orUnknown(rainProb, percent)}
          {amount} · Wind {orUnknown(windMph, format.wind)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  words: { flex: 1 },
  head: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  day: { minWidth: 96 },
  range: { flexGrow: 1, flexBasis: 120, flexDirection: 'row', alignItems: 'center', gap: space.s },
  track: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.rule },
  bar: { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: colors.series[2] },
}));
