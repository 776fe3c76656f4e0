import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/ui/Icon';
import { Section } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { PanelText } from '../../components/ui/PanelText';
import { Text } from '../../components/ui/Text';
import {
  degreeDays,
  gddBasis,
  gddTotal,
  incompleteSentence,
  PRESSURES,
} from '../../components/weather/gddWords';
import {
  Attribution,
  NoWeather,
  placeAndAge,
  Retry,
  StaleNotice,
} from '../../components/weather/WeatherStatus';
import type { Day } from '../../types/records/fields';
import { formatDay } from '../../utils/base/dates';
import { GDD_BASE_F, gddOf, type Stage } from '../../utils/lawn/weather/gdd';
import { lawnTime } from '../../utils/lawn/weather/lawnTime';
import { useFormat } from '../../utils/store/records/profile';
import { useWeather } from '../../utils/store/weather/useWeather';

const TITLE = 'Growing degree days';

const STATES: Record<Stage['state'], { word: string; icon: IconName }> = {
  upcoming: { word: 'Upcoming', icon: 'clock-outline' },
  active: { word: 'Active', icon: 'alert-circle' },
  passed: { word: 'Passed', icon: 'check-circle-outline' },
};

interface StageProps {
  stage: Stage;
  today: Day;
  complete: boolean;
}

function StageRow({ stage, today, complete }: StageProps): ReactElement {
  const format = useFormat();
  const { pressure, from, to, state, toGo, opensOn } = stage;
  const end = to === Infinity ? '+' : `–${degreeDays(to, format)}`;
  const facts = [
    complete || state === 'passed' ? STATES[state].word : `${STATES[state].word}, or further on`,
    `${degreeDays(from, format)}${end} GDD`,
    ...(state === 'upcoming' && complete ? [`${degreeDays(Math.ceil(toGo), format)} to go`] : []),
    ...(opensOn
      ? [`${opensOn < today ? 'opened' : 'expected'} ${formatDay(opensOn, 'MMM D')}`]
      : []),
  ];
  return (
    <ListRow icon={STATES[state].icon} title={PRESSURES[pressure].name}>
      <Text variant="label" tone={state === 'active' ? 'caution' : 'text'}>
        {facts.join(' · ')}
      </Text>
      <Text variant="small" tone="muted">
        {PRESSURES[pressure].meaning}
      </Text>
    </ListRow>
  );
}

export function GddScreen(): ReactElement {
  const state = useWeather();
  const format = useFormat();
  const { weather, now } = state;
  if (!weather) {
    return (
      <Screen title={TITLE}>
        <NoWeather state={state} />
      </Screen>
    );
  }
  const gdd = gddOf(weather, now);
  const today = lawnTime(weather, now).date;
  const complete = gdd.missingDays === 0;
  return (
    <Screen
      title={TITLE}
      panel={
        <>
          <PanelText variant="answer" tone="marking">
            {gddTotal(gdd, format)}
          </PanelText>
          <Text tone="onEnamel">{gddBasis(format)}, through yesterday.</Text>
          <Text variant="small" tone="onEnamelMuted">
            {placeAndAge(weather, now)}
          </Text>
        </>
      }
    >
      <StaleNotice state={state} />
      {!complete && (
        <Notice tone="caution" text={`${incompleteSentence(gdd)} The true total may be higher.`}>
          <Retry state={state} />
        </Notice>
      )}
      <Section title="Pressure timeline">
        <View>
          {gdd.stages.map(stage => (
            <StageRow key={stage.pressure} stage={stage} today={today} complete={complete} />
          ))}
        </View>
      </Section>
      <Text variant="small" tone="muted">
        Weeds, insects and fungi develop with warmth, not by the calendar. Each day adds the degrees
        by which the average of its high and low tops {format.temperature(GDD_BASE_F)}.
      </Text>
      <Attribution />
    </Screen>
  );
}
