import React, { useDeferredValue, useMemo, type ReactElement } from 'react';
import { AreaField } from '../../components/calculator/AreaField';
import { ModeSwitch } from '../../components/calculator/ModeSwitch';
import { OpenLink } from '../../components/calculator/OpenLink';
import { errorUnder } from '../../components/calculator/problemWords';
import { SprayerFields } from '../../components/calculator/SprayerFields';
import { StartOver } from '../../components/calculator/StartOver';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types/routes';
import { blankSingle } from '../../utils/services/calculator/blankDrafts';
import { startOf } from '../../utils/services/calculator/readSingle';
import { keptSingles } from '../../utils/store/calculator';
import { openSingleLink } from '../../utils/store/openInCalculator';
import { useFormat } from '../../utils/store/profile';
import { Aftermath } from './Aftermath';
import { AnswerPanel } from './AnswerPanel';
import { BagFold } from './BagFold';
import { DoseFields } from './DoseFields';
import { ProductSection } from './ProductSection';
import { useCalculation } from './useCalculation';

export function CalculatorScreen({ route }: ScreenProps<'Single'>): ReactElement {
  const format = useFormat();
  const calculation = useCalculation();
  const { draft, change, question, outcome } = calculation;
  const { form } = draft;
  const blocker = outcome.kind === 'blocked' ? outcome.blocker : null;
  const spot = startOf(draft) === 'spot';
  const blank = useMemo(() => blankSingle(form), [form]);
  return (
    <Screen
      title="Calculator"
      actions={<StartOver kept={keptSingles[form]} blank={blank} />}
      pinned={<AnswerPanel outcome={outcome} question={question} />}
      panel={<ModeSwitch mode={form} />}
    >
      <OpenLink params={route.params} open={openSingleLink} />
      {!spot && <AreaField error={errorUnder('area', blocker, format)} />}
      <ProductSection draft={draft} change={change} blocker={blocker} />
      <DoseFields draft={draft} change={change} blocker={blocker} />
      {form === 'liquid' && (
        <SprayerFields
          job={spot ? 'spot' : 'lawn'}
          carrierError={errorUnder('carrier', blocker, format)}
          tankError={errorUnder('tank', blocker, format)}
        />
      )}
      {!spot && <BagFold draft={draft} change={change} />}
      {/* The answer is drawn first; what lies below the fields follows a frame later. */}
      <Aftermath calculation={useDeferredValue(calculation)} />
    </Screen>
  );
}
