import React, { memo } from 'react';
import { View } from 'react-native';
import { useLateSelector } from '../../components/afterPaint';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { PALETTES, space, themedStyles } from '../../components/theme';
import { useFormat } from '../../utils/store/profile';
import { rowWords, type RowWords } from './mixWords';
import { selectMix } from './useMix';

interface Props {
  id: string;
  index: number;
  open: boolean;
  onToggle(id: string, open: boolean): void;
}

const Line = memo(
  ({ id, index, name, status, complete, fixed, open, onToggle }: Props & RowWords) => {
    const styles = useStyles();
    return (
      <Tappable
        aria-expanded={open}
        aria-label={`Row ${index + 1}, ${name}, ${status}${fixed ? ', fixed' : ''}`}
        onPress={() => onToggle(id, !open)}
        style={styles.line}
      >
        <View style={[styles.badge, { backgroundColor: PALETTES.dark.series[index] }]}>
          <Text variant="label" tone="onMarking">
            {index + 1}
          </Text>
        </View>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        {fixed && <Icon name="lock" tone="muted" size={16} />}
        <Text
          variant={complete ? 'heading' : 'small'}
          tone={complete ? 'text' : 'caution'}
          style={styles.status}
        >
          {status}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="action" />
      </Tappable>
    );
  },
);

/** A row folded to one line. Its number wears the colour of its part of the bars. */
export const RowLine = memo((props: Props) => {
  // The lines repeat the panel's amounts, so they may follow it by a frame.
  const words = rowWords(props.id, useLateSelector(selectMix), useFormat());
  return words && <Line {...props} {...words} />;
});

const useStyles = themedStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  badge: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1 },
  status: { maxWidth: '48%', textAlign: 'right' },
}));
