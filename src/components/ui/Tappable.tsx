import React, { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { shape, useColors } from './theme';

interface Props extends Omit<TouchableRippleProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Tappable({ style, role = 'button', children, ...rest }: Props): ReactElement {
  const { ripple } = useColors();
  return (
    <TouchableRipple
      {...rest}
      role={role}
      borderless
      rippleColor={ripple}
      style={[styles.target, style, rest.disabled && styles.dimmed]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: shape.target, minWidth: shape.target, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
