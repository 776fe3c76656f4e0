import React, { useState, type ReactElement } from 'react';
import { QuantityField } from '../../components/fields/QuantityField';
import { Columns } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Steps } from '../../components/ui/Steps';
import { Verdict } from '../../components/ui/Verdict';
import { spreaderAdvice, type SpreaderAdvice } from '../../utils/lawn/calculator/calibrate';
import { DRY_PER_AREA } from '../../utils/product/fieldUnits';
import { useCalculation } from '../../utils/store/calculator/calculation';
import { useFormat } from '../../utils/store/records/profile';
import { entryOf, storedOf } from '../../utils/units/entries';
import { formatRate } from '../../utils/units/measures';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../../utils/units/units';

function Advice({ stripSqFt, wantedLb, actualLbPer1k, change }: SpreaderAdvice): ReactElement {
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
        detail={aim ?? 'Enter the rate you want and the strip’s size.'}
      />
    );
  }
  const share = `${format.fixed(change.share * 100, 0)}%`;
  const headline = {
    open: `Open it: ${share} more`,
    close: `Close it: ${share} less`,
    leave: 'Keep this setting',
  }[change.turn];
  const again =
    change.turn === 'leave' ? '' : ' A dial’s numbers aren’t in proportion, so test again.';
  return (
    <Verdict
      answered
      headline={headline}
      detail={`It lays ${formatRate(actualLbPer1k, { dry: true, form: 'granular' }, format)}. ${aim}${again}`}
    />
  );
}

export function CalibrateSpreaderScreen(): ReactElement {
  const { draft, outcome } = useCalculation();
  const calculated = draft.form === 'granular' && outcome.kind === 'answer' ? outcome.per1k : null;
  const [wanted, setWanted] = useState(entryOf(calculated, 'lb_1k'));
  const [width, setWidth] = useState(entryOf(null, 'ft'));
  const [length, setLength] = useState(entryOf(null, 'ft'));
  const [caught, setCaught] = useState(entryOf(null, 'oz'));
  const advice = spreaderAdvice({
    wantedLbPer1k: storedOf(wanted),
    widthFt: storedOf(width),
    lengthFt: storedOf(length),
    caughtLb: storedOf(caught),
  });
  return (
    <Screen title="Calibrate the spreader" pinned={<Advice {...advice} />}>
      <Steps
        steps={[
          'Weigh some product and put it in the hopper.',
          'Walk one measured strip at your usual pace. Its width is the distance between your passes.',
          'Weigh what is left. The difference is what the strip took.',
        ]}
      />
      <QuantityField label="Rate wanted" units={DRY_PER_AREA} value={wanted} onChange={setWanted} />
      <Columns>
        <QuantityField label="Strip width" units={LENGTH_UNITS} value={width} onChange={setWidth} />
        <QuantityField
          label="Strip length"
          units={LENGTH_UNITS}
          value={length}
          onChange={setLength}
        />
      </Columns>
      <QuantityField
        label="The strip took"
        fractions
        units={WEIGHT_UNITS}
        value={caught}
        onChange={setCaught}
      />
    </Screen>
  );
}
