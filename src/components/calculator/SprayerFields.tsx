import React, { memo } from 'react';
import { isCalibrated } from '../../utils/drafts/sprayer';
import { CARRIER_UNITS, TANK_UNITS } from '../../utils/product/fieldUnits';
import { persistedSprayer, useChange } from '../../utils/store/calculator/drafts';
import { selectSprayer } from '../../utils/store/calculator/sprayer';
import { useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { entryOf } from '../../utils/units/entries';
import { formatCarrier } from '../../utils/units/measures';
import { OneOf } from '../fields/Choices';
import { optionsOf } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { Button } from '../ui/Button';
import { Section } from '../ui/Layout';
import { useNavigate } from '../useNavigate';

interface Props {
  /** A mix goes in a tank, and a spot spray needs only the tank's size. */
  job: 'lawn' | 'mix' | 'spot';
  carrierError?: string;
  tankError?: string;
}

const KINDS = optionsOf({ tank: 'Tank or backpack', hoseEnd: 'Hose-end' });

export const SprayerFields = memo(({ job, carrierError, tankError }: Props) => {
  const navigation = useNavigate();
  const format = useFormat();
  const sprayer = useAppSelector(selectSprayer);
  const change = useChange(persistedSprayer);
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
          <Button
            kind="plain"
            label="Calibrate"
            onPress={() => navigation.navigate('CalibrateSprayer')}
          />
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
