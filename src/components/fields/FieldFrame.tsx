import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { shape, space, themedStyles } from '../ui/theme';

export interface FieldWords {
  /** Shown above the field, and its accessible name. */
  label: string;
  hint?: string;
  /** Says how to fix it. */
  error?: string;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldWords & { children: ReactNode }): ReactElement {
  const note = error ?? hint;
  return (
    <View style={useBoxStyles().frame}>
      <Text variant="label">{label}</Text>
      {children}
      {note ? (
        <Text variant="small" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** The face of a field that opens a picker. */
export function PickerFace({
  text,
  prompt,
  icon,
}: {
  text?: string;
  prompt: string;
  icon: IconName;
}): ReactElement {
  const styles = useBoxStyles();
  return (
    <View style={[styles.box, styles.face]}>
      <Text tone={text === undefined ? 'muted' : 'text'} style={styles.faceText}>
        {text ?? prompt}
      </Text>
      <Icon name={icon} tone="action" />
    </View>
  );
}

export const useBoxStyles = themedStyles(colors => ({
  frame: { gap: space.xs },
  box: {
    flexDirection: 'row',
    minHeight: shape.target + 2 * shape.edge,
    borderWidth: shape.edge,
    borderRadius: shape.radius,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 2px ${colors.action}` },
  wrong: { borderColor: colors.danger },
  face: { alignItems: 'center', paddingLeft: space.m, paddingRight: space.s },
  faceText: { flex: 1, paddingVertical: space.xs },
}));
