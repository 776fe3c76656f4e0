import React, { type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { optionsOf, WEEKDAY_OPTIONS } from '../../components/fields/options';
import {
  FormAnyOf,
  FormCheck,
  FormNumber,
  FormQuantity,
  FormSelect,
  FormText,
} from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { useEditedNamed } from '../../components/form/useEdited';
import { useRecordForm } from '../../components/form/useRecordForm';
import { Section } from '../../components/ui/Layout';
import { useNavigate } from '../../components/useNavigate';
import type { Typed } from '../../types/entry';
import { zoneSchema } from '../../types/records/zone';
import type { ScreenProps } from '../../types/routes';
import { GRASSES } from '../../utils/lawn/grasses';
import { entryOf, numberOf, storedOf } from '../../utils/units/entries';
import { AREA_UNITS } from '../../utils/units/units';

const UNKNOWN = 'unknown';
const GRASS_OPTIONS = [
  { value: UNKNOWN, label: 'Not sure' },
  ...GRASSES.map(({ name }) => ({ value: name, label: name })),
];
const SOIL_OPTIONS = optionsOf({
  [UNKNOWN]: 'Not sure',
  clay: 'Clay',
  loam: 'Loam',
  sandyLoam: 'Sandy loam',
  sand: 'Sand',
});

export function ZoneEditScreen({ route }: ScreenProps<'ZoneEdit'>): ReactElement {
  const navigation = useNavigate();
  const { id, record: zone, screen } = useEditedNamed('zone', route.params?.id);
  const form = useRecordForm(
    zoneSchema,
    {
      name: zone?.name ?? '',
      areaSqFt: entryOf(zone?.areaSqFt, 'sqft'),
      grassType: zone?.grassType ?? UNKNOWN,
      soil: zone?.soil ?? UNKNOWN,
      timer: {
        weekdays: zone?.timer?.weekdays.map(String) ?? [],
        minutes: (zone?.timer?.minutes ?? '') as Typed,
      },
      archived: zone?.archived ?? false,
    },
    ({ areaSqFt, grassType, soil, timer, ...rest }) => ({
      ...rest,
      id,
      areaSqFt: storedOf(areaSqFt),
      grassType: grassType === UNKNOWN ? null : grassType,
      soil: soil === UNKNOWN ? undefined : soil,
      timer:
        timer.weekdays.length > 0
          ? { weekdays: timer.weekdays.map(Number).sort(), minutes: numberOf(timer.minutes) }
          : undefined,
    }),
  );
  return (
    <FormScreen title={zone ? 'Edit zone' : 'New zone'} form={form} {...screen}>
      <FormText name="name" label="Name" />
      <FormQuantity name="areaSqFt" label="Area" units={AREA_UNITS} />
      <FormSelect
        name="grassType"
        label="Grass"
        options={GRASS_OPTIONS}
        hint="Sets its yearly nitrogen range and its water use."
      />
      <FormSelect
        name="soil"
        label="Soil"
        options={SOIL_OPTIONS}
        hint="Splits a watering into cycles where it would run off."
      />
      <Section title="Sprinkler timer">
        <FormAnyOf
          name="timer.weekdays"
          label="It runs on"
          options={WEEKDAY_OPTIONS}
          hint="Pick none if you water by hand."
        />
        <FormNumber name="timer.minutes" label="Each run" suffix="min" />
        {zone && (
          <Button
            kind="plain"
            icon="cup-water"
            label="Measure what it puts down"
            onPress={() => navigation.navigate('CatchCan', { zoneId: id })}
          />
        )}
      </Section>
      {zone && (
        <FormCheck
          name="archived"
          label="Archived"
          hint="Hidden from pickers and from the watering plan."
        />
      )}
    </FormScreen>
  );
}
