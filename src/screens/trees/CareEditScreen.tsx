import React, { type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { optionsOf } from '../../components/fields/options';
import {
  FormDay,
  FormNumber,
  FormOneOf,
  FormQuantity,
  FormText,
} from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { notInFuture } from '../../components/form/notInFuture';
import { useEdited } from '../../components/form/useEdited';
import { useRecordForm } from '../../components/form/useRecordForm';
import { careTypeSchema, treeCareLogSchema } from '../../types/records/tree';
import type { ScreenProps } from '../../types/routes';
import { useToday } from '../../utils/device/useNow';
import { useRecord } from '../../utils/store/records/selectors';
import { entryOf, numberOf, storedOf } from '../../utils/units/entries';
import { WEIGHT_UNITS, type UnitId } from '../../utils/units/units';
import { CARE_LABELS } from './careWords';

const WATER_UNITS: UnitId[] = ['gal', 'L'];

export function CareEditScreen({ route: { params } }: ScreenProps<'CareEdit'>): ReactElement {
  const today = useToday();
  const { id, record, screen } = useEdited('treeCareLog', params.id, 'this entry');
  const tree = useRecord('tree', params.treeId);
  const valueOf = (type: string): number | null => (record?.type === type ? record.value : null);
  const form = useRecordForm(
    notInFuture(treeCareLogSchema, 'date', today),
    {
      type: careTypeSchema.safeParse((record ?? params).type).data ?? 'water',
      date: record?.date ?? today,
      notes: record?.notes ?? '',
      // One for each kind, so that switching kinds never reads gallons as a pH.
      value: {
        water: entryOf(valueOf('water'), 'gal'),
        feed: entryOf(valueOf('feed'), 'lb'),
        ph: valueOf('ph') ?? '',
      },
    },
    ({ value, ...values }) => ({
      ...values,
      id,
      treeId: params.treeId,
      value: {
        water: storedOf(value.water),
        feed: storedOf(value.feed),
        ph: numberOf(value.ph),
        prune: null,
      }[values.type],
    }),
  );
  const type = useWatch({ control: form.control, name: 'type' });
  const error = useFormState({ control: form.control }).errors.value?.message;
  return (
    <FormScreen title="Log care" form={form} {...screen} missing={screen.missing || !tree}>
      <FormOneOf name="type" label="What was done" options={optionsOf(CARE_LABELS)} />
      {type === 'water' && (
        <FormQuantity
          name="value.water"
          label="Water given"
          units={WATER_UNITS}
          hint="Optional."
          error={error}
        />
      )}
      {type === 'feed' && (
        <FormQuantity
          name="value.feed"
          label="Feed given"
          units={WEIGHT_UNITS}
          hint="Optional."
          error={error}
        />
      )}
      {type === 'ph' && <FormNumber name="value.ph" label="pH reading" error={error} />}
      <FormDay name="date" label="Date" latest={today} />
      <FormText name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
