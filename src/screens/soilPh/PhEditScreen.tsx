import React, { type ReactElement } from 'react';
import { namedOptions } from '../../components/fields/options';
import { FormDay, FormNumber, FormSelect, FormText } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { useEdited } from '../../components/form/useEdited';
import { useRecordForm } from '../../components/form/useRecordForm';
import { phReadingSchema } from '../../types/records/phReading';
import type { ScreenProps } from '../../types/routes';
import { useToday } from '../../utils/device/useNow';
import { useAppSelector } from '../../utils/store/hooks';
import { selectZones } from '../../utils/store/records/productsAndZones';
import { numberOf } from '../../utils/units/entries';

export function PhEditScreen({ route: { params } }: ScreenProps<'PhEdit'>): ReactElement {
  const today = useToday();
  const zones = useAppSelector(selectZones);
  const { id, record, screen } = useEdited('phReading', params?.id, 'this reading');
  const zoneId = zones.find(zone => zone.id === (record ?? params)?.zoneId)?.id ?? null;
  const form = useRecordForm(
    phReadingSchema,
    { zoneId, ph: record?.ph ?? '', date: record?.date ?? today, notes: record?.notes ?? '' },
    values => ({ ...values, id, ph: numberOf(values.ph) }),
  );
  return (
    <FormScreen title={record ? 'Edit reading' : 'New reading'} form={form} {...screen}>
      <FormNumber name="ph" label="pH" />
      <FormSelect name="zoneId" label="Zone" options={namedOptions(zones)} />
      <FormDay name="date" label="Date" latest={today} />
      <FormText name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
