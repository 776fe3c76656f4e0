import React, { type ReactElement } from 'react';
import { ZoneCheckpoints } from '../../components/calculator/ZoneCheckpoints';
import {
  bagShareWords,
  measureWords,
  packageOf,
  rateWords,
} from '../../components/product/measureWords';
import { Figure, Section } from '../../components/ui/Layout';
import type { Zone } from '../../types/records/zone';
import { plural } from '../../utils/base/text';
import type { Buying } from '../../utils/lawn/calculator/buying';
import type { Answer } from '../../utils/lawn/calculator/calculate';
import { filledGal } from '../../utils/lawn/calculator/fills';
import type { Material } from '../../utils/lawn/calculator/material';
import { useFormat } from '../../utils/store/records/profile';
import { formatMeasure, formatUnitCosts } from '../../utils/units/measures';

function Shopping({ buying, material }: { buying: Buying; material: Material }): ReactElement {
  const format = useFormat();
  const bag = packageOf(material);
  const { cost } = buying;
  return (
    <Section title="To buy">
      <Figure
        label="Buy"
        value={`${plural(buying.bagsToBuy, bag)}${cost ? ` for ${format.money(cost.purchase)}` : ''}`}
      />
      <Figure label="You use" value={bagShareWords(buying.bagsUsed, material, format)} />
      <Figure
        label="Left over"
        value={buying.leftOver > 0 ? formatMeasure(buying.leftOver, material.dry, format) : 'none'}
      />
      <Figure label={`One ${bag} covers`} value={format.area(buying.bagCoversSqFt)} />
      {cost && <Figure label="This application costs" value={format.money(cost.application)} />}
      {cost &&
        formatUnitCosts(cost, format).map(figure => <Figure key={figure.label} {...figure} />)}
    </Section>
  );
}

/** Every figure behind the answer. */
export function Details({
  answer,
  zones,
}: {
  answer: Answer;
  zones: readonly Zone[];
}): ReactElement {
  const format = useFormat();
  const { material, release, spray, buying } = answer;
  const measure = (amount: number): string => measureWords(amount, material, format);
  const perBasis = (lbPer1k: number): string =>
    `${format.nutrient(lbPer1k)} per ${format.nutrientBasis}`;
  return (
    <>
      <Section title="On the lawn">
        <Figure label="Rate" value={rateWords(answer.per1k, material, format)} />
        {release && <Figure label="Quick N" value={perBasis(release.quickLbPer1k)} />}
        {release && (
          <Figure
            label="Slow N"
            value={release.slowLbPer1k > 0 ? perBasis(release.slowLbPer1k) : 'none listed'}
          />
        )}
      </Section>
      {spray && !spray.hoseEnd ? (
        <ZoneCheckpoints
          zones={zones}
          total={filledGal(spray.fills)}
          fillSize={spray.fills[0]!.gal}
          print={format.water}
        />
      ) : (
        <ZoneCheckpoints zones={zones} total={answer.amount} print={measure} />
      )}
      {buying && <Shopping buying={buying} material={material} />}
    </>
  );
}
