import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';

interface Props {
  /** From 0 to 1. More shows as full. */
  share: number;
  color: 'action' | 'edge' | 'caution';
}

/** Decoration beside a figure. Paper's ProgressBar would lag a keystroke, and be read out as a task. */
export function ShareBar({ share, color }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors.rule }]}>
      <View style={{ width: `${Math.min(1, share) * 100}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 2, overflow: 'hidden' },
});
