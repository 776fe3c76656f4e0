import React, { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { FormOneOf, FormQuantity, FormText } from '../components/form/FormFields';
import { FormScreen } from '../components/form/FormScreen';
import { placeOrAskAgain, tidyZip, UNIT_OPTIONS, ZipField } from '../components/form/PlaceFields';
import { useRecordForm } from '../components/form/useRecordForm';
import { Button } from '../components/ui/Button';
import { Section } from '../components/ui/Layout';
import { Text } from '../components/ui/Text';
import { unitSystemSchema, zipSchema, type UnitSystem } from '../types/records/profile';
import { zoneSchema } from '../types/records/zone';
import { newId } from '../utils/base/ids';
import { locale } from '../utils/device/locale';
import { persistedArea } from '../utils/store/calculator/drafts';
import { useAppDispatch } from '../utils/store/hooks';
import { useWrite } from '../utils/store/records/write';
import { signOut } from '../utils/store/session/account';
import { useAccountId } from '../utils/store/session/selectors';
import { storedOf } from '../utils/units/entries';
import { AREA_UNITS } from '../utils/units/units';

const schema = zoneSchema.extend({ zip: zipSchema, units: unitSystemSchema });
const areaUnitOf = (units: UnitSystem): string => (units === 'metric' ? 'm2' : 'sqft');

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const write = useWrite();
  const accountId = useAccountId()!;
  const [id] = useState(newId);
  const form = useRecordForm(
    schema,
    {
      zip: '',
      units: locale.units,
      name: 'Lawn',
      areaSqFt: { typed: '', unit: areaUnitOf(locale.units), system: locale.units },
    },
    values => ({ ...values, id, zip: tidyZip(values.zip), areaSqFt: storedOf(values.areaSqFt) }),
  );
  // The area's unit follows the choice of units until a number is typed beside it.
  form.register('units', {
    onChange({ target }) {
      if (form.getValues('areaSqFt').typed === '') {
        form.setValue('areaSqFt.unit', areaUnitOf(target.value));
      }
    },
  });

  const save = async ({ zip, units, ...zone }: z.infer<typeof schema>): Promise<boolean> => {
    const place = await placeOrAskAgain(zip, form.setError);
    if (place) {
      const profile = {
        id: accountId,
        zip,
        units,
        lat: place.lat,
        lon: place.lon,
        proUntil: null,
        createdAt: new Date().toISOString(),
      };
      await write({ type: 'zone', data: zone }, { type: 'profile', data: profile });
      // The calculator opens on the lawn that was just measured.
      dispatch(persistedArea.update(area => ({ ...area, zoneIds: [zone.id] })));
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
          The whole lawn, or one part of it. You can add more, and mend the size, later.
        </Text>
        <FormText name="name" label="Zone name" />
        <FormQuantity name="areaSqFt" label="Area" units={AREA_UNITS} />
      </Section>
      <Button kind="plain" label="Sign out" onPress={() => dispatch(signOut())} />
    </FormScreen>
  );
}
