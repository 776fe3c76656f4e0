import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Layout';
import { LapsedContext } from '../../components/ReadOnly';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGo } from '../../components/useGo';
import { GddSummary } from '../../components/weather/GddSummary';
import { WateringLine } from '../../components/weather/WateringLine';
import { WeatherSummary } from '../../components/weather/WeatherSummary';
import { formatDay } from '../../utils/dates';
import { useToday } from '../../utils/services/useNow';
import { useProAccess } from '../../utils/store/pro';
import { selectReminders } from '../../utils/store/reminders';
import { useAppSelector } from '../../utils/store/store';
import { ComingUp, LastApplications } from './Dashboard';

function LockCard(): ReactElement {
  const go = useGo();
  return (
    <Card>
      <Text variant="heading">Never miss or double a feed</Text>
      <Text>
        Pro adds reminders and each zone’s last application here, with the log and your own products
        behind them.
      </Text>
      <Button icon="lock" label="See Pro" onPress={() => go.navigate('Paywall')} />
    </Card>
  );
}

export function HomeScreen(): ReactElement {
  const go = useGo();
  const today = useToday();
  const access = useProAccess();
  // What is due goes above the weather.
  const pressing = useAppSelector(
    state => access !== 'locked' && selectReminders(state).some(due => due.dueDate <= today),
  );
  return (
    <LapsedContext value={access === 'readOnly'}>
      <Screen
        title={formatDay(today, 'dddd, MMMM D')}
        panel={
          <Button
            kind="main"
            icon="calculator-variant"
            label="How much do I put down?"
            onPress={() => go.navigate('Tabs', { screen: 'Calculator' })}
          />
        }
      >
        {pressing && <ComingUp today={today} />}
        <Section title="Today">
          <View>
            <WeatherSummary>
              <WateringLine />
              <GddSummary />
            </WeatherSummary>
          </View>
        </Section>
        {access === 'locked' ? (
          <LockCard />
        ) : (
          <>
            {!pressing && <ComingUp today={today} />}
            <LastApplications />
          </>
        )}
      </Screen>
    </LapsedContext>
  );
}
