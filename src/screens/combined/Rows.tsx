import React, { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { blockerHeadline, blockerReason } from '../../components/calculator/problemWords';
import { Text } from '../../components/Text';
import { space, themedStyles } from '../../components/theme';
import { useToast } from '../../components/Toast';
import { useAfterPaint } from '../../components/useAfterPaint';
import { isFixed, MAX_ROWS } from '../../utils/lawn/mix/rows';
import { blankProduct, nextId, rowOf } from '../../utils/services/calculator/blankDrafts';
import { readMix, withRates } from '../../utils/services/calculator/readMix';
import type { Format } from '../../utils/units/format';
import { keptMix, useChange } from '../../utils/store/calculator';
import { useFormat } from '../../utils/store/profile';
import { formatMeasure, formatRate } from '../../utils/units/measures';
import { RowEditor } from './RowEditor';
import { RowLine } from './RowLine';
import { useMix, type LiveMix } from './useMix';

function statusOf(
  id: string,
  { totals: { incomplete, dosed, batch } }: LiveMix,
  format: Format,
): string {
  const row = dosed.find(other => other.id === id);
  const portion = batch.kind === 'batch' && batch.portions.find(other => other.id === id);
  if (!row) {
    return blockerHeadline(incomplete.find(other => other.id === id)!.blocker);
  }
  return portion
    ? formatMeasure(portion.amount, row.material.dry, format)
    : row.per1k > 0
      ? formatRate(row.per1k, row.material, format)
      : 'None';
}

export function Rows(): ReactElement {
  const mix = useMix();
  const change = useChange(keptMix);
  // The lines repeat the panel's amounts, so they may follow it by a frame. The open row's fields may not.
  const late = useAfterPaint(mix);
  const styles = useStyles();
  const format = useFormat();
  const toast = useToast();
  const { draft, rows, totals, solution } = mix;
  const { carrierGalPer1k } = mix.ground;
  // Until the user chooses, a lone row is open and several are folded.
  const [chosenId, setOpenId] = useState<string | null>();
  const openId = chosenId === undefined && rows.length === 1 ? rows[0]!.id : chosenId;
  const toggle = useCallback((id: string, open: boolean) => setOpenId(open ? id : null), []);

  const add = (): void => {
    const id = nextId(draft.rows);
    change({
      rows: [...draft.rows, rowOf(blankProduct(draft.rows.at(-1)?.form ?? 'granular'), id)],
    });
    setOpenId(id);
  };
  const remove = useCallback(
    (id: string) =>
      change(old => {
        toast('Removed.', { label: 'Undo', onPress: () => change({ rows: old.rows }) });
        return { rows: old.rows.filter(row => row.id !== id) };
      }),
    [change, toast],
  );
  // A row is locked at the rate that the solver had given it.
  const lock = useCallback(
    (id: string, locked: boolean) =>
      change(old => {
        const shown = readMix(old, { areaSqFt: null, carrierGalPer1k }).rows.filter(
          row => row.id === id,
        );
        return {
          rows: withRates(old.rows, shown).map(row => (row.id === id ? { ...row, locked } : row)),
        };
      }),
    [carrierGalPer1k, change],
  );

  return (
    <View>
      {rows.map((row, index) => {
        const blocker = totals.incomplete.find(({ id }) => id === row.id)?.blocker;
        const open = row.id === openId;
        return (
          <View key={row.id} style={styles.row}>
            <RowLine
              id={row.id}
              index={index}
              name={row.name}
              status={statusOf(
                row.id,
                late.rows.some(({ id }) => id === row.id) ? late : mix,
                format,
              )}
              complete={!blocker}
              fixed={draft.solving && isFixed(row)}
              open={open}
              onToggle={toggle}
            />
            {open && (
              <RowEditor
                draft={draft.rows[index]!}
                changeMix={change}
                solving={draft.solving}
                solved={solution?.solvedIds.includes(row.id) ?? false}
                errorField={blocker?.field}
                error={blocker && blockerReason(blocker, format)}
                onRemove={remove}
                onLock={lock}
              />
            )}
          </View>
        );
      })}
      <View style={styles.add}>
        {rows.length < MAX_ROWS ? (
          <Button label="Add a product" icon="plus" onPress={add} />
        ) : (
          <Text variant="small" tone="muted">{`A mix holds up to ${MAX_ROWS} products.`}</Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  add: { paddingTop: space.m },
}));
