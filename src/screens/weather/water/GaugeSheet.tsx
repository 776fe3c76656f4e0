import React, { useState, type ReactElement } from 'react';
import { FormQuantity, FormSelect } from '../../../components/form/FormFields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { Text } from '../../../components/ui/Text';
import { gaugeSchema } from '../../../types/records/watering';
import { newId } from '../../../utils/base/ids';
import { nextGaugeFrom } from '../../../utils/lawn/watering/entries';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { entryOf, storedOf } from '../../../utils/units/entries';
import { DEPTH_UNITS } from '../../../utils/units/units';
import { useWateringEntries } from '../WateringEntries';
import { recentDayOptions } from './recentDayOptions';

export function GaugeSheet({
  plan,
  onClose,
}: {
  plan: WateringPlan;
  onClose(): void;
}): ReactElement {
  const { save } = useWateringEntries();
  const [id] = useState(newId);
  const form = useRecordForm(
    gaugeSchema,
    { inches: entryOf(null, 'in'), from: nextGaugeFrom(plan), date: plan.today },
    values => ({
      ...values,
      id,
      kind: 'gauge',
      inches: storedOf(values.inches),
      readAt: new Date().toISOString(),
    }),
  );
  const days = recentDayOptions(plan.today);
  return (
    <FormSheet
      title="Rain gauge"
      form={form}
      onSave={gauge => save({ add: [gauge] }, 'Got it. Now empty the gauge.')}
      onClose={onClose}
    >
      <Text>
        Enter the rain since you last emptied it. It replaces our estimate for that time, and adds
        to your earlier readings.
      </Text>
      <FormQuantity name="inches" label="Rain in the gauge" units={DEPTH_UNITS} fractions />
      <FormSelect name="from" label="First day" options={days} />
      <FormSelect name="date" label="Last day" options={days} />
    </FormSheet>
  );
}
