import React, { useState, type ReactElement } from 'react';
import { FormText } from '../../components/form/FormFields';
import { FormSheet } from '../../components/form/FormSheet';
import { useRecordForm } from '../../components/form/useRecordForm';
import { zoneSchemaAmong, type Zone } from '../../types/records/zone';
import { newId } from '../../utils/base/ids';
import { useAppSelector } from '../../utils/store/hooks';
import { selectZones } from '../../utils/store/records/productsAndZones';
import { useFormat } from '../../utils/store/records/profile';
import { useWrite } from '../../utils/store/records/write';

interface Props {
  areaSqFt: number;
  onSaved(zone: Zone): void;
  onClose(): void;
}

export function NewZoneSheet({ areaSqFt, onSaved, onClose }: Props): ReactElement {
  const format = useFormat();
  const write = useWrite();
  const [id] = useState(newId);
  const schema = zoneSchemaAmong(useAppSelector(selectZones));
  const form = useRecordForm(schema, { name: '' }, ({ name }) => ({ id, name, areaSqFt }));
  const save = async (zone: Zone): Promise<void> => {
    await write({ type: 'zone', data: zone });
    onSaved(zone);
  };
  return (
    <FormSheet title="Save as a zone" form={form} onSave={save} onClose={onClose}>
      <FormText
        name="name"
        label="Zone name"
        hint={`Such as “Back yard”. Its area is ${format.area(areaSqFt)}.`}
      />
    </FormSheet>
  );
}
