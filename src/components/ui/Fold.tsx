import React, { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { shape, space, themedStyles } from './theme';

interface Props {
  title: string;
  /** What is set inside, shown while it is folded. */
  summary?: string;
  children: ReactNode;
}

// Paper's List.Accordion measures its summary whenever it changes, which here is on each keystroke.
export function Fold({ title, summary, children }: Props): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.fold}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          {!open && summary ? (
            <Text variant="small" tone="muted">
              {summary}
            </Text>
          ) : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="action" size={26} />
      </Tappable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fold: { borderTopWidth: shape.edge, borderColor: colors.rule },
  head: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.s },
  words: { flex: 1 },
  body: { gap: space.m, paddingBottom: space.l },
}));
