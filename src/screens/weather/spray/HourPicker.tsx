import React, { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { shape, space, themedStyles, useColors } from '../../../components/ui/theme';
import { RATING_LOOKS } from '../../../components/weather/RatingBadge';
import { degrees } from '../../../components/weather/skyWords';
import { percent } from '../../../components/weather/sprayWords';
import { hourWord } from '../../../components/weather/timeWords';
import type { SprayHour } from '../../../utils/lawn/spray/sprayDays';
import { useFormat } from '../../../utils/store/records/profile';

interface Props {
  hours: readonly SprayHour[];
  chosen: SprayHour;
  onChoose(hour: SprayHour): void;
}

export function HourPicker({ hours, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [openedAt] = useState(chosen.at);
  return (
    <ScrollView horizontal ref={scroller}>
      <View role="radiogroup" aria-label="Hour by hour" style={styles.hours}>
        {hours.map(hour => {
          const { word, icon, tone, ground } = RATING_LOOKS[hour.verdict.rating];
          const wind = hour.windMph === null ? '?' : format.wind(hour.windMph);
          const rain = hour.rainChance === null ? '?' : percent(hour.rainChance);
          const temperature = degrees(hour.tempF, format);
          return (
            <Tappable
              key={hour.at}
              role="radio"
              aria-checked={hour.at === chosen.at}
              aria-label={`${hourWord(hour.hour)}: ${word}, wind ${wind}, rain ${rain}, ${temperature}`}
              onPress={() => onChoose(hour)}
              onLayout={({ nativeEvent: { layout } }) =>
                hour.at === openedAt &&
                scroller.current?.scrollTo({ x: layout.x - layout.width / 2, animated: false })
              }
              style={[styles.hour, hour.at === chosen.at && styles.chosen]}
            >
              <Text variant="label">{hourWord(hour.hour)}</Text>
              <View style={[styles.mark, { backgroundColor: colors[ground] }]}>
                <Icon name={icon} tone={tone} size={16} />
              </View>
              <Text variant="small">{wind}</Text>
              <View style={styles.rain}>
                <Icon name="water" tone="water" size={13} />
                <Text variant="small">{rain}</Text>
              </View>
              <Text variant="small">{temperature}</Text>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  hours: { flexDirection: 'row', gap: space.xs, paddingBottom: space.xs },
  hour: {
    minWidth: 62,
    alignItems: 'center',
    gap: 2,
    padding: space.xs,
    borderWidth: shape.edge,
    borderRadius: shape.radius,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.goodGround },
  mark: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: 2, borderRadius: 3 },
  rain: { flexDirection: 'row', alignItems: 'center' },
}));
