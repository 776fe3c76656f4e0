import React, { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { namedOptions, optionsOf } from '../../../components/fields/options';
import {
  FormAnyOf,
  FormNumber,
  FormOneOf,
  FormQuantity,
  FormSelect,
} from '../../../components/form/FormFields';
import { useRecordForm } from '../../../components/form/useRecordForm';
import type { Typed } from '../../../types/entry';
import { between } from '../../../types/records/fields';
import { wateredSchema, type Watering } from '../../../types/records/watering';
import { SESSION_IN } from '../../../utils/lawn/watering/methods';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import { depthOfRun } from '../../../utils/lawn/watering/runTime';
import { newId } from '../../../utils/base/ids';
import { entryOf, numberOf, storedOf } from '../../../utils/units/entries';
import { DEPTH_UNITS } from '../../../utils/units/units';
import { EntrySheet, recentDayOptions } from './EntrySheet';

const answersSchema = z.object({
  zoneIds: z.array(z.string()).min(1, 'Choose a zone.'),
  date: wateredSchema.shape.date,
  inches: wateredSchema.shape.inches.positive('Enter a depth above 0.').optional(),
  minutes: between(1, 600).optional(),
});

const MEASURES = optionsOf({ minutes: 'Minutes', depth: 'Depth' });

interface Props {
  plan: WateringPlan;
  zoneId: string;
  onClose(): void;
}

export function WateredSheet({ plan, zoneId, onClose }: Props): ReactElement {
  const rateOf = (id: string): number | null =>
    plan.zones.find(({ zone }) => zone.id === id)?.rateInPerHr ?? null;
  const allTested = (ids: readonly string[]): boolean => ids.every(id => rateOf(id) !== null);
  const form = useRecordForm(
    answersSchema,
    {
      zoneIds: [zoneId],
      date: plan.today,
      by: 'minutes',
      minutes: '' as Typed,
      inches: entryOf(SESSION_IN, 'in'),
    },
    ({ zoneIds, date, by, minutes, inches }) =>
      by === 'minutes' && allTested(zoneIds)
        ? { zoneIds, date, minutes: numberOf(minutes) }
        : { zoneIds, date, inches: storedOf(inches) },
  );
  const [chosen, measure] = useWatch({ control: form.control, name: ['zoneIds', 'by'] });

  const entriesOf = ({
    zoneIds,
    date,
    inches,
    minutes,
  }: z.infer<typeof answersSchema>): Watering[] =>
    zoneIds.map(id => ({
      id: newId(),
      kind: 'watered',
      zoneId: id,
      date,
      inches: inches ?? depthOfRun(minutes!, rateOf(id)!),
    }));

  return (
    <EntrySheet title="Add a watering" form={form} entriesOf={entriesOf} onClose={onClose}>
      {plan.zones.length > 1 && (
        <FormAnyOf
          name="zoneIds"
          label="Zones"
          options={namedOptions(plan.zones.map(({ zone }) => zone))}
        />
      )}
      <FormSelect name="date" label="Day" options={recentDayOptions(plan.today)} />
      {allTested(chosen) && <FormOneOf name="by" label="Measured in" options={MEASURES} />}
      {allTested(chosen) && measure === 'minutes' ? (
        <FormNumber name="minutes" label="The sprinkler ran for" suffix="min" />
      ) : (
        <FormQuantity name="inches" label="Water put down" units={DEPTH_UNITS} fractions />
      )}
    </EntrySheet>
  );
}
