import React, { memo, useState, type ReactElement, type ReactNode } from 'react';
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

interface HeadProps extends Pick<Props, 'title' | 'summary'> {
  open: boolean;
  setOpen(open: boolean): void;
}

const Head = memo(({ title, summary, open, setOpen }: HeadProps) => {
  const styles = useStyles();
  return (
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
  );
});

export function Fold({ title, summary, children }: Props): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.fold}>
      <Head title={title} summary={summary} open={open} setOpen={setOpen} />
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
