import React, { useState, type ReactElement } from 'react';
import { QuantityField } from '../../components/fields/QuantityField';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Steps } from '../../components/ui/Steps';
import { useAttempt } from '../../components/ui/Toast';
import { Verdict } from '../../components/ui/Verdict';
import { useNavigate } from '../../components/useNavigate';
import { isUsualCarrier, sprayerGalPer1k } from '../../utils/lawn/calculator/calibrate';
import { saveSprayerCalibration } from '../../utils/store/calculator/sprayer';
import { useAppDispatch } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { entryOf, storedOf } from '../../utils/units/entries';
import { formatCarrier } from '../../utils/units/measures';
import { AREA_UNITS, VOLUME_UNITS } from '../../utils/units/units';

export function CalibrateSprayerScreen(): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [patch, setPatch] = useState(entryOf(null, 'sqft'));
  const [used, setUsed] = useState(entryOf(null, 'gal'));
  const galPer1k = sprayerGalPer1k(storedOf(used), storedOf(patch));
  const save = (): unknown =>
    attempt(() => dispatch(saveSprayerCalibration(galPer1k!)).then(navigation.goBack));
  return (
    <Screen
      title="Calibrate the sprayer"
      pinned={
        galPer1k === null ? (
          <Verdict
            answered={false}
            headline="Spray a test patch"
            detail="Then enter its area and the water it took."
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
        <Button kind="main" label="Use this rate" disabled={galPer1k === null} onPress={save} />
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
      <QuantityField label="Patch area" units={AREA_UNITS} value={patch} onChange={setPatch} />
      <QuantityField
        label="Water used"
        fractions
        units={VOLUME_UNITS}
        value={used}
        onChange={setUsed}
      />
      {galPer1k !== null && !isUsualCarrier(galPer1k) && (
        <Notice
          tone="caution"
          text="That is unusual for a lawn sprayer. Check both numbers and their units."
        />
      )}
    </Screen>
  );
}
