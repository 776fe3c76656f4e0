import React, { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '../../utils/device/OptionPicker';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { shape, space, themedStyles } from '../ui/theme';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { ReadOnlyFields } from './ReadOnlyFields';

interface KeysProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  many: boolean;
  onPress(value: Value): void;
}

function Keys<Value extends string>({
  label,
  options,
  chosen,
  many,
  onPress,
}: KeysProps<Value>): ReactElement {
  const styles = useStyles();
  const readOnly = useContext(ReadOnlyFields);
  return (
    <View role={many ? 'group' : 'radiogroup'} aria-label={label} style={styles.keys}>
      {options.map(option => {
        const on = chosen.includes(option.value);
        return (
          <Tappable
            key={option.value}
            role={many ? 'checkbox' : 'radio'}
            aria-checked={on}
            disabled={readOnly}
            onPress={() => onPress(option.value)}
            style={[styles.key, !many && styles.fill, on && styles.on]}
          >
            {on && many && <Icon name="check" tone="onAction" size={18} />}
            <Text variant="label" tone={on ? 'onAction' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

export interface ChoiceProps<Value extends string, Held> extends FieldWords {
  options: readonly Option<Value>[];
  value: Held;
  onChange(value: Held): void;
}

/** One of a few, all in view. */
export function OneOf<Value extends string>({
  options,
  value,
  onChange,
  ...words
}: ChoiceProps<Value, Value>): ReactElement {
  return (
    <FieldFrame {...words}>
      <Keys
        label={words.label}
        options={options}
        chosen={[value]}
        many={false}
        onPress={onChange}
      />
    </FieldFrame>
  );
}

/** Any of a few, all in view. */
export function AnyOf<Value extends string>({
  options,
  value,
  onChange,
  ...words
}: ChoiceProps<Value, Value[]>): ReactElement {
  const toggle = (pressed: Value): void =>
    onChange(
      value.includes(pressed) ? value.filter(other => other !== pressed) : [...value, pressed],
    );
  return (
    <FieldFrame {...words}>
      <Keys label={words.label} options={options} chosen={value} many onPress={toggle} />
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.s + 2,
    borderWidth: shape.edge,
    borderRadius: shape.radius,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  fill: { flexGrow: 1 },
  on: { backgroundColor: colors.action, borderColor: colors.action },
  label: { flexShrink: 1, textAlign: 'center' },
}));
