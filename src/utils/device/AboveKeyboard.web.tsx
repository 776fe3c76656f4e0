import React, { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as Native from './AboveKeyboard';

// Safari lays its keyboard over the page, and only the visual viewport shrinks.
const viewport = window.visualViewport!;

const coveredHeight = (): number => window.innerHeight - viewport.offsetTop - viewport.height;

function onViewportChange(listener: () => void): () => void {
  const listening = new AbortController();
  viewport.addEventListener('resize', listener, { signal: listening.signal });
  viewport.addEventListener('scroll', listener, { signal: listening.signal });
  return () => listening.abort();
}

export const AboveKeyboard: typeof Native.AboveKeyboard = ({ bottom, children }) => {
  const covered = useSyncExternalStore(onViewportChange, coveredHeight);
  return <View style={[styles.strip, { bottom: Math.max(bottom, covered) }]}>{children}</View>;
};

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
