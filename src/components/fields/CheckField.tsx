import React, { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { ReadOnlyFields } from './ReadOnlyFields';

export interface CheckFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(checked: boolean): void;
}

export function CheckField({ label, hint, value, onChange }: CheckFieldProps): ReactElement {
  const readOnly = useContext(ReadOnlyFields);
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      disabled={readOnly}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} tone="action" size={28} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1, paddingVertical: space.xs },
});
