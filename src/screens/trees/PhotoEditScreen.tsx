import React, { type ReactElement } from 'react';
import { FormDay, FormText } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { notInFuture } from '../../components/form/notInFuture';
import { useEdited } from '../../components/form/useEdited';
import { useRecordForm } from '../../components/form/useRecordForm';
import { treePhotoSchema } from '../../types/records/tree';
import type { ScreenProps } from '../../types/routes';
import { useToday } from '../../utils/device/useNow';
import { discardPhotos } from '../../utils/store/backup/photos';
import { useAppDispatch } from '../../utils/store/hooks';
import { Photo } from './Photo';

export function PhotoEditScreen({ route }: ScreenProps<'PhotoEdit'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { record, screen } = useEdited('treePhoto', route.params.id, 'this photo');
  const form = useRecordForm(
    notInFuture(treePhotoSchema, 'takenOn', today),
    { takenOn: record?.takenOn ?? null, caption: record?.caption ?? '' },
    ({ takenOn, caption }) => ({ ...record, takenOn, caption: caption.trim() || null }),
  );
  const removeWithFile = async (): Promise<boolean> => {
    const removed = await screen.onDelete!();
    if (removed) {
      await dispatch(discardPhotos([record!.storagePath]));
    }
    return removed;
  };
  return (
    <FormScreen title="Photo" form={form} {...screen} onDelete={removeWithFile}>
      {record && <Photo photo={record} />}
      <FormText name="caption" label="Caption" />
      <FormDay name="takenOn" label="Taken on" latest={today} />
    </FormScreen>
  );
}
