import React, { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { NextSteps } from '../../components/calculator/NextSteps';
import { nutrientsLine } from '../../components/product/nutrientWords';
import { useShare } from '../../components/calculator/useShare';
import { Fold } from '../../components/ui/Fold';
import { useAfterPaint, useLateSelector } from '../../components/afterPaint';
import { useNavigate } from '../../components/useNavigate';
import { unstatedNutrients } from '../../utils/lawn/calculator/material';
import { nameOf } from '../../utils/product/readProduct';
import { singleParams } from '../../utils/drafts/singleLink';
import { useFormat } from '../../utils/store/records/profile';
import { answerWords } from './answerWords';
import { Details } from './Details';
import { selectCalculation } from '../../utils/store/calculator/calculation';
import { Working } from './Working';

const Figures = memo(() => {
  const { draft, zones, question, outcome } = useLateSelector(selectCalculation);
  const navigation = useNavigate();
  const format = useFormat();
  const share = useShare('calculator');
  if (outcome.kind === 'blocked') {
    return null;
  }
  const overArea = outcome.kind === 'answer' ? outcome : null;
  const nutrients = overArea?.nutrients;

  const shareAnswer = (): void => {
    const { headline, lines, warnings } = answerWords(outcome, question, format);
    const text = [
      nameOf(draft),
      headline,
      ...lines,
      nutrients ? nutrientsLine(nutrients, format, unstatedNutrients(question.material)) : '',
      ...warnings.map(warning => `Warning: ${warning.text}`),
    ];
    share(text.filter(Boolean), singleParams(draft, question));
  };

  return (
    <>
      <NextSteps
        // An amount that was used is no rate to remember the product by.
        applied={[
          {
            draft,
            amount: outcome.amount,
            per1k: overArea && question.dose.by !== 'amount' ? overArea.per1k : null,
          },
        ]}
        areaSqFt={overArea?.areaSqFt ?? null}
        zones={zones}
        nLbPer1k={nutrients?.n ?? 0}
      >
        <Button label="Share" icon="share-variant" onPress={shareAnswer} />
      </NextSteps>
      {overArea && <Details answer={overArea} question={question} zones={zones} />}
      <View>
        <Fold title="Show the working">
          <Working answer={outcome} question={question} draft={draft} />
        </Fold>
        {draft.form === 'granular' && (
          <Button
            kind="plain"
            icon="tune"
            label="Calibrate my spreader"
            onPress={() => navigation.navigate('CalibrateSpreader')}
          />
        )}
      </View>
    </>
  );
});

/** What follows from an answer: when to do it, logging and sharing it, and every figure behind it. */
export function Aftermath(): ReactNode {
  // The first answer doesn't wait for it either.
  return useAfterPaint(true, false) && <Figures />;
}
