import React, { type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text, type Tone } from './Text';
import { shape, space, themedStyles, useColors } from './theme';

const TONES = { main: 'onMarking', outline: 'action', plain: 'action', danger: 'danger' } as const;

interface Props {
  label: string;
  onPress(): void;
  /** A screen has at most one `main` button. */
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Where several buttons show the same label. */
  accessibilityLabel?: string;
}

// Paper's button cuts its label at one line, which large text on a narrow phone overruns.
export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'outline', icon, busy, disabled, accessibilityLabel } = props;
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <Tappable
      onPress={() => void onPress()}
      disabled={disabled || busy}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text
        variant="heading"
        tone={tone}
        style={[styles.label, kind !== 'plain' && styles.centered]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'action',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <PaperIconButton
      icon={icon}
      iconColor={colors[tone]}
      rippleColor={colors.ripple}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={styles.square}
    />
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: shape.radius,
    borderWidth: shape.edge,
    maxWidth: '100%',
  },
  main: { backgroundColor: colors.marking, borderColor: colors.onMarking },
  outline: { borderColor: colors.action },
  danger: { borderColor: colors.danger },
  plain: { borderWidth: 0, paddingHorizontal: 0, alignSelf: 'flex-start' },
  label: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  square: { width: shape.target, height: shape.target, margin: 0, borderRadius: shape.radius },
}));
