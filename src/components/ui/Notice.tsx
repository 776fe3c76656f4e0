import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { shape, space, themedStyles } from './theme';

const ICONS = {
  good: 'check-circle',
  water: 'information',
  caution: 'alert',
  danger: 'alert-octagon',
} as const;

interface Props {
  /** `water` is the neutral, informing tone. */
  tone: keyof typeof ICONS;
  text: string;
  /** A button that fixes it. */
  children?: ReactNode;
}

export function Notice({ tone, text, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, styles[tone]]}>
      <Icon name={ICONS[tone]} tone={tone} size={20} />
      <View style={styles.words}>
        <Text variant="small">{text}</Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  notice: { flexDirection: 'row', gap: space.s, padding: space.s + 2, borderRadius: shape.radius },
  good: { backgroundColor: colors.goodGround },
  water: { backgroundColor: colors.waterGround },
  caution: { backgroundColor: colors.cautionGround },
  danger: { backgroundColor: colors.dangerGround },
  words: { flex: 1 },
}));
