import React, { memo } from 'react';
import { isCalibrated } from '../../utils/services/calculator/sprayer';
import { CARRIER_UNITS, TANK_UNITS } from '../../utils/services/calculator/fieldUnits';
import { keptSprayer, useChange } from '../../utils/store/calculator';
import { useFormat } from '../../utils/store/profile';
import { selectSprayer } from '../../utils/store/sprayer';
import { useAppSelector } from '../../utils/store/store';
import { entryOf } from '../../utils/units/entries';
import { formatCarrier } from '../../utils/units/measures';
import { Button } from '../Button';
import { OneOf } from '../fields/Choices';
import { optionsOf } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { Section } from '../Layout';
import { useGo } from '../useGo';

interface Props {
  /** A mix goes in a tank, and a spot spray needs only the tank's size. */
  job: 'lawn' | 'mix' | 'spot';
  carrierError?: string;
  tankError?: string;
}

const KINDS = optionsOf({ tank: 'Tank or backpack', hoseEnd: 'Hose-end' });

export const SprayerFields = memo(({ job, carrierError, tankError }: Props) => {
  const go = useGo();
  const format = useFormat();
  const sprayer = useAppSelector(selectSprayer);
  const change = useChange(keptSprayer);
  const { calibratedGalPer1k: measured } = sprayer;
  const hoseEnd = job === 'lawn' && sprayer.hoseEnd;
  const calibrated = isCalibrated(sprayer);
  const carrierHint = hoseEnd
    ? 'More water makes it easier to cover the lawn evenly.'
    : calibrated
      ? 'From your calibration.'
      : measured === null
        ? 'Not calibrated. Sprayers and walking paces differ.'
        : 'This isn’t what your sprayer was measured to put down.';
  return (
    <Section
      title="Sprayer"
      action={
        job !== 'spot' &&
        !hoseEnd && (
          <Button kind="plain" label="Calibrate" onPress={() => go.navigate('CalibrateSprayer')} />
        )
      }
    >
      {job === 'lawn' && (
        <OneOf
          label="Kind"
          options={KINDS}
          value={hoseEnd ? 'hoseEnd' : 'tank'}
          onChange={kind => change({ hoseEnd: kind === 'hoseEnd' })}
        />
      )}
      {job !== 'spot' && (
        <QuantityField
          label="Carrier water"
          units={CARRIER_UNITS}
          value={sprayer.carrier}
          onChange={carrier => change({ carrier })}
          hint={carrierHint}
          error={carrierError}
        />
      )}
      {job !== 'spot' && !hoseEnd && measured !== null && !calibrated && (
        <Button
          kind="plain"
          label={`Use my ${formatCarrier(measured, format)}`}
          onPress={() => change({ carrier: entryOf(measured, 'gal_1k') })}
        />
      )}
      {!hoseEnd && (
        <QuantityField
          label="Tank size"
          units={TANK_UNITS}
          value={sprayer.tank}
          onChange={tank => change({ tank })}
          hint={job === 'spot' ? undefined : 'Optional. It splits the job into fills.'}
          error={tankError}
        />
      )}
    </Section>
  );
});
