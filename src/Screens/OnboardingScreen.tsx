import React, { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormOneOf, FormText } from '../components/form/FormFields';
import { FormScreen } from '../components/form/FormScreen';
import {
  FormArea,
  placeOrAskAgain,
  tidyZip,
  UNIT_OPTIONS,
  ZipField,
} from '../components/form/PlaceFields';
import { useRecordForm } from '../components/form/useRecordForm';
import { Button } from '../components/ui/Button';
import { Section } from '../components/ui/Layout';
import { Text } from '../components/ui/Text';
import { useToast } from '../components/ui/Toast';
import { unitSystemSchema, zipSchema } from '../types/records/profile';
import { zoneSchema } from '../types/records/zone';
import { locale } from '../utils/device/locale';
import { useAppDispatch } from '../utils/store/hooks';
import { FIRST_ZONE_ID, setUpAccount } from '../utils/store/records/setUp';
import { signOut } from '../utils/store/session/account';
import { entryOf, storedOf } from '../utils/units/entries';

const schema = zoneSchema.extend({ zip: zipSchema, units: unitSystemSchema });

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const form = useRecordForm(
    schema,
    { zip: '', units: locale.units, name: 'Lawn', areaSqFt: entryOf(null, 'sqft') },
    values => ({
      ...values,
      id: FIRST_ZONE_ID,
      zip: tidyZip(values.zip),
      areaSqFt: storedOf(values.areaSqFt),
    }),
  );
  const system = useWatch({ control: form.control, name: 'units' });

  const save = async ({ zip, units, ...zone }: z.infer<typeof schema>): Promise<boolean> => {
    const place = await placeOrAskAgain(zip, form.setError);
    if (place && !(await dispatch(setUpAccount(place, units, zone)))) {
      toast('Your lawn was already set up on another device, so we kept that.');
    }
    return place !== null;
  };

  return (
    <FormScreen
      title="Set up your lawn"
      form={form}
      saveLabel="Start"
      onSave={save}
      onDone={() => {}}
    >
      <ZipField />
      <FormOneOf name="units" label="Units" options={UNIT_OPTIONS} />
      <Section title="Your first zone">
        <Text variant="small" tone="muted">
          The whole lawn, or one part of it. You can add more, and change the size, later.
        </Text>
        <FormText name="name" label="Zone name" />
        <FormArea name="areaSqFt" label="Area" system={system} />
      </Section>
      <Button kind="plain" label="Sign out" onPress={() => dispatch(signOut())} />
    </FormScreen>
  );
}
