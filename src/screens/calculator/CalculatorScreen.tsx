import React, { type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { AreaField } from '../../components/calculator/AreaField';
import { errorsOf } from '../../components/calculator/blockerWords';
import { ModeSwitch } from '../../components/calculator/ModeSwitch';
import { OpenedNotice } from '../../components/calculator/OpenedNotice';
import { OpenLink } from '../../components/calculator/OpenLink';
import { SprayerFields } from '../../components/calculator/SprayerFields';
import { StartOver } from '../../components/calculator/StartOver';
import { Screen } from '../../components/ui/Screen';
import type { Form } from '../../types/records/product';
import type { ScreenProps } from '../../types/routes';
import { startOf } from '../../utils/drafts/single/readSingle';
import { isSingleLink, singleFromLink } from '../../utils/drafts/single/singleLink';
import { sprayerKindOf } from '../../utils/drafts/sprayer';
import { isPerGallon } from '../../utils/lawn/calculator/startingPoint';
import {
  selectBlocker,
  selectCalculation,
  selectForm,
} from '../../utils/store/calculator/calculation';
import { useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { AnswerDetails } from './AnswerDetails';
import { AnswerPanel } from './AnswerPanel';
import { ProductSection } from './ProductSection';

function Fields({ form }: { form: Form }): ReactElement {
  const format = useFormat();
  const errors = errorsOf(useAppSelector(selectBlocker, shallowEqual), format);
  const waterSetsDose = useAppSelector(state =>
    isPerGallon(selectCalculation(state).question.start),
  );
  const sprayerKind = useAppSelector(state => {
    const { draft, sprayer } = selectCalculation(state);
    return sprayerKindOf(sprayer, startOf(draft) === 'spot');
  });
  return (
    <>
      {sprayerKind !== 'spot' && <AreaField mode={form} error={errors.area} />}
      <ProductSection key={form} form={form} errors={errors} />
      {form === 'liquid' && (
        <SprayerFields
          mode={form}
          kind={sprayerKind}
          waterSetsDose={waterSetsDose}
          errors={errors}
        />
      )}
    </>
  );
}

function Calculator(): ReactElement {
  const form = useAppSelector(selectForm);
  return (
    <Screen
      title="Calculator"
      actions={<StartOver mode={form} />}
      pinned={<AnswerPanel />}
      panel={<ModeSwitch mode={form} />}
    >
      <OpenedNotice mode={form} />
      <Fields form={form} />
      <AnswerDetails />
    </Screen>
  );
}

export function CalculatorScreen({ route: { params } }: ScreenProps<'Single'>): ReactElement {
  return (
    <OpenLink link={params && isSingleLink(params) ? params : null} read={singleFromLink}>
      <Calculator />
    </OpenLink>
  );
}
