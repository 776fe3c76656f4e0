import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { shape, space, themedStyles } from '../../components/ui/theme';
import { ConfirmSteps } from '../../components/weather/ConfirmSteps';
import { orUnknown, skyOf } from '../../components/weather/skyWords';
import { JOB_NAMES, sprayAnswer } from '../../components/weather/sprayWords';
import { hoursOnOwnLine, unbroken } from '../../components/weather/timeWords';
import { stepLines, wateringAnswer } from '../../components/weather/wateringWords';
import { placeAndAge } from '../../components/weather/WeatherStatus';
import type { Job } from '../../types/job';
import type { WeatherView } from '../../types/routes/weather';
import type { Weather } from '../../types/weather';
import { bestWindow, type SprayDay } from '../../utils/lawn/spray/sprayDays';
import type { WateringPlan } from '../../utils/lawn/watering/planWatering';
import { soilOf } from '../../utils/lawn/weather/soil';
import { useFormat } from '../../utils/store/records/profile';

interface Answer {
  view: WeatherView;
  icon: IconName;
  question: string;
  answer: string;
  reason: string;
}

interface Props {
  view: WeatherView;
  weather: Weather;
  now: number;
  days: readonly SprayDay[];
  jobs: readonly [Job, ...Job[]];
  plan: WateringPlan;
  onShow(view: WeatherView): void;
}

/** Both answers at a glance: the open view's in full, and the other's a tap from its own view. */
export function AnswerPanel({ view, weather, now, days, jobs, plan, onShow }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { steps, ...watering } = wateringAnswer(plan, format);
  const water: Answer = { view: 'water', icon: 'water', question: 'Should I water?', ...watering };
  const spray: Answer = {
    view: 'spray',
    icon: 'spray',
    question: jobs[0] === 'anySpray' ? 'When should I spray?' : `When for ${JOB_NAMES[jobs[0]]}?`,
    ...sprayAnswer(bestWindow(days), plan.today, format),
  };
  const [main, other] = view === 'water' ? [water, spray] : [spray, water];
  const sky = skyOf(weather.current.weatherCode, weather.current.isDay);
  return (
    <>
      <View testID={`${main.view}-answer`} aria-live="polite" style={styles.main}>
        <Text variant="label" tone="onEnamelMuted">
          {main.question}
        </Text>
        <Text variant="answer" tone="marking">
          {unbroken(hoursOnOwnLine(main.answer))}
        </Text>
        {main === water &&
          stepLines(steps, format).map(line => (
            <Text key={line} variant="strong" tone="onEnamel">
              {line}
            </Text>
          ))}
        <Text tone="onEnamel">{unbroken(main.reason)}</Text>
      </View>
      {main === water && <ConfirmSteps steps={steps} today={plan.today} kind="main" />}
      <Tappable
        testID={`${other.view}-answer`}
        onPress={() => onShow(other.view)}
        style={styles.other}
      >
        <Icon name={other.icon} tone="onEnamel" size={24} />
        <View style={styles.words}>
          <Text variant="heading" tone="onEnamel">
            {unbroken(other === spray ? `To spray · ${other.answer}` : other.answer)}
          </Text>
          <Text variant="small" tone="onEnamelMuted">
            {unbroken(other.reason)}
          </Text>
        </View>
        <Icon name="chevron-right" tone="onEnamelMuted" />
      </Tappable>
      <View style={styles.now}>
        <Icon name={sky.icon} tone="onEnamel" size={24} />
        <View style={styles.words}>
          <Text variant="label" tone="onEnamel">
            {orUnknown(weather.current.tempF, format.temperature)} · {sky.words} · Soil{' '}
            {orUnknown(soilOf(weather, now).nowF, format.temperature)}
          </Text>
          <Text variant="small" tone="onEnamelMuted">
            {placeAndAge(weather, now)}
          </Text>
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  main: { gap: space.xs, paddingBottom: space.xs },
  other: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s + 2,
    borderRadius: shape.radius,
    backgroundColor: colors.enamelInset,
  },
  now: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingLeft: space.s + 2 },
  words: { flex: 1 },
}));
