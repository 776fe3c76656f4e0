import React, { type ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useNavigate } from '../../../components/useNavigate';
import { dayWord } from '../../../components/weather/timeWords';
import { WEEKLY_TARGET_IN, type MethodName } from '../../../utils/lawn/watering/methods';
import { WHOLE_LAWN, type WateringPlan } from '../../../utils/lawn/watering/planWatering';
import type { ZonePlan } from '../../../utils/lawn/watering/planZone';
import { WATER_IN_LEAST_IN } from '../../../utils/lawn/watering/treatments';
import { useFormat } from '../../../utils/store/records/profile';
import { listOf, plural } from '../../../utils/base/text';

/** What the plan doesn't know or can't do, in any zone. */
export function PlanNotices({ plan }: { plan: WateringPlan }): ReactElement[] {
  const { depth } = useFormat();
  const { zones, unknownDays, resting, today } = plan;
  const deadlines = [...new Set(zones.flatMap(zone => zone.unmetWaterIns))].sort();
  const texts = [
    ...deadlines.map(date => {
      const names = zones
        .filter(zone => zone.unmetWaterIns.includes(date))
        .map(({ zone }) => zone.name);
      return `A product on ${listOf(names)} needs ${depth(WATER_IN_LEAST_IN)} of water by ${dayWord(date, today)}, and neither rain nor the plan brings it.`;
    }),
    unknownDays.rain > 0 &&
      !resting &&
      `The rain of ${plural(unknownDays.rain, 'day')} is not fully known, so the lawn may need less than this. A gauge reading fills the gap.`,
    unknownDays.use > 0 &&
      !resting &&
      `The grass’s use is unknown on ${plural(unknownDays.use, 'day')}, which count at ${depth(WEEKLY_TARGET_IN)} a week.`,
  ];
  return texts.flatMap(text => (text ? [<Notice key={text} tone="caution" text={text} />] : []));
}

export function ZoneNotices({
  zonePlan: { zone, rateInPerHr, shortfallIn, unusualUse },
  method,
}: {
  zonePlan: ZonePlan;
  method: MethodName;
}): ReactElement {
  const { depth } = useFormat();
  const navigation = useNavigate();
  const untested = zone.timer
    ? 'The timer’s water isn’t counted until a catch-can test says how fast it falls.'
    : 'A catch-can test turns these depths into sprinkler minutes.';
  return (
    <>
      {shortfallIn > 0 && (
        <Notice
          tone="caution"
          text={`${zone.timer ? 'The timer’s runs' : 'The days open for watering'} leave the week ${depth(shortfallIn)} short.`}
        />
      )}
      {unusualUse && method === 'weeklyInch' && (
        <Notice
          tone="water"
          text={`In this weather the grass uses about ${depth(unusualUse.weeklyIn)} a week, far ${unusualUse.kind} than ${depth(WEEKLY_TARGET_IN)}. “Follow the weather”, in the settings below, plans for that.`}
        />
      )}
      {zone === WHOLE_LAWN ? (
        <Notice tone="water" text="Add a zone and test its sprinkler to get minutes as well.">
          <Button kind="plain" label="Add a zone" onPress={() => navigation.navigate('ZoneEdit')} />
        </Notice>
      ) : (
        rateInPerHr === null && (
          <Notice tone={zone.timer ? 'caution' : 'water'} text={untested}>
            <Button
              kind="plain"
              label="Calibrate the sprinkler"
              onPress={() => navigation.navigate('CatchCan', { zoneId: zone.id })}
            />
          </Notice>
        )
      )}
    </>
  );
}
