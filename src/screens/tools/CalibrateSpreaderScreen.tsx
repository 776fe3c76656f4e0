import React, { useState, type ReactElement } from 'react';
import { FieldOrder } from '../../components/fields/FieldOrder';
import { QuantityField, type QuantityFieldProps } from '../../components/fields/QuantityField';
import { zeroError } from '../../components/fields/zeroError';
import { SavedSettings } from '../../components/spreader/SavedSettings';
import { SettingSheet } from '../../components/spreader/SettingSheet';
import { spreadRate } from '../../components/spreader/spreaderWords';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Steps } from '../../components/ui/Steps';
import { Verdict } from '../../components/ui/Verdict';
import type { ScreenProps } from '../../types/routes';
import { readSpreaderParams } from '../../utils/drafts/spreaderLink';
import { spreaderAdvice, type SpreaderAdvice } from '../../utils/lawn/calculator/calibrate';
import { knownSettings, type SpreadProduct } from '../../utils/lawn/calculator/spreader';
import { DRY_PER_AREA } from '../../utils/product/fieldUnits';
import { useCalculation } from '../../utils/store/calculator/calculation';
import { useFormat, useProfile } from '../../utils/store/records/profile';
import { useRecords } from '../../utils/store/records/selectors';
import { entryOf, storedOf } from '../../utils/units/entries';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../../utils/units/units';
import { HopperFields } from './HopperFields';

function Advice({ advice, hasZero }: { advice: SpreaderAdvice; hasZero: boolean }): ReactElement {
  const { stripSqFt, wantedLb, actualLbPer1k, change } = advice;
  const format = useFormat();
  const aim =
    stripSqFt && wantedLb
      ? `This ${format.area(stripSqFt)} strip should take ${format.weight(wantedLb)}.`
      : null;
  if (!change || !actualLbPer1k) {
    return (
      <Verdict
        answered={false}
        headline="Weigh a test strip"
        detail={
          hasZero
            ? 'None of its numbers can be 0.'
            : (aim ?? 'Enter the rate you want and the strip’s size.')
        }
      />
    );
  }
  const share = `${format.fixed(change.share * 100, 0)}%`;
  const headline = {
    open: `Open it: ${share} more`,
    close: `Close it: ${share} less`,
    leave: 'Keep this setting',
  }[change.turn];
  return (
    <Verdict
      answered
      headline={headline}
      detail={`It puts down ${spreadRate(actualLbPer1k, format)}. ${aim}`}
    />
  );
}

/** The calculator's rate, for a screen that was opened without one. */
function useCalculatedLbPer1k(): number | null {
  const { draft, outcome } = useCalculation();
  return draft.form === 'granular' && outcome.kind === 'answer' ? outcome.per1k : null;
}

export function CalibrateSpreaderScreen({ route }: ScreenProps<'CalibrateSpreader'>): ReactElement {
  const given = readSpreaderParams(route.params);
  const calculated = useCalculatedLbPer1k();
  const hasAccount = useProfile() !== undefined;
  const settings = useRecords('spreaderSetting');
  const [chosen, setChosen] = useState<SpreadProduct | null>(null);
  const [saving, setSaving] = useState(false);
  const [strip, setStrip] = useState({
    wanted: entryOf(given.lbPer1k ?? calculated, 'lb_1k'),
    width: entryOf(null, 'ft'),
    length: entryOf(null, 'ft'),
    caught: entryOf(null, 'oz'),
  });

  const product = given.product ?? chosen;
  const wantedLbPer1k = storedOf(strip.wanted);
  const advice = spreaderAdvice({
    wantedLbPer1k,
    widthFt: storedOf(strip.width),
    lengthFt: storedOf(strip.length),
    caughtLb: storedOf(strip.caught),
  });
  const weighed = advice.actualLbPer1k;
  const aimedAt = wantedLbPer1k || weighed;
  const bound = (
    key: keyof typeof strip,
  ): Pick<QuantityFieldProps, 'value' | 'onChange' | 'error'> => ({
    value: strip[key],
    onChange: entry => setStrip(old => ({ ...old, [key]: entry })),
    error: zeroError(strip[key]),
  });

  return (
    <Screen
      title="Calibrate the spreader"
      pinned={<Advice advice={advice} hasZero={Object.values(strip).some(zeroError)} />}
    >
      <Steps
        steps={[
          'Set the dial as the label says, or low if it doesn’t say.',
          'Weigh some product and put it in the hopper.',
          'Walk one measured strip at your usual pace. Its width is the distance between your passes.',
          'Weigh what is left. The difference is what the strip took.',
          'If it is off, move the dial a little and test again.',
        ]}
      />
      <FieldOrder labels={['Rate wanted', 'Strip width', 'Strip length', 'The strip took']}>
        <QuantityField label="Rate wanted" units={DRY_PER_AREA} {...bound('wanted')} />
        <Columns>
          <QuantityField label="Strip width" units={LENGTH_UNITS} {...bound('width')} />
          <QuantityField label="Strip length" units={LENGTH_UNITS} {...bound('length')} />
        </Columns>
        <QuantityField label="The strip took" fractions units={WEIGHT_UNITS} {...bound('caught')} />
      </FieldOrder>
      {hasAccount && !given.product && <HopperFields onChange={setChosen} />}
      {hasAccount && (
        <Button
          kind="main"
          label="Save this setting"
          disabled={!product || !weighed}
          onPress={() => setSaving(true)}
        />
      )}
      {product && aimedAt !== null && (
        <SavedSettings {...knownSettings(settings, product, aimedAt)} />
      )}
      {saving && product && weighed !== null && (
        <SettingSheet
          product={product}
          lbPer1k={weighed}
          calibrated
          onClose={() => setSaving(false)}
        />
      )}
    </Screen>
  );
}
