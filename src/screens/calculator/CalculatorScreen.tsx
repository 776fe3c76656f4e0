import React, { memo, useMemo, type ReactElement } from 'react';
import { AreaField } from '../../components/calculator/AreaField';
import { ModeSwitch } from '../../components/calculator/ModeSwitch';
import { OpenLink } from '../../components/calculator/OpenLink';
import { errorUnder } from '../../components/calculator/problemWords';
import { SprayerFields } from '../../components/calculator/SprayerFields';
import { StartOver } from '../../components/calculator/StartOver';
import { Screen } from '../../components/ui/Screen';
import type { Form } from '../../types/records/product';
import type { ScreenProps } from '../../types/routes';
import { blankSingle } from '../../utils/drafts/blankDrafts';
import { startOf } from '../../utils/drafts/readSingle';
import { selectForm, useBlocker } from '../../utils/store/calculator/calculation';
import { persistedSingles, useDraft } from '../../utils/store/calculator/drafts';
import { openSingleLink } from '../../utils/store/calculator/openSingleLink';
import { useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { Aftermath } from './Aftermath';
import { AnswerPanel } from './AnswerPanel';
import { BagFold } from './BagFold';
import { DoseFields } from './DoseFields';
import { ProductSection } from './ProductSection';

function Fields({ form }: { form: Form }): ReactElement {
  const format = useFormat();
  const [draft, change] = useDraft(persistedSingles[form]);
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
      actions={<StartOver persisted={persistedSingles[form]} blank={blank} />}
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
