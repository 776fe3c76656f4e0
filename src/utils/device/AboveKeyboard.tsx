import React, { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

interface Props {
  /** The space under the children while there is no keyboard. */
  bottom: number;
  children: ReactNode;
}

/**
 * Floats its children at the bottom of the window, or on top of the keyboard. Keep it mounted: it
 * only learns of a keyboard by seeing it open.
 */
export function AboveKeyboard({ bottom, children }: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { bottom }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
