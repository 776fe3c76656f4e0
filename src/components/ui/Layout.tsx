import React, { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { shape, space, themedStyles } from './theme';

interface Parent {
  children: ReactNode;
}

/** Children one under another. */
export function Stack({
  gap = 'm',
  children,
}: Parent & { gap?: keyof typeof space }): ReactElement {
  return <View style={{ gap: space[gap] }}>{children}</View>;
}

/** Children in equal columns, which stack when narrower than `minWidth`. That grows with the text. */
export function Columns({
  minWidth = 130,
  children,
}: Parent & { minWidth?: number }): ReactElement {
  const styles = useStyles();
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        child => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: Partial<Parent> & { title: string; action?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Stack>
      <View style={styles.sectionHead}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.sectionTitle}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Stack>
  );
}

export function Card({ children }: Parent): ReactElement {
  return <View style={useStyles().card}>{children}</View>;
}

/** A named figure, on one line where it fits. */
export function Figure({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <Text tone="muted" style={styles.shrink}>
        {label}
      </Text>
      <Text variant="strong" style={styles.figureValue}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  column: { flexGrow: 1, flexShrink: 1 },
  sectionHead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
    borderBottomWidth: shape.edge,
    borderColor: colors.rule,
  },
  sectionTitle: { flexShrink: 1, paddingVertical: space.xs },
  card: {
    gap: space.m,
    padding: space.m,
    borderRadius: shape.radius,
    borderWidth: shape.edge,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  shrink: { flexShrink: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  figureValue: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
