import React, { type ReactElement } from 'react';
import { Notice } from '../../../components/ui/Notice';
import { Alerts } from '../../../components/weather/Alerts';
import { riskOfPlanting } from '../../../components/weather/newGrassWords';
import { shortfallSentence } from '../../../components/weather/reasonWords';
import { plural } from '../../../utils/base/text';
import { lingeringRisk } from '../../../utils/lawn/watering/newGrassRisks';
import type { WateringPlan } from '../../../utils/lawn/watering/planWatering';
import type { ZonePlan } from '../../../utils/lawn/watering/planZone';
import { useAppSelector } from '../../../utils/store/hooks';
import { useFormat } from '../../../utils/store/records/profile';
import { selectLawnRecords } from '../../../utils/store/weather/watering';

function cautions(texts: readonly (string | false | undefined)[]): ReactElement {
  return <Alerts alerts={texts.flatMap(text => (text ? [{ tone: 'caution', text }] : []))} />;
}

/** What the plan doesn't know of the weather. */
export function WeatherGaps({ plan }: { plan: WateringPlan }): ReactElement {
  const { depthInWords } = useFormat();
  const { unknownDays, unconfirmedRainIn } = plan;
  return cautions([
    unconfirmedRainIn > 0 &&
      `The plan counts ${depthInWords(unconfirmedRainIn)} of rain that was forecast for hours now past. If it didn’t come, add a gauge reading of 0.`,
    unknownDays.rain > 0 &&
      `Rain figures are missing for ${plural(unknownDays.rain, 'day')}, so the lawn may need less than this. A gauge reading fills the gap.`,
    unknownDays.use > 0 &&
      `The grass’s water use is missing for ${plural(unknownDays.use, 'day')}, so a usual day stands in.`,
  ]);
}

/** What the plan can't do for one zone, and what its owner might do. */
export function ZoneNotices({
  zonePlan,
  plan,
}: {
  zonePlan: ZonePlan;
  plan: WateringPlan;
}): ReactElement {
  const format = useFormat();
  const { applications, products } = useAppSelector(selectLawnRecords);
  const { zone, shortfall, newGrass, thirst, weeklyUseIn } = zonePlan;
  const upcoming = zone.planting !== undefined && zone.planting.date > plan.today;
  const risk = (newGrass || upcoming) && lingeringRisk(zone, applications, products);
  return (
    <>
      {cautions([
        risk && riskOfPlanting(risk),
        newGrass &&
          zone.timer &&
          'While the grass is new, these runs replace the timer’s usual ones.',
        shortfall && shortfallSentence(zonePlan, plan, format),
      ])}
      {thirst === 'low' && plan.method === 'weeklyInch' && !newGrass && (
        <Notice
          tone="water"
          text={`In this weather the grass uses only about ${format.depthInWords(weeklyUseIn)} a week. “Follow the weather”, in the settings below, would save water.`}
        />
      )}
    </>
  );
}
