import React, { type ReactNode } from 'react';
import { View } from 'react-native';
import { NextSteps } from '../../components/calculator/NextSteps';
import { Notices, noticeText } from '../../components/calculator/Notices';
import { useShare } from '../../components/calculator/useShare';
import { nutrientsLine } from '../../components/product/nutrientWords';
import { Button } from '../../components/ui/Button';
import { Fold } from '../../components/ui/Fold';
import { Text } from '../../components/ui/Text';
import { SpreaderSection } from '../../components/spreader/SpreaderSection';
import { productInUse } from '../../utils/drafts/single/readSingle';
import { singleToLink } from '../../utils/drafts/single/singleLink';
import { spreadProductOf } from '../../utils/drafts/spreaderLink';
import type { Answer, SpotAnswer } from '../../utils/lawn/calculator/calculate';
import { nameOf } from '../../utils/product/readProduct';
import { selectSingleLog, useCalculation } from '../../utils/store/calculator/calculation';
import { useFormat } from '../../utils/store/records/profile';
import { answerWords } from './answerWords';
import { Details } from './Details';
import { SprayTables } from './SprayTables';
import { sprayTables, tableText } from './sprayTableWords';
import { useAnswerNotices } from './useAnswerNotices';
import { workingSteps } from './workingSteps';

function Working({ answer }: { answer: Answer | SpotAnswer }): ReactNode {
  const { draft, question } = useCalculation();
  return workingSteps(answer, question, draft, useFormat()).map(({ formula, numbers }) => (
    <View key={formula}>
      <Text variant="label" tone="muted">
        {formula}
      </Text>
      <Text>{numbers}</Text>
    </View>
  ));
}

/** Everything under the fields: the warnings, the measures, the way on to the log, and the working. */
export function AnswerDetails(): ReactNode {
  const { draft, area, sprayer, outcome } = useCalculation();
  const format = useFormat();
  const share = useShare('calculator');
  const notices = useAnswerNotices();
  if (outcome.kind === 'blocked') {
    return null;
  }
  const answer = outcome.kind === 'answer' ? outcome : null;

  const shareAnswer = (): void => {
    const { headline, byEye, line } = answerWords(outcome, draft, format);
    const text = [
      nameOf(productInUse(draft)),
      byEye ? `${headline} ${byEye} ${line}` : `${headline}\n${line}`,
      ...(answer?.spray ? sprayTables(answer, answer.spray, format).map(tableText) : []),
      answer?.nutrients ? nutrientsLine(answer.nutrients, format) : '',
      ...notices.map(noticeText),
    ];
    share(text.filter(Boolean), singleToLink(draft, area.sqFt, sprayer));
  };

  return (
    <>
      <Notices notices={notices} />
      {answer?.spray && <SprayTables answer={answer} spray={answer.spray} />}
      <NextSteps selectLog={selectSingleLog} doses={answer ? [answer] : []} zones={area.zones}>
        <Button label="Share" icon="share-variant" onPress={shareAnswer} />
      </NextSteps>
      {answer && draft.form === 'granular' && (
        <SpreaderSection product={spreadProductOf(draft)} lbPer1k={answer.per1k} />
      )}
      {answer && <Details answer={answer} zones={area.zones} />}
      <Fold title="Show the math">
        <Working answer={outcome} />
      </Fold>
    </>
  );
}
