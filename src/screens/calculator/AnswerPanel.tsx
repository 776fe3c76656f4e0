import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NutrientBars } from '../../components/calculator/NutrientBars';
import { blockerHeadline, blockerReason } from '../../components/calculator/problemWords';
import { Notice } from '../../components/ui/Notice';
import { space } from '../../components/ui/theme';
import { Verdict } from '../../components/ui/Verdict';
import { unstatedNutrients } from '../../utils/lawn/calculator/material';
import { useFormat } from '../../utils/store/records/profile';
import { answerWords } from './answerWords';
import { useCalculation } from '../../utils/store/calculator/calculation';

export function AnswerPanel(): ReactElement {
  const { outcome, question } = useCalculation();
  const format = useFormat();
  const words = outcome.kind === 'blocked' ? null : answerWords(outcome, question, format);
  const nutrients = outcome.kind === 'answer' ? outcome.nutrients : null;
  return (
    <View testID="result" style={styles.panel}>
      {outcome.kind === 'blocked' && (
        <Verdict
          answered={false}
          headline={blockerHeadline(outcome.blocker)}
          detail={blockerReason(outcome.blocker, format) ?? 'The answer appears here as you type.'}
        />
      )}
      {words && <Verdict answered headline={words.headline} detail={words.lines.join('\n')} />}
      {outcome.kind !== 'spot' && (
        <NutrientBars
          total={nutrients}
          segments={nutrients ? [{ series: 0, nutrients }] : []}
          unstated={unstatedNutrients(question.material)}
        />
      )}
      {words?.warnings.map((warning, index) => (
        <Notice key={index} {...warning} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s },
});
