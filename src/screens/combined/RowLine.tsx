import React, { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLateSelector } from '../../components/afterPaint';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { space } from '../../components/ui/theme';
import { useFormat } from '../../utils/store/records/profile';
import { rowWords, type RowWords } from './mixWords';
import { RowBadge } from './RowBadge';
import { selectMix } from '../../utils/store/calculator/mix';

interface Props {
  id: string;
  index: number;
  open: boolean;
  onToggle(id: string, open: boolean): void;
}

const Line = memo(
  ({ id, index, name, status, complete, fixed, open, onToggle }: Props & RowWords) => (
    <Tappable
      aria-expanded={open}
      aria-label={`Row ${index + 1}, ${name}, ${status}${fixed ? ', fixed' : ''}`}
      onPress={() => onToggle(id, !open)}
      style={styles.line}
    >
      <RowBadge index={index} />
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
  ),
);

/** A row folded to one line. */
export const RowLine = memo((props: Props) => {
  // The lines repeat the panel's amounts, so they may follow it by a frame.
  const words = rowWords(props.id, useLateSelector(selectMix), useFormat());
  return words && <Line {...props} {...words} />;
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  name: { flex: 1 },
  status: { maxWidth: '56%', textAlign: 'right' },
});
