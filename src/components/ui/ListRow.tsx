import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { shape, space, themedStyles } from './theme';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress?(): void;
  /** Stands outside the tappable part, so it may be a button of its own. */
  trailing?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
}

// Paper's List.Item announces a row that can't be tapped as disabled, and its buttons with it.
export function ListRow({ title, detail, icon, onPress, trailing, children }: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} tone="action" size={24} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" tone="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable onPress={() => void onPress()} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: shape.target + space.s,
    paddingVertical: space.s,
  },
  words: { flex: 1, gap: 2 },
}));
