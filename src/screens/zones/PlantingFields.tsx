import React, { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { optionsOf } from '../../components/fields/options';
import { FormCheck, FormDay, FormOneOf } from '../../components/form/FormFields';
import { Section } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { riskOfPlanting } from '../../components/weather/newGrassWords';
import { lingeringRisk } from '../../utils/lawn/watering/newGrassRisks';
import { useAppSelector } from '../../utils/store/hooks';
import { selectProducts } from '../../utils/store/records/productsAndZones';
import { useRecords } from '../../utils/store/records/selectors';
import { plantingOf, type ZoneValues } from './zoneForm';

const KINDS = optionsOf({ none: 'Established', seed: 'New seed', sod: 'New sod' });

export function PlantingFields({ zoneId }: { zoneId: string }): ReactElement {
  const planting = plantingOf(useWatch<ZoneValues, 'planting'>({ name: 'planting' }));
  const applications = useRecords('application');
  const products = useAppSelector(selectProducts);
  const risk = lingeringRisk({ id: zoneId, planting }, applications, products);
  return (
    <Section title="New seed or sod">
      <FormOneOf
        name="planting.kind"
        label="The grass here is"
        options={KINDS}
        hint="New grass gets light daily watering, which tapers as it roots."
      />
      {planting && (
        <>
          <FormDay
            name="planting.date"
            label={planting.kind === 'seed' ? 'Seeded on' : 'Sodded on'}
          />
          {risk && <Notice tone="danger" text={riskOfPlanting(risk)} />}
          <FormCheck
            name="planting.anyDay"
            label="My town lets me water new grass on any day"
            hint="This matters only if you have set watering days."
          />
        </>
      )}
    </Section>
  );
}
