import React, { type ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { placeOrAskAgain, tidyZip, ZipField } from '../../components/form/PlaceFields';
import { useRecordForm } from '../../components/form/useRecordForm';
import { profileSchema, type Profile } from '../../types/records/profile';
import { useProfile } from '../../utils/store/records/profile';
import { useWrite } from '../../utils/store/records/write';

export function ZipEditScreen(): ReactElement {
  const write = useWrite();
  const profile = useProfile();
  const form = useRecordForm(profileSchema, { zip: profile?.zip ?? '' }, ({ zip }) => ({
    ...profile,
    zip: tidyZip(zip),
  }));
  const save = async (edited: Profile): Promise<boolean> => {
    const place = await placeOrAskAgain(edited.zip, form.setError);
    if (place) {
      await write({
        type: 'profile',
        data: { ...edited, lat: place.lat, lon: place.lon },
        from: profile,
      });
    }
    return place !== null;
  };
  return (
    <FormScreen title="Where is the lawn?" form={form} onSave={save}>
      <ZipField />
    </FormScreen>
  );
}
