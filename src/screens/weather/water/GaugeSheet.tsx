import React, { type ReactElement } from 'react';
import { FormQuantity, FormSelect } from '../../../components/form/FormFields';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { Text } from '../../../components/ui/Text';
import type { Day } from '../../../types/records/fields';
import { gaugeSchema } from '../../../types/records/watering';
import { addDays } from '../../../utils/base/dates';
import { newId } from '../../../utils/base/ids';
import { entryOf, storedOf } from '../../../utils/units/entries';
import { DEPTH_UNITS } from '../../../utils/units/units';
import { EntrySheet, recentDayOptions } from './EntrySheet';

export function GaugeSheet({ today, onClose }: { today: Day; onClose(): void }): ReactElement {
  const form = useRecordForm(
    gaugeSchema,
    { inches: entryOf(null, 'in'), from: addDays(today, -1), date: today },
    values => ({
      ...values,
      id: newId(),
      kind: 'gauge',
      inches: storedOf(values.inches),
      readAt: new Date().toISOString(),
    }),
  );
  const days = recentDayOptions(today);
  return (
    <EntrySheet title="Rain gauge" form={form} entriesOf={gauge => [gauge]} onClose={onClose}>
      <Text>Your reading replaces the modelled rain of the days that it covers.</Text>
      <FormQuantity name="inches" label="Rain in the gauge" units={DEPTH_UNITS} fractions />
      <FormSelect name="from" label="First day" options={days} />
      <FormSelect name="date" label="Last day" options={days} />
    </EntrySheet>
  );
}
