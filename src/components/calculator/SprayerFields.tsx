import React, { type ReactElement } from 'react';
import type { Mode, SprayerDraft } from '../../types/calculatorDraft';
import { isCalibrated, SPRAYER_FIELDS, type SprayerKind } from '../../utils/drafts/sprayer';
import { LEAST_HOSE_GAL_PER_1K } from '../../utils/lawn/calculator/hoseEnd';
import { CARRIER_UNITS, TANK_UNITS } from '../../utils/product/fieldUnits';
import { selectSprayer } from '../../utils/store/calculator/sprayer';
import { shownSprayers } from '../../utils/store/calculator/worksheets';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { entryOf } from '../../utils/units/entries';
import type { Format } from '../../utils/units/format';
import { formatCarrier } from '../../utils/units/measures';
import { OneOf } from '../fields/Choices';
import { optionsOf } from '../fields/options';
import { QuantityField } from '../fields/QuantityField';
import { Button } from '../ui/Button';
import { Section } from '../ui/Layout';
import { useNavigate } from '../useNavigate';
import type { FieldErrors } from './blockerWords';

interface Props {
  mode: Mode;
  kind: SprayerKind;
  /** A product's rate is per gallon. */
  waterSetsDose?: boolean;
  errors: FieldErrors;
}

const KINDS = optionsOf({ tank: 'Tank or backpack', hoseEnd: 'Hose-end' });

function carrierHint(
  sprayer: SprayerDraft,
  { kind, waterSetsDose }: Pick<Props, 'kind' | 'waterSetsDose'>,
  format: Format,
): string {
  if (kind === 'hoseEnd') {
    return waterSetsDose
      ? `This sets the dose, so take it from the label. Blank counts as ${formatCarrier(LEAST_HOSE_GAL_PER_1K, format)}.`
      : 'Leave it blank, and the dial is chosen for you.';
  }
  if (isCalibrated(sprayer)) {
    return 'From your calibration.';
  }
  return sprayer.calibratedGalPer1k === null
    ? 'How much spray you put down as you walk. It isn’t calibrated yet, and sprayers and paces differ.'
    : 'This isn’t what your sprayer was measured to put down.';
}

export function SprayerFields({ mode, kind, waterSetsDose, errors }: Props): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const sprayer = useAppSelector(state => selectSprayer(state, mode));
  const change = (part: Partial<SprayerDraft>): void =>
    dispatch(shownSprayers[mode].update(old => ({ ...old, ...part })));
  const { carrier, tank } = SPRAYER_FIELDS[kind];
  const measured = kind === 'tank' && !isCalibrated(sprayer) ? sprayer.calibratedGalPer1k : null;
  return (
    <Section
      title={kind === 'spot' ? 'Spot sprayer' : 'Sprayer'}
      action={
        kind === 'tank' && (
          <Button
            kind="plain"
            label="Calibrate"
            onPress={() => navigation.navigate('CalibrateSprayer')}
          />
        )
      }
    >
      {kind !== 'spot' && mode !== 'combined' && (
        <OneOf
          label="Kind"
          options={KINDS}
          value={kind}
          onChange={picked => change({ hoseEnd: picked === 'hoseEnd' })}
        />
      )}
      {carrier && (
        <QuantityField
          label="Carrier water"
          units={CARRIER_UNITS}
          value={sprayer[carrier]}
          onChange={entry => change({ [carrier]: entry })}
          hint={carrierHint(sprayer, { kind, waterSetsDose }, format)}
          error={errors.carrier}
        />
      )}
      {measured !== null && (
        <Button
          kind="plain"
          label={`Use my ${formatCarrier(measured, format)}`}
          onPress={() => change({ carrier: entryOf(measured, 'gal_1k') })}
        />
      )}
      {tank && (
        <QuantityField
          label="Tank size"
          units={TANK_UNITS}
          value={sprayer[tank]}
          onChange={entry => change({ [tank]: entry })}
          hint={kind === 'spot' ? undefined : 'Optional. It splits the job into fills.'}
          error={errors.tank}
        />
      )}
    </Section>
  );
}
