import React, { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { namedOptions } from '../../components/fields/options';
import { QuantityField } from '../../components/fields/QuantityField';
import { FormNumber, FormSelect } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { useRecordForm } from '../../components/form/useRecordForm';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Layout';
import { Steps } from '../../components/ui/Steps';
import { Verdict } from '../../components/ui/Verdict';
import type { Entry } from '../../types/entry';
import { calibrationSchema } from '../../types/records/calibration';
import type { ScreenProps } from '../../types/routes';
import { newId } from '../../utils/base/ids';
import { useToday } from '../../utils/device/useNow';
import {
  catchCan,
  isBelievable,
  LEAST_CANS,
  type CatchCanResult,
} from '../../utils/lawn/watering/catchCan';
import { useActiveZones } from '../../utils/store/records/productsAndZones';
import { useFormat } from '../../utils/store/records/profile';
import { useWrite } from '../../utils/store/records/write';
import { entryOf, numberOf, storedOf } from '../../utils/units/entries';
import { DEPTH_UNITS } from '../../utils/units/units';

const EMPTY_CAN = entryOf(null, 'in');
const MOST_CANS = 24;

const believableSchema = calibrationSchema.refine(({ rateInPerHr }) => isBelievable(rateInPerHr), {
  path: ['minutes'],
  message: 'No lawn sprinkler gives those depths in this time. Check the time and the cans’ unit.',
});

function Result({ result }: { result: CatchCanResult | null }): ReactElement {
  const format = useFormat();
  if (!result) {
    const detail =
      'Enter the run time and each can’s depth.\nAt least one has to have caught water.';
    return <Verdict answered={false} headline="Measure the cans" detail={detail} />;
  }
  const { rateInPerHr, minutesPerInch, uniformityPct } = result;
  if (!isBelievable(rateInPerHr)) {
    const detail = `That is far too ${rateInPerHr > 1 ? 'much' : 'little'} water for a lawn sprinkler.\nCheck the run time and the cans’ unit.`;
    return <Verdict answered={false} headline="Check your numbers" detail={detail} />;
  }
  return (
    <Verdict
      answered
      headline={`${format.fixed(minutesPerInch, 0)} min a week`}
      detail={`puts down ${format.depthInWords(1)}, at ${format.depthInWords(rateInPerHr)} an hour.\nUniformity ${format.fixed(uniformityPct, 0)}%: the driest can against the average.`}
    />
  );
}

export function CatchCanScreen({ route }: ScreenProps<'CatchCan'>): ReactElement {
  const write = useWrite();
  const zones = useActiveZones();
  const date = useToday();
  const [id] = useState(newId);
  const zone =
    zones.length === 1 ? zones[0] : zones.find(other => other.id === route.params?.zoneId);
  const form = useRecordForm(
    believableSchema,
    {
      zoneId: zone?.id ?? null,
      minutes: '',
      canDepthsIn: Array.from({ length: LEAST_CANS }, () => EMPTY_CAN),
    },
    values => {
      const [canDepthsIn, minutes] = [values.canDepthsIn.map(storedOf), numberOf(values.minutes)];
      return {
        id,
        date,
        zoneId: values.zoneId,
        canDepthsIn,
        minutes,
        ...catchCan(canDepthsIn, minutes),
      };
    },
  );
  const [cans, minutes] = useWatch({ control: form.control, name: ['canDepthsIn', 'minutes'] });
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const result = catchCan(cans.map(storedOf), numberOf(minutes));
  const setCans = (next: typeof cans): void =>
    form.setValue('canDepthsIn', next, { shouldDirty: true, shouldValidate: isSubmitted });
  // One ruler measures them all, so a unit picked for one can is every can's.
  const setCan = (changed: number, entry: Entry): void =>
    setCans(cans.map(({ typed }, index) => (index === changed ? entry : { ...entry, typed })));
  return (
    <FormScreen
      title="Catch-can test"
      form={form}
      saveLabel="Save for this zone"
      onSave={data => write({ type: 'calibration', data })}
      pinned={<Result result={result} />}
    >
      <Steps
        steps={[
          'Spread 3 or more straight-sided cans, such as tuna cans, over the zone.',
          'Run the sprinkler for 15 to 30 minutes.',
          'Measure the water in each can.',
        ]}
      />
      <FormSelect
        name="zoneId"
        label="Zone"
        options={namedOptions(zones)}
        hint={zones.length === 0 ? 'Add a zone to save the result.' : undefined}
      />
      <FormNumber name="minutes" label="Run time" suffix="min" />
      <Columns>
        {cans.map((can, index) => (
          <QuantityField
            key={index}
            label={`Can ${index + 1}`}
            fractions
            units={DEPTH_UNITS}
            value={can}
            error={errors.canDepthsIn?.[index]?.message}
            onChange={entry => setCan(index, entry)}
          />
        ))}
      </Columns>
      <Columns>
        <Button
          icon="plus"
          label="Add a can"
          disabled={cans.length >= MOST_CANS}
          onPress={() => setCans([...cans, { ...cans.at(-1)!, typed: '' }])}
        />
        <Button
          icon="minus"
          label="One fewer"
          disabled={cans.length <= LEAST_CANS}
          onPress={() => setCans(cans.slice(0, -1))}
        />
      </Columns>
    </FormScreen>
  );
}
