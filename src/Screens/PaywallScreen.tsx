import React, { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/ui/Button';
import { useConfirm } from '../components/ui/Confirm';
import { Section } from '../components/ui/Layout';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { PanelText } from '../components/ui/PanelText';
import { Text } from '../components/ui/Text';
import { useAttempt, useToast } from '../components/ui/Toast';
import type { BillingStatus, Plan } from '../types/billing';
import { deviceDay, formatDay } from '../utils/base/dates';
import { TRIAL } from '../utils/store/billing/localBilling';
import { useBillingStatus } from '../utils/store/billing/proAccess';
import { checkForDemo, loadPlans, purchase, restorePurchases } from '../utils/store/billing/slice';
import { useAppDispatch, useAppSelector } from '../utils/store/hooks';
import { useFormat } from '../utils/store/records/profile';

const FEATURES = [
  ['clipboard-text', 'Log and reminders', 'What went down, and when it is due again'],
  ['sack', 'Product Library', 'Your own bags and bottles, in the calculator too'],
  ['tree', 'Soil pH and trees', 'Trends, care logs and a photo journal'],
  ['archive-arrow-down', 'Seasons and backups', 'A CSV for each year, and everything in one file'],
] as const;

function statusWords({ state, proUntil }: BillingStatus): string {
  const day = proUntil && formatDay(deviceDay(Date.parse(proUntil)));
  return {
    trial: `Your trial runs until ${day}.`,
    active: `You have Pro until ${day}.`,
    lapsed: day ? `Pro ended on ${day}.` : 'The calculator and the weather are always free.',
  }[state];
}

export function PaywallScreen(): ReactElement {
  const format = useFormat();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const status = useBillingStatus();
  const attempt = useAttempt();
  const toast = useToast();
  const { demo, plans, buying } = useAppSelector(state => state.billing);
  useEffect(() => void dispatch(checkForDemo()), [dispatch]);
  useEffect(() => void dispatch(loadPlans()), [dispatch, demo, status.proUntil]);

  const approve = (plan: Plan): Promise<boolean> =>
    confirm({
      title: 'Sandbox purchase',
      text: `${plan.name}, ${format.money(plan.price)}. No money is taken.`,
      confirm: 'Buy',
    });
  const buy = async (planId: string): Promise<void> => {
    const outcome = await dispatch(purchase({ planId, approve }));
    if (purchase.fulfilled.match(outcome)) {
      if (planId === TRIAL.id && outcome.payload.state === 'lapsed') {
        toast('This account has already had Pro, so it has no free trial left.');
      }
    } else if (!outcome.meta.condition) {
      toast(outcome.error.message ?? 'The purchase didn’t go through.');
    }
  };
  const restore = async (): Promise<void> => {
    const restored = await dispatch(restorePurchases()).unwrap();
    toast(
      restored.state === 'lapsed' ? 'This account has no running purchase.' : statusWords(restored),
    );
  };
  return (
    <Screen
      title="Pro"
      panel={
        <>
          <PanelText variant="answer" tone="marking">
            Keep the record
          </PanelText>
          <Text tone="onEnamel">{statusWords(status)}</Text>
        </>
      }
    >
      <View>
        {FEATURES.map(([icon, title, detail]) => (
          <ListRow key={title} icon={icon} title={title} detail={detail} />
        ))}
      </View>
      <Section title="Plans">
        {plans.map(plan => (
          <Button
            key={plan.id}
            kind={plan === TRIAL ? 'main' : 'outline'}
            label={
              plan === TRIAL
                ? `Start the ${plan.name}`
                : plan.price > 0
                  ? `${plan.name}: ${format.money(plan.price)}`
                  : plan.name
            }
            busy={buying === plan.id}
            onPress={() => buy(plan.id)}
          />
        ))}
        <Notice tone="water" text="This is a sandbox. No money is taken, and nothing renews." />
        <Button kind="plain" label="Restore purchases" onPress={() => attempt(restore)} />
      </Section>
    </Screen>
  );
}
