import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LiveRegion } from '../ui/LiveRegion';
import { PanelText } from '../ui/PanelText';

interface Props {
  headline: string;
  /** The same amount for those with no scale, said as plainly. */
  byEye?: string;
  line: string;
  /** False while the headline only says what is still needed. */
  answered: boolean;
}

/** The characters that fit one line of a small phone, in the full and the medium type. */
const ROOM_FOR = { full: 18, medium: 24 };

/** The headline is as tall in each size, so that the fields don't jump. */
export function Instruction({ headline, byEye, line, answered }: Props): ReactElement {
  const size =
    headline.length > ROOM_FOR.medium
      ? styles.small
      : (!answered || headline.length > ROOM_FOR.full) && styles.medium;
  return (
    <LiveRegion text={[headline, byEye, line].filter(Boolean).join(', ')}>
      <PanelText variant="answer" tone={answered ? 'marking' : 'onEnamel'} style={size}>
        {`${headline} `}
      </PanelText>
      <PanelText variant="small" tone={answered ? 'onEnamel' : 'onEnamelMuted'}>
        {byEye && <PanelText variant="title" tone="marking">{`${byEye} `}</PanelText>}
        {`${line} `}
      </PanelText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  medium: { fontSize: 27, lineHeight: 32, paddingVertical: 4 },
  small: { fontSize: 23, lineHeight: 28, paddingVertical: 6 },
});
