import { StackActions } from '@react-navigation/native';
import React, { type ReactElement } from 'react';
import { FormDay, FormNumber, FormText } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { notInFuture } from '../../components/form/notInFuture';
import { useEdited } from '../../components/form/useEdited';
import { useRecordForm } from '../../components/form/useRecordForm';
import { useRemove } from '../../components/form/useRemove';
import { Columns, Section } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import { careTypeSchema, treeSchema, type Tree } from '../../types/records/tree';
import type { ScreenProps } from '../../types/routes';
import { useToday } from '../../utils/device/useNow';
import { startingCareDays } from '../../utils/lawn/trees/species';
import { discardPhotos } from '../../utils/store/backup/photos';
import { useAppDispatch } from '../../utils/store/hooks';
import { useRecords } from '../../utils/store/records/selectors';
import { numberOf } from '../../utils/units/entries';
import { CARE_LABELS } from './careWords';

const CARE_TYPES = careTypeSchema.options;

export function TreeEditScreen({ route: { params = {} } }: ScreenProps<'TreeEdit'>): ReactElement {
  const navigation = useNavigate();
  const today = useToday();
  const remove = useRemove();
  const dispatch = useAppDispatch();
  const { id, record, screen } = useEdited('tree', params.id, 'this tree');
  const logs = useRecords('treeCareLog');
  const journal = useRecords('treePhoto');
  const { species = '', commonName = '' } = record ?? params;
  const careDays = record ? record.careDays : startingCareDays(species);
  const source = record ?? {
    idSource: params.confidence ? 'photo' : 'library',
    idConfidence: Number(params.confidence) || null,
  };
  const form = useRecordForm(
    notInFuture(treeSchema, 'plantedOn', today),
    {
      species,
      commonName,
      nickname: record?.nickname ?? '',
      plantedOn: record?.plantedOn ?? null,
      careDays: Object.fromEntries(CARE_TYPES.map(type => [type, careDays?.[type] ?? ''])),
    },
    values => ({
      ...source,
      ...values,
      id,
      nickname: values.nickname.trim() || null,
      careDays: Object.fromEntries(
        Object.entries(values.careDays)
          .map(([type, typed]) => [type, numberOf(typed)])
          .filter(([, days]) => days !== null),
      ),
    }),
  );

  const toTrees = (): void => navigation.dispatch(StackActions.popTo('Trees'));
  const removeAll = async (tree: Tree): Promise<boolean> => {
    const photos = journal.filter(photo => photo.treeId === id);
    const removed = await remove(
      'this tree',
      'Its care log and photos go with it.',
      { type: 'tree', data: tree },
      ...logs
        .filter(log => log.treeId === id)
        .map(data => ({ type: 'treeCareLog' as const, data })),
      ...photos.map(data => ({ type: 'treePhoto' as const, data })),
    );
    if (removed) {
      await dispatch(discardPhotos(photos.map(photo => photo.storagePath)));
    }
    return removed;
  };

  return (
    <FormScreen
      title={record ? 'Edit tree' : 'New tree'}
      form={form}
      {...screen}
      onDelete={record && (() => removeAll(record))}
      onDone={deleted => (record && !deleted ? navigation.goBack() : toTrees())}
    >
      <FormText name="commonName" label="Common name" />
      <FormText name="species" label="Species" />
      <FormText name="nickname" label="Nickname" hint="Optional, such as “By the gate”." />
      <FormDay name="plantedOn" label="Planted on" latest={today} />
      <Section title="Reminders">
        <Text variant="small" tone="muted">
          Counted from the last one that you log. Leave one blank for no reminder.
        </Text>
        <Columns>
          {CARE_TYPES.map(type => (
            <FormNumber
              key={type}
              name={`careDays.${type}`}
              label={`${CARE_LABELS[type]} every`}
              suffix="days"
            />
          ))}
        </Columns>
      </Section>
    </FormScreen>
  );
}
