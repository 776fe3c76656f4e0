import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { space } from '../../components/ui/theme';
import { isPlanningYear } from '../../utils/drafts/mix/readRows';
import { isFixed } from '../../utils/lawn/mix/rows';
import { lockRow, selectMix, type LiveMix } from '../../utils/store/calculator/mix';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectFormat } from '../../utils/store/records/profile';
import type { Format } from '../../utils/units/format';
import { rowStatus } from './mixWords';
import { RowBadge } from './RowBadge';

interface Words {
  name: string;
  /** Its amount, or what it still needs. */
  status: string;
  complete: boolean;
  /** Null while the solver is off. A pesticide's rate is the label's, and can't be unlocked. */
  lock: 'label' | 'locked' | 'free' | null;
}

function wordsOf(
  id: string,
  { draft, totals, solvedIds, solution }: LiveMix,
  format: Format,
): Words | undefined {
  const row = [...totals.dosed, ...totals.incomplete].find(other => other.id === id);
  if (!row) {
    return undefined;
  }
  const waiting = solvedIds.includes(id) && !solution;
  return {
    name: row.name,
    status:
      waiting || (isPlanningYear(draft) && row.kind === 'dosed')
        ? ''
        : rowStatus(row, totals, format),
    complete: row.kind === 'dosed',
    lock: !draft.solving
      ? null
      : isFixed({ ...row, locked: false })
        ? 'label'
        : row.locked
          ? 'locked'
          : 'free',
  };
}

interface Props {
  id: string;
  index: number;
  open: boolean;
  onOpen(id: string | null): void;
}

/** A row folded to one line. */
export function RowLine({ id, index, open, onOpen }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const words = useAppSelector(
    state => wordsOf(id, selectMix(state), selectFormat(state)),
    shallowEqual,
  );
  if (!words) {
    return null;
  }
  const { name, status, complete, lock } = words;
  return (
    <View style={styles.line}>
      <Tappable
        aria-expanded={open}
        aria-label={[`Row ${index + 1}`, name, status].filter(Boolean).join(', ')}
        onPress={() => onOpen(open ? null : id)}
        style={[styles.line, styles.grow]}
      >
        <RowBadge index={index} />
        <View style={styles.words}>
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
          <Text
            variant={complete ? 'heading' : 'small'}
            tone={complete ? 'text' : 'caution'}
            style={styles.status}
          >
            {status}
          </Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="action" />
      </Tappable>
      {lock && (
        <Tappable
          role="checkbox"
          aria-checked={lock !== 'free'}
          aria-label={`Lock the rate of row ${index + 1}`}
          disabled={lock === 'label'}
          onPress={() => dispatch(lockRow(id, lock === 'free'))}
          style={styles.lock}
        >
          <Icon
            name={lock === 'free' ? 'lock-open-variant-outline' : 'lock'}
            tone={lock === 'free' ? 'muted' : 'action'}
          />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  grow: { flex: 1 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingVertical: space.m,
  },
  name: { flexShrink: 1 },
  status: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  lock: { alignItems: 'center', marginHorizontal: -space.s },
});
