import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LiveRegion } from '../../components/ui/LiveRegion';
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
    <LiveRegion testID={testID} text={[answer, ...lines, reason].join('. ')} style={styles.panel}>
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
    </LiveRegion>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xs, paddingBottom: space.xs } });
