import React, { type ReactElement } from 'react';
import { packageOf } from '../../components/calculator/BagFields';
import { ZoneCheckpoints } from '../../components/calculator/ZoneCheckpoints';
import { Figure, Section } from '../../components/ui/Layout';
import type { Zone } from '../../types/records/zone';
import { plural } from '../../utils/base/text';
import type { Buying } from '../../utils/lawn/calculator/buying';
import type { Answer, Question, Spray } from '../../utils/lawn/calculator/calculate';
import { fillCount, inFill } from '../../utils/lawn/calculator/fills';
import type { Material } from '../../utils/lawn/calculator/material';
import { useFormat } from '../../utils/store/records/profile';
import {
  formatBagShare,
  formatMeasure,
  formatRate,
  formatStrength,
  formatUnitCosts,
} from '../../utils/units/measures';
import { dialWords } from './answerWords';

function AtTheSprayer({
  answer,
  spray,
  dry,
}: {
  answer: Answer;
  spray: Spray;
  dry: boolean;
}): ReactElement {
  const format = useFormat();
  const hoseEnd = spray.hoseEnd?.kind === 'dial' ? spray.hoseEnd : null;
  const fills = hoseEnd?.jars ?? spray.fills;
  const vessel = hoseEnd ? 'jar' : 'fill';
  const level = hoseEnd ? format.volume : format.water;
  return (
    <Section title="At the sprayer">
      <Figure label="Carrier water" value={format.water(spray.sprayGal)} />
      <Figure label="Strength" value={formatStrength(spray.perGal, dry, format)} />
      {hoseEnd && <Figure label="Dial" value={dialWords(hoseEnd.dial, format)} />}
      {fills.map(fill => (
        <Figure
          key={String(fill.full)}
          label={
            fill.full
              ? plural(fill.count, `full ${vessel}`)
              : fillCount(fills) > 1
                ? `Last ${vessel}`
                : `One ${vessel}`
          }
          value={`${formatMeasure(inFill(fill, answer.amount), dry, format)}, filled to ${level(fill.gal)}\ncovers ${format.area(inFill(fill, answer.areaSqFt))}${fill.count > 1 ? ' each' : ''}`}
        />
      ))}
    </Section>
  );
}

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
      <Figure
        label="You use"
        value={
          buying.bagsUsed < 1
            ? formatBagShare(buying.bagsUsed, bag, format)
            : `${format.number(buying.bagsUsed)} of them`
        }
      />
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

interface Props {
  answer: Answer;
  question: Question;
  zones: readonly Zone[];
}

/** Every figure behind the answer. */
export function Details({ answer, question: { material }, zones }: Props): ReactElement {
  const format = useFormat();
  const { release, spray, buying } = answer;
  const measure = (amount: number): string => formatMeasure(amount, material.dry, format);
  const perBasis = (lbPer1k: number): string =>
    `${format.nutrient(lbPer1k)} per ${format.nutrientBasis}`;
  return (
    <>
      <Section title="On the lawn">
        <Figure label="Product in all" value={measure(answer.amount)} />
        <Figure label="Rate" value={formatRate(answer.per1k, material, format)} />
        {release && <Figure label="Quick N" value={perBasis(release.quickLbPer1k)} />}
        {release && (
          <Figure
            label="Slow N"
            value={release.slowLbPer1k > 0 ? perBasis(release.slowLbPer1k) : 'none listed'}
          />
        )}
      </Section>
      {spray && <AtTheSprayer answer={answer} spray={spray} dry={material.dry} />}
      {spray && !spray.hoseEnd ? (
        <ZoneCheckpoints
          zones={zones}
          total={spray.sprayGal}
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
