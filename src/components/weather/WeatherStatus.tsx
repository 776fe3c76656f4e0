import React, { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import type { Weather } from '../../types/weather';
import { formatDuration } from '../../utils/base/dates';
import { ageOf, isStale } from '../../utils/lawn/weather/lawnTime';
import type { WeatherState } from '../../utils/store/weather/useWeather';
import { Button } from '../ui/Button';
import { Card } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useAttempt } from '../ui/Toast';
import { useNavigate } from '../useNavigate';

export const CREDIT = 'Weather data by Open-Meteo.com';

/** "Patchogue, NY · Updated 5 minutes ago" */
export function placeAndAge(weather: Weather, now: number): string {
  const age = `${formatDuration(ageOf(weather, now))} ago`;
  return [
    `${weather.city}, ${weather.state}`,
    isStale(weather, now) ? `Stale, from ${age}` : `Updated ${age}`,
    ...(weather.sample ? ['Sample weather'] : []),
  ].join(' · ');
}

/** What the one-line parts add to their words when the weather isn't real and fresh. */
export function caveatOf(weather: Weather, now: number): string {
  return `${weather.sample ? ' Sample weather.' : ''}${isStale(weather, now) ? ' From an old forecast.' : ''}`;
}

/** It stays on screen only while something is wrong, so after a try it says that nothing came. */
export function Retry({ state }: { state: WeatherState }): ReactElement {
  const [status, setStatus] = useState<'untried' | 'trying' | 'tried'>('untried');
  const retry = async (): Promise<void> => {
    setStatus('trying');
    await state.refresh();
    setStatus('tried');
  };
  return (
    <>
      {status === 'tried' && (
        <Text variant="label" role="status">
          That didn’t help. {state.failure ?? 'The weather service had nothing more to send.'}
        </Text>
      )}
      <Button
        kind="plain"
        icon="refresh"
        label="Retry"
        busy={status === 'trying'}
        onPress={retry}
      />
    </>
  );
}

/** Stands in the weather's place while there is none. */
export function NoWeather({ state }: { state: WeatherState }): ReactElement {
  const navigation = useNavigate();
  if (state.unknownZip) {
    return (
      <Card>
        <Text variant="heading">Check your ZIP code</Text>
        <Text>{state.failure}</Text>
        <Button label="Change ZIP code" onPress={() => navigation.navigate('ZipEdit')} />
      </Card>
    );
  }
  return state.failure ? (
    <Card>
      <Text variant="heading">Weather unavailable</Text>
      <Text>{state.failure}</Text>
      <Retry state={state} />
    </Card>
  ) : (
    <Text tone="muted" role="status">
      Getting the weather…
    </Text>
  );
}

export function StaleNotice({ state }: { state: WeatherState }): ReactElement | null {
  const { weather, now, failure } = state;
  if (!weather || !isStale(weather, now)) {
    return null;
  }
  const age = formatDuration(ageOf(weather, now));
  return (
    <Notice
      tone="caution"
      text={`This weather is ${age} old, and may have changed. ${failure ?? ''}`}
    >
      <Retry state={state} />
    </Notice>
  );
}

function Link({ label, url }: { label: string; url: string }): ReactElement {
  const attempt = useAttempt();
  return (
    <Tappable role="link" onPress={() => attempt(() => Linking.openURL(url))} style={styles.link}>
      <Text variant="small" tone="action" style={styles.underlined}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Open-Meteo's license asks for these links beside its data. */
export function Attribution(): ReactElement {
  return (
    <View style={styles.links}>
      <Link label={CREDIT} url="https://open-meteo.com/" />
      <Link label="CC BY, adapted" url="https://creativecommons.org/licenses/by/4.0/" />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  link: { maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
