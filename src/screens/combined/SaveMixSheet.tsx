import React, { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { savedMixSchema, type SavedMix } from '../../types/records/savedMix';
import { newId } from '../../utils/base/ids';
import { isSameName } from '../../utils/lawn/log/identity';
import { useRecords } from '../../utils/store/records/selectors';
import { useWrite } from '../../utils/store/records/write';
import { FormText } from '../../components/form/FormFields';
import { FormSheet } from '../../components/form/FormSheet';
import { useRecordForm } from '../../components/form/useRecordForm';
import { Notice } from '../../components/ui/Notice';

/** Asks for a name. Giving a saved mix's name replaces that mix. */
export function SaveMixSheet({ query, onClose }: { query: string; onClose(): void }): ReactElement {
  const write = useWrite();
  const mixes = useRecords('savedMix');
  const named = (name: string): SavedMix | undefined =>
    mixes.find(mix => isSameName(mix.name, name));
  const form = useRecordForm(savedMixSchema, { name: '' }, ({ name }) => ({
    id: named(name)?.id ?? newId(),
    name,
    query,
  }));
  const replaced = named(useWatch({ control: form.control, name: 'name' }));
  return (
    <FormSheet
      title="Save this mix"
      form={form}
      onSave={data => write({ type: 'savedMix', data })}
      onClose={onClose}
    >
      <FormText name="name" label="Name of the mix" />
      {replaced && (
        <Notice
          tone="caution"
          text={`This replaces the mix that is already saved as ${replaced.name}.`}
        />
      )}
    </FormSheet>
  );
}
