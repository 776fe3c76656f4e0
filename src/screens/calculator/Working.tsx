import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui/Text';
import type { SingleDraft } from '../../types/calculatorDraft';
import type { Answer, Question, SpotAnswer } from '../../utils/lawn/calculator/calculate';
import { useFormat } from '../../utils/store/records/profile';
import { workingSteps } from './workingSteps';

interface Props {
  answer: Answer | SpotAnswer;
  question: Question;
  draft: SingleDraft;
}

export function Working({ answer, question, draft }: Props): ReactElement[] {
  return workingSteps(answer, question, draft, useFormat()).map(({ formula, numbers }) => (
    <View key={formula}>
      <Text variant="label" tone="muted">
        {formula}
      </Text>
      <Text>{numbers}</Text>
    </View>
  ));
}
