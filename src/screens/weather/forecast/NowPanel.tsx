import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { PanelText } from '../../../components/ui/PanelText';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../components/ui/theme';
import { orUnknown, skyOf } from '../../../components/weather/skyWords';
import { percent } from '../../../components/weather/sprayWords';
import { placeAndAge } from '../../../components/weather/WeatherStatus';
import type { Weather } from '../../../types/weather';
import { useFormat } from '../../../utils/store/records/profile';

export function NowPanel({ weather, now }: { weather: Weather; now: number }): ReactElement {
  const format = useFormat();
  const { tempF, weatherCode, isDay, windMph, gustMph, humidityPct } = weather.current;
  const sky = skyOf(weatherCode, isDay);
  return (
    <>
      <View style={styles.now}>
        <Icon name={sky.icon} tone="onEnamel" size={64} />
        <View style={styles.words}>
          <PanelText variant="answer" tone="marking">
            {tempF === null ? 'Temperature unknown' : format.temperature(tempF)}
          </PanelText>
          <Text variant="heading" tone="onEnamel">
            {sky.words}
          </Text>
        </View>
      </View>
      <Text tone="onEnamel">
        Wind {orUnknown(windMph, format.wind)}, gusts {orUnknown(gustMph, format.wind)}, humidity{' '}
        {orUnknown(humidityPct, percent)}.
      </Text>
      <Text variant="small" tone="onEnamelMuted">
        {placeAndAge(weather, now)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  now: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
