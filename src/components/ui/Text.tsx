import React, { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { customText } from 'react-native-paper';
import { unbroken } from '../../utils/device/unbroken';
import { themedStyles, type TextVariant } from './theme';

const PaperText = customText<TextVariant>();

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
  variant?: TextVariant;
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
    <PaperText {...rest} variant={variant} style={[tones[tone], style]}>
      {withFiguresUnbroken(rest)}
    </PaperText>
  );
}
