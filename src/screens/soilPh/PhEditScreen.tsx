import { StackActions } from '@react-navigation/native';
import React, { type ReactElement } from 'react';
import { namedOptions } from '../../components/fields/options';
import { FormDay, FormNumber, FormSelect, FormText } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { notInFuture } from '../../components/form/notInFuture';
import { useEdited } from '../../components/form/useEdited';
import { useRecordForm } from '../../components/form/useRecordForm';
import { useToast } from '../../components/ui/Toast';
import { useNavigate } from '../../components/useNavigate';
import { phReadingSchema } from '../../types/records/phReading';
import type { ScreenProps } from '../../types/routes';
import { useToday } from '../../utils/device/useNow';
import { numberOf } from '../../utils/units/entries';
import { useZoneChoices } from './useZoneChoices';

export function PhEditScreen({ route: { params } }: ScreenProps<'PhEdit'>): ReactElement {
  const today = useToday();
  const navigation = useNavigate();
  const toast = useToast();
  const { id, record, screen } = useEdited('phReading', params?.id, 'this reading');
  const chosenId = (record ?? params)?.zoneId;
  const zones = useZoneChoices(chosenId);
  const zoneId = zones.find(zone => zone.id === chosenId)?.id ?? null;
  const form = useRecordForm(
    notInFuture(phReadingSchema, 'date', today),
    { zoneId, ph: record?.ph ?? '', date: record?.date ?? today, notes: record?.notes ?? '' },
    values => ({ ...values, id, ph: numberOf(values.ph) }),
  );
  const showChart = (): void => {
    const zone = zones.find(one => one.id === form.getValues('zoneId'));
    toast(`Saved to ${zone?.name ?? 'its zone'}.`);
    navigation.dispatch(StackActions.popTo('SoilPh', { zoneId: zone?.id }));
  };
  return (
    <FormScreen
      title={record ? 'Edit reading' : 'New reading'}
      form={form}
      {...screen}
      onDone={deleted => (deleted ? navigation.goBack() : showChart())}
    >
      <FormNumber name="ph" label="pH" />
      <FormSelect name="zoneId" label="Zone" options={namedOptions(zones)} />
      <FormDay name="date" label="Date" latest={today} />
      <FormText name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
