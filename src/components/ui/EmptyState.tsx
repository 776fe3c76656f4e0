import React, { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do first. */
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={icon} tone="action" size={48} />
      <Text variant="title" style={styles.centered}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centered}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.m, paddingVertical: space.xl },
  centered: { textAlign: 'center' },
});
