import React, { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { unbroken } from '../../utils/device/unbroken';
import { DISPLAY_FONT, themedStyles } from './theme';

const variants = StyleSheet.create({
  answer: { fontFamily: DISPLAY_FONT, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 24, lineHeight: 28 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 19, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
});

const useTones = themedStyles(colors => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  action: { color: colors.action },
  onAction: { color: colors.onAction },
  good: { color: colors.good },
  caution: { color: colors.caution },
  danger: { color: colors.danger },
  water: { color: colors.water },
  marking: { color: colors.marking },
  onMarking: { color: colors.onMarking },
  onEnamel: { color: colors.onEnamel },
  onEnamelMuted: { color: colors.onEnamelMuted },
}));

export type Tone = keyof ReturnType<typeof useTones>;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

/** Text that may be copied is left as it is. */
function withFiguresUnbroken({ children, selectable }: TextProps): ReactNode {
  if (selectable) {
    return children;
  }
  const parts = Children.toArray(children);
  return parts.some(isValidElement)
    ? Children.map(children, child => (typeof child === 'string' ? unbroken(child) : child))
    : unbroken(parts.join(''));
}

/** No line ends inside a grade, a range, or a number and its unit. */
export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const tones = useTones();
  return (
    <NativeText {...rest} style={[variants[variant], tones[tone], style]}>
      {withFiguresUnbroken(rest)}
    </NativeText>
  );
}
