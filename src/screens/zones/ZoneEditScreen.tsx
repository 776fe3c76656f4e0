import React, { type ReactElement } from 'react';
import { optionsOf, WEEKDAY_OPTIONS } from '../../components/fields/options';
import {
  FormAnyOf,
  FormCheck,
  FormNumber,
  FormOneOf,
  FormSelect,
  FormText,
} from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { FormArea } from '../../components/form/PlaceFields';
import { useEditedNamed } from '../../components/form/useEdited';
import { useRecordForm } from '../../components/form/useRecordForm';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Layout';
import { useNavigate } from '../../components/useNavigate';
import { DATE_OPTIONS, SPRINKLER_NAMES } from '../../components/weather/sprinklerWords';
import { zoneSchemaAmong } from '../../types/records/zone';
import type { ScreenProps } from '../../types/routes';
import { useToday } from '../../utils/device/useNow';
import { GRASSES } from '../../utils/lawn/grasses';
import { useAppSelector } from '../../utils/store/hooks';
import { selectZones } from '../../utils/store/records/productsAndZones';
import { PlantingFields } from './PlantingFields';
import { UNKNOWN, zoneOf, zoneValues } from './zoneForm';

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
const SPRINKLER_OPTIONS = optionsOf({ [UNKNOWN]: 'Not sure', ...SPRINKLER_NAMES });

export function ZoneEditScreen({ route }: ScreenProps<'ZoneEdit'>): ReactElement {
  const navigation = useNavigate();
  const { id, record: zone, screen } = useEditedNamed('zone', route.params?.id);
  const zones = useAppSelector(selectZones);
  const today = useToday();
  const form = useRecordForm(zoneSchemaAmong(zones), zoneValues(zone, today), values =>
    zoneOf(id, values),
  );
  return (
    <FormScreen title={zone ? 'Edit zone' : 'New zone'} form={form} {...screen}>
      <FormText name="name" label="Name" />
      <FormArea name="areaSqFt" label="Area" />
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
        hint="Sets how much water it holds, and how fast that soaks in."
      />
      <PlantingFields zoneId={id} />
      <Section title="Sprinkler">
        <FormSelect
          name="sprinkler"
          label="Kind of sprinkler"
          options={SPRINKLER_OPTIONS}
          hint="Gives rough minutes until you measure what it puts down."
        />
        {zone && (
          <Button
            kind="plain"
            icon="cup-water"
            label="Measure what it puts down"
            onPress={() => navigation.navigate('CatchCan', { zoneId: id })}
          />
        )}
      </Section>
      <Section title="Sprinkler timer">
        <FormAnyOf
          name="timer.weekdays"
          label="It runs on"
          options={WEEKDAY_OPTIONS}
          hint="Leave the timer blank if you water by hand."
        />
        <FormOneOf name="timer.dates" label="On these dates" options={DATE_OPTIONS} />
        <FormNumber name="timer.minutes" label="Each run" suffix="min" />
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
