import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Stop } from '../../utils/lawn/year/timeline';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { shape, themedStyles } from '../ui/theme';

interface Props {
  stop: Stop;
  size: number;
}

/** A feed's number, a check once it is done, or an L for lime. The next one is yellow. */
export function FeedBadge({ stop: { number, state }, size }: Props): ReactElement {
  const styles = useStyles();
  const tone = ({ done: 'onAction', next: 'onMarking', later: 'action' } as const)[state];
  return (
    <View
      aria-hidden
      style={[styles.badge, styles[state], { width: size, height: size, borderRadius: size / 2 }]}
    >
      {state === 'done' ? (
        <Icon name="check-bold" tone={tone} size={size * 0.6} />
      ) : (
        <Text
          variant="heading"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.62, lineHeight: size * 0.75 }}
        >
          {number ?? 'L'}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: shape.edge,
    borderColor: colors.action,
  },
  done: { backgroundColor: colors.action, borderColor: colors.enamel },
  next: { backgroundColor: colors.marking, borderColor: colors.onMarking },
  later: { backgroundColor: colors.surface },
}));
