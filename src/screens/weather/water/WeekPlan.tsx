import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { space, themedStyles } from '../../../components/ui/theme';
import { JOB_NAMES } from '../../../components/weather/sprayWords';
import {
  amountWord,
  cyclesSentence,
  minutesWord,
  PAUSE_WORDS,
  timesWord,
} from '../../../components/weather/stepWords';
import { formatDay } from '../../../utils/base/dates';
import { dotted } from '../../../utils/base/text';
import { addedMinutes, nextSteps, type ZoneStep } from '../../../utils/lawn/watering/nextSteps';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import type { ZonePlan } from '../../../utils/lawn/watering/planZone';
import { isTimerStep, type Pause } from '../../../utils/lawn/watering/step';
import { useFormat } from '../../../utils/store/records/profile';
import type { Format } from '../../../utils/units/format';
import { ConfirmSteps } from './ConfirmSteps';

interface Row {
  icon?: IconName;
  title: string;
  note?: string;
}

const PAUSE_ICONS: Partial<Record<Pause, IconName>> = {
  held: 'water-off',
  freeze: 'snowflake',
  rain: 'weather-rainy',
  away: 'bag-suitcase-outline',
  done: 'check',
};

function describe(step: ZoneStep, format: Format): Row {
  const { day } = step;
  const amount = amountWord(day, format);
  const minutes = day.run && minutesWord(day.run);
  const note = day.afterRain ? 'Once the rain stops.' : cyclesSentence(day);
  switch (day.action) {
    case 'water':
      return { icon: 'water', title: `Water ${amount}`, note };
    case 'waterIn': {
      const instead = day.onTimer ? ', in place of the timer’s run' : '';
      return {
        icon: 'water',
        title: `Water in the ${JOB_NAMES[day.job]}: ${amount}${instead}`,
        note,
      };
    }
    case 'newGrass':
      return { icon: 'sprout', title: `Water ${timesWord(day.times)}: ${amount}`, note };
    case 'timerRun':
      return { icon: 'timer-outline', title: `Timer runs ${minutes}` };
    case 'timerCut':
      return { icon: 'timer-edit-outline', title: `Cut the timer to ${minutes}`, note };
    case 'timerAdd':
      return {
        icon: 'timer-plus-outline',
        title: `Add ${addedMinutes(step)} min, for ${minutes} in all`,
        note,
      };
    case 'timerSet':
      return { icon: 'check', title: minutes ? `Timer set to ${minutes}` : 'Timer skipped' };
    case 'timerSkip':
      return { icon: 'timer-off-outline', title: 'Skip the timer', note: PAUSE_WORDS[day.why] };
    case 'none':
      return { icon: PAUSE_ICONS[day.why], title: PAUSE_WORDS[day.why] };
  }
}

export function WeekPlan({
  zonePlan,
  plan,
}: {
  zonePlan: ZonePlan;
  plan: WateringPlan;
}): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const answered = nextSteps(plan);
  return (
    <View testID="week-plan">
      {zonePlan.days.map(day => {
        const step = { plan: zonePlan, day };
        const { icon, title, note } = describe(step, format);
        const idle = day.action === 'none';
        const { forecastIn } = zonePlan.chart.find(({ date }) => date === day.date)!;
        const rain = forecastIn > 0 && `${format.depthInWords(forecastIn)} of rain likely`;
        const notes = dotted([day.changed && 'Changed since you set it', note, rain]);
        const hasMainButton = answered.length === 1 && answered[0]!.day === day;
        return (
          <View key={day.date} style={styles.row}>
            <Text variant="strong" tone={idle ? 'muted' : 'text'} style={styles.day}>
              {day.date === plan.today ? 'Today' : formatDay(day.date, 'ddd')}
            </Text>
            <View style={styles.icon}>
              {icon && <Icon name={icon} tone={idle ? 'muted' : 'water'} />}
            </View>
            <View style={styles.words}>
              <Text variant={idle ? 'body' : 'strong'} tone={idle ? 'muted' : 'text'}>
                {title}
              </Text>
              {notes ? (
                <Text variant="small" tone="muted">
                  {notes}
                </Text>
              ) : null}
              {isTimerStep(day) && !hasMainButton && (
                <ConfirmSteps steps={[step]} plan={plan} kind="plain" />
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: space.s,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  day: { minWidth: 52 },
  icon: { width: 22 },
  words: { flex: 1 },
}));
