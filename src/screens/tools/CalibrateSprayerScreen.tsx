import React, { useState, type ReactElement } from 'react';
import { FieldOrder } from '../../components/fields/FieldOrder';
import { QuantityField } from '../../components/fields/QuantityField';
import { zeroError } from '../../components/fields/zeroError';
import { SaveButton } from '../../components/form/SaveButton';
import { MeasuredAreaField } from '../../components/measure/MeasuredAreaField';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Steps } from '../../components/ui/Steps';
import { useAttempt } from '../../components/ui/Toast';
import { Verdict } from '../../components/ui/Verdict';
import { useNavigate } from '../../components/useNavigate';
import {
  isPossibleCarrier,
  isUsualCarrier,
  sprayerGalPer1k,
} from '../../utils/lawn/calculator/calibrate';
import { saveSprayerCalibration } from '../../utils/store/calculator/sprayer';
import { useAppDispatch } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { entryOf, storedOf } from '../../utils/units/entries';
import { formatCarrier } from '../../utils/units/measures';
import { VOLUME_UNITS } from '../../utils/units/units';

export function CalibrateSprayerScreen(): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [patch, setPatch] = useState(entryOf(null, 'sqft'));
  const [used, setUsed] = useState(entryOf(null, 'gal'));
  const galPer1k = sprayerGalPer1k(storedOf(used), storedOf(patch));
  const usable = galPer1k !== null && isPossibleCarrier(galPer1k);
  const save = async (): Promise<void> => {
    await attempt(() => dispatch(saveSprayerCalibration(galPer1k!)).then(navigation.goBack));
  };
  return (
    <Screen
      title="Calibrate the sprayer"
      pinned={
        galPer1k === null ? (
          <Verdict
            answered={false}
            headline="Spray a test patch"
            detail={
              zeroError(patch)
                ? 'The patch’s area can’t be 0.'
                : zeroError(used)
                  ? 'The water used can’t be 0.'
                  : 'Then enter its area and the water it took.'
            }
          />
        ) : (
          <Verdict
            answered
            headline={formatCarrier(galPer1k, format)}
            detail="With this nozzle, pressure and pace."
          />
        )
      }
      footer={
        usable ? (
          <SaveButton label="Use this rate" save={save} />
        ) : (
          <Button kind="main" label="Use this rate" disabled onPress={save} />
        )
      }
    >
      <Steps
        steps={[
          `Mark out a patch, such as ${format.system === 'metric' ? '10 by 10 m' : '20 by 50 ft'}.`,
          'Fill the sprayer to a mark with plain water.',
          'Spray the patch evenly, at your usual pace.',
          'Measure the water that it takes to refill to the mark.',
        ]}
      />
      <FieldOrder labels={['Patch area', 'Water used']}>
        <MeasuredAreaField
          label="Patch area"
          value={patch}
          onChange={setPatch}
          error={zeroError(patch)}
        />
        <QuantityField
          label="Water used"
          fractions
          units={VOLUME_UNITS}
          value={used}
          onChange={setUsed}
          error={zeroError(used)}
        />
      </FieldOrder>
      {galPer1k !== null && !isUsualCarrier(galPer1k) && (
        <Notice
          tone={usable ? 'caution' : 'danger'}
          text={`That is ${usable ? 'unusual' : 'far too much water'} for a lawn sprayer. Check both numbers and their units.`}
        />
      )}
    </Screen>
  );
}
