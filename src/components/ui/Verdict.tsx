import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LiveRegion } from './LiveRegion';
import { PanelText } from './PanelText';

interface Props {
  headline: string;
  detail: string;
  /** False while the headline only says what is still needed. */
  answered: boolean;
}

/** The answer in a pinned panel. It is as tall with no answer, so that the fields don't jump. */
export function Verdict({ headline, detail, answered }: Props): ReactElement {
  return (
    <LiveRegion text={`${headline}. ${detail}`}>
      <PanelText
        variant="answer"
        tone={answered ? 'marking' : 'onEnamel'}
        style={(!answered || headline.length > 18) && styles.smaller}
      >
        {headline}
      </PanelText>
      <PanelText variant="small" tone={answered ? 'onEnamel' : 'onEnamelMuted'}>
        {detail}
      </PanelText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({ smaller: { fontSize: 27, lineHeight: 32, paddingVertical: 4 } });
