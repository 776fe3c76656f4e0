import React, { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { namedOptions, optionsOf } from '../../../components/fields/options';
import {
  FormAnyOf,
  FormCheck,
  FormNumber,
  FormOneOf,
  FormQuantity,
  FormSelect,
} from '../../../components/form/FormFields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { JOB_NAMES } from '../../../components/weather/sprayWords';
import { SPRINKLER_NAMES } from '../../../components/weather/sprinklerWords';
import type { Typed } from '../../../types/entry';
import type { Day } from '../../../types/records/fields';
import { wateredSchema, type Watering } from '../../../types/records/watering';
import { sprinklerSchema } from '../../../types/records/zone';
import { newId } from '../../../utils/base/ids';
import { SESSION_IN } from '../../../utils/lawn/watering/need';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import type { ZonePlan } from '../../../utils/lawn/watering/planZone';
import { depthOfRun } from '../../../utils/lawn/watering/runTime';
import { usualRate } from '../../../utils/lawn/watering/sprinklers';
import type { WaterInReport } from '../../../utils/lawn/watering/waterIn';
import { entryOf, numberOf, storedOf } from '../../../utils/units/entries';
import { DEPTH_UNITS } from '../../../utils/units/units';
import { useWateringEntries } from '../WateringEntries';
import { recentDayOptions } from './recentDayOptions';

const { date, inches, minutes } = wateredSchema.shape;
const answersSchema = z.object({
  zoneIds: z.array(z.string()).min(1, 'Choose a zone.'),
  date,
  inches: inches.positive('Enter a depth above 0.').optional(),
  minutes,
  sprinkler: sprinklerSchema.optional(),
  afterProduct: z.boolean(),
});

const MEASURES = optionsOf({ minutes: 'Minutes', depth: 'Depth' });

interface Props {
  plan: WateringPlan;
  zoneId: string;
  onClose(): void;
}

export function WateredSheet({ plan, zoneId, onClose }: Props): ReactElement {
  const entries = useWateringEntries();
  const [id] = useState(newId);
  const zonesOf = (ids: readonly string[]): ZonePlan[] =>
    plan.zones.filter(({ zone }) => ids.includes(zone.id));
  const lacksRate = (ids: readonly string[]): boolean => zonesOf(ids).some(({ rate }) => !rate);
  const productOn = (ids: readonly string[], day: Day): WaterInReport | undefined =>
    zonesOf(ids)
      .flatMap(({ waterIns }) => waterIns)
      .find(({ appliedOn }) => appliedOn === day);

  const form = useRecordForm(
    answersSchema,
    {
      zoneIds: [zoneId],
      date: plan.today,
      by: 'minutes',
      minutes: '' as Typed,
      sprinkler: null,
      inches: entryOf(SESSION_IN, 'in'),
      afterProduct: false,
    },
    values => ({
      zoneIds: values.zoneIds,
      date: values.date,
      afterProduct: values.afterProduct && productOn(values.zoneIds, values.date) !== undefined,
      ...(values.by === 'minutes'
        ? {
            minutes: numberOf(values.minutes),
            sprinkler: lacksRate(values.zoneIds) ? values.sprinkler : undefined,
          }
        : { inches: storedOf(values.inches) }),
    }),
  );
  const [zoneIds, day, by] = useWatch({ control: form.control, name: ['zoneIds', 'date', 'by'] });
  const product = productOn(zoneIds, day);

  const save = (answers: z.infer<typeof answersSchema>): Promise<void> => {
    const add = zonesOf(answers.zoneIds).map(({ zone, rate }, index): Watering => ({
      id: `${id}.${index}`,
      kind: 'watered',
      zoneId: zone.id,
      date: answers.date,
      inches: answers.inches ?? depthOfRun(answers.minutes!, rate ?? usualRate(answers.sprinkler!)),
      minutes: answers.minutes,
      wateredInAt: answers.afterProduct ? new Date().toISOString() : undefined,
    }));
    return entries.save({ add }, 'The plan now counts it.');
  };

  return (
    <FormSheet title="Add a watering" form={form} onSave={save} onClose={onClose}>
      {plan.zones.length > 1 && (
        <FormAnyOf
          name="zoneIds"
          label="Zones"
          options={namedOptions(plan.zones.map(({ zone }) => zone))}
        />
      )}
      <FormSelect name="date" label="Day" options={recentDayOptions(plan.today)} />
      <FormOneOf name="by" label="Measured in" options={MEASURES} />
      {by === 'minutes' ? (
        <FormNumber name="minutes" label="The sprinkler ran for" suffix="min" />
      ) : (
        <FormQuantity name="inches" label="Water put down" units={DEPTH_UNITS} fractions />
      )}
      {by === 'minutes' && lacksRate(zoneIds) && (
        <FormSelect
          name="sprinkler"
          label="Kind of sprinkler"
          hint="This turns the minutes into a rough depth."
          options={optionsOf(SPRINKLER_NAMES)}
        />
      )}
      {product && (
        <FormCheck name="afterProduct" label={`It came after the ${JOB_NAMES[product.job]}`} />
      )}
    </FormSheet>
  );
}
