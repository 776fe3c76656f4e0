import React, { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { optionsOf } from '../../components/fields/SelectField';
import {
  FormAnyOf,
  FormCheck,
  FormNumber,
  FormQuantity,
  FormSelect,
  FormText,
} from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { useOpened } from '../../components/form/useOpened';
import { useRecordForm } from '../../components/form/useRecordForm';
import { useRemoveOrArchive } from '../../components/form/useRemove';
import { Section } from '../../components/Layout';
import { NotFound } from '../../components/NotFound';
import { useGo } from '../../components/useGo';
import type { Typed } from '../../types/entry';
import { zoneSchema, type Zone } from '../../types/records/zone';
import type { ScreenProps } from '../../types/routes';
import { WEEKDAYS } from '../../utils/dates';
import { GRASSES } from '../../utils/lawn/grasses';
import { newId } from '../../utils/services/ids';
import { selectUsedZoneIds, selectZonesById } from '../../utils/store/named';
import { useRefusal } from '../../utils/store/records';
import { useAppSelector } from '../../utils/store/store';
import { useWrite } from '../../utils/store/write';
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
const WEEKDAY_OPTIONS = WEEKDAYS.map((label, weekday) => ({ value: String(weekday), label }));

function ZoneForm({ zone }: { zone?: Zone }): ReactElement {
  const go = useGo();
  const write = useWrite();
  const removeOrArchive = useRemoveOrArchive();
  const [id] = useState(() => zone?.id ?? newId());
  const used = useAppSelector(state => selectUsedZoneIds(state).has(id));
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
    <FormScreen
      title={zone ? 'Edit zone' : 'New zone'}
      form={form}
      refusal={useRefusal('zone', id)}
      onSave={data => write({ type: 'zone', data })}
      onDelete={zone && (() => removeOrArchive({ type: 'zone', data: zone }, used))}
    >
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
            onPress={() => go.navigate('CatchCan', { zoneId: id })}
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

export function ZoneEditScreen({ route }: ScreenProps<'ZoneEdit'>): ReactElement {
  const id = route.params?.id;
  const zone = useOpened(useAppSelector(state => selectZonesById(state).get(id ?? '')));
  return id && !zone ? <NotFound title="Edit zone" /> : <ZoneForm zone={zone} />;
}
