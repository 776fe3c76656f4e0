import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PanelText } from '../../components/ui/PanelText';
import { Text } from '../../components/ui/Text';
import { space } from '../../components/ui/theme';

interface Props {
  testID: string;
  question: string;
  answer: string;
  /** Figures to act on, between the answer and its reason. */
  lines?: readonly string[];
  reason: string;
}

export function AnswerPanel({ testID, question, answer, lines = [], reason }: Props): ReactElement {
  return (
    <View testID={testID} aria-live="polite" style={styles.panel}>
      <Text variant="label" tone="onEnamelMuted">
        {question}
      </Text>
      <PanelText variant="answer" tone="marking">
        {answer}
      </PanelText>
      {lines.map(line => (
        <Text key={line} variant="strong" tone="onEnamel">
          {line}
        </Text>
      ))}
      <Text tone="onEnamel">{reason}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xs, paddingBottom: space.xs } });
