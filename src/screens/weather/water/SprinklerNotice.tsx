import React, { type ReactElement } from 'react';
import { optionsOf } from '../../../components/fields/options';
import { SelectField } from '../../../components/fields/SelectField';
import { Button } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Layout';
import { Notice } from '../../../components/ui/Notice';
import { useAttempt } from '../../../components/ui/Toast';
import { useNavigate } from '../../../components/useNavigate';
import { SPRINKLER_NAMES } from '../../../components/weather/sprinklerWords';
import type { ZonePlan } from '../../../utils/lawn/watering/planZone';
import { useRecord, useRecords } from '../../../utils/store/records/selectors';
import { useWrite } from '../../../utils/store/records/write';

function explanation({ zone, rate }: ZonePlan): string {
  if (rate) {
    return rate.range
      ? 'Sprinklers on a hose vary a lot, so the minutes are a range. A few tuna cans will give you the real number.'
      : 'The minutes are typical for this kind. A few tuna cans will give you the real number.';
  }
  return zone.timer
    ? 'Until you pick one or test it, the plan assumes that the timer gives the lawn a normal week’s water.'
    : 'Pick one to get minutes as well as depths.';
}

/** For a zone with no catch-can test: a quick estimate, and the way to the test. */
export function SprinklerNotice({ zonePlan }: { zonePlan: ZonePlan }): ReactElement | null {
  const navigation = useNavigate();
  const write = useWrite();
  const attempt = useAttempt();
  const zone = useRecord('zone', zonePlan.zone.id);
  const wasTested = useRecords('calibration').some(({ zoneId }) => zoneId === zone?.id);
  if (zonePlan.rate?.estimated === false) {
    return null;
  }
  if (!zone) {
    return (
      <Notice tone="water" text="Add a zone to get sprinkler minutes and gallons as well.">
        <Button kind="plain" label="Add a zone" onPress={() => navigation.navigate('ZoneEdit')} />
      </Notice>
    );
  }
  return (
    <Section title="Sprinkler minutes">
      {wasTested && (
        <Notice
          tone="caution"
          text="The last catch-can test gave a rate that no lawn sprinkler has, so it isn’t used."
        />
      )}
      <SelectField
        label="Kind of sprinkler"
        hint={explanation(zonePlan)}
        options={optionsOf(SPRINKLER_NAMES)}
        value={zone.sprinkler ?? null}
        onChange={sprinkler =>
          attempt(() => write({ type: 'zone', data: { ...zone, sprinkler }, from: zone }))
        }
      />
      <Button
        kind="plain"
        icon="cup-water"
        label="Run a catch-can test"
        onPress={() => navigation.navigate('CatchCan', { zoneId: zone.id })}
      />
    </Section>
  );
}
