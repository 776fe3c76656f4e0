import React, { memo, useMemo, type ReactElement } from 'react';
import { AreaField } from '../../components/calculator/AreaField';
import { ModeSwitch } from '../../components/calculator/ModeSwitch';
import { OpenLink } from '../../components/calculator/OpenLink';
import { errorUnder } from '../../components/calculator/problemWords';
import { SprayerFields } from '../../components/calculator/SprayerFields';
import { StartOver } from '../../components/calculator/StartOver';
import { Screen } from '../../components/Screen';
import type { Form } from '../../types/records/product';
import type { ScreenProps } from '../../types/routes';
import { blankSingle } from '../../utils/services/calculator/blankDrafts';
import { startOf } from '../../utils/services/calculator/readSingle';
import { keptSingles, useDraft } from '../../utils/store/calculator';
import { openSingleLink } from '../../utils/store/openSingleLink';
import { useFormat } from '../../utils/store/profile';
import { useAppSelector } from '../../utils/store/store';
import { Aftermath } from './Aftermath';
import { AnswerPanel } from './AnswerPanel';
import { BagFold } from './BagFold';
import { DoseFields } from './DoseFields';
import { ProductSection } from './ProductSection';
import { selectForm, useBlocker } from './useCalculation';

function Fields({ form }: { form: Form }): ReactElement {
  const format = useFormat();
  const [draft, change] = useDraft(keptSingles[form]);
  const blocker = useBlocker();
  const spot = startOf(draft) === 'spot';
  return (
    <>
      {!spot && <AreaField error={errorUnder('area', blocker, format)} />}
      <ProductSection
        draft={draft}
        change={change}
        error={errorUnder('analysis', blocker, format)}
        densityError={errorUnder('density', blocker, format)}
      />
      <DoseFields draft={draft} change={change} blocker={blocker} />
      {form === 'liquid' && (
        <SprayerFields
          job={spot ? 'spot' : 'lawn'}
          carrierError={errorUnder('carrier', blocker, format)}
          tankError={errorUnder('tank', blocker, format)}
        />
      )}
      {!spot && <BagFold draft={draft} change={change} />}
    </>
  );
}

const Calculator = memo(() => {
  const form = useAppSelector(selectForm);
  const blank = useMemo(() => blankSingle(form), [form]);
  return (
    <Screen
      title="Calculator"
      actions={<StartOver kept={keptSingles[form]} blank={blank} />}
      pinned={<AnswerPanel />}
      panel={<ModeSwitch mode={form} />}
    >
      <Fields form={form} />
      <Aftermath />
    </Screen>
  );
});

export function CalculatorScreen({ route }: ScreenProps<'Single'>): ReactElement {
  return (
    <OpenLink params={route.params} open={openSingleLink}>
      <Calculator />
    </OpenLink>
  );
}
