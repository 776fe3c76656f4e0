import React, { type ReactElement } from 'react';
import { FormDay } from '../../../components/form/FormFields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useAttempt } from '../../../components/ui/Toast';
import { awaySchema } from '../../../types/records/profile';
import { addDays } from '../../../utils/base/dates';
import { WEEK } from '../../../utils/lawn/watering/calendar';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { useSaveProfile } from './useSaveProfile';

export function AwaySheet({
  plan,
  onClose,
}: {
  plan: WateringPlan;
  onClose(): void;
}): ReactElement {
  const saveProfile = useSaveProfile();
  const form = useRecordForm(
    awaySchema,
    plan.away ?? { from: addDays(plan.today, 1), to: addDays(plan.today, WEEK) },
    away => away,
  );
  const attempt = useAttempt();
  const cancelTrip = (): unknown => attempt(() => saveProfile({ away: undefined }).then(onClose));
  return (
    <FormSheet
      title="Days away"
      form={form}
      onSave={away => saveProfile({ away })}
      onClose={onClose}
    >
      <Text>
        The plan fills the soil before you leave. A timer keeps to its schedule while you’re gone.
      </Text>
      <FormDay name="from" label="First morning away" />
      <FormDay name="to" label="Last morning away" />
      {plan.away && <Button kind="plain" label="I’m staying home" onPress={cancelTrip} />}
    </FormSheet>
  );
}
