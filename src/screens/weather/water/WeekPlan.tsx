import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { space, themedStyles } from '../../../components/ui/theme';
import { ConfirmSteps } from '../../../components/weather/ConfirmSteps';
import { amountWord, cyclesSentence, PAUSE_WORDS } from '../../../components/weather/wateringWords';
import type { Day } from '../../../types/records/fields';
import { formatDay } from '../../../utils/base/dates';
import type { PlanDay } from '../../../utils/lawn/watering/planDay';
import type { ZonePlan } from '../../../utils/lawn/watering/planZone';
import { useFormat } from '../../../utils/store/records/profile';
import type { Format } from '../../../utils/units/format';

function describe(day: PlanDay, format: Format): { icon?: IconName; title: string; note?: string } {
  const amount = amountWord(day, format);
  const note = cyclesSentence(day);
  switch (day.action) {
    case 'water':
      return { icon: 'water', title: `Water ${amount}`, note };
    case 'waterIn': {
      const instead = day.onTimer ? ', in place of the timer’s run' : '';
      return { icon: 'water', title: `Water in the product, ${amount}${instead}`, note };
    }
    case 'timerRun':
      return {
        icon: 'timer-outline',
        title: day.run ? `Timer runs, ${amount}` : 'Timer runs',
        note,
      };
    case 'timerCut':
      return {
        icon: 'timer-edit-outline',
        title: `Cut the timer to ${day.run?.minutes} min`,
        note,
      };
    case 'timerSet':
      return { icon: 'check', title: day.run ? `Timer set to ${amount}` : 'Timer skipped' };
    case 'timerSkip':
      return { icon: 'timer-off-outline', title: 'Skip the timer', note: PAUSE_WORDS[day.why] };
    case 'none':
      return { icon: day.why === 'held' ? 'water-off' : undefined, title: PAUSE_WORDS[day.why] };
  }
}

export function WeekPlan({ zonePlan, today }: { zonePlan: ZonePlan; today: Day }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View testID="week-plan">
      {zonePlan.days.map(day => {
        const { icon, title, note } = describe(day, format);
        return (
          <View key={day.date} style={styles.row}>
            <Text variant="strong" tone={icon ? 'text' : 'muted'} style={styles.day}>
              {day.date === today ? 'Today' : formatDay(day.date, 'ddd')}
            </Text>
            <View style={styles.icon}>{icon && <Icon name={icon} tone="water" />}</View>
            <View style={styles.words}>
              <Text variant={icon ? 'strong' : 'body'} tone={icon ? 'text' : 'muted'}>
                {title}
              </Text>
              {note && (
                <Text variant="small" tone="muted">
                  {note}
                </Text>
              )}
              {day.onTimer && day.action !== 'waterIn' && (
                <ConfirmSteps steps={[{ plan: zonePlan, day }]} today={today} kind="plain" />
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
