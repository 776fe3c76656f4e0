import React, { type ReactElement } from 'react';
import { LapsedContext } from '../../components/ReadOnly';
import { Button } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import { WeatherSummary } from '../../components/weather/WeatherSummary';
import { NextFeedLine } from '../../components/year/NextFeedLine';
import { formatDay } from '../../utils/base/dates';
import { useToday } from '../../utils/device/useNow';
import { useProAccess } from '../../utils/store/billing/proAccess';
import { useAppSelector } from '../../utils/store/hooks';
import { selectReminders } from '../../utils/store/log/reminders';
import { ComingUp, LastApplications } from './Dashboard';

function LockCard(): ReactElement {
  const navigation = useNavigate();
  return (
    <Card>
      <Text variant="heading">Never miss or double a feed</Text>
      <Text>
        Pro adds reminders and each zone’s last application here, with the log and your own products
        behind them.
      </Text>
      <Button icon="lock" label="See Pro" onPress={() => navigation.navigate('Paywall')} />
    </Card>
  );
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigate();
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
            onPress={() => navigation.navigate('Tabs', { screen: 'Calculator' })}
          />
        }
      >
        {pressing && <ComingUp today={today} />}
        <Section title="Today">
          <WeatherSummary />
        </Section>
        <Section title="Feeding">
          <NextFeedLine />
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
